import { bilingual } from '../bilingual';

export const restart = bilingual(
  {
    confirm: 'Restart',
    later: 'Later',
    fault: 'This page could not be shown',
    faultHint: 'Tap Restart. If this happens again, please tell the office.',
    safe: 'What you have saved is safe on this phone. A signature or text that you had not confirmed needs to be entered again.',
    timeZone: 'The time zone has changed',
    timeZoneHint:
      'The app may show times in the old zone until you restart it. What you have saved is kept.',
  },
  {
    confirm: 'Neu starten',
    later: 'Später',
    fault: 'Diese Seite lässt sich nicht anzeigen',
    faultHint: 'Tippen Sie auf Neu starten. Wenn das wieder passiert, sagen Sie es bitte dem Büro.',
    safe: 'Was Sie gespeichert haben, ist sicher auf dem Handy. Unterschriften und Texte, die noch nicht bestätigt waren, müssen neu erfasst werden.',
    timeZone: 'Die Zeitzone hat sich geändert',
    timeZoneHint:
      'Bis zum Neustart kann die App Uhrzeiten der alten Zone zeigen. Gespeichertes bleibt erhalten.',
  },
);
