import { upsert } from '../db/batches';
import type { ConflictRow } from '../db/tables';
import type { Round } from './round';

/** Gives the office each state that was overruled, and forgets the histories that now stand. */
export async function saveConflicts(round: Round): Promise<void> {
  const { tx, orgId } = round.scope;
  for (const [{ employeeId, entity, entityId, payload }, replaced] of round.standing) {
    const { deviceId } = payload;
    if (!replaced || replaced.deviceId === deviceId) continue;
    await tx
      .deleteFrom('conflicts')
      .where((eb) => eb.and({ orgId, entityId, entity, employeeId, deviceId }))
      .execute();
  }

  const rows: ConflictRow[] = [];
  for (const { arrival, overruled, day } of round.conflicts) {
    const { entity, entityId } = arrival;
    const about = { ...round.received(arrival), entity, entityId, day };
    rows.push({ ...about, deviceId: overruled.deviceId, payload: JSON.stringify(overruled) });
    // An item's id is on one event only, so that a reader can skip by it.
    const itemId = round.standing.has(arrival) ? undefined : arrival.id;
    const data = JSON.stringify({ entity, payload: overruled });
    round.publish(arrival, { type: 'conflict', itemId, data });
  }
  await upsert(tx, 'conflicts', ['orgId', 'entityId', 'entity', 'employeeId', 'deviceId'], rows);
}
