import { byStart, durationOf, SECOND, wholeMinutes } from '@social-care-shift/core';
import { listed, localTime, type Export, type Row } from './csv';
import { perCarer, type Carer, type Page } from './pages';
import { entriesOn, visitsOn, type FlaggedEntry, type Visit } from './recorded';

const COLUMNS = [
  'date',
  'personnel_no',
  'kind',
  'activity',
  'assignment',
  'start',
  'end',
  'minutes',
  'edited',
  'flags',
  'note',
  'seconds',
] as const;

/** One row per closed time entry, the stretches of assignments included. */
export const timesExport: Export = {
  columns: COLUMNS,
  tables: ['timeEntries', 'assignmentRecords'],
  async rowsOf(page) {
    const entries = [...(await entriesOn(page)), ...(await visitsOn(page)).flatMap(stretchesOf)];
    const closed = entries.filter(({ end }) => end).sort(byStart);
    return perCarer(page, closed, (own, carer) => own.map((entry) => timeRow(page, carer, entry)));
  },
};

function stretchesOf({ timeEntries, assignmentId, flags, note }: Visit): FlaggedEntry[] {
  return timeEntries.map((stretch) => ({ note, ...stretch, assignmentId, flags }));
}

function timeRow(page: Page, carer: Carer, entry: FlaggedEntry): Row<typeof COLUMNS> {
  const millis = durationOf(entry, page.now);
  return {
    date: page.day,
    personnel_no: carer.personnelNo,
    kind: entry.kind,
    activity: entry.activityType,
    assignment: entry.assignmentId,
    start: localTime(page, entry.start),
    end: localTime(page, entry.end),
    minutes: wholeMinutes(millis),
    edited: entry.edited ?? false,
    flags: listed(entry.flags),
    note: entry.note,
    // Whole minutes of several rows add up to less than their total. These add up exactly.
    seconds: millis / SECOND,
  };
}
