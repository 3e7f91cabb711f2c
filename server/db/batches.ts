import { sql, type Kysely } from 'kysely';
import type { Queries, Tables } from './tables';

/** Well inside both databases' limits on the parameters of one statement. */
const BATCH_SIZE = 250;

type Key<Table extends keyof Tables> = (keyof Tables[Table] & string)[];
type AnyTables = Record<string, Record<string, unknown>>;

export async function inBatches<Element, Result>(
  elements: Iterable<Element>,
  run: (batch: Element[]) => Promise<Result[]>,
  size = BATCH_SIZE,
): Promise<Result[]> {
  const all = [...elements];
  const results: Result[][] = [];
  for (let start = 0; start < all.length; start += size) {
    results.push(await run(all.slice(start, start + size)));
  }
  return results.flat();
}

/** Inserts whole rows, or replaces those whose `key` exists. */
export async function upsert<Table extends keyof Tables>(
  tx: Queries,
  table: Table,
  key: Key<Table>,
  rows: Tables[Table][],
): Promise<void> {
  const changing = Object.keys(rows[0] ?? {}).filter(
    (column) => !key.some((part) => part === column),
  );
  const update = Object.fromEntries(
    changing.map((column) => [column, sql.ref(`excluded.${column}`)]),
  );
  await inBatches(rows, (batch) =>
    (tx as unknown as Kysely<AnyTables>)
      .insertInto<string>(table)
      .values(batch as object[])
      .onConflict((conflict) => conflict.columns(key).doUpdateSet(update))
      .execute(),
  );
}

export function byId<Row extends { id: string }>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}
