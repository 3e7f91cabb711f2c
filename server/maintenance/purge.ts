import { setTimeout as sleep } from 'node:timers/promises';
import type { Day } from '@social-care-shift/core';
import { sql, type RawBuilder } from 'kysely';
import moment from 'moment-timezone';
import type { Database } from '../db/database';
import type { Tables } from '../db/tables';

const BATCH_ROWS = 1000;
/** A gateway that waits for SQLite's write lock looks again only now and then. */
const BREATHER_MILLIS = 25;

export interface PurgeScope {
  orgId: string;
  /** The first day that stays. */
  before: Day;
}

interface Target {
  label: string;
  table: keyof Tables;
  /** The primary key, less the organisation. */
  key: string[];
  isOld: RawBuilder<unknown>;
}

export async function countPurgeable(
  db: Database,
  scope: PurgeScope,
): Promise<Record<string, number>> {
  const counts: Record<string, number> = {};
  for (const target of await targetsOf(db, scope)) {
    const counted = sql<{ count: unknown }>`select count(*) as count ${oldRows(target, scope)}`;
    counts[target.label] = Number((await counted.execute(db.query)).rows[0]?.count);
  }
  return counts;
}

/** Deletes in short transactions, so carers can go on. If it is interrupted, run it again. */
export async function purgeBefore(db: Database, scope: PurgeScope): Promise<void> {
  for (const target of await targetsOf(db, scope)) {
    while ((await deleteBatch(db, target, scope)) === BATCH_ROWS) await sleep(BREATHER_MILLIS);
  }
  // Otherwise what was deleted stays readable in SQLite's log.
  if (db.dialect === 'sqlite') await sql`pragma wal_checkpoint(truncate)`.execute(db.query);
}

async function deleteBatch(db: Database, target: Target, scope: PurgeScope): Promise<number> {
  const key = sql.join(['orgId', ...target.key].map((column) => sql.ref(column)));
  const deletion = sql`delete from ${sql.table(target.table)}
    where (${key}) in (select ${key} ${oldRows(target, scope)} limit ${BATCH_ROWS})`;
  const { numAffectedRows } = await db.write(scope.orgId, (tx) => deletion.execute(tx));
  return Number(numAffectedRows);
}

function oldRows({ table, isOld }: Target, { orgId }: PurgeScope): RawBuilder<unknown> {
  return sql`from ${sql.table(table)} where "orgId" = ${orgId} and ${isOld}`;
}

/** In the order in which the foreign keys let them go. */
async function targetsOf(db: Database, { orgId, before }: PurgeScope): Promise<Target[]> {
  const { timeZone } = await db.query
    .selectFrom('organisations')
    .select('timeZone')
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow(() => new Error(`There is no organisation "${orgId}".`));

  const isOld = sql`day < ${before}`;
  // The office may have moved an assignment into the past after it was recorded.
  const isOldAssignment = sql`${isOld} and not exists (
    select 1 from "assignmentRecords" record where record."orgId" = assignments."orgId"
      and record."assignmentId" = assignments.id and record.day >= ${before})`;
  const isUnused = (table: string, column: string): RawBuilder<unknown> => sql`not exists (
    select 1 from assignments where assignments."orgId" = ${orgId}
      and ${sql.ref(column)} = ${sql.ref(`${table}.id`)} and not (${isOldAssignment}))`;
  const isOldTour = sql`${isOld} and ${isUnused('tours', 'tourId')}`;
  const isOldTask = sql`"doneAt" < ${moment.tz(before, timeZone).toISOString()}`;

  return [
    {
      label: 'assignments, with their records',
      table: 'assignments',
      key: ['id'],
      isOld: isOldAssignment,
    },
    { label: 'tours', table: 'tours', key: ['id'], isOld: isOldTour },
    {
      label: 'clients without a later assignment',
      table: 'clients',
      key: ['id'],
      isOld: isUnused('clients', 'clientId'),
    },
    { label: 'time entries', table: 'timeEntries', key: ['employeeId', 'id'], isOld },
    { label: 'done tasks', table: 'tasks', key: ['id'], isOld: isOldTask },
    { label: 'messages', table: 'messages', key: ['threadId', 'position'], isOld },
    { label: 'takeovers', table: 'takeovers', key: ['id'], isOld },
    { label: 'outbox receipts', table: 'receipts', key: ['employeeId', 'itemId'], isOld },
    { label: 'refused items', table: 'refusals', key: ['employeeId', 'fingerprint'], isOld },
    { label: 'feed events', table: 'feedEvents', key: ['position'], isOld },
  ];
}
