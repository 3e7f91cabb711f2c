import { bilingual } from '../bilingual';

/** A visit that did not go as planned. */
export const outcome = bilingual(
  {
    omitted: {
      title: 'Not done',
      hint: 'Tick what you forgot, or give a reason if you like.',
      why: 'Reason: {{label}}',
      noReason: 'No reason given',
      reason: {
        client_declined: 'Client declined',
        not_needed: 'Not needed',
        done_by_somebody_else: 'Done by somebody else',
        other: 'Other',
      },
    },
    missed: {
      title: 'Did not take place',
      why: 'Reason',
      note: 'Note (optional)',
      ringOffice: 'Ring the office now: the client may need help.',
      takeBack: 'Take back',
      reason: {
        nobody_opened: 'Nobody opened',
        client_declined: 'Client declined',
        in_hospital_or_away: 'In hospital or away',
        cancelled_at_short_notice: 'Cancelled at short notice',
        other: 'Other',
      },
    },
    undo: {
      action: 'Undo start',
      title: 'Undo the start for {{client}}?',
      message: 'The time and the note so far are removed.',
      withServices_one: 'The recorded service, the time and the note are removed.',
      withServices_other: 'The {{count}} recorded services, the time and the note are removed.',
      missedTitle: 'Take back “Did not take place”?',
      missedMessage: 'The reason and the note for {{client}} are removed.',
    },
    lateEnd: {
      title: 'When did the visit end?',
      message: 'It has been paused since {{time}}, but you recorded services after that.',
      atPause: 'At the pause, {{time}}',
      now: 'Now, {{time}}',
    },
    endAtPause: {
      title: 'End the visit',
      message:
        'The visit has been paused since {{time}} and ends there. You can correct the time afterwards.',
      confirm: 'End at {{time}}',
    },
    extra: {
      title: 'Extra visit',
      search: 'Search or type a name',
      typed: 'Not on this phone',
      noClients: 'Type the client’s name.',
      tooLong: 'A name holds {{max}} characters at most.',
      hasOpenVisit: '{{client}} still has an open assignment at {{time}}.',
      openIt: 'Open that assignment',
      start: 'Start extra visit',
    },
  },
  {
    omitted: {
      title: 'Nicht erbracht',
      hint: 'Haken Sie Vergessenes ab. Ein Grund ist freiwillig.',
      why: 'Grund: {{label}}',
      noReason: 'Ohne Grundangabe',
      reason: {
        client_declined: 'Klient lehnt ab',
        not_needed: 'Nicht nötig',
        done_by_somebody_else: 'Durch andere',
        other: 'Sonstiges',
      },
    },
    missed: {
      title: 'Ausgefallen',
      why: 'Grund',
      note: 'Notiz (optional)',
      ringOffice: 'Rufen Sie jetzt das Büro an: Der Klient braucht vielleicht Hilfe.',
      takeBack: 'Zurücknehmen',
      reason: {
        nobody_opened: 'Niemand öffnet',
        client_declined: 'Klient lehnt ab',
        in_hospital_or_away: 'Im Krankenhaus oder abwesend',
        cancelled_at_short_notice: 'Kurzfristig abgesagt',
        other: 'Sonstiges',
      },
    },
    undo: {
      action: 'Beginn zurücknehmen',
      title: 'Beginn bei {{client}} zurücknehmen?',
      message: 'Die bisherige Zeit und die Notiz werden entfernt.',
      withServices_one: 'Die erfasste Leistung, die Zeit und die Notiz werden entfernt.',
      withServices_other:
        'Die {{count}} erfassten Leistungen, die Zeit und die Notiz werden entfernt.',
      missedTitle: '„Ausgefallen“ zurücknehmen?',
      missedMessage: 'Grund und Notiz zu {{client}} werden entfernt.',
    },
    lateEnd: {
      title: 'Wann endete der Einsatz?',
      message: 'Er ist seit {{time}} pausiert, aber Sie haben danach noch Leistungen erfasst.',
      atPause: 'Beim Unterbrechen, {{time}}',
      now: 'Jetzt, {{time}}',
    },
    endAtPause: {
      title: 'Einsatz beenden',
      message:
        'Der Einsatz ist seit {{time}} unterbrochen und endet dort. Die Uhrzeit können Sie danach korrigieren.',
      confirm: 'Um {{time}} beenden',
    },
    extra: {
      title: 'Zusätzlicher Einsatz',
      search: 'Name suchen oder eingeben',
      typed: 'Nicht auf diesem Handy',
      noClients: 'Geben Sie den Namen des Klienten ein.',
      tooLong: 'Ein Name fasst höchstens {{max}} Zeichen.',
      hasOpenVisit: 'Bei {{client}} ist noch ein Einsatz um {{time}} offen.',
      openIt: 'Diesen Einsatz öffnen',
      start: 'Zusätzlich beginnen',
    },
  },
);
