import { randomUUID } from 'node:crypto';
import { toInstant, type Day } from '@social-care-shift/core';
import type { Carer } from '../../auth/sessions';
import { dayOf } from '../../days';
import { toBit, type FeedEventRow, type Queries } from '../../db/tables';
import type { Flag } from '../../outbox/flags';

/** Who did something, and when by the gateway's clock. */
export interface Stamp {
  orgId: string;
  employeeId: string;
  millis: number;
  day: Day;
}

export interface NewEvent extends Pick<FeedEventRow, 'type' | 'entityId' | 'data'> {
  itemId?: string;
  clientId?: string;
  flags?: Flag[];
  billable?: boolean;
}

export function stampFor({ orgId, employeeId, timeZone }: Carer, millis: number): Stamp {
  return { orgId, employeeId, millis, day: dayOf(millis, timeZone) };
}

/** `tx` comes from `db.write`, so no reader sees a position before all lower ones. */
export async function appendEvent(tx: Queries, stamp: Stamp, event: NewEvent): Promise<void> {
  const { orgId, employeeId, millis, day } = stamp;
  const { feedPosition } = await tx
    .updateTable('organisations')
    .set((eb) => ({ feedPosition: eb('feedPosition', '+', 1) }))
    .where('id', '=', orgId)
    .returning('feedPosition')
    .executeTakeFirstOrThrow();
  await tx
    .insertInto('feedEvents')
    .values({
      orgId,
      position: feedPosition,
      nonce: randomUUID().slice(-12),
      day,
      type: event.type,
      at: toInstant(millis),
      itemId: event.itemId ?? null,
      employeeId,
      entityId: event.entityId,
      clientId: event.clientId ?? null,
      billable: toBit(event.billable),
      flags: JSON.stringify(event.flags ?? []),
      data: event.data,
    })
    .execute();
}
