import { sql } from 'kysely';
import type { Dialect } from '../engine';
import type { Queries } from '../tables';

export type Migration = (tx: Queries, dialect: Dialect) => Promise<void>;

/** The words of a table's definition that differ between the two databases. */
interface Words {
  /** Sorts by code point in both, whatever the server's locale. */
  text: string;
  /** For a table whose rows are little more than their key. */
  keyOnly: string;
}

const WORDS: Record<Dialect, Words> = {
  postgres: { text: 'text collate "C"', keyOnly: '' },
  sqlite: { text: 'text', keyOnly: 'without rowid' },
};

/** A migration made of SQL statements, parted by semicolons. */
export function script(write: (words: Words) => string): Migration {
  return async (tx, dialect) => {
    for (const statement of write(WORDS[dialect]).split(';')) await sql.raw(statement).execute(tx);
  };
}
