import { weakMapMemoize } from '@reduxjs/toolkit';
import {
  byStart,
  runningEntry,
  workDayOf,
  type Day,
  type Instant,
  type TimeEntry,
  type Work,
} from '@social-care-shift/core';
import moment from 'moment';

/** The calendar day on this phone. Formatted in English, whose digits are the wire's. */
export function dayOf(time: Instant | number): Day {
  return moment(new Date(time)).locale('en').format('YYYY-MM-DD');
}

/** Selectors ask for the same few days after every change, and moment is slow to read one. */
export const dayPlus: (day: Day, days: number) => Day = weakMapMemoize((day: Day, days: number) =>
  dayOf(moment(day).add(days, 'days').valueOf()),
);

export function startOfDay(day: Day): Instant {
  return moment(day).toISOString();
}

/** Those of a carer's entries that belong to one work day, in order. */
export function onWorkDay(date: Day, entries: TimeEntry[]): TimeEntry[] {
  const shifts = entries.filter(({ kind }) => kind === 'shift');
  return entries.filter((entry) => workDayOf(entry, shifts, dayOf) === date).sort(byStart);
}

export function openShiftDay(work: Work): Day | undefined {
  const shift = runningEntry(work, 'shift');
  return shift && dayOf(shift.start);
}

/** The two days whose client data may be on the phone. */
export function cacheWindow(work: Work, today: Day): [Day, Day] {
  const yesterday = dayPlus(today, -1);
  return openShiftDay(work) === yesterday ? [yesterday, today] : [today, dayPlus(today, 1)];
}
