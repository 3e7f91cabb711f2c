import { toInstant, wholeMinutes } from '@social-care-shift/core';
import type { Context } from '../context';
import { upsert } from '../db/batches';
import type { Server } from '../http/server';
import type { Carer } from './sessions';

/** Keeps the minute in which each carer's phone last got through, for `last_contact` in `open`. */
export function noteContacts(scope: Server, { db, now }: Context): void {
  const notedMinutes = new Map<string, number>();

  async function note({ orgId, employeeId }: Carer, millis: number): Promise<void> {
    const key = `${orgId} ${employeeId}`;
    if (notedMinutes.get(key) === wholeMinutes(millis)) return;
    notedMinutes.set(key, wholeMinutes(millis));
    const contact = { orgId, employeeId, at: toInstant(millis) };
    await db.write(orgId, (tx) => upsert(tx, 'contacts', ['orgId', 'employeeId'], [contact]));
  }

  // After the reply, so that no request waits for this write or fails with it.
  scope.addHook('onResponse', async ({ carer, log }) => {
    if (!carer) return;
    await note(carer, now()).catch((err: unknown) => log.warn({ err }, 'contact not noted'));
  });
}
