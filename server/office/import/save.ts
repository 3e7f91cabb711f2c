import type { Organisation } from '../../auth/organisations';
import { upsert } from '../../db/batches';
import type { Queries, Tables } from '../../db/tables';
import type { Plan } from './readPlan';
import type { List, Tally } from './schema';
import type { Stored } from './stored';

/** A plan without faults, inside its transaction. */
export interface Import {
  tx: Queries;
  organisation: Organisation;
  plan: Plan;
  stored: Stored;
}

export function differs<Row extends object>(next: Row, before: Row | undefined): boolean {
  return !before || (Object.keys(next) as (keyof Row)[]).some((key) => next[key] !== before[key]);
}

/** Writes those of `rows` that are new or differ from what is stored. */
export async function saveChanged<Name extends List>(
  { tx, stored }: Import,
  list: Name,
  rows: Tables[Name][],
): Promise<Tally> {
  const key = (list === 'catalogue' ? 'code' : 'id') as keyof Tables[Name] & string;
  const before = (row: Tables[Name]): Tables[Name] | undefined =>
    stored[list].get(String(row[key]));
  const written = rows.filter((row) => differs(row, before(row)));
  await upsert(tx, list, ['orgId', key], written);
  const created = written.filter((row) => !before(row)).length;
  return { created, changed: written.length - created, unchanged: rows.length - written.length };
}
