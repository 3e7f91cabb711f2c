import { minutesOf, totalSeconds } from '@social-care-shift/core';
import { localTime, perCarer, type Carer, type Page } from './pages';
import type { Entry } from './recorded';
import { flagsCell, yesOrNo, type Columns, type Row, type Table } from './table';
import { workDaysOf } from './workDays';

const COLUMNS = {
  date: 'day',
  personnel_no: 'word',
  kind: 'word',
  activity: 'word',
  assignment: 'word',
  start: 'time',
  end: 'time',
  minutes: 'number',
  edited: 'word',
  flags: 'name',
  note: 'sentence',
  seconds: 'number',
} satisfies Columns;

/** One row per closed time entry, the stretches of visits included, under its work day. */
export const timesTable: Table = {
  columns: COLUMNS,
  async *rowsOf(scope) {
    for await (const { page, entries } of workDaysOf(scope)) {
      const closed = entries.filter(({ end }) => end);
      yield perCarer(page, closed, (own, carer) => own.map((entry) => timeRow(page, carer, entry)));
    }
  },
};

function timeRow(page: Page, carer: Carer, entry: Entry): Row<typeof COLUMNS> {
  return {
    date: page.day,
    personnel_no: carer.personnelNo,
    kind: entry.kind,
    activity: entry.activityType,
    assignment: entry.assignmentId,
    start: localTime(page, entry.start),
    end: localTime(page, entry.end),
    minutes: minutesOf(entry, page.now),
    edited: yesOrNo(entry.edited),
    flags: flagsCell(entry.flags),
    note: entry.note,
    seconds: totalSeconds([entry], page.now),
  };
}
