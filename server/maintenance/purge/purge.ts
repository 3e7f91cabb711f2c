import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { inBatches } from '../../db/batches';
import type { Database } from '../../db/database';
import type { Queries } from '../../db/tables';
import { cutoffOf, type Cutoff, type PurgeScope } from './cutoff';
import { isUnneeded, leftoversOf, oldRows, type Leftover } from './leftovers';
import { dueIds, goingIds, list, THINGS, type Thing } from './things';
import { asIfRead } from './unread';
import { loadWorkDays } from './workDays';

const BATCH_ROWS = 1000;
/** A gateway that waits for SQLite's write lock looks again at least this often. */
const BREATHER_MILLIS = 100;

/** Deletes in short transactions, so carers can go on. If it is interrupted, run it again. */
export async function purgeBefore(db: Database, scope: PurgeScope): Promise<void> {
  const cutoff = await cutoffOf(db.query, scope);
  const going = await goingIds(db.query, await loadWorkDays(db.query, cutoff), cutoff);
  for (const thing of THINGS) await purgeThings(db, thing, [...going[thing.kind]], cutoff);
  for (const leftover of leftoversOf(cutoff)) {
    while ((await deleteBatch(db, leftover, cutoff)) === BATCH_ROWS) await sleep(BREATHER_MILLIS);
  }
  // Otherwise what was deleted stays readable in SQLite's log.
  if (db.dialect === 'sqlite') await sql`pragma wal_checkpoint(truncate)`.execute(db.query);
}

async function purgeThings(
  db: Database,
  thing: Thing,
  going: string[],
  cutoff: Cutoff,
): Promise<void> {
  const purgeBatch = async (batch: string[]): Promise<[]> => {
    await db.write(cutoff.orgId, async (tx) => {
      // What a carer or the office has touched since the purge began is judged anew.
      const ids = await list(tx, dueIds(thing, asIfRead(cutoff), batch));
      if (ids.length > 0) await replaceWithTombstones(tx, cutoff.orgId, thing, ids);
    });
    if (batch.length === BATCH_ROWS) await sleep(BREATHER_MILLIS);
    return [];
  };
  await inBatches(going, purgeBatch, BATCH_ROWS);
}

async function replaceWithTombstones(
  tx: Queries,
  orgId: string,
  { kind, parts }: Thing,
  ids: string[],
): Promise<void> {
  await tx
    .insertInto('tombstones')
    .values(ids.map((id) => ({ orgId, kind, id, billed: 0 })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  if (kind === 'assignment') await markBilled(tx, orgId, ids);
  for (const { table, idColumn } of parts) {
    await sql`delete from ${sql.table(table)}
      where "orgId" = ${orgId} and ${sql.ref(idColumn)} in (${sql.join(ids)})`.execute(tx);
  }
}

async function markBilled(tx: Queries, orgId: string, ids: string[]): Promise<void> {
  const billed = tx
    .selectFrom('assignmentRecords')
    .select('assignmentId')
    .where((eb) => eb.and({ orgId, billable: 1 }))
    .where('assignmentId', 'in', ids);
  await tx
    .updateTable('tombstones')
    .set({ billed: 1 })
    .where((eb) => eb.and({ orgId, kind: 'assignment' }))
    .where('id', 'in', billed)
    .execute();
}

async function deleteBatch(db: Database, leftover: Leftover, { orgId }: Cutoff): Promise<number> {
  const { table, key } = leftover;
  const columns = sql.join(['orgId', ...key].map((column) => sql.ref(column)));
  const deletion = sql`delete from ${sql.table(table)} where (${columns}) in (
    select ${columns} from ${oldRows(leftover, orgId)}
    and ${isUnneeded(leftover, orgId)} limit ${BATCH_ROWS})`;
  const { numAffectedRows } = await db.write(orgId, (tx) => deletion.execute(tx));
  return Number(numAffectedRows);
}
