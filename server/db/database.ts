import { join } from 'node:path';
import type { Settings } from '../settings';
import type { Engine } from './engine';
import { migrate } from './migrate';
import { openPostgres } from './postgres';
import { IN_MEMORY, openSqlite } from './sqlite';
import type { Queries } from './tables';

export interface Database extends Omit<Engine, 'lock'> {
  /**
   * Runs `work` as one transaction, and an organisation's transactions one after the other. So
   * what `work` reads stays true until it commits, and feed events commit in their order.
   * Inside it, use `tx` only: on SQLite, `query` would wait for it for ever.
   * A running gateway makes all its changes here, since `query` does not recover from a busy file.
   */
  write: <Result>(orgId: string, work: (tx: Queries) => Promise<Result>) => Promise<Result>;
  close: () => Promise<void>;
}

export function sqliteFile(dataDir: string): string {
  return join(dataDir, 'gateway.db');
}

/** Opens the database that the settings name, and creates or migrates it. */
export async function openDatabase({
  dataDir,
  databaseUrl,
}: Pick<Settings, 'dataDir' | 'databaseUrl'>): Promise<Database> {
  return prepare(databaseUrl ? openPostgres(databaseUrl) : openSqlite(sqliteFile(dataDir)));
}

export async function openMemoryDatabase(): Promise<Database> {
  return prepare(openSqlite(IN_MEMORY));
}

async function prepare(engine: Engine): Promise<Database> {
  const { lock, ...shared } = engine;
  try {
    await migrate(engine);
  } catch (error) {
    await engine.query.destroy();
    throw error;
  }
  // Writers wait here and not at the lock, where each would keep a connection from the readers.
  const lastWrites = new Map<string, Promise<unknown>>();
  const write: Database['write'] = (orgId, work) => {
    const run = (): ReturnType<typeof work> =>
      engine.query.transaction().execute(async (tx) => {
        await lock(tx, `organisation ${orgId}`);
        return work(tx);
      });
    const result = Promise.resolve(lastWrites.get(orgId)).then(run, run);
    lastWrites.set(orgId, result);
    return result;
  };
  const close = async (): Promise<void> => {
    // A phone that gave up waiting has left no connection to wait for, only its write.
    await Promise.allSettled(lastWrites.values());
    await engine.query.destroy();
  };
  return { ...shared, close, write };
}
