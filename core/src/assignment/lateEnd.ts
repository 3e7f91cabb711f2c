import { isOverlongVisit, isUnusuallyLong } from '../time/doubts';
import { SHORTEST_ENTRY } from '../time/entries';
import { MINUTE, toInstant, toMillis } from '../time/instant';
import { stopCurrentOccupation } from '../time/running';
import type { AssignmentRecord, TimeEntry } from '../wire';
import {
  entriesOfKind,
  isViolation,
  recordOf,
  runningAssignmentId,
  runningEntry,
  type Rule,
  type Work,
} from '../work';
import { endAssignment, endWithStretches, startAssignment } from './lifecycle';
import { lastEnd } from './record';

/** Ticks this soon after a pause finish the paperwork, and are no sign of further care. */
const TICKING_TIME = 2 * MINUTE;

/** Services were ticked well into the pause, so the carer may have forgotten to resume. */
export function hasWorkedOnInPause({ status, timeEntries, services }: AssignmentRecord): boolean {
  const pausedAt = status === 'paused' && lastEnd(timeEntries);
  if (!pausedAt) return false;
  return services.some(
    ({ performedAt }) => toMillis(performedAt) - toMillis(pausedAt) > TICKING_TIME,
  );
}

/** Whether the carer can still be at this paused visit. */
export function canEndNow(work: Work, assignmentId: string, now: number): boolean {
  const { status, timeEntries, planned } = recordOf(work, assignmentId);
  const last = timeEntries[timeEntries.length - 1];
  const isElsewhere = runningEntry(work, 'break') ?? runningAssignmentId(work);
  if (status !== 'paused' || !last || isElsewhere || isShiftOver(work, last, now)) return false;
  const start = toInstant(lastStop(work, now).at);
  const plan = { plannedStart: planned?.start ?? start, plannedEnd: planned?.end ?? start };
  return !isOverlongVisit([...timeEntries, { start }], plan, now);
}

/** Ends a paused visit now, as if resumed when the carer last stopped: no minute counts twice. */
export function endAssignmentNow(assignmentId: string): Rule {
  return (work, stamp) => {
    const { client, planned } = recordOf(work, assignmentId);
    if (!client || !canEndNow(work, assignmentId, stamp.now)) {
      return endAssignment(assignmentId)(work, stamp);
    }
    const { idle, at: now } = lastStop(work, stamp.now);
    const resumed = startAssignment(assignmentId, { client, planned })(idle, { ...stamp, now });
    if (isViolation(resumed)) return resumed;
    return endWithStretches(assignmentId, ({ timeEntries }) => timeEntries)(resumed, stamp);
  };
}

/** A pause that is longer than a shift counts too, since the phone keeps no old shifts. */
function isShiftOver(work: Work, stretch: TimeEntry, now: number): boolean {
  return (
    entriesOfKind(work, 'shift').some(({ end }) => end && end > stretch.start) ||
    isUnusuallyLong({ kind: 'shift', start: stretch.end ?? stretch.start }, now)
  );
}

/** The work with nothing running, and since when the carer has been free in it. */
function lastStop(work: Work, now: number): { idle: Work; at: number } {
  const latest = now - SHORTEST_ENTRY;
  const idle = stopCurrentOccupation(work, latest);
  const stops = [...Object.values(idle.entries), ...entriesOfKind(idle, 'assignment')]
    .map(({ start, end }) => toMillis(end ?? start))
    .filter((time) => time <= latest);
  return { idle, at: stops.length > 0 ? Math.max(...stops) : latest };
}
