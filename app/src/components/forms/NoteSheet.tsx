import { yupResolver } from '@hookform/resolvers/yup';
import { LIMITS } from '@social-care-shift/core';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';
import { t } from '../../i18n';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { useAsk } from '../overlays/questions';
import { Sheet } from '../overlays/Sheet';
import { FormField } from './FormField';

interface Props {
  note?: string;
  /** Says why a note is asked for. */
  hint?: string;
  /** Resolves to whether the note was taken. If not, the sheet stays open with the text. */
  onSave: (note: string) => Promise<boolean>;
  onClose: () => void;
}

/** A note to the office. Typed text is never dropped without a question. */
export function NoteSheet({ note = '', hint, onSave, onClose }: Props): ReactNode {
  const ask = useAsk();
  const max = LIMITS.textLength;
  const schema = object({
    note: string().trim().defined().max(max, t('common.note.tooLong', { max })),
  });
  const form = useForm({ defaultValues: { note }, resolver: yupResolver(schema) });

  const save = form.handleSubmit(async (values) => {
    if (await onSave(values.note)) onClose();
  });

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

  return (
    <Sheet
      title={t('common.note.title')}
      onClose={leave}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      {hint && <Text color="muted">{hint}</Text>}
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
