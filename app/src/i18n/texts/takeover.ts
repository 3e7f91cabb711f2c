import { bilingual } from '../bilingual';

export const takeover = bilingual(
  {
    title: 'Take over',
    action: 'Take over',
    actionFor: 'Take over {{name}}',
    assignments_one: '{{count}} assignment',
    assignments_other: '{{count}} assignments',
    offline: 'Taking over needs a connection.',
    failed: 'The list could not be loaded',
    empty: 'Nothing to take over',
    emptyHint: 'Your colleagues have no open tours or assignments for today or tomorrow.',
    question: 'Take over {{name}}?',
    reminder:
      'It is planned for {{owner}}. A colleague without signal may have started already, so check with them if you can.',
    accepted: '{{name}} is now in your plan',
    conflict: 'Already taken over or changed',
    unanswered: 'The server did not answer. Tap Take over again to find out whether it worked.',
  },
  {
    title: 'Übernehmen',
    action: 'Übernehmen',
    actionFor: 'Übernehmen: {{name}}',
    assignments_one: '{{count}} Einsatz',
    assignments_other: '{{count}} Einsätze',
    offline: 'Zum Übernehmen ist eine Verbindung nötig.',
    failed: 'Die Liste konnte nicht geladen werden',
    empty: 'Nichts zu übernehmen',
    emptyHint: 'In Ihrem Team gibt es für heute und morgen keine offenen Touren oder Einsätze.',
    question: '{{name}} übernehmen?',
    reminder:
      'Eingeplant ist {{owner}}. Wer keinen Empfang hat, kann schon begonnen haben. Sprechen Sie sich deshalb möglichst ab.',
    accepted: '{{name}} steht jetzt in Ihrem Plan',
    conflict: 'Bereits übernommen oder geändert',
    unanswered:
      'Der Server hat nicht geantwortet. Tippen Sie erneut auf Übernehmen, um das Ergebnis zu erfahren.',
  },
);
