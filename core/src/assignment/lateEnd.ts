import { SHORTEST_ENTRY } from '../time/entries';
import { MINUTE, toMillis } from '../time/instant';
import { stopCurrentOccupation } from '../time/running';
import type { AssignmentRecord } from '../wire';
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

/** A carer who is on a break or at another visit is no longer at a paused one. */
export function canEndNow(work: Work): boolean {
  return !runningEntry(work, 'break') && runningAssignmentId(work) === undefined;
}

/** Ends a paused visit now, as if resumed when the carer last stopped: no minute counts twice. */
export function endAssignmentNow(assignmentId: string): Rule {
  return (work, stamp) => {
    const { status, client, planned } = recordOf(work, assignmentId);
    if (status !== 'paused' || !client || !canEndNow(work)) {
      return endAssignment(assignmentId)(work, stamp);
    }
    const latest = stamp.now - SHORTEST_ENTRY;
    const idle = stopCurrentOccupation(work, latest);
    const stops = [...Object.values(idle.entries), ...entriesOfKind(idle, 'assignment')]
      .map(({ start, end }) => toMillis(end ?? start))
      .filter((time) => time <= latest);
    const now = stops.length > 0 ? Math.max(...stops) : latest;
    const resumed = startAssignment(assignmentId, { client, planned })(idle, { ...stamp, now });
    if (isViolation(resumed)) return resumed;
    return endWithStretches(assignmentId, ({ timeEntries }) => timeEntries)(resumed, stamp);
  };
}
