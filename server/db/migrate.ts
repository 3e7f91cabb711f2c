import { sql } from 'kysely';
import type { Engine } from './engine';
import { format2 } from './migrations/format2';
import { initial } from './migrations/initial';

/** A database's format version is the number of these that it has had. Only ever append. */
const MIGRATIONS = [initial, format2];

/** Runs in one locked transaction, so that of two processes the second finds the work done. */
export async function migrate({ transact, dialect }: Engine): Promise<void> {
  await transact('migrations', async (tx) => {
    await sql`create table if not exists migrations (version integer primary key)`.execute(tx);
    const applied = await tx.selectFrom('migrations').select('version').execute();
    const current = Math.max(0, ...applied.map(({ version }) => version));
    if (current > MIGRATIONS.length) {
      throw new Error(
        `The database has format ${current}, from a newer version of Social Care Shift. ` +
          `This version reads up to format ${MIGRATIONS.length}: please update it.`,
      );
    }
    for (const [index, migration] of MIGRATIONS.entries()) {
      if (index < current) continue;
      await migration(tx, dialect);
      await tx
        .insertInto('migrations')
        .values({ version: index + 1 })
        .execute();
    }
  });
}
