import { comesAfter, holdsAll, reconcile } from '@social-care-shift/core';
import { upsert } from '../db/batches';
import { rowsWith } from '../db/lookups';
import { toBit } from '../db/tables';
import type { Conflict, Round } from './round';

const KEY = ['orgId', 'entityId', 'entity', 'employeeId', 'deviceId', 'revision'] as const;

/** Gives the office each state that was overruled. */
export async function saveConflicts(round: Round): Promise<void> {
  await reviewConflicts(round);
  for (const conflict of round.conflicts) await saveConflict(round, conflict);
}

/**
 * A conflict goes once the office has a later state that holds all of it. If that one stands and is
 * of another history, the conflict can come back: its phone may drop or forget the same details.
 */
async function reviewConflicts(round: Round): Promise<void> {
  const { tx, orgId } = round.scope;
  for (const row of await rowsWith(tx, orgId, 'conflicts', 'entityId', round.successors.keys())) {
    const { entityId, entity, employeeId, deviceId, revision, day } = row;
    const later = round.successors.get(entityId);
    if (later?.arrival.employeeId !== employeeId || later.arrival.entity !== entity) continue;
    const { arrival, state } = later;
    const overruled = JSON.parse(row.payload) as Conflict['overruled'];
    const isHeld = row.held ? !reconcile(state, overruled).conflict : holdsAll(state, overruled);

    if (round.standing.has(arrival) && !comesAfter(state, overruled)) {
      if (isHeld !== !!row.held) await saveConflict(round, { arrival, overruled, day, isHeld });
    } else if (isHeld) {
      await tx
        .deleteFrom('conflicts')
        .where((eb) => eb.and({ orgId, entityId, entity, employeeId, deviceId, revision }))
        .execute();
    }
  }
}

async function saveConflict(round: Round, conflict: Conflict): Promise<void> {
  const { arrival, overruled, day, isHeld = false } = conflict;
  const { entity, entityId } = arrival;
  const { deviceId, revision } = overruled;
  const about = { ...round.received(arrival), entity, entityId, deviceId, revision, day };
  const row = { ...about, held: toBit(isHeld), payload: JSON.stringify(overruled) };
  await upsert(round.scope.tx, 'conflicts', [...KEY], [row]);
  if (isHeld) return;
  // An item's id is on one event only, so that a reader can skip by it.
  const itemId = round.standing.has(arrival) ? undefined : arrival.id;
  const data = JSON.stringify({ entity, payload: overruled });
  round.publish(arrival, { type: 'conflict', itemId, data });
}
