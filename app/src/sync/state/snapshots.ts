import {
  lookUp,
  toInstant,
  toMillis,
  type Snapshot,
  type Stamp,
  type Work,
} from '@social-care-shift/core';
import type { Journal } from './journal';

type ChangeOf<Item> = Item extends Snapshot
  ? Pick<Item, 'entity' | 'entityId'> & { payload: Omit<Item['payload'], 'deviceId' | 'revision'> }
  : never;

/** The new state of one thing, before it has a place in the outbox. */
export type Change = ChangeOf<Snapshot>;

export function changesBetween(before: Work, after: Work): Change[] {
  const records = Object.entries(after.records)
    .filter(([id, record]) => record !== lookUp(before.records, id))
    .map(([entityId, payload]): Change => ({ entity: 'assignment', entityId, payload }));
  const entries = Object.values(after.entries)
    .filter((entry) => entry !== before.entries[entry.id])
    .map((entry): Change => ({ entity: 'timeEntry', entityId: entry.id, payload: { entry } }));
  return [...records, ...entries];
}

/** Each gets a new id, a higher revision, and a place behind the queue whatever the clock says. */
export function toSnapshots(journal: Journal, changes: Change[], stamp: Stamp): Snapshot[] {
  const last = journal.outbox[journal.outbox.length - 1];
  const first = Math.max(stamp.now, last ? toMillis(last.createdAt) + 1 : 0);
  const { deviceId, revision } = journal;
  return changes.map(
    (change, index) =>
      ({
        ...change,
        id: stamp.newId(),
        createdAt: toInstant(first + index),
        payload: { ...change.payload, deviceId, revision: revision + 1 + index },
      }) as Snapshot,
  );
}
