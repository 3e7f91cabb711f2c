import { isStillDue, STILL_DUE_FOR, type Day } from '@social-care-shift/core';
import { dayOf, dayPlus, workingDay } from '../utils/calendar';
import { isSettled, selectAssignmentsOn, type CarerAssignment } from './assignments.selectors';
import type { RootState } from './store';

/** The two days whose client data may be on the phone. A night keeps yesterday until it is over. */
export function selectCacheWindow(state: RootState, now: number): [Day, Day] {
  const today = dayOf(now);
  const yesterday = dayPlus(today, -1);
  const isNight =
    workingDay(state.journal.work, today, now) === yesterday ||
    selectAssignmentsOn(state, yesterday).some((visit) => isOutstanding(visit, now));
  return isNight ? [yesterday, today] : [today, dayPlus(today, 1)];
}

/** A visit that did not take place counts too, since the door may yet open. */
export function isOutstanding(visit: CarerAssignment, now: number): boolean {
  return (!isSettled(visit) || visit.status === 'missed') && isStillDue(visit, now);
}

/** Until six, yesterday: whoever signs in or is given a night tour then must find it. Else today. */
export function dayOfNightTours(now: number): Day {
  return dayOf(now - STILL_DUE_FOR);
}
