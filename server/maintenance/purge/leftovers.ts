import { sql, type RawBuilder } from 'kysely';
import type { FeedEventRow, Tables } from '../../db/tables';
import type { Cutoff } from './cutoff';
import { isFinished } from './unfinished';
import { unreadIds } from './unread';

/** Rows that go after the things, and leave nothing behind. */
export interface Leftover {
  label: string;
  table: keyof Tables;
  /** The primary key, less the organisation. */
  key: string[];
  isOld: RawBuilder<unknown>;
  /** However old, a row stays while an assignment has its id in this column. */
  plannedAs?: 'tourId' | 'clientId';
}

export function leftoversOf(cutoff: Cutoff): Leftover[] {
  const isOld = sql`day < ${cutoff.day}`;
  const cameEarlier = sql`"receivedAt" < ${cutoff.instant}`;
  // A correction, a conflict or a refused item may hold what unfinished work lacks.
  const isSettled = isFinished('entityId', cutoff);
  const isRead = (column: string, type: FeedEventRow['type']): RawBuilder<unknown> =>
    sql`${sql.ref(column)} not in (${unreadIds(cutoff, type)})`;
  return [
    {
      label: 'tours',
      table: 'tours',
      key: ['id'],
      isOld,
      plannedAs: 'tourId',
    },
    {
      label: 'clients without a later assignment',
      table: 'clients',
      key: ['id'],
      isOld: sql`"lastSentOn" < ${cutoff.clientsSentOn}`,
      plannedAs: 'clientId',
    },
    { label: 'messages', table: 'messages', key: ['threadId', 'position'], isOld },
    { label: 'takeovers', table: 'takeovers', key: ['id'], isOld },
    {
      label: 'corrections',
      table: 'corrections',
      key: ['id', 'employeeId'],
      isOld: sql`${cameEarlier} and ${isFinished('targetId', cutoff)} and ${isRead('id', 'correction')}`,
    },
    {
      label: 'conflicts',
      table: 'conflicts',
      key: ['entityId', 'entity', 'employeeId', 'deviceId', 'revision'],
      isOld: sql`${cameEarlier} and ${isSettled} and ${isRead('entityId', 'conflict')}`,
    },
    {
      label: 'refused items',
      table: 'refusals',
      key: ['employeeId', 'fingerprint'],
      isOld: sql`${isOld} and ${isSettled} and ${isRead('entityId', 'refused')}`,
    },
    {
      label: 'feed events',
      table: 'feedEvents',
      key: ['position'],
      isOld: sql`${isOld} and position <= ${cutoff.readPosition} and ${isSettled}`,
    },
  ];
}

export function isUnplanned({ table, plannedAs }: Leftover, orgId: string): RawBuilder<unknown> {
  if (!plannedAs) return sql`true`;
  return sql`not exists (select 1 from assignments
    where assignments."orgId" = ${orgId} and ${sql.ref(plannedAs)} = ${sql.ref(`${table}.id`)})`;
}
