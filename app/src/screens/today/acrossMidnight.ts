import { HOUR, isStillDue, toMillis } from '@social-care-shift/core';
import type { CarerAssignment } from '../../store/assignments.selectors';
import { isOutstanding } from '../../store/cacheWindow';
import { dayOf } from '../../utils/calendar';

/** After a longer wait for the next visit, that visit is another shift's. */
const LONGEST_WAIT = 6 * HOUR;

/** Of yesterday's visits, those that are still due, each with the rest of its tour. */
export function stillRunning(yesterday: CarerAssignment[], now: number): CarerAssignment[] {
  const due = yesterday.filter(
    (visit) => isOutstanding(visit, now) || wasSignedTonight(visit, now),
  );
  const tours = new Set(due.flatMap(({ tourId }) => tourId ?? []));
  return yesterday.filter((visit) => due.includes(visit) || tours.has(visit.tourId ?? ''));
}

/** Or else signing the night's last visit would leave an empty day, with no word of its delivery. */
function wasSignedTonight(visit: CarerAssignment, now: number): boolean {
  const { signature } = visit.record;
  return !!signature && dayOf(signature.signedAt) === dayOf(now) && isStillDue(visit, now);
}

/**
 * Of the next day's visits, those that the open shift leads on to. With no shift, those that fall
 * among the day's own. Both lists are in planned order.
 */
export function followingOn(
  own: CarerAssignment[],
  nextDay: CarerAssignment[],
  isOnShift: boolean,
  now: number,
): CarerAssignment[] {
  const wait = isOnShift ? LONGEST_WAIT : 0;
  let busyUntil = Math.max(now, ...own.map(({ plannedEnd }) => toMillis(plannedEnd)));
  const following: CarerAssignment[] = [];
  for (const visit of nextDay) {
    if (toMillis(visit.plannedStart) >= busyUntil + wait) break;
    following.push(visit);
    busyUntil = Math.max(busyUntil, toMillis(visit.plannedEnd));
  }
  return following;
}
