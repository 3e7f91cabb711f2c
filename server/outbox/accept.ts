import { findFaults, type Snapshot } from '@social-care-shift/core';
import type { Carer } from '../auth/sessions';
import type { Context } from '../context';
import { sha256 } from '../hashing';
import { idReused } from '../http/apiError';
import { appendEvent, stampFor } from '../office/feed/events';
import type { Arrival, Outcome } from './arrival';
import { applyAssignment } from './assignment';
import { applyTask } from './task';
import { applyTimeEntry } from './timeEntry';

/** Commits the receipt, the record and the feed event together, or throws and leaves none. */
export function acceptSnapshot(context: Context, carer: Carer, snapshot: Snapshot): Promise<void> {
  // All that needs no table is done first, while another item is being committed.
  const faults = findFaults(snapshot, { employeeId: carer.employeeId, sha256 });
  const fingerprint = sha256(JSON.stringify(snapshot));
  const payloadJson = JSON.stringify(snapshot.payload);
  return context.db.write(carer.orgId, async (tx) => {
    const arrival = { tx, carer, stamp: stampFor(carer, context.now()), payloadJson, faults };
    if (!(await issueReceipt(arrival, snapshot.id, fingerprint))) return;
    const outcome = await apply(arrival, snapshot);
    if (!outcome) return;
    const { id: itemId, entity: type, entityId } = snapshot;
    await appendEvent(tx, arrival.stamp, { type, itemId, entityId, data: payloadJson, ...outcome });
  });
}

/** False if this very item has one already. */
async function issueReceipt(
  { tx, stamp: { orgId, employeeId, day } }: Arrival,
  itemId: string,
  fingerprint: string,
): Promise<boolean> {
  const inserted = await tx
    .insertInto('receipts')
    .values({ orgId, employeeId, itemId, fingerprint, day })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  if (inserted.numInsertedOrUpdatedRows) return true;
  const receipt = await tx
    .selectFrom('receipts')
    .select('fingerprint')
    .where((eb) => eb.and({ orgId, employeeId, itemId }))
    .executeTakeFirstOrThrow();
  if (receipt.fingerprint !== fingerprint) throw idReused();
  return false;
}

function apply(arrival: Arrival, snapshot: Snapshot): Promise<Outcome> {
  switch (snapshot.entity) {
    case 'assignment':
      return applyAssignment(arrival, snapshot);
    case 'timeEntry':
      return applyTimeEntry(arrival, snapshot);
    case 'task':
      return applyTask(arrival, snapshot);
  }
}
