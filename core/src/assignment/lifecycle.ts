import { LIMITS } from '../limits';
import { beginEntry } from '../time/entries';
import { pauseRunningAssignment, stopCurrentOccupation } from '../time/running';
import { recordOf, runningAssignmentId, withRecord, type Rule } from '../work';
import { changeUnsigned } from './guard';
import { BLANK_RECORD, withStretches } from './record';

/** Starts or resumes, and stops whatever else was running. Each stretch is a time entry. */
export function startAssignment(assignmentId: string): Rule {
  return (work, stamp) => {
    const record = recordOf(work, assignmentId);
    if (record.status === 'in_progress') return work;
    if (record.status === 'ended') return { violation: 'already_ended' };
    if (record.status === 'signed') return { violation: 'read_only' };
    if (record.timeEntries.length >= LIMITS.timeEntriesPerAssignment) {
      return { violation: 'too_many_pauses' };
    }
    const idle = stopCurrentOccupation(work, stamp.now);
    const stretch = beginEntry(idle, stamp, { kind: 'assignment', assignmentId });
    const running = withStretches(record, 'in_progress', [...record.timeEntries, stretch]);
    return withRecord(idle, assignmentId, running);
  };
}

export function pauseAssignment(assignmentId: string): Rule {
  return (work, { now }) =>
    runningAssignmentId(work) === assignmentId ? pauseRunningAssignment(work, now) : work;
}

/** From paused, the end is the moment of the pause. */
export function endAssignment(assignmentId: string): Rule {
  const end = changeUnsigned(assignmentId, (record) => {
    if (record.services.length === 0) return { violation: 'no_service' };
    return record.status === 'ended' ? record : withStretches(record, 'ended', record.timeEntries);
  });
  return (work, stamp) => {
    const isRunning = runningAssignmentId(work) === assignmentId;
    return end(isRunning ? pauseRunningAssignment(work, stamp.now) : work, stamp);
  };
}

/**
 * For the wrong door: back to planned, as long as no service is recorded. The note goes too, since
 * phones neither keep nor adopt a planned record, and would drop it later without a word.
 */
export function undoStart(assignmentId: string): Rule {
  const undo = changeUnsigned(assignmentId, (record) =>
    record.services.length > 0 ? { violation: 'has_services' } : BLANK_RECORD,
  );
  return (work, stamp) =>
    recordOf(work, assignmentId).status === 'planned' ? work : undo(work, stamp);
}
