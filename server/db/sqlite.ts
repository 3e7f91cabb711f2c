import { EventEmitter } from 'node:events';
import { chmodSync, closeSync, existsSync, mkdirSync, openSync } from 'node:fs';
import { dirname } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import {
  Kysely,
  SqliteAdapter,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type SqliteDatabase,
  type SqliteStatement,
} from 'kysely';
import Libsql from 'libsql';
import AsyncLibsql from 'libsql/promise';
import type { Engine, Notice } from './engine';
import type { Tables } from './tables';

export const IN_MEMORY = ':memory:';
const CACHED_STATEMENTS = 200;

export function openSqlite(file: string): Engine {
  if (file !== IN_MEMORY) createPrivately(file);
  const notices = new EventEmitter<{ notice: [Notice] }>();
  return {
    dialect: 'sqlite',
    query: new Kysely<Tables>({
      dialect: {
        createDriver: () => new LibsqlDriver(new Libsql(file)),
        createAdapter: () => new SqliteAdapter(),
        createQueryCompiler: () => new SqliteQueryCompiler(),
        createIntrospector: (db) => new SqliteIntrospector(db),
      },
    }),
    // A transaction already holds the whole file.
    lock: async () => {},
    // There is one connection, so a listener's query waits for the transaction to end.
    announce: async (_tx, notice) => void notices.emit('notice', notice),
    listen: async ({ onNotice }) => {
      notices.on('notice', onNotice);
      return async () => void notices.off('notice', onNotice);
    },
  };
}

/** SQLite gives its log files the permissions of the main file. */
function createPrivately(file: string): void {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  if (!existsSync(file)) closeSync(openSync(file, 'a', 0o600));
  chmodSync(file, 0o600);
}

/** When two processes do this to a new file at once, SQLite fails one of them without waiting. */
async function switchToWal(connection: Libsql.Database, attempts = 20): Promise<void> {
  try {
    connection.exec('pragma journal_mode = wal');
  } catch (error) {
    if (attempts === 1 || (error as { code?: string }).code !== 'SQLITE_BUSY') throw error;
    await setTimeout(20);
    await switchToWal(connection, attempts - 1);
  }
}

class LibsqlDriver extends SqliteDriver {
  constructor(private readonly libsql: Libsql.Database) {
    super({ database: withStatementCache(libsql) });
  }

  override async init(): Promise<void> {
    // A visit changes a little in each of a dozen pages, so small pages and rare checkpoints
    // leave less to write. Neither affects durability.
    this.libsql.exec(`
      pragma busy_timeout = 10000;
      pragma page_size = 2048;
      pragma wal_autocheckpoint = 8000;
      pragma temp_store = memory;
    `);
    await switchToWal(this.libsql);
    this.libsql.exec('pragma synchronous = full; pragma foreign_keys = on');
    // Always, or a row that moved or changed would leave a copy that no purge reaches.
    this.libsql.exec('pragma secure_delete = on');
    await super.init();
  }

  /**
   * Takes the write lock at the start: a later upgrade fails at once if a command holds it. Not a
   * cached statement, because one that gives up waiting stays active and blocks later commits.
   */
  override async beginTransaction(): Promise<void> {
    this.libsql.exec('begin immediate');
  }

  /**
   * Waits for the disk on another thread, so that the next requests are read and checked meanwhile.
   * Both of the library's classes wrap the same handle, and no other call is worth the detour.
   */
  override async commitTransaction(connection: DatabaseConnection): Promise<void> {
    if (this.libsql.memory) return super.commitTransaction(connection);
    await AsyncLibsql.prototype.exec.call(this.libsql, 'commit');
  }

  /** On a full disk SQLite rolls back by itself, and a second rollback would hide the cause. */
  override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
    if (this.libsql.inTransaction) await super.rollbackTransaction(connection);
  }

  /** Waits for its turn: the library aborts the process if a closed handle is used. */
  override async destroy(): Promise<void> {
    await this.acquireConnection();
    await super.destroy();
  }
}

function withStatementCache(connection: Libsql.Database): SqliteDatabase {
  const statements = new Map<string, SqliteStatement>();
  return {
    close: () => connection.close(),
    prepare(sql) {
      const cached = statements.get(sql);
      if (cached) return cached;
      if (statements.size >= CACHED_STATEMENTS) statements.clear();
      const native = connection.prepare(sql);
      // The library works `reader` out anew each time it is read.
      const statement = Object.create(native, {
        reader: { value: native.reader },
      }) as SqliteStatement;
      statements.set(sql, statement);
      return statement;
    },
  };
}
