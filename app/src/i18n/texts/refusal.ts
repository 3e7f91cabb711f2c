import type { ViolationCode } from '@social-care-shift/core';
import { bilingual } from '../bilingual';

/** Why a rule turned a tap down. */
export const refusal = bilingual(
  {
    not_started: 'Start the assignment first.',
    not_ended: 'End the assignment before it is signed.',
    changed_meanwhile:
      'This assignment has just changed. Show it to the signer, then confirm again.',
    read_only: 'This assignment is signed. Only the office can correct it.',
    no_service: 'Record at least one service',
    has_services: 'A service is recorded, so this visit took place.',
    quantity_not_positive: 'The quantity must be greater than 0.',
    quantity_not_whole: 'The quantity must be a whole number.',
    quantity_above_max: 'The quantity is above the maximum for this service.',
    too_many_services: 'This assignment cannot hold more services. Put the rest in a note.',
    too_many_pauses: 'This assignment cannot be resumed again. End it and add a note.',
    text_too_long: 'The text is too long. Please shorten it.',
    missing_signer: 'Enter the name of the person who signs.',
    missing_strokes: 'The signature is missing.',
    no_open_shift: 'Start your shift before you take a break.',
    no_such_time: 'This time can no longer be changed.',
    edit_out_of_range: 'This time is outside the allowed range.',
    empty_correction: 'Change a time, or write a note.',
    impossible_times: 'The end must be after the start, and neither can lie in the future.',
  } as const satisfies Record<ViolationCode, string>,
  {
    not_started: 'Beginnen Sie zuerst den Einsatz.',
    not_ended: 'Beenden Sie den Einsatz vor der Unterschrift.',
    changed_meanwhile:
      'Der Einsatz hat sich gerade geändert. Bitte noch einmal zeigen und dann erneut bestätigen.',
    read_only: 'Dieser Einsatz ist unterschrieben. Nur das Büro kann ihn korrigieren.',
    no_service: 'Erfassen Sie mindestens eine Leistung',
    has_services: 'Eine Leistung ist erfasst, also ist der Einsatz nicht ausgefallen.',
    quantity_not_positive: 'Die Menge muss größer als 0 sein.',
    quantity_not_whole: 'Die Menge muss eine ganze Zahl sein.',
    quantity_above_max: 'Die Menge liegt über der Höchstmenge dieser Leistung.',
    too_many_services: 'Mehr Leistungen fasst dieser Einsatz nicht. Notieren Sie die übrigen.',
    too_many_pauses:
      'Dieser Einsatz lässt sich nicht noch einmal fortsetzen. Beenden Sie ihn mit einer Notiz.',
    text_too_long: 'Der Text ist zu lang. Bitte kürzen Sie ihn.',
    missing_signer: 'Geben Sie an, wer unterschreibt.',
    missing_strokes: 'Die Unterschrift fehlt.',
    no_open_shift: 'Beginnen Sie vor der Pause Ihren Dienst.',
    no_such_time: 'Diese Zeit lässt sich nicht mehr ändern.',
    edit_out_of_range: 'Diese Zeit liegt außerhalb des erlaubten Bereichs.',
    empty_correction: 'Ändern Sie eine Zeit oder schreiben Sie eine Notiz.',
    impossible_times: 'Das Ende muss nach dem Beginn liegen, und keines von beiden in der Zukunft.',
  },
);
