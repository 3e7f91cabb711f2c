import { bilingual } from '../bilingual';

export const today = bilingual(
  {
    days: { yesterday: 'Yesterday', today: 'Today', tonight: 'Tonight', tomorrow: 'Tomorrow' },
    week: 'Week',
    backToToday: 'Back to today',
    takeOver: 'Take over',
    assignments: 'Assignments',
    single: 'Single assignments',
    unfinished: 'Unfinished from other days',
    progress: '{{done}} of {{total}} done',
    empty: 'No assignments planned for this day.',
    emptyHint: 'New assignments from the office appear here by themselves.',
    offline: 'This day is not stored on this phone.',
    offlineHint: 'It loads as soon as you have a connection.',
    failed: 'This day could not be loaded.',
    failedHint: 'The server did not answer. Your own records are safe.',
    stale: 'The plan could not be refreshed, and may be out of date.',
    clockSkewed:
      'This phone’s clock differs from the server’s by more than 5 minutes. Set date and time to automatic.',
    forgottenShift:
      'Your shift has been open for over 12 hours. If you forgot to end it, end it now.',
    forgottenEntry:
      '“{{name}}” has been running for over 2 hours. If you forgot to end it, end it now.',
    noShift: 'You are working without an open shift. Start it, so that your time counts.',
    bar: {
      state: {
        planned: 'Next',
        in_progress: 'Running',
        paused: 'Paused',
        ended: 'To be signed',
      },
      action: { planned: 'Start', in_progress: 'Open', paused: 'Resume', ended: 'Sign' },
    },
  },
  {
    days: { yesterday: 'Gestern', today: 'Heute', tonight: 'Heute Nacht', tomorrow: 'Morgen' },
    week: 'Woche',
    backToToday: 'Zurück zu heute',
    takeOver: 'Übernehmen',
    assignments: 'Einsätze',
    single: 'Einzelne Einsätze',
    unfinished: 'Offen von anderen Tagen',
    progress: '{{done}} von {{total}} erledigt',
    empty: 'Für diesen Tag sind keine Einsätze geplant.',
    emptyHint: 'Neue Einsätze aus dem Büro erscheinen hier von selbst.',
    offline: 'Dieser Tag ist nicht auf dem Handy gespeichert.',
    offlineHint: 'Er wird geladen, sobald Sie eine Verbindung haben.',
    failed: 'Dieser Tag konnte nicht geladen werden.',
    failedHint: 'Der Server hat nicht geantwortet. Ihre eigenen Einträge sind sicher.',
    stale: 'Der Plan ließ sich nicht aktualisieren und ist vielleicht veraltet.',
    clockSkewed:
      'Die Uhr dieses Handys weicht über 5 Minuten vom Server ab. Stellen Sie Datum und Uhrzeit auf automatisch.',
    forgottenShift:
      'Ihr Dienst läuft seit über 12 Stunden. Falls Sie das Dienstende vergessen haben, beenden Sie ihn jetzt.',
    forgottenEntry:
      '„{{name}}“ läuft seit über 2 Stunden. Falls Sie das Beenden vergessen haben, holen Sie es jetzt nach.',
    noShift: 'Sie arbeiten ohne laufenden Dienst. Beginnen Sie ihn, damit Ihre Zeit zählt.',
    bar: {
      state: {
        planned: 'Als Nächstes',
        in_progress: 'Läuft',
        paused: 'Pausiert',
        ended: 'Unterschrift fehlt',
      },
      action: {
        planned: 'Beginnen',
        in_progress: 'Öffnen',
        paused: 'Fortsetzen',
        ended: 'Unterschrift',
      },
    },
  },
);
