import { sql, type RawBuilder } from 'kysely';
import type { FeedEventRow, Tables } from '../../db/tables';
import type { Cutoff } from './cutoff';
import { THINGS, type Thing } from './things';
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
  /** The id of the thing of that kind that a row is about. It stays as long as that thing does. */
  about?: (kind: Thing['kind']) => RawBuilder<unknown>;
}

export function leftoversOf(cutoff: Cutoff): Leftover[] {
  const isOld = sql`day < ${cutoff.day}`;
  const cameEarlier = sql`"receivedAt" < ${cutoff.instant}`;
  const entityOf = (kind: Thing['kind']): RawBuilder<unknown> =>
    sql`case when leftover.entity = ${kind} then leftover."entityId" end`;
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
      isOld: sql`${cameEarlier} and ${isRead('id', 'correction')}`,
      about: (kind) => (kind === 'task' ? sql`null` : sql`leftover."targetId"`),
    },
    {
      label: 'conflicts',
      table: 'conflicts',
      key: ['entityId', 'entity', 'employeeId', 'deviceId', 'revision'],
      isOld: sql`${cameEarlier} and ${isRead('entityId', 'conflict')}`,
      about: entityOf,
    },
    {
      label: 'refused items',
      table: 'refusals',
      key: ['employeeId', 'fingerprint'],
      isOld: sql`${isOld} and ${isRead('entityId', 'refused')}`,
      about: (kind) => (kind === 'assignment' ? sql`leftover."assignmentId"` : entityOf(kind)),
    },
    {
      label: 'feed events',
      table: 'feedEvents',
      key: ['position'],
      isOld: sql`${isOld} and position <= ${cutoff.readPosition} and ${isFinished('entityId', cutoff)}`,
    },
  ];
}

/** Stands behind a query's `from`, and calls each row `leftover`. */
export function oldRows({ table, isOld }: Leftover, orgId: string): RawBuilder<unknown> {
  return sql`${sql.table(table)} as leftover where "orgId" = ${orgId} and ${isOld}`;
}

/** Whether nothing is stored that keeps one of the `oldRows`. */
export function isUnneeded({ plannedAs, about }: Leftover, orgId: string): RawBuilder<unknown> {
  const lacks = (
    table: keyof Tables,
    column: string,
    id: RawBuilder<unknown>,
  ): RawBuilder<unknown> =>
    sql`not exists (select 1 from ${sql.table(table)}
      where "orgId" = ${orgId} and ${sql.ref(column)} = ${id})`;
  if (plannedAs) return lacks('assignments', plannedAs, sql`leftover.id`);
  if (!about) return sql`true`;
  const gone = THINGS.flatMap(({ kind, parts }) =>
    parts.map(({ table, idColumn }) => lacks(table, idColumn, about(kind))),
  );
  return sql.join(gone, sql` and `);
}
