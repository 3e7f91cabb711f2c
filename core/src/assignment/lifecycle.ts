import { LIMITS } from '../limits';
import { beginEntry } from '../time/entries';
import { toMillis } from '../time/instant';
import { totalSeconds } from '../time/minutes';
import { pauseIfRunning, stopCurrentOccupation } from '../time/running';
import type { AssignmentRecord, TimeEntry } from '../wire';
import { changeUnsigned, recordOf, withRecord, type Rule } from '../work';
import { withPlanned, type RecordCopy } from './copy';
import { isStillMissed } from './missed';
import { withOmissions } from './omissions';
import { BLANK_RECORD, isBlank, withStretches } from './record';

/**
 * Starts, or resumes a paused or ended visit, and stops whatever else was running. Each stretch is
 * a time entry. A start takes `copy` for its own, and takes "Did not take place" back.
 */
export function startAssignment(assignmentId: string, copy: RecordCopy): Rule {
  return (work, stamp) => {
    const record = recordOf(work, assignmentId);
    if (record.status === 'in_progress') return work;
    if (record.status === 'signed') return { violation: 'read_only' };
    if (record.timeEntries.length >= LIMITS.timeEntriesPerAssignment) {
      return { violation: 'too_many_pauses' };
    }
    const idle = stopCurrentOccupation(work, stamp.now);
    const stretch = beginEntry(idle, stamp, { kind: 'assignment', assignmentId });
    const stretches = [...record.timeEntries, stretch];
    const running = withStretches(taking(record, copy), 'in_progress', stretches);
    return withRecord(idle, assignmentId, withOmissions(running));
  };
}

function taking(record: AssignmentRecord, copy: RecordCopy): AssignmentRecord {
  if (record.status !== 'planned') return withPlanned(record, copy);
  const { client, planned } = copy;
  // The note on a shut door is not about the visit that the office has planned in its place.
  const isSameVisit = planned && isStillMissed(record, { client, plannedStart: planned.start });
  return { ...BLANK_RECORD, client, planned, note: isSameVisit ? record.note : undefined };
}

export function pauseAssignment(assignmentId: string): Rule {
  return (work, { now }) => pauseIfRunning(work, assignmentId, now);
}

/** From paused, the end is the moment of the pause. A slip on Resume does not move it. */
export function endAssignment(assignmentId: string): Rule {
  return endWithStretches(assignmentId, withoutSlip);
}

/** Ends the visit with those of its closed stretches that `keep` returns. */
export function endWithStretches(
  assignmentId: string,
  keep: (record: AssignmentRecord, now: number) => TimeEntry[],
): Rule {
  const end = changeUnsigned(assignmentId, (record, { now }) => {
    if (record.services.length === 0) return { violation: 'no_service' };
    if (record.status === 'ended') return record;
    return withOmissions(withTicksUpToEnd(withStretches(record, 'ended', keep(record, now))));
  });
  return (work, stamp) => end(pauseIfRunning(work, assignmentId, stamp.now), stamp);
}

/** What was ticked after the visit's last minute was still done within it. */
function withTicksUpToEnd(record: AssignmentRecord): AssignmentRecord {
  const { actualEnd } = record;
  const services = record.services.map((service) =>
    actualEnd && service.performedAt > actualEnd ? { ...service, performedAt: actualEnd } : service,
  );
  return { ...record, services };
}

/** A slip is a last, resumed stretch of under a minute, since whose start no service was ticked. */
function withoutSlip({ timeEntries, services }: AssignmentRecord, now: number): TimeEntry[] {
  const resumed = timeEntries.slice(1).pop();
  // Under a clock that was set back, a stretch only looks short.
  if (!resumed || now < toMillis(resumed.start)) return timeEntries;
  const isSlip =
    totalSeconds([resumed], now) < 60 &&
    services.every(({ performedAt }) => performedAt < resumed.start);
  return isSlip ? timeEntries.slice(0, -1) : timeEntries;
}

/**
 * For the wrong door: until signing, back to planned with nothing left behind. It also discards an
 * extra visit, and takes "Did not take place" back.
 */
export function undoStart(assignmentId: string): Rule {
  return (work) => {
    const record = recordOf(work, assignmentId);
    if (record.status === 'signed') return { violation: 'read_only' };
    return isBlank(record) ? work : withRecord(work, assignmentId, BLANK_RECORD);
  };
}
