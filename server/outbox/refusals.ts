import { idSchema, nameSchema } from '@social-care-shift/core/wire';
import { z } from 'zod';
import { dayOf } from '../days';
import { rowsWith } from '../db/lookups';
import type { RefusalRow } from '../db/tables';
import { sha256 } from '../hashing';
import type { Arrival, Delivery } from './delivery';
import type { Round } from './round';

const withClientSchema = z.object({
  payload: z.object({ client: z.object({ displayName: nameSchema }) }),
});
const visitCorrectionSchema = z.object({
  entity: z.literal('correction'),
  payload: z.object({ kind: z.literal('assignment'), targetId: idSchema }),
});

/** Work may stand behind a refused item, so the office gets a copy: one, however often it comes. */
export async function keepRefused(round: Round): Promise<void> {
  const { tx, timeZone, now } = round.scope;
  for (const [delivery, error] of round.refusals) {
    const { id: itemId, entity, entityId, item } = delivery;
    const { code, message } = error;
    const about = { itemId, entity, entityId, fingerprint: sha256(JSON.stringify(item)) };
    const { numInsertedOrUpdatedRows: isNew } = await tx
      .insertInto('refusals')
      .values({
        ...round.received(delivery),
        ...about,
        ...visitNamedIn(delivery),
        day: dayOf(now, timeZone),
        code,
        message,
      })
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirst();
    const data = JSON.stringify({ ...error.toReply(), item });
    if (isNew) round.publish(delivery, { type: 'refused', data });
  }
}

/** As far as the item can be read. */
function visitNamedIn({
  entity,
  entityId,
  item,
}: Delivery): Pick<RefusalRow, 'assignmentId' | 'clientName'> {
  const correctedId = visitCorrectionSchema.safeParse(item).data?.payload.targetId ?? '';
  return {
    assignmentId: entity === 'assignment' ? entityId : correctedId,
    clientName: withClientSchema.safeParse(item).data?.payload.client.displayName ?? '',
  };
}

/** A refusal is settled once that item, or another state of its thing, has got through. */
export async function withdrawRefusals(round: Round, accepted: Arrival[]): Promise<void> {
  const { tx, orgId } = round.scope;
  const byThing = new Map(accepted.map((arrival) => [arrival.entityId, arrival]));
  for (const refusal of await rowsWith(tx, orgId, 'refusals', 'entityId', byThing.keys())) {
    const { employeeId, entity, itemId, fingerprint } = refusal;
    const arrival = byThing.get(refusal.entityId);
    if (arrival?.employeeId !== employeeId || arrival.entity !== entity) continue;
    if (arrival.id !== itemId && !round.standing.has(arrival)) continue;
    await tx
      .deleteFrom('refusals')
      .where((eb) => eb.and({ orgId, employeeId, fingerprint }))
      .execute();
  }
}
