import type { Fault, Origin, Snapshot } from '@social-care-shift/core';
import type { Carer } from '../auth/sessions';
import type { Queries } from '../db/tables';
import { faulty } from '../http/apiError';
import type { NewEvent, Stamp } from '../office/feed/events';

/** An outbox item on its way into the tables. */
export interface Arrival {
  tx: Queries;
  carer: Carer;
  stamp: Stamp;
  /** For the record and for the feed. */
  payloadJson: string;
  /** The rules that it breaks. They are told only to somebody whose thing it is. */
  faults: Fault[];
}

export type SnapshotOf<Entity> = Extract<Snapshot, { entity: Entity }>;

/** What the feed says about a snapshot that was applied. Nothing, if it changed nothing. */
export type Outcome = Pick<NewEvent, 'flags' | 'clientId' | 'billable'> | undefined;

export function assertSound({ faults }: Arrival): void {
  const details = faults.map(({ path, message }) => ({ path, message }));
  if (faults[0]) throw faulty(422, faults[0].code, details);
}

/** Revisions order one phone's snapshots. Between phones, the last one to arrive wins. */
export function isStale(incoming: Origin, stored: Omit<Origin, 'basedOn'> | undefined): boolean {
  return incoming.deviceId === stored?.deviceId && incoming.revision < stored.revision;
}
