import { sql } from 'kysely';
import type { Database } from '../../server/db/database';

// A database in memory has no file to copy, so its backup is a temporary twin of each table.

export async function backUp(db: Database): Promise<void> {
  for (const table of await tablesOf(db)) {
    await run(db, `drop table if exists temp.backup_${table}`);
    await run(db, `create temp table backup_${table} as select * from main.${table}`);
  }
}

/** Goes back to the last backup. */
export async function restore(db: Database): Promise<void> {
  await run(db, 'pragma foreign_keys = off');
  for (const table of await tablesOf(db)) {
    await run(db, `delete from main.${table}`);
    await run(db, `insert into main.${table} select * from temp.backup_${table}`);
  }
  await run(db, 'pragma foreign_keys = on');
}

/** The counters of ids come last, since filling the other tables moves them. */
async function tablesOf(db: Database): Promise<string[]> {
  const tables = await run<{ name: string }>(
    db,
    "select name from main.sqlite_schema where type = 'table' order by name = 'sqlite_sequence'",
  );
  return tables.map(({ name }) => name);
}

async function run<Row>(db: Database, statement: string): Promise<Row[]> {
  return (await sql.raw<Row>(statement).execute(db.query)).rows;
}
