import { join } from 'node:path';
import { SECOND } from '@social-care-shift/core';
import type { Settings } from '../settings';
import type { Engine, Notice } from './engine';
import { healthCheck } from './health';
import { migrate } from './migrate';
import { openPostgres } from './postgres';
import { openSqlite, openSqliteInMemory } from './sqlite';
import type { Queries } from './tables';
import { Writes } from './writes';

/** A silent holder of a lock, and then a silent waiter for it, are both gone within 30 seconds. */
const GATEWAY_PATIENCE = 12 * SECOND;
/** For a migration or a purge, whose statements take as long as the data is large. */
export const ENDLESS_PATIENCE = 0;

export interface Database extends Omit<Engine, 'transact'> {
  /**
   * Applies all of `work` or none, and settles after the commit. An organisation's writes run in
   * the order of their calls, so what `work` reads stays true and feed events commit in order.
   * Those that are waiting share a commit. If another ends that transaction, `work` runs again: so
   * it acts through `tx` only, one query at a time.
   */
  write: <Result>(orgId: string, work: (tx: Queries) => Promise<Result>) => Promise<Result>;
  /** Listeners on every process hear of it if, and after, this write commits. */
  announce: (tx: Queries, notice: Notice) => Promise<void>;
  /** Rejects unless the database can be read and written. */
  checkHealth: () => Promise<void>;
}

export function sqliteFile(dataDir: string): string {
  return join(dataDir, 'gateway.db');
}

/**
 * Opens the database that the settings name, and creates or migrates it. `patience` is how many
 * milliseconds to wait for PostgreSQL's answer to a statement.
 */
export async function openDatabase(
  { dataDir, databaseUrl }: Pick<Settings, 'dataDir' | 'databaseUrl'>,
  patience = GATEWAY_PATIENCE,
): Promise<Database> {
  const open = (millis: number): Engine =>
    databaseUrl ? openPostgres(databaseUrl, millis) : openSqlite(sqliteFile(dataDir));
  const migrating = open(ENDLESS_PATIENCE);
  await migrate(migrating).finally(migrating.close);
  return databaseOn(open(patience));
}

export async function openMemoryDatabase(): Promise<Database> {
  const engine = openSqliteInMemory();
  await migrate(engine);
  return databaseOn(engine);
}

function databaseOn(engine: Engine): Database {
  const { dialect, query, listen } = engine;
  const writes = new Writes(engine);
  return {
    dialect,
    query,
    listen,
    write: (orgId, work) => writes.add(orgId, work),
    announce: async (tx, notice) => writes.announce(tx, notice),
    checkHealth: healthCheck(query, writes),
    // A phone that gave up waiting has left no connection to wait for, only its write.
    close: () => writes.finish().then(engine.close),
  };
}
