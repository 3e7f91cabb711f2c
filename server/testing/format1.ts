import { mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { ENDLESS_PATIENCE, sqliteFile } from '../db/database';
import type { Engine } from '../db/engine';
import { initial } from '../db/migrations/initial';
import { openPostgres } from '../db/postgres';
import { openSqlite } from '../db/sqlite';
import { cleanUp } from './cleanUp';
import type { Store } from './store';
import { DatabaseSync } from '@photostructure/sqlite';

const DUMP = readFileSync(join(__dirname, '../db/fixtures/format-1.sql'), 'utf8');

/** Puts the fixture of format 1 into an empty store, and opens it without migrating. */
export async function openFormat1({
  DATA_DIR,
  DATABASE_URL,
}: Store['environment']): Promise<Engine> {
  const engine = DATABASE_URL ? await onPostgres(DATABASE_URL) : onSqlite(DATA_DIR);
  cleanUp(engine.close);
  return engine;
}

function onSqlite(dataDir: string): Engine {
  mkdirSync(dataDir);
  const file = new DatabaseSync(sqliteFile(dataDir));
  file.exec(DUMP);
  file.close();
  return openSqlite(sqliteFile(dataDir));
}

/** The dump is SQLite's, so only its rows are taken. */
async function onPostgres(url: string): Promise<Engine> {
  const engine = openPostgres(url, ENDLESS_PATIENCE);
  await engine.transact('fixture', async (tx) => {
    await sql`create table migrations (version integer primary key)`.execute(tx);
    await initial(tx, 'postgres');
    for (const insert of DUMP.match(/^INSERT .*/gm) ?? []) await sql.raw(insert).execute(tx);
  });
  return engine;
}
