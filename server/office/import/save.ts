import type { Organisation } from '../../auth/organisations';
import { upsert } from '../../db/batches';
import type { Queries, Tables } from '../../db/tables';
import type { Reading } from './readPlan';
import type { List } from './listNames';
import type { Stored } from './stored';

export interface Change<Row> {
  before?: Row;
  after: Row;
}

/** A plan without faults, inside its transaction. */
export interface Import extends Omit<Reading, 'faults'> {
  tx: Queries;
  organisation: Organisation;
  stored: Stored;
  /** What has been written so far, by id. */
  changes: { [Name in List]: Map<string, Change<Tables[Name]>> };
}

export function differs<Row extends object>(next: Row, before: Row | undefined): boolean {
  return !before || (Object.keys(next) as (keyof Row)[]).some((key) => next[key] !== before[key]);
}

/** Writes those of `rows` that are new or differ from what is stored. */
export async function saveChanged<Name extends List>(
  { tx, stored, changes }: Import,
  list: Name,
  rows: Tables[Name][],
): Promise<void> {
  const key = (list === 'catalogue' ? 'code' : 'id') as keyof Tables[Name] & string;
  const written = rows.filter((row) => differs(row, stored[list].get(String(row[key]))));
  await upsert(tx, list, ['orgId', key], written);
  for (const after of written) {
    const id = String(after[key]);
    changes[list].set(id, { before: stored[list].get(id), after });
  }
}
