import { yupResolver } from '@hookform/resolvers/yup';
import { LIMITS } from '@social-care-shift/core';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { object, string } from 'yup';
import { t } from '../../i18n';
import { useAsk } from '../overlays/questions';

interface NoteForm {
  form: UseFormReturn<{ note: string }>;
  /** Closes the sheet. Typed text is never dropped without a question. */
  leave: () => Promise<void>;
}

/** The form of a sheet with a note to the office. */
export function useNoteForm(note: string, onClose: () => void): NoteForm {
  const ask = useAsk();
  const max = LIMITS.textLength;
  const schema = object({
    note: string().trim().defined().max(max, t('common.note.tooLong', { max })),
  });
  const form = useForm({ defaultValues: { note }, resolver: yupResolver(schema) });

  async function leave() {
    const mayLeave =
      form.getValues('note').trim() === note ||
      (await ask({
        title: t('common.note.discardTitle'),
        message: t('common.note.discardMessage'),
        confirm: t('common.note.discard'),
        cancel: t('common.note.keep'),
        destructive: true,
      }));
    if (mayLeave) onClose();
  }
  return { form, leave };
}
