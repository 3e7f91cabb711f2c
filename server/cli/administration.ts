import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { createOrganisation, rotateOfficeKey, toSignInName } from '../auth/organisations';
import { ENDLESS_PATIENCE, openDatabase, sqliteFile, type Database } from '../db/database';
import { backUpSqlite } from '../maintenance/backup';
import { purgeBefore } from '../maintenance/purge/purge';
import { surveyPurge, type Survey } from '../maintenance/purge/survey';
import { readSettings, type Settings } from '../settings';
import { withoutControls } from './terminal';

const MAX_NAMED = 100;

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

export interface PurgeOptions {
  before: string;
  includeLeavers?: boolean;
  yes?: boolean;
}

export async function purge(
  code: string,
  { before, includeLeavers, yes }: PurgeOptions,
): Promise<void> {
  const scope = { orgId: toSignInName(code), before, includeLeavers, now: Date.now() };
  await using(existingDatabase(), async (db) => {
    const survey = await surveyPurge(db.query, scope);
    console.log(`Before ${before}, "${scope.orgId}" has:`);
    for (const line of linesOf(survey)) console.log(withoutControls(line));
    if (!yes) throw new Error('Nothing was deleted. Add --yes to delete for good.');
    await purgeBefore(db, scope);
    console.log('Deleted.');
  });
}

function* linesOf({ counts, kept, unreadEvents }: Survey): Generator<string> {
  const line = (count: number, text: string): string => `${String(count).padStart(10)}  ${text}`;
  for (const [label, count] of Object.entries(counts)) yield line(count, label);
  if (unreadEvents > 0 || Object.keys(kept).length > 0) yield 'Besides those, these are kept:';
  for (const [reason, ids] of Object.entries(kept)) {
    const named = ids.length > MAX_NAMED ? [...ids.slice(0, MAX_NAMED), '…'] : ids;
    yield line(ids.length, `${reason}: ${named.join(', ')}`);
  }
  if (unreadEvents > 0) yield line(unreadEvents, 'events that no reader of the feed has reached');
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
  const db = await openDatabase(settings, ENDLESS_PATIENCE);
  return work(db).finally(() => db.close());
}
