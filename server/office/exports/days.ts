import {
  firstStart,
  lastEnd,
  minutesOf,
  minutesWithin,
  totalMinutes,
  workTotals,
} from '@social-care-shift/core';
import { localTime, perCarer, type Carer, type Page } from './pages';
import type { Entry } from './recorded';
import { flagsCell, type Columns, type Row, type Table } from './table';
import { workDaysOf } from './workDays';

const COLUMNS = {
  date: 'day',
  personnel_no: 'word',
  name: 'name',
  first_start: 'time',
  last_end: 'time',
  shift_minutes: 'number',
  break_minutes: 'number',
  worked_minutes: 'number',
  flags: 'name',
  visit_minutes: 'number',
  travel_minutes: 'number',
} satisfies Columns;

/** Those of a visit's flags that put its minutes in doubt. The others are about the plan. */
const ABOUT_TIME = ['clock_adjusted', 'overlong', 'wrong_date', 'overlap'];

/** One row per carer and work day. */
export const daysTable: Table = {
  columns: COLUMNS,
  async *rowsOf(scope) {
    for await (const { page, entries } of workDaysOf(scope)) {
      yield perCarer(page, entries, (own, carer) => [dayRow(page, carer, own)]);
    }
  },
};

/** Of one carer's work day, the visits' stretches and the activities that no shift pays for in full. */
export function outsideShifts(entries: Entry[], now: number): Entry[] {
  const shifts = ofKind(entries, 'shift');
  const work = ofKind(entries, 'assignment', 'activity');
  if (shifts.length === 0) return work;
  // An open shift lasts at least as long as the work in it, even if the phone's clock is ahead.
  return work.filter(
    (entry) => entry.end && minutesWithin([entry], shifts, Infinity) < minutesOf(entry, now),
  );
}

function dayRow(page: Page, carer: Carer, entries: Entry[]): Row<typeof COLUMNS> {
  const shifts = ofKind(entries, 'shift');
  const frame = shifts.length > 0 ? shifts : entries;
  const closed = entries.filter(({ end }) => end);
  const totals = workTotals(ofKind(closed, 'shift'), entries, page.now);
  const travel = closed.filter(({ activityType }) => activityType === 'travel');
  return {
    date: page.day,
    personnel_no: carer.personnelNo,
    name: carer.displayName,
    first_start: localTime(page, firstStart(frame)),
    last_end: localTime(page, lastEnd(frame)),
    shift_minutes: totals.shiftMinutes,
    break_minutes: totals.breakMinutes,
    worked_minutes: totals.workedMinutes,
    flags: flagsCell([
      ...flagsOf(shifts),
      ...flagsOf(ofKind(entries, 'break')),
      ...entries.flatMap(({ flags }) => flags.filter((flag) => ABOUT_TIME.includes(flag))),
      ...(outsideShifts(entries, page.now).length > 0 ? ['outside_shift'] : []),
    ]),
    visit_minutes: totalMinutes(ofKind(closed, 'assignment'), page.now),
    travel_minutes: totalMinutes(travel, page.now),
  };
}

function flagsOf(entries: Entry[]): string[] {
  return entries.flatMap((entry) => [
    ...entry.flags,
    ...(entry.edited ? ['edited'] : []),
    ...(entry.end ? [] : [`${entry.kind}_open`]),
  ]);
}

function ofKind(entries: Entry[], ...kinds: Entry['kind'][]): Entry[] {
  return entries.filter(({ kind }) => kinds.includes(kind));
}
