import { setTimeout } from 'node:timers/promises';
import { DatabaseSync, type DatabaseSyncInstance as Connection } from '@photostructure/sqlite';
import {
  CompiledQuery,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
  type SqliteDatabase,
  type SqliteStatement,
} from 'kysely';

const CACHED_STATEMENTS = 200;
const SQLITE_BUSY = 5;

// A visit changes a little in each of a dozen pages, so small pages and rare checkpoints leave less
// to write. Without secure_delete, a row that moved would leave a copy that no purge reaches.
const PRAGMAS = `
  pragma busy_timeout = 10000;
  pragma page_size = 2048;
  pragma wal_autocheckpoint = 8000;
  pragma temp_store = memory;
  pragma synchronous = full;
  pragma foreign_keys = on;
  pragma secure_delete = on;
`;

/** One connection, whose transactions see one state of the file and hold up no writer. */
export function readingDialect(file: string): Dialect {
  return new SqliteDialect({ database: () => connect(file) });
}

/** One connection, whose transactions hold the file's write lock. */
export function writingDialect(file: string): Dialect {
  const createDriver = (): SqliteDriver => new WritingDriver({ database: () => connect(file) });
  return Object.assign(readingDialect(file), { createDriver });
}

class WritingDriver extends SqliteDriver {
  /** Takes the lock at the start: a later upgrade fails at once if a command holds it. */
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

async function connect(file: string): Promise<SqliteDatabase> {
  const connection = new DatabaseSync(file);
  connection.exec(PRAGMAS);
  await switchToWal(connection);
  return forKysely(connection);
}

/** When two processes do this to a new file at once, SQLite fails one of them without waiting. */
async function switchToWal(connection: Connection, attempts = 20): Promise<void> {
  try {
    connection.exec('pragma journal_mode = wal');
  } catch (error) {
    if (attempts === 1 || (error as { errcode?: number }).errcode !== SQLITE_BUSY) throw error;
    await setTimeout(20);
    await switchToWal(connection, attempts - 1);
  }
}

/** Kysely expects better-sqlite3's interface, and prepares a statement each time it runs it. */
function forKysely(connection: Connection): SqliteDatabase {
  const statements = new Map<string, SqliteStatement>();
  return {
    get inTransaction() {
      return connection.isTransaction;
    },
    close: () => connection.close(),
    prepare(sql) {
      const statement = statements.get(sql) ?? prepare(connection, sql);
      if (statements.size > CACHED_STATEMENTS) statements.clear();
      statements.set(sql, statement);
      return statement;
    },
  };
}

function prepare(connection: Connection, sql: string): SqliteStatement {
  const statement = connection.prepare(sql);
  return {
    reader: statement.columns().length > 0,
    all: (parameters): unknown[] => statement.all(...parameters),
    run: (parameters) => statement.run(...parameters),
    iterate: (parameters) => statement.iterate(...parameters),
  };
}
