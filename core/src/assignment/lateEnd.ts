import { SHORTEST_ENTRY } from '../time/entries';
import { MINUTE, toMillis } from '../time/instant';
import { stopCurrentOccupation } from '../time/running';
import type { AssignmentRecord } from '../wire';
import { entriesOfKind, isViolation, recordOf, type Rule } from '../work';
import { endAssignment, startAssignment } from './lifecycle';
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

/** Ends a paused visit now, as if resumed when the carer last stopped: no minute counts twice. */
export function endAssignmentNow(assignmentId: string): Rule {
  return (work, stamp) => {
    const { status, client, planned } = recordOf(work, assignmentId);
    if (status !== 'paused' || !client) return endAssignment(assignmentId)(work, stamp);
    const latest = stamp.now - SHORTEST_ENTRY;
    const idle = stopCurrentOccupation(work, latest);
    const stops = [...Object.values(idle.entries), ...entriesOfKind(idle, 'assignment')]
      .map(({ start, end }) => toMillis(end ?? start))
      .filter((time) => time <= latest);
    const now = stops.length > 0 ? Math.max(...stops) : latest;
    const resumed = startAssignment(assignmentId, { client, planned })(idle, { ...stamp, now });
    return isViolation(resumed) ? resumed : endAssignment(assignmentId)(resumed, stamp);
  };
}
