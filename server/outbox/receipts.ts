import { inBatches } from '../db/batches';
import { ownRows } from '../db/lookups';
import type { WriteScope } from '../db/scope';
import { idReused } from '../http/apiError';
import type { Arrival } from './delivery';
import type { Round } from './round';

/** The well-formed items that are new. One that reuses an id for other content is refused. */
export async function withoutReceipts({ scope, deliveries, refusals }: Round): Promise<Arrival[]> {
  const arrivals = deliveries.filter((delivery): delivery is Arrival => !('error' in delivery));
  const receipts = await ownRows(scope.tx, scope.orgId, 'receipts', 'itemId', arrivals);
  const known = new Map(receipts.map(({ itemId, fingerprint }) => [itemId, fingerprint]));
  for (const arrival of arrivals) {
    const fingerprint = known.get(arrival.id);
    if (fingerprint && fingerprint !== arrival.fingerprint) refusals.set(arrival, idReused());
  }
  return arrivals.filter(({ id }) => !known.has(id));
}

export async function saveReceipts({ tx, orgId }: WriteScope, accepted: Arrival[]): Promise<void> {
  const receipts = accepted.map(({ employeeId, id, fingerprint }) => ({
    orgId,
    employeeId,
    itemId: id,
    fingerprint,
  }));
  await inBatches(receipts, (batch) => tx.insertInto('receipts').values(batch).execute());
}
