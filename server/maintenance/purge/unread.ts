import { sql } from 'kysely';
import type { FeedEventRow } from '../../db/tables';
import type { Cutoff } from './cutoff';
import type { Ids } from './things';

/** What the unread events of these types are about. */
export function unreadIds({ orgId, readPosition }: Cutoff, ...types: FeedEventRow['type'][]): Ids {
  return sql`select "entityId" as id from "feedEvents"
    where "orgId" = ${orgId} and position > ${readPosition} and type in (${sql.join(types)})`;
}

export function targetsOfUnreadCorrections(cutoff: Cutoff): Ids {
  return sql`select "targetId" as id from corrections
    where "orgId" = ${cutoff.orgId} and id in (${unreadIds(cutoff, 'correction')})`;
}

/** Leaves unread only what has come since the purge began. */
export function asIfRead(cutoff: Cutoff): Cutoff {
  return { ...cutoff, readPosition: cutoff.feedPosition };
}
