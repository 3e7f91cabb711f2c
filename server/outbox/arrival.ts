import { findFaults, type Snapshot } from '@social-care-shift/core';
import type { Carer } from '../auth/sessions';
import type { Origin, Queries } from '../db/tables';
import { sha256 } from '../hashing';
import { faulty } from '../http/apiError';
import type { NewEvent, Stamp } from '../office/feed/events';

/** An outbox item on its way into the tables. */
export interface Arrival {
  tx: Queries;
  carer: Carer;
  stamp: Stamp;
}

export type SnapshotOf<Entity> = Extract<Snapshot, { entity: Entity }>;

/** What the feed says about a snapshot that was applied. Nothing, if it changed nothing. */
export type Outcome = Pick<NewEvent, 'flags' | 'clientId' | 'billable'> | undefined;

export function assertSound(snapshot: Snapshot, { employeeId }: Carer): void {
  const faults = findFaults(snapshot, { employeeId, sha256 });
  const details = faults.map(({ path, message }) => ({ path, message }));
  if (faults[0]) throw faulty(422, faults[0].code, details);
}

/** Revisions order one phone's snapshots. Between phones, the last one to arrive wins. */
export function isStale(incoming: Origin, stored: Origin | undefined): boolean {
  return incoming.deviceId === stored?.deviceId && incoming.revision < stored.revision;
}
