import { sql } from 'kysely';
import { inBatches } from './batches';
import type { Queries, Tables } from './tables';

/** The organisation's rows that have one of these values in `column`. No values, no query. */
export function rowsWith<Table extends keyof Tables>(
  db: Queries,
  orgId: string,
  table: Table,
  column: keyof Tables[Table] & string,
  values: Iterable<string>,
): Promise<Tables[Table][]> {
  return inBatches(new Set(values), async (batch) => {
    const query = sql<Tables[Table]>`select * from ${sql.table(table)}
      where "orgId" = ${orgId} and ${sql.ref(column)} in (${sql.join(batch)})`;
    return (await query.execute(db)).rows;
  });
}

/** The same for a table whose key has the employee before `column`. */
export function ownRows<Table extends 'receipts' | 'timeEntries' | 'corrections'>(
  db: Queries,
  orgId: string,
  table: Table,
  column: keyof Tables[Table] & string,
  wanted: { employeeId: string; id: string }[],
): Promise<Tables[Table][]> {
  return inBatches(wanted, async (batch) => {
    const keys = batch.map(({ employeeId, id }) => sql`(${employeeId}, ${id})`);
    // A cross join makes SQLite look each key up, and not walk the organisation's rows.
    const query = sql<Tables[Table]>`select found.*
      from (values ${sql.join(keys)}) as wanted cross join ${sql.table(table)} as found
      where "orgId" = ${orgId} and "employeeId" = column1 and ${sql.ref(column)} = column2`;
    return (await query.execute(db)).rows;
  });
}

/** All queries of `read` see one state of the database, whatever is committed meanwhile. */
export function readAtOneMoment<Result>(
  db: Queries,
  read: (tx: Queries) => Promise<Result>,
): Promise<Result> {
  return db.transaction().setIsolationLevel('repeatable read').execute(read);
}
