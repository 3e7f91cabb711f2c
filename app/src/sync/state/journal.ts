import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  buildOn,
  changedThings,
  hasThing,
  lacksAnyOf,
  NO_WORK,
  originIn,
  payloadOf,
  toInstant,
  toMillis,
  type Instant,
  type Origin,
  type Snapshot,
  type Stamp,
  type ThingState,
  type Work,
} from '@social-care-shift/core';
import { keyOf, toOutboxItem, type OutboxItem, type SentItem } from './outbox';

/** One employee's work and outbox, which are stored together or not at all. */
export interface Journal {
  deviceId: string;
  revision: number;
  work: Work;
  /** By `keyOf`, where each state in `work` comes from. One whose refusal was dismissed has none. */
  origins: Record<string, Origin>;
  /** Oldest first, and at most one item for each thing. */
  outbox: OutboxItem[];
  /** Each thing's last item that the office has, in case a restored backup takes it away again. */
  sent: SentItem[];
  /** The end of the office's feed at the last acknowledgement. A restored gateway disowns it. */
  cursor?: string;
  lastSyncAt?: Instant;
}

export function emptyJournal(deviceId: string): Journal {
  return { deviceId, revision: 0, work: NO_WORK, origins: {}, outbox: [], sent: [] };
}

export const journalSlice = createSlice({
  name: 'journal',
  initialState: emptyJournal(''),
  reducers: {
    /** Dispatched by the local store alone, after it has written the journal to storage. */
    journalChanged: (_, { payload }: PayloadAction<Journal>) => payload,
  },
});

/**
 * Takes on `work`, and queues each thing that has changed in place of its unsent item: with a new
 * id, a higher revision, and a place behind the others whatever the clock says.
 */
export function withWork(journal: Journal, work: Work, stamp: Stamp): Journal {
  if (work === journal.work) return journal;
  const { deviceId, revision, origins, outbox } = journal;
  const last = outbox[outbox.length - 1];
  const first = Math.max(stamp.now, last ? toMillis(last.createdAt) + 1 : 0);
  const items = changedThings(journal.work, work).map((thing, index) => {
    const previous = origins[keyOf(thing)];
    const basedOn = previous && buildOn(previous, deviceId);
    const origin = { deviceId, revision: revision + 1 + index, basedOn };
    const tookBack =
      previous?.tookBack ??
      (hasThing(journal.work, thing) &&
        lacksAnyOf(payloadOf(work, thing, origin), payloadOf(journal.work, thing, origin)));
    const payload = payloadOf(work, thing, originIn({ ...origin, tookBack }));
    const createdAt = toInstant(first + index);
    return toOutboxItem({ ...thing, id: stamp.newId(), createdAt, payload } as Snapshot);
  });
  const isReplaced = ({ entity, entityId }: OutboxItem): boolean =>
    items.some((item) => item.entityId === entityId && item.entity === entity);
  return {
    ...journal,
    work,
    revision: revision + items.length,
    origins: { ...origins, ...originsOf(items) },
    outbox: [...outbox.filter((item) => !isReplaced(item)), ...items],
  };
}

export function originsOf(states: readonly ThingState[]): Journal['origins'] {
  return Object.fromEntries(states.map((state) => [keyOf(state), originIn(state.payload)]));
}
