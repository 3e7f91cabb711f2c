import { existsSync } from 'node:fs';
import { sql } from 'kysely';
import { openSqlite } from '../db/sqlite';
import { writeWhole } from './writeWhole';

/** Reads one snapshot, so writers go on. It does not migrate: the copy keeps its format. */
export async function backUpSqlite(source: string, target: string): Promise<void> {
  if (existsSync(target)) throw new Error(`${target} exists already. Choose another name.`);
  const { query, close } = openSqlite(source);
  try {
    await writeWhole(target, (draft) => sql`vacuum into ${draft}`.execute(query));
  } finally {
    await close();
  }
}
