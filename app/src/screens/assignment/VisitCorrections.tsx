import { toMillis, totalMinutes } from '@social-care-shift/core';
import type { ReactNode } from 'react';
import { Corrections, OverlongPrompt } from '../../components';
import { visitSubject } from '../../components/corrections/subjects';
import { useAppSelector } from '../../hooks/useSession';
import type { CarerAssignment } from '../../store/assignments.selectors';

interface Props {
  assignment: CarerAssignment;
  /** The visit has just ended, after too long to be believed. */
  isPrompting: boolean;
  onPrompted: () => void;
}

/** For a visit that has ended, signed or not. */
export function VisitCorrections({ assignment, isPrompting, onPrompted }: Props): ReactNode {
  const work = useAppSelector((state) => state.journal.work);
  const subject = visitSubject(assignment.id, assignment.record, work);
  if (!subject?.end) return null;
  const minutes = totalMinutes(assignment.record.timeEntries, toMillis(subject.end));
  return (
    <>
      <Corrections subjects={[subject]} />
      {isPrompting && <OverlongPrompt subject={subject} minutes={minutes} onClose={onPrompted} />}
    </>
  );
}
