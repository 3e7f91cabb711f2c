import { upsert } from '../../db/batches';
import type { WriteScope } from '../../db/scope';
import type { Tables } from '../../db/tables';
import type { Change } from '../../plan/changes';
import type { Reading } from './readPlan';
import type { List } from './listNames';
import type { Stored } from './stored';

/** A plan without faults, inside its transaction. */
export interface Import extends Omit<Reading, 'faults'>, WriteScope {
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
