import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { createOrganisation, rotateOfficeKey, toSignInName } from '../auth/organisations';
import { openDatabase, sqliteFile, type Database } from '../db/database';
import { backUpSqlite } from '../maintenance/backup';
import { countPurgeable, purgeBefore } from '../maintenance/purge';
import { readSettings, type Settings } from '../settings';

export async function create(details: Parameters<typeof createOrganisation>[1]): Promise<void> {
  const access = await using(readSettings(process.env), (db) => createOrganisation(db, details));
  console.log(JSON.stringify(access));
}

export async function rotateKey(code: string): Promise<void> {
  const access = await using(existingDatabase(), (db) => rotateOfficeKey(db, code));
  console.log(JSON.stringify(access));
}

export async function backup(file: string): Promise<void> {
  const { databaseUrl, dataDir } = existingDatabase();
  if (databaseUrl) throw new Error('DATABASE_URL is set. Back PostgreSQL up with pg_dump.');
  await backUpSqlite(sqliteFile(dataDir), resolve(file));
  console.log(`Wrote ${resolve(file)}`);
}

export async function purge(
  code: string,
  { before, yes }: { before: string; yes?: boolean },
): Promise<void> {
  const scope = { orgId: toSignInName(code), before };
  await using(existingDatabase(), async (db) => {
    const counts = await countPurgeable(db, scope);
    console.log(`Before ${before}, "${scope.orgId}" has:`);
    for (const [label, count] of Object.entries(counts)) {
      console.log(`${String(count).padStart(10)}  ${label}`);
    }
    if (!yes) throw new Error('Nothing was deleted. Add --yes to delete these for good.');
    await purgeBefore(db, scope);
    console.log('Deleted.');
  });
}

/** In the wrong folder, a command must not make an empty database and work on that. */
function existingDatabase(): Settings {
  const settings = readSettings(process.env);
  const file = sqliteFile(settings.dataDir);
  if (settings.databaseUrl || existsSync(file)) return settings;
  throw new Error(`There is no database at ${file}. Set DATA_DIR or DATABASE_URL.`);
}

async function using<Result>(
  settings: Settings,
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  const db = await openDatabase(settings);
  return work(db).finally(() => db.close());
}
