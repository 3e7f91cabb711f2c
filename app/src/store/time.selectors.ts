import type { Day, TimeEntry } from '@social-care-shift/core';
import { cacheWindow, onWorkDay } from '../utils/calendar';
import type { RootState } from './store';

export function selectIsInWindow({ journal, runtime }: RootState, date: Day): boolean {
  return cacheWindow(journal.work, runtime.today).includes(date);
}

/** A work day's shifts, breaks and activities in order. The phone's own replace `fetched` ones. */
export function entriesOn(
  date: Day,
  own: Record<string, TimeEntry>,
  fetched: readonly TimeEntry[] = [],
): TimeEntry[] {
  return onWorkDay(date, [...fetched.filter(({ id }) => !own[id]), ...Object.values(own)]);
}
