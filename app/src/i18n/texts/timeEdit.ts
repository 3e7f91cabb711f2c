import { bilingual } from '../bilingual';

export const timeEdit = bilingual(
  {
    title: { start: 'Edit start', end: 'Edit end' },
    earlier: 'One minute earlier',
    later: 'One minute later',
    range: 'Recorded at {{captured}}. Allowed: {{range}}.',
    explanation: 'The office sees every edit. For more than 15 minutes, ask for a correction.',
    earliest: 'Not before {{time}}: {{reason}}',
    latest: 'Not after {{time}}: {{reason}}',
    reason: {
      tolerance: 'a time can move 15 minutes at most from the recorded one.',
      order: 'the end must be after the start.',
      overlap: 'it would overlap another entry.',
      overlap_break: 'it would overlap a break.',
      overlap_assignment: 'it would overlap an assignment.',
      overlap_activity: 'the activity next to it cannot be shortened further.',
      shift: 'a break must lie within its shift.',
      break: 'the shift must include its breaks.',
      future: 'that is still in the future.',
    },
  },
  {
    title: { start: 'Beginn ändern', end: 'Ende ändern' },
    earlier: 'Eine Minute früher',
    later: 'Eine Minute später',
    range: 'Erfasst um {{captured}}. Erlaubt: {{range}}.',
    explanation: 'Das Büro sieht jede Änderung. Für mehr als 15 Minuten melden Sie eine Korrektur.',
    earliest: 'Nicht vor {{time}}: {{reason}}',
    latest: 'Nicht nach {{time}}: {{reason}}',
    reason: {
      tolerance: 'Eine Zeit darf höchstens 15 Minuten von der erfassten abweichen.',
      order: 'Das Ende muss nach dem Beginn liegen.',
      overlap: 'Sie würde sich mit einem anderen Eintrag überschneiden.',
      overlap_break: 'Sie würde sich mit einer Pause überschneiden.',
      overlap_assignment: 'Sie würde sich mit einem Einsatz überschneiden.',
      overlap_activity: 'Die Tätigkeit daneben lässt sich nicht weiter kürzen.',
      shift: 'Eine Pause muss innerhalb des Dienstes liegen.',
      break: 'Der Dienst muss seine Pausen umfassen.',
      future: 'Das liegt noch in der Zukunft.',
    },
  },
);
