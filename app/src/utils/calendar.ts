import { weakMapMemoize } from '@reduxjs/toolkit';
import {
  byStart,
  isForgotten,
  MINUTE,
  nearestTimeOfDay,
  runningEntry,
  toInstant,
  workDayOf,
  type Day,
  type Instant,
  type TimeEntry,
  type Work,
} from '@social-care-shift/core';
import moment from 'moment';

/** The calendar day on this phone. */
export function dayOf(time: Instant | number): Day {
  const date = new Date(time);
  return toInstant(date.getTime() - date.getTimezoneOffset() * MINUTE).slice(
    0,
    'YYYY-MM-DD'.length,
  );
}

/** Selectors ask for the same few days after every change, and moment is slow to read one. */
export const dayPlus: (day: Day, days: number) => Day = weakMapMemoize((day: Day, days: number) =>
  dayOf(moment(day).add(days, 'days').valueOf()),
);

export const startOfDay: (day: Day) => Instant = weakMapMemoize((day: Day) =>
  moment(day).toISOString(),
);

/** The instant nearest to `around` at which this phone's clock shows these minutes since midnight. */
export function nearestLocalTime(timeOfDay: number, around: number): number {
  return nearestTimeOfDay(timeOfDay, around, (millis) => {
    const local = new Date(millis);
    return local.getHours() * 60 + local.getMinutes();
  });
}

/** Those of a carer's entries that belong to one work day, in order. */
export function onWorkDay(date: Day, entries: TimeEntry[]): TimeEntry[] {
  const shifts = entries.filter(({ kind }) => kind === 'shift');
  return entries.filter((entry) => workDayOf(entry, shifts, dayOf) === date).sort(byStart);
}

/** The work day that is under way: after midnight still the night shift's, unless that was forgotten. */
export function workingDay(work: Work, today: Day, now: number): Day {
  const shift = runningEntry(work, 'shift');
  const yesterday = dayPlus(today, -1);
  return shift && !isForgotten(shift, now) && dayOf(shift.start) === yesterday ? yesterday : today;
}
