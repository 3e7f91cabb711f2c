import { compareText, type Day, type TimeEntry } from '@social-care-shift/core';
import type { Carer } from '../auth/sessions';
import { byId } from '../db/batches';
import type { Queries } from '../db/tables';

/**
 * The entries of a day and those left open before it. A shift brings what it holds beyond that
 * day, since its worked time would be wrong without the breaks.
 */
export async function timeEntriesOfDay(
  db: Queries,
  { orgId, employeeId }: Carer,
  date: Day,
): Promise<TimeEntry[]> {
  const own = db
    .selectFrom('timeEntries')
    .select(['id', 'day', 'kind', 'start', 'end', 'entry'])
    .where('orgId', '=', orgId)
    .where('employeeId', '=', employeeId);
  const rows = await own
    .where('day', '=', date)
    .unionAll(own.where('day', '<', date).where('end', 'is', null))
    .execute();

  for (const { day, start, end } of rows.filter(({ kind }) => kind === 'shift')) {
    const since = own
      .where('kind', 'in', day === date ? ['break', 'activity'] : ['break'])
      .where('start', '>=', start);
    rows.push(...(await (end ? since.where('start', '<', end) : since).execute()));
  }
  return [...byId(rows).values()]
    .sort((a, b) => compareText(a.start, b.start) || compareText(a.id, b.id))
    .map(({ entry }) => JSON.parse(entry) as TimeEntry);
}
