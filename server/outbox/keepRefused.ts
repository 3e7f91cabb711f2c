import { toInstant } from '@social-care-shift/core';
import { idSchema } from '@social-care-shift/core/wire';
import { z } from 'zod';
import type { Carer } from '../auth/sessions';
import type { Context } from '../context';
import { sha256 } from '../hashing';
import type { ApiError } from '../http/apiError';
import { appendEvent, stampFor } from '../office/feed/events';

const legible = idSchema.catch('');
const labelSchema = z
  .object({ id: legible, entity: legible, entityId: legible })
  .catch({ id: '', entity: '', entityId: '' });

/** Work may stand behind a refused item, so the office gets a copy: one, however often it comes. */
export function keepRefused(
  { db, now }: Context,
  carer: Carer,
  item: unknown,
  refusal: ApiError,
): Promise<void> {
  const { id, entity, entityId } = labelSchema.parse(item);
  const { code, message } = refusal;
  const fingerprint = sha256(JSON.stringify(item));
  return db.write(carer.orgId, async (tx) => {
    const stamp = stampFor(carer, now());
    const { orgId, employeeId, day } = stamp;
    const { numInsertedOrUpdatedRows } = await tx
      .insertInto('refusals')
      .values({
        orgId,
        employeeId,
        fingerprint,
        day,
        receivedAt: toInstant(stamp.millis),
        itemId: id,
        entity,
        entityId,
        code,
        message,
      })
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirst();
    if (!numInsertedOrUpdatedRows) return;
    const data = JSON.stringify({ ...refusal.toReply(), item });
    await appendEvent(tx, stamp, { type: 'refused', itemId: id || undefined, entityId, data });
  });
}
