import { isUnfinished } from '@social-care-shift/core';
import { useDeferredValue, type ReactNode } from 'react';
import type { CarerAssignment } from '../../store/assignments.selectors';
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
  const { record } = shown;
  return (
    <>
      <NoteCard note={record.note} onEdit={isUnfinished(record) ? onEditNote : undefined} />
      {!record.actualEnd && <TimesCard assignment={shown} />}
    </>
  );
}
