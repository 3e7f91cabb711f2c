import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import {
  hasThing,
  NO_WORK,
  withStates,
  type Day,
  type TimeEntry,
  type Work,
} from '@social-care-shift/core';
import type { Journal } from '../sync/state/journal';
import { onWorkDay } from '../utils/calendar';
import type { RootState } from './store';

/** Shifts, breaks and activities alone, which a tap in a visit seldom changes. */
export const selectWorkTime: (state: RootState) => Work = createSelector(
  (state: RootState) => state.journal.work.entries,
  (entries) => ({ ...NO_WORK, entries }),
);

/** Yesterday's visits leave the screens before its breaks do, and still limit their edits. */
export const workWithSentVisits = weakMapMemoize(({ work, sent }: Journal): Work =>
  withStates(
    work,
    sent.filter((item) => item.entity === 'assignment' && !hasThing(work, item)),
  ),
);

/** A work day's shifts, breaks and activities in order. The phone's own replace `fetched` ones. */
export function entriesOn(
  date: Day,
  own: Record<string, TimeEntry>,
  fetched: readonly TimeEntry[] = [],
): TimeEntry[] {
  return onWorkDay(date, [...fetched.filter(({ id }) => !own[id]), ...Object.values(own)]);
}
