import type { ReactNode } from 'react';
import { t } from '../../i18n';
import { Button } from '../common/Button';
import { Sheet } from '../overlays/Sheet';
import { FormField } from './FormField';
import { useNoteForm } from './useNoteForm';

interface Props {
  note?: string;
  /** Resolves to whether the note was taken. If not, the sheet stays open with the text. */
  onSave: (note: string) => Promise<boolean>;
  onClose: () => void;
}

/** A note to the office. */
export function NoteSheet({ note = '', onSave, onClose }: Props): ReactNode {
  const { form, leave } = useNoteForm(note, onClose);
  const save = form.handleSubmit(async (values) => {
    if (await onSave(values.note)) onClose();
  });

  return (
    <Sheet
      title={t('common.note.title')}
      onClose={leave}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <FormField
        control={form.control}
        name="note"
        label={t('common.note.label')}
        multiline
        autoFocus
      />
    </Sheet>
  );
}
