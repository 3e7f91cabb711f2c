import { firstStart, lastEnd, overlapOf, wholeMinutes, workTotals } from '@social-care-shift/core';
import { listed, localTime, type Export, type Row } from './csv';
import { perCarer, type Carer, type Page } from './pages';
import { entriesOn, toEntry, type FlaggedEntry } from './recorded';

const COLUMNS = [
  'date',
  'personnel_no',
  'name',
  'first_start',
  'last_end',
  'shift_minutes',
  'break_minutes',
  'worked_minutes',
  'flags',
] as const;

/** One row per carer and day. A shift counts, with all its breaks, on the day that it started. */
export const daysExport: Export = {
  columns: COLUMNS,
  tables: ['timeEntries'],
  async rowsOf(page) {
    const shifts = (await entriesOn(page)).filter(({ kind }) => kind === 'shift');
    const breaks = await breaksDuring(page, shifts);
    return perCarer(page, shifts, (own, carer) => [dayRow(page, carer, own, breaks)]);
  },
};

/** Found by time and not by day, since a night shift's break can lie after midnight. */
async function breaksDuring(page: Page, shifts: FlaggedEntry[]): Promise<FlaggedEntry[]> {
  const [from, to] = [firstStart(shifts), lastEnd(shifts)];
  if (!from || !to) return [];
  const rows = await page.query
    .selectFrom('timeEntries')
    .select(['entry', 'flags'])
    .where('orgId', '=', page.organisation.id)
    .where(
      'employeeId',
      'in',
      page.carers.map(({ id }) => id),
    )
    .where('start', '>=', from)
    .where('start', '<', to)
    .where('kind', '=', 'break')
    .execute();
  return rows.map(toEntry);
}

function dayRow(
  page: Page,
  carer: Carer,
  shifts: FlaggedEntry[],
  allBreaks: FlaggedEntry[],
): Row<typeof COLUMNS> {
  const closed = shifts.filter(({ end }) => end);
  const breaks = allBreaks.filter(
    (rest) =>
      rest.employeeId === carer.id && closed.some((shift) => overlapOf(shift, rest, page.now)),
  );
  const totals = workTotals(closed, breaks, page.now);
  return {
    date: page.day,
    personnel_no: carer.personnelNo,
    name: carer.displayName,
    first_start: localTime(page, firstStart(shifts)),
    last_end: localTime(page, lastEnd(shifts)),
    shift_minutes: wholeMinutes(totals.shiftMillis),
    break_minutes: wholeMinutes(totals.breakMillis),
    worked_minutes: wholeMinutes(totals.workedMillis),
    flags: listed([...flagsOf(shifts, page.now), ...flagsOf(breaks, page.now)]),
  };
}

/** Entries of one kind overlap only if they came from two phones, or from a wrong clock. */
function flagsOf(entries: FlaggedEntry[], now: number): string[] {
  return entries.flatMap((entry) => [
    ...entry.flags,
    ...(entry.edited ? ['edited'] : []),
    ...(entry.end ? [] : [`${entry.kind}_open`]),
    ...(entries.some(
      (other) => other !== entry && other.end && entry.end && overlapOf(entry, other, now),
    )
      ? ['overlap']
      : []),
  ]);
}
