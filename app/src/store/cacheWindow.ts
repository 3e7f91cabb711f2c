import type { Day } from '@social-care-shift/core';
import { cacheWindow, dayOf } from '../utils/calendar';
import type { RootState } from './store';

/** The two days whose client data may be on the phone at the time `now`. */
export function selectCacheWindow({ journal }: RootState, now: number): [Day, Day] {
  return cacheWindow(journal.work, dayOf(now));
}
