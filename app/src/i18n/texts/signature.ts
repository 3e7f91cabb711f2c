import { bilingual } from '../bilingual';

export const signature = bilingual(
  {
    pad: 'Signature pad',
    signHere: 'Please sign here',
    summary: 'Services performed',
    more_one: 'Scroll for the rest',
    more_other: 'Scroll to see all {{count}}',
    signerName: 'Signer name',
    signerRole: 'Who signs',
    role: { client: 'Client', representative: 'Representative' },
    clear: 'Clear',
    confirm: 'Confirm',
    outcome: { signed: 'Signed', refused: 'Signature refused', unable: 'Unable to sign' },
    without: {
      action: 'No signature…',
      title: 'Why is there no signature?',
      confirm: 'Confirm without signature',
      hint: 'This completes the assignment. Only the office can change it afterwards.',
    },
    discard: {
      title: 'Discard the signature?',
      message: 'It has not been confirmed, so the assignment stays unsigned.',
      confirm: 'Discard',
      cancel: 'Keep it',
    },
  },
  {
    pad: 'Unterschriftsfeld',
    signHere: 'Bitte hier unterschreiben',
    summary: 'Erbrachte Leistungen',
    more_one: 'Bitte weiter scrollen',
    more_other: 'Für alle {{count}} bitte scrollen',
    signerName: 'Name',
    signerRole: 'Wer unterschreibt',
    role: { client: 'Klient', representative: 'Vertretung' },
    clear: 'Löschen',
    confirm: 'Bestätigen',
    outcome: {
      signed: 'Unterschrieben',
      refused: 'Unterschrift verweigert',
      unable: 'Unterschrift nicht möglich',
    },
    without: {
      action: 'Ohne Unterschrift…',
      title: 'Warum fehlt die Unterschrift?',
      confirm: 'Ohne Unterschrift bestätigen',
      hint: 'Damit ist der Einsatz abgeschlossen. Danach kann ihn nur das Büro ändern.',
    },
    discard: {
      title: 'Unterschrift verwerfen?',
      message: 'Sie ist noch nicht bestätigt. Der Einsatz bleibt ohne Unterschrift offen.',
      confirm: 'Verwerfen',
      cancel: 'Behalten',
    },
  },
);
