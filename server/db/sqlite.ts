import { EventEmitter } from 'node:events';
import { chmodSync, closeSync, existsSync, mkdirSync, openSync } from 'node:fs';
import { dirname } from 'node:path';
import { Kysely, type KyselyPlugin } from 'kysely';
import { letOthersRun } from '../paced';
import type { Engine, Notice } from './engine';
import { readingDialect, writingDialect } from './sqliteDriver';
import type { Queries, Tables } from './tables';

/** SQLite runs on the main thread, so a long run of statements would otherwise stop the process. */
const takingTurns: KyselyPlugin = {
  transformQuery: ({ node }) => node,
  transformResult: ({ result }) => letOthersRun().then(() => result),
};

/** Readers have a connection of their own, so they are answered during a long write. */
export function openSqlite(file: string): Engine {
  createPrivately(file);
  return engineOf(
    new Kysely<Tables>({ dialect: readingDialect(file), plugins: [takingTurns] }),
    new Kysely<Tables>({ dialect: writingDialect(file), plugins: [takingTurns] }),
  );
}

export function openSqliteInMemory(): Engine {
  const only = new Kysely<Tables>({ dialect: writingDialect(':memory:') });
  return engineOf(only, only);
}

function engineOf(reader: Queries, writer: Queries): Engine {
  const listeners = new EventEmitter<{ notice: [Notice] }>();
  return {
    dialect: 'sqlite',
    query: reader,
    // A transaction holds the whole file, and so every name.
    transact: async (_name, work) => {
      const notices: Notice[] = [];
      await writer.transaction().execute((tx) => work(tx, notices));
      for (const notice of notices) listeners.emit('notice', notice);
    },
    listen: async ({ onNotice }) => {
      listeners.on('notice', onNotice);
      return async () => void listeners.off('notice', onNotice);
    },
    close: async () => {
      await reader.destroy();
      await writer.destroy();
    },
  };
}

/** SQLite gives its log files the permissions of the main file. */
function createPrivately(file: string): void {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  if (!existsSync(file)) closeSync(openSync(file, 'a', 0o600));
  chmodSync(file, 0o600);
}
