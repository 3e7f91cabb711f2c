import type { FeedEventRow, Queries } from '../../db/tables';
import { ApiError } from '../../http/apiError';
import type { Flag } from '../../outbox/flags';
import type { FeedEvent, FeedPage } from './schema';

const START = '0';

export async function readFeed(
  db: Queries,
  orgId: string,
  { after, limit }: { after?: string; limit: number },
): Promise<FeedPage> {
  const cursor = after || START;
  const rows = await db
    .selectFrom('feedEvents')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('position', '>', await positionOf(db, orgId, cursor))
    .orderBy('position')
    .limit(limit)
    .execute();
  const events = rows.map(toEvent);
  return { events, cursor: events.at(-1)?.cursor ?? cursor };
}

/** After a restore, positions are given out a second time; their nonces are not. */
async function positionOf(db: Queries, orgId: string, cursor: string): Promise<number> {
  if (cursor === START) return 0;
  const [, digits, nonce] = /^([1-9]\d{0,8})-([0-9a-f]{12})$/.exec(cursor) ?? [];
  const position = Number(digits ?? 0);
  const issued = await db
    .selectFrom('organisations')
    .leftJoin('feedEvents', (join) =>
      join.onRef('orgId', '=', 'organisations.id').on('position', '=', position),
    )
    .select('nonce')
    .where('organisations.id', '=', orgId)
    .where('feedPosition', '>=', position)
    .executeTakeFirst();
  // An issued position without its event has been purged.
  if (nonce && issued && (issued.nonce ?? nonce) === nonce) return position;
  throw new ApiError(
    409,
    'unknown_cursor',
    'This database never issued that cursor. If it was restored from a backup, read the feed ' +
      'from its start and skip the events that you have.',
  );
}

function toEvent(row: FeedEventRow): FeedEvent {
  return {
    cursor: `${row.position}-${row.nonce}`,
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
