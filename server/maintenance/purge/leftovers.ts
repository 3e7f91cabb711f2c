import { sql, type RawBuilder } from 'kysely';
import type { FeedEventRow, Tables } from '../../db/tables';
import type { Cutoff } from './cutoff';
import type { Ids } from './things';
import { isFinished } from './unfinished';
import { unreadIds } from './unread';

/** Rows that go after the things, and leave nothing behind. */
export interface Leftover {
  label: string;
  table: keyof Tables;
  /** The primary key, less the organisation. */
  key: string[];
  isOld: RawBuilder<unknown>;
}

/** `goingVisits` count as deleted already. */
export function leftoversOf(cutoff: Cutoff, goingVisits?: Ids): Leftover[] {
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
      isOld: sql`${isOld} and ${isUnplanned('tours', cutoff, goingVisits)}`,
    },
    {
      label: 'clients without a later assignment',
      table: 'clients',
      key: ['id'],
      isOld: sql`"lastSentOn" < ${cutoff.clientsSentOn} and ${isUnplanned('clients', cutoff, goingVisits)}`,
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

export function isUnplanned(
  table: 'tours' | 'clients',
  { orgId }: Cutoff,
  goingVisits?: Ids,
): RawBuilder<unknown> {
  const reference = sql.ref(table === 'tours' ? 'tourId' : 'clientId');
  const planned = sql`from assignments where assignments."orgId" = ${orgId}`;
  return goingVisits
    ? sql`id not in (select distinct ${reference} ${planned} and ${reference} is not null
        and id in (select id ${planned} except select id from (${goingVisits}) going))`
    : sql`not exists (select 1 ${planned} and ${reference} = ${sql.ref(`${table}.id`)})`;
}
