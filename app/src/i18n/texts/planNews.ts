import { bilingual } from '../bilingual';

/** What the office, or a colleague, has done to the carer's plan. */
export const planNews = bilingual(
  {
    mark: { new: 'New', changed: 'Changed' },
    title: 'Changed by the office',
    change: {
      new: 'This assignment is new in your plan.',
      client: 'The client was {{name}}.',
      time: 'The time was {{window}}.',
      address: 'The address has changed.',
      careNotes: 'The care notes have changed.',
      notes: 'The note for this visit has changed.',
      added: 'Added: {{service}}',
      removed: 'Removed: {{service}}',
      altered: '{{service}} in place of {{former}}',
    },
    cause: {
      cancelled: 'Cancelled by the office',
      moved: 'Moved to {{day}}',
      reassigned: 'Given to a colleague',
      taken_over: 'Taken over by {{name}}',
      other_client: 'Now planned for another client',
      unknown: 'No longer in your plan',
    },
    stillYours: 'You can still finish this visit, or undo its start.',
  },
  {
    mark: { new: 'Neu', changed: 'Geändert' },
    title: 'Vom Büro geändert',
    change: {
      new: 'Dieser Einsatz ist neu in Ihrem Plan.',
      client: 'Klient bisher: {{name}}',
      time: 'Zeit bisher: {{window}}',
      address: 'Die Adresse hat sich geändert.',
      careNotes: 'Die Pflegehinweise haben sich geändert.',
      notes: 'Der Hinweis zum Einsatz hat sich geändert.',
      added: 'Neu: {{service}}',
      removed: 'Entfällt: {{service}}',
      altered: '{{service}} statt {{former}}',
    },
    cause: {
      cancelled: 'Vom Büro abgesagt',
      moved: 'Verlegt auf {{day}}',
      reassigned: 'Anders vergeben',
      taken_over: 'Übernommen von {{name}}',
      other_client: 'Jetzt für einen anderen Klienten geplant',
      unknown: 'Nicht mehr in Ihrem Plan',
    },
    stillYours: 'Sie können den Einsatz noch abschließen oder den Beginn zurücknehmen.',
  },
);
