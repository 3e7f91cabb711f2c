import { randomUUID } from 'node:crypto';
import { toInstant } from '@social-care-shift/core';
import { dayOf } from '../../days';
import { inBatches } from '../../db/batches';
import type { WriteScope } from '../../db/scope';
import { toBit, type FeedEventRow } from '../../db/tables';
import type { Flag } from '../../outbox/flags';
import { toCursor } from './cursors';

export interface NewEvent extends Pick<FeedEventRow, 'type' | 'employeeId' | 'entityId' | 'data'> {
  itemId?: string;
  clientId?: string | null;
  flags?: Flag[];
  billable?: boolean;
}

/**
 * Returns the cursor of the last one. An organisation's writes run one after the other, so no
 * reader sees a position before all lower ones.
 */
export async function appendEvents(
  { tx, orgId, timeZone, now }: WriteScope,
  events: NewEvent[],
): Promise<string | undefined> {
  if (events.length === 0) return undefined;
  const { feedPosition } = await tx
    .updateTable('organisations')
    .set((eb) => ({ feedPosition: eb('feedPosition', '+', events.length) }))
    .where('id', '=', orgId)
    .returning('feedPosition')
    .executeTakeFirstOrThrow();
  const [day, at] = [dayOf(now, timeZone), toInstant(now)];
  const rows = events.map((event, index): FeedEventRow => ({
    orgId,
    position: feedPosition - events.length + 1 + index,
    nonce: randomUUID().slice(-12),
    day,
    type: event.type,
    at,
    itemId: event.itemId ?? null,
    employeeId: event.employeeId,
    entityId: event.entityId,
    clientId: event.clientId ?? null,
    billable: toBit(event.billable),
    flags: JSON.stringify(event.flags ?? []),
    data: event.data,
  }));
  await inBatches(rows, (batch) => tx.insertInto('feedEvents').values(batch).execute());
  return rows.map(toCursor).at(-1);
}
