import {
  byStart,
  compareText,
  workDayOf,
  type Day,
  type DayPlan,
  type TimeEntry,
} from '@social-care-shift/core';
import type { Carer } from '../auth/sessions';
import { dayOf, dayPlus } from '../days';
import { byId } from '../db/batches';
import type { Queries, TimeEntryRow } from '../db/tables';
import { toEntryPayload } from '../records/entry';

/** The entries of a work day, and those left open before it. An open shift brings its breaks. */
export async function timeEntriesOfDay(
  db: Queries,
  carer: Carer,
  date: Day,
): Promise<Required<Pick<DayPlan, 'timeEntries' | 'timeEntryOrigins'>>> {
  const near = (await entriesAround(db, carer, date)).map(toEntryPayload);
  const shifts = near.map(({ entry }) => entry).filter(({ kind }) => kind === 'shift');
  const calendar = (time: string): Day => dayOf(time, carer.timeZone);
  const workDay = (entry: TimeEntry): Day => workDayOf(entry, shifts, calendar);
  const comesWithOpenShift = (entry: TimeEntry): boolean =>
    (entry.kind === 'break' || calendar(entry.start) === date) &&
    shifts.some(
      (shift) => !shift.end && shift.start <= entry.start && workDay(shift) === workDay(entry),
    );
  const shown = near
    .filter(({ entry }) => !entry.end || workDay(entry) === date || comesWithOpenShift(entry))
    .sort((a, b) => byStart(a.entry, b.entry) || compareText(a.entry.id, b.entry.id));
  return {
    timeEntries: shown.map(({ entry }) => entry),
    timeEntryOrigins: Object.fromEntries(shown.map(({ entry, ...origin }) => [entry.id, origin])),
  };
}

async function entriesAround(
  db: Queries,
  { orgId, employeeId, timeZone }: Carer,
  date: Day,
): Promise<TimeEntryRow[]> {
  const own = db
    .selectFrom('timeEntries')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('employeeId', '=', employeeId);
  const rows = await own
    .where('day', '=', date)
    .unionAll(own.where('day', '<', date).where('end', 'is', null))
    // The night shift that the day's first entries may belong to.
    .unionAll(own.where('day', '=', dayPlus(date, -1)).where('kind', '=', 'shift'))
    .execute();

  const reachesOtherDays = ({ kind, end }: TimeEntryRow): boolean =>
    kind === 'shift' && (!end || dayOf(end, timeZone) > date);
  for (const { start, end } of byId(rows.filter(reachesOtherDays)).values()) {
    const since = own.where('start', '>=', start);
    rows.push(...(await (end ? since.where('start', '<', end) : since).execute()));
  }
  return [...byId(rows).values()];
}
