import { isUnfinished, undoStart } from '@social-care-shift/core';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useDeferredValue, type ReactNode } from 'react';
import { Button, useAsk } from '../../components';
import { useRecording } from '../../components/recording/useRecording';
import { t } from '../../i18n';
import type { CarerAssignment } from '../../store/assignments.selectors';
import { canUndoStart } from './assignment.view';
import { NoteCard } from './NoteCard';
import { TimesCard } from './TimesCard';

interface Props {
  assignment: CarerAssignment;
  onEditNote: () => void;
}

/** What lies below the services and is seldom needed. No tap waits for it to be drawn. */
export function LowerCards({ assignment, onEditNote }: Props): ReactNode {
  const shown = useDeferredValue<CarerAssignment | null>(assignment, null);
  if (!shown) return null;
  const { id, record } = shown;
  return (
    <>
      <NoteCard note={record.note} onEdit={isUnfinished(record) ? onEditNote : undefined} />
      {!record.actualEnd && <TimesCard assignment={shown} />}
      {canUndoStart(record) && <UndoStartButton assignmentId={id} />}
    </>
  );
}

function UndoStartButton({ assignmentId }: { assignmentId: string }): ReactNode {
  const ask = useAsk();
  const { record } = useRecording();

  async function undo() {
    const confirmed = await ask({
      title: t('assignment.undo.title'),
      message: t('assignment.undo.message'),
      confirm: t('assignment.undo.action'),
      destructive: true,
    });
    if (confirmed) await record(undoStart(assignmentId));
  }

  return <Button kind="plain" icon={Undo2} label={t('assignment.undo.action')} onPress={undo} />;
}
