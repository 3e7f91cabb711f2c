import type { CorrectionPayload } from '@social-care-shift/core';
import { byId, upsert } from '../db/batches';
import { ownRows } from '../db/lookups';
import type { CorrectionRow } from '../db/tables';
import type { Arrival } from './delivery';
import type { Round } from './round';

/** A correction is a request to the office. It touches nothing that it is about. */
export async function applyCorrections(
  round: Round,
  arrivals: Arrival<'correction'>[],
): Promise<void> {
  const { tx, orgId } = round.scope;
  const things = arrivals.map(({ employeeId, entityId }) => ({ employeeId, id: entityId }));
  const stored = byId(await ownRows(tx, orgId, 'corrections', 'id', things));

  const rows: CorrectionRow[] = [];
  for (const arrival of arrivals) {
    const { entityId: id, payload } = arrival;
    const row = stored.get(id);
    const state = row && { day: row.day, payload: JSON.parse(row.payload) as CorrectionPayload };
    if (!round.admits(arrival) || !round.prevails(arrival, payload, state)) continue;
    const data = JSON.stringify(payload);
    const { targetId = '', date: day } = payload;
    rows.push({ ...round.received(arrival), id, targetId, day, payload: data });
    round.publish(arrival, { type: 'correction', data });
  }
  await upsert(tx, 'corrections', ['orgId', 'id', 'employeeId'], rows);
}
