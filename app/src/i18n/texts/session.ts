import { bilingual } from '../bilingual';

export const startUp = bilingual(
  {
    elsewhere: 'The app is already open in another tab',
    elsewhereHint: 'Two tabs would overwrite each other’s records. Carry on there, or close it.',
    unreadable: 'The saved records cannot be read',
    unreadableHint: 'Nothing has been deleted or overwritten. Try again, or restart the phone.',
    still: 'The records still cannot be read.',
    setAside: 'Set aside and go on',
    setAsideTitle: 'Set the unreadable part aside?',
    setAsideMessage:
      'It stays on this phone but is not sent. Signed assignments that can be read are still sent. Tell the office, since unsent times or messages may be missing.',
    setAsideConfirm: 'Set aside',
  },
  {
    elsewhere: 'Die App ist schon in einem anderen Tab geöffnet',
    elsewhereHint:
      'Zwei Tabs würden ihre Einträge gegenseitig überschreiben. Arbeiten Sie dort weiter oder schließen Sie ihn.',
    unreadable: 'Die gespeicherten Einträge sind nicht lesbar',
    unreadableHint:
      'Nichts wurde gelöscht oder überschrieben. Versuchen Sie es erneut oder starten Sie das Handy neu.',
    still: 'Die Einträge sind weiterhin nicht lesbar.',
    setAside: 'Beiseitelegen und weiter',
    setAsideTitle: 'Unlesbaren Teil beiseitelegen?',
    setAsideMessage:
      'Er bleibt auf diesem Handy, wird aber nicht gesendet. Lesbare unterschriebene Einsätze werden weiter gesendet. Sagen Sie dem Büro Bescheid, denn ungesendete Zeiten oder Nachrichten können fehlen.',
    setAsideConfirm: 'Beiseitelegen',
  },
);

export const signIn = bilingual(
  {
    title: 'Sign in',
    tagline: 'Your tour, services and times, with or without signal.',
    orgCode: 'Organisation code',
    username: 'Username or e-mail',
    password: 'Password',
    missing: {
      orgCode: 'Enter your organisation code.',
      username: 'Enter your username or e-mail.',
      password: 'Enter your password.',
    },
    failed: 'Sign-in failed',
    cause: {
      wrong_credentials: 'Check all three entries. The office can give you a new password.',
      throttled: 'Too many attempts. Wait up to 15 minutes, then try again.',
      unreachable: 'The server cannot be reached. Signing in needs a connection.',
    },
    expired: 'Your session has expired. Please sign in again.',
    own_one: '{{count}} unsent record is safe on this phone and is sent once you are signed in.',
    own_other:
      '{{count}} unsent records are safe on this phone and are sent once you are signed in.',
    ownUnsaved_one: '{{count}} record is sent once you are signed in.',
    ownUnsaved_other: '{{count}} records are sent once you are signed in.',
    others_one: '{{count}} unsent record on this phone waits for its carer to sign in again.',
    others_other: '{{count}} unsent records on this phone wait for their carer to sign in again.',
  },
  {
    title: 'Anmelden',
    tagline: 'Ihre Tour, Leistungen und Zeiten, mit und ohne Empfang.',
    orgCode: 'Einrichtungscode',
    username: 'Benutzername oder E-Mail',
    password: 'Passwort',
    missing: {
      orgCode: 'Geben Sie den Code Ihrer Einrichtung ein.',
      username: 'Geben Sie Benutzername oder E-Mail ein.',
      password: 'Geben Sie Ihr Passwort ein.',
    },
    failed: 'Anmeldung fehlgeschlagen',
    cause: {
      wrong_credentials: 'Prüfen Sie alle drei Angaben. Ein neues Passwort gibt Ihnen das Büro.',
      throttled: 'Zu viele Versuche. Warten Sie bis zu 15 Minuten und versuchen Sie es erneut.',
      unreachable: 'Der Server ist nicht erreichbar. Zum Anmelden brauchen Sie eine Verbindung.',
    },
    expired: 'Ihre Sitzung ist abgelaufen. Bitte melden Sie sich erneut an.',
    own_one: '{{count}} ungesendeter Eintrag bleibt erhalten und wird danach gesendet.',
    own_other: '{{count}} ungesendete Einträge bleiben erhalten und werden danach gesendet.',
    ownUnsaved_one: '{{count}} Eintrag wird danach gesendet.',
    ownUnsaved_other: '{{count}} Einträge werden danach gesendet.',
    others_one:
      '{{count}} ungesendeter Eintrag auf diesem Handy wartet, bis sich seine Pflegekraft wieder anmeldet.',
    others_other:
      '{{count}} ungesendete Einträge auf diesem Handy warten, bis sich ihre Pflegekraft wieder anmeldet.',
  },
);

export const settings = bilingual(
  {
    personnelNo: 'Personnel no. {{number}}',
    language: 'Language',
    languages: { de: 'Deutsch', en: 'English' },
    username: 'Username',
    organisation: 'Organisation',
    version: 'App version',
    signOut: 'Sign out',
    blocked_one: 'You cannot sign out yet: {{count}} pending record has to reach the office first.',
    blocked_other:
      'You cannot sign out yet: {{count}} pending records have to reach the office first.',
    storageFailed: 'Signing out failed, because this phone’s storage cannot be written. Try again.',
    titles: {
      unconfirmedMessages: 'Sign out with unconfirmed messages?',
      refusedForGood: 'Sign out with rejected records?',
      refusedForNow: 'Sign out with rejected records?',
      unprocessed: 'Sign out with pending records?',
      hasNoSignal: 'Sign out without signal?',
      isAtWork: 'Sign out with unfinished work?',
    },
    warnings: {
      unconfirmedMessages_one:
        '{{count}} chat message may not have arrived. Signing out deletes it.',
      unconfirmedMessages_other:
        '{{count}} chat messages may not have arrived. Signing out deletes them.',
      refusedForGood_one:
        'The server rejected {{count}} record. The office has a copy, and signing out removes it from this phone.',
      refusedForGood_other:
        'The server rejected {{count}} records. The office has copies, and signing out removes them from this phone.',
      refusedForNow_one:
        '{{count}} rejected record stays on this phone, and is tried again at your next sign-in.',
      refusedForNow_other:
        '{{count}} rejected records stay on this phone, and are tried again at your next sign-in.',
      unprocessed_one:
        'The server cannot process {{count}} record, but the office has a copy. It is tried again at your next sign-in.',
      unprocessed_other:
        'The server cannot process {{count}} records, but the office has copies. They are tried again at your next sign-in.',
      hasNoSignal: 'Your tour is removed from this phone, and signing in again needs signal.',
      isAtWork: 'A shift, activity or assignment is still open. Signing out does not end it.',
    },
    anyway: 'Sign out anyway',
  },
  {
    personnelNo: 'Personalnummer {{number}}',
    language: 'Sprache',
    languages: { de: 'Deutsch', en: 'English' },
    username: 'Benutzername',
    organisation: 'Einrichtung',
    version: 'App-Version',
    signOut: 'Abmelden',
    blocked_one: 'Abmelden geht noch nicht: {{count}} ausstehender Eintrag muss erst ins Büro.',
    blocked_other: 'Abmelden geht noch nicht: {{count}} ausstehende Einträge müssen erst ins Büro.',
    storageFailed:
      'Das Abmelden ist fehlgeschlagen, weil der Speicher nicht beschreibbar ist. Versuchen Sie es erneut.',
    titles: {
      unconfirmedMessages: 'Trotz unbestätigter Nachrichten abmelden?',
      refusedForGood: 'Trotz abgelehnter Einträge abmelden?',
      refusedForNow: 'Trotz abgelehnter Einträge abmelden?',
      unprocessed: 'Trotz ausstehender Einträge abmelden?',
      hasNoSignal: 'Ohne Empfang abmelden?',
      isAtWork: 'Trotz offener Arbeit abmelden?',
    },
    warnings: {
      unconfirmedMessages_one:
        '{{count}} Chat-Nachricht ist vielleicht nicht angekommen. Abmelden löscht sie.',
      unconfirmedMessages_other:
        '{{count}} Chat-Nachrichten sind vielleicht nicht angekommen. Abmelden löscht sie.',
      refusedForGood_one:
        'Der Server hat {{count}} Eintrag abgelehnt. Das Büro hat eine Kopie, und Abmelden löscht ihn vom Handy.',
      refusedForGood_other:
        'Der Server hat {{count}} Einträge abgelehnt. Das Büro hat Kopien, und Abmelden löscht sie vom Handy.',
      refusedForNow_one:
        '{{count}} abgelehnter Eintrag bleibt auf dem Handy und wird bei Ihrer nächsten Anmeldung erneut gesendet.',
      refusedForNow_other:
        '{{count}} abgelehnte Einträge bleiben auf dem Handy und werden bei Ihrer nächsten Anmeldung erneut gesendet.',
      unprocessed_one:
        'Der Server kann {{count}} Eintrag nicht verarbeiten, aber das Büro hat eine Kopie. Bei Ihrer nächsten Anmeldung wird er erneut gesendet.',
      unprocessed_other:
        'Der Server kann {{count}} Einträge nicht verarbeiten, aber das Büro hat Kopien. Bei Ihrer nächsten Anmeldung werden sie erneut gesendet.',
      hasNoSignal:
        'Ihre Tour wird vom Handy gelöscht, und zum Anmelden brauchen Sie wieder Empfang.',
      isAtWork:
        'Ein Dienst, eine Tätigkeit oder ein Einsatz ist noch offen. Abmelden beendet das nicht.',
    },
    anyway: 'Trotzdem abmelden',
  },
);
