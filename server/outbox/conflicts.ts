import { holdsAll, type Snapshot } from '@social-care-shift/core';
import { upsert } from '../db/batches';
import { rowsWith } from '../db/lookups';
import type { ConflictRow } from '../db/tables';
import type { Round } from './round';

/** Gives the office each state that was overruled. */
export async function saveConflicts(round: Round): Promise<void> {
  await settleConflicts(round);
  const rows: ConflictRow[] = [];
  for (const { arrival, overruled, day } of round.conflicts) {
    const { entity, entityId } = arrival;
    const about = { ...round.received(arrival), entity, entityId, day };
    const { deviceId, revision } = overruled;
    rows.push({ ...about, deviceId, revision, payload: JSON.stringify(overruled) });
    // An item's id is on one event only, so that a reader can skip by it.
    const itemId = round.standing.has(arrival) ? undefined : arrival.id;
    const data = JSON.stringify({ entity, payload: overruled });
    round.publish(arrival, { type: 'conflict', itemId, data });
  }
  await upsert(
    round.scope.tx,
    'conflicts',
    ['orgId', 'entityId', 'entity', 'employeeId', 'deviceId', 'revision'],
    rows,
  );
}

/** A conflict goes once the office has a later state that holds all of it. */
async function settleConflicts({
  scope: { tx, orgId },
  standing,
  conflicts,
}: Round): Promise<void> {
  const successors = [
    ...[...standing].flatMap(([arrival, replaced]) => (replaced ? arrival : [])),
    ...conflicts.map(({ arrival }) => arrival),
  ];
  const byThing = new Map(successors.map((arrival) => [arrival.entityId, arrival]));
  for (const row of await rowsWith(tx, orgId, 'conflicts', 'entityId', byThing.keys())) {
    const { entityId, entity, employeeId, deviceId, revision } = row;
    const later = byThing.get(entityId);
    if (later?.employeeId !== employeeId || later.entity !== entity) continue;
    if (!holdsAll(later.payload, JSON.parse(row.payload) as Snapshot['payload'])) continue;
    await tx
      .deleteFrom('conflicts')
      .where((eb) => eb.and({ orgId, entityId, entity, employeeId, deviceId, revision }))
      .execute();
  }
}
