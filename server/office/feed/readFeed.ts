import type { FeedEventRow, Queries } from '../../db/tables';
import type { Flag } from '../../outbox/flags';
import { isReadable, positionOf, START, toCursor, unknownCursor } from './cursors';
import type { FeedEvent, FeedPage } from './schema';

export async function readFeed(
  db: Queries,
  orgId: string,
  { after, limit }: { after?: string; limit: number },
): Promise<FeedPage> {
  const cursor = after || START;
  if (!(await isReadable(db, orgId, cursor))) {
    throw unknownCursor('read the feed from its start and skip the events that you have');
  }
  const rows = await db
    .selectFrom('feedEvents')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('position', '>', positionOf(cursor))
    .orderBy('position')
    .limit(limit)
    .execute();
  const events = rows.map(toEvent);
  return { events, cursor: events.at(-1)?.cursor ?? cursor };
}

function toEvent(row: FeedEventRow): FeedEvent {
  return {
    cursor: toCursor(row),
    type: row.type,
    at: row.at,
    itemId: row.itemId ?? undefined,
    employeeId: row.employeeId,
    entityId: row.entityId,
    clientId: row.clientId ?? undefined,
    data: JSON.parse(row.data),
    flags: JSON.parse(row.flags) as Flag[],
    billable: row.billable ? true : undefined,
  };
}
