import { sql, type RawBuilder } from 'kysely';
import { IS_UNFINISHED } from '../../records/visit';
import type { Cutoff } from './cutoff';

// The work that a purge waits for. The first two stand behind a query's `from`.

export function unfinishedVisits(cutoff: Cutoff): RawBuilder<unknown> {
  return sql`"assignmentRecords" where ${isWaitedFor(cutoff)} and ${IS_UNFINISHED}`;
}

export function openEntries(cutoff: Cutoff): RawBuilder<unknown> {
  return sql`"timeEntries" where ${isWaitedFor(cutoff)} and "end" is null`;
}

/** Whether the id in this column is that of no unfinished visit and no open entry. */
export function isFinished(column: string, cutoff: Cutoff): RawBuilder<unknown> {
  return sql`${sql.ref(column)} not in (
    select "assignmentId" from ${unfinishedVisits(cutoff)} union select id from ${openEntries(cutoff)})`;
}

function isWaitedFor({ orgId, includeLeavers }: Cutoff): RawBuilder<unknown> {
  const isActive = sql`"employeeId" in (select id from employees where "orgId" = ${orgId} and active = 1)`;
  return sql`"orgId" = ${orgId} and ${includeLeavers ? isActive : sql`true`}`;
}
