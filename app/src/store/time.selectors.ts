import { byStart, startsWithin, type Day, type TimeEntry } from '@social-care-shift/core';
import { cacheWindow, dayOf } from '../utils/calendar';
import type { RootState } from './store';

export function selectIsInWindow({ journal, runtime }: RootState, date: Day): boolean {
  return cacheWindow(journal.work, runtime.today).includes(date);
}

/**
 * A day's shifts, breaks and activities in order. What happens during a shift belongs to the day
 * on which the shift began. The phone's own entries take precedence over `fetched` ones.
 */
export function entriesOn(
  date: Day,
  own: Record<string, TimeEntry>,
  fetched: readonly TimeEntry[] = [],
): TimeEntry[] {
  const entries = [...fetched.filter(({ id }) => !own[id]), ...Object.values(own)];
  const shifts = entries.filter(({ kind }) => kind === 'shift');
  const dayOfEntry = (entry: TimeEntry): Day => {
    const shift = entry.kind === 'shift' ? entry : shifts.find((one) => startsWithin(entry, one));
    return dayOf((shift ?? entry).start);
  };
  return entries.filter((entry) => dayOfEntry(entry) === date).sort(byStart);
}
