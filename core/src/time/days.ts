import type { AssignmentRecord, Day, Instant, TimeEntry } from '../wire';
import { byStart, startsWithin } from './entries';
import { HOUR, toMillis } from './instant';
import type { Period } from './minutes';

/** The calendar day of an instant: in the phone's time zone there, in the provider's at the office. */
export type Calendar = (time: Instant) => Day;

/**
 * The day on which the shift began, for all that starts inside one of the carer's `shifts`.
 * Anything else belongs to the day of its own start.
 */
export function workDayOf(
  entry: Pick<TimeEntry, 'start'>,
  shifts: readonly Period[],
  dayOf: Calendar,
): Day {
  // Where shifts overlap, the earlier one was left open by mistake.
  const around = shifts.filter((shift) => startsWithin(entry, shift)).sort(byStart);
  return dayOf((around.pop() ?? entry).start);
}

/** Services are billed under the calendar day on which their visit really started, if it has. */
export function billingDayOf(
  { actualStart }: Pick<AssignmentRecord, 'actualStart'>,
  dayOf: Calendar,
): Day | undefined {
  return actualStart && dayOf(actualStart);
}

/** A visit that nobody has done stays part of its tour, past midnight too, for this long. */
export const STILL_DUE_FOR = 6 * HOUR;

/** It is still ahead, or was due less than six hours ago. */
export function isStillDue({ plannedStart }: { plannedStart: Instant }, now: number): boolean {
  return now - toMillis(plannedStart) < STILL_DUE_FOR;
}
