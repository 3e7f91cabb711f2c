import { compareText, type Snapshot } from '@social-care-shift/core';
import { keepWhere } from '../../utils/tables';
import type { Journal } from '../state/journal';
import { isUnanswered, toOutboxItem, type OutboxItem } from '../state/outbox';

// Days without sending pile up finished shifts, breaks and activities. They are put on shelves,
// each written once under a key of its own, so that a tap does not write all of them again.

const SHELF_SIZE = 12;

type EntryItem = Snapshot & { entity: 'timeEntry' };

export interface Shelf {
  id: string;
  items: EntryItem[];
}

export interface Unshelved {
  /** The ids of items that still lie on a shelf but no longer count. */
  unshelved?: string[];
}

/** Takes only what `saved` has too, so that a shelf never holds one half of a tap. */
export function itemsToShelve(
  journal: Journal,
  saved: Journal,
  shelves: readonly Shelf[],
): EntryItem[] {
  const shelved = idsOf(itemsOn(shelves));
  const old = idsOf(saved.outbox);
  const items = journal.outbox
    .filter(isShelvable)
    .filter(({ id }) => old.has(id) && !shelved.has(id));
  return items.length >= SHELF_SIZE ? items : [];
}

/** The journal less what the shelves hold of it, and the shelves that hold nothing of it any more. */
export function splitShelved(
  journal: Journal,
  shelves: readonly Shelf[],
): { rest: Journal & Unshelved; spent: Shelf[] } {
  const waiting = idsOf(journal.outbox.filter(isShelvable));
  const isWaiting = ({ id }: Snapshot): boolean => waiting.has(id);
  const shelved = itemsOn(shelves).filter(isWaiting);
  const itemIds = idsOf(shelved);
  const entryIds = new Set(shelved.map(({ entityId }) => entityId));
  const entries = keepWhere(journal.work.entries, (_, id) => !entryIds.has(id));
  return {
    rest: {
      ...journal,
      work: { ...journal.work, entries },
      outbox: journal.outbox.filter(({ id }) => !itemIds.has(id)),
      unshelved: itemsOn(shelves).flatMap((item) => (isWaiting(item) ? [] : item.id)),
    },
    spent: shelves.filter(({ items }) => !items.some(isWaiting)),
  };
}

/** What the rest of the journal says of an entry overrides the shelves. */
export function joinShelved(
  { unshelved, ...rest }: Journal & Unshelved,
  shelves: readonly Shelf[],
): Journal {
  const gone = new Set(unshelved);
  const newest = new Map(
    itemsOn(shelves)
      .filter(({ id, entityId }) => !gone.has(id) && !rest.work.entries[entityId])
      .sort((a, b) => a.payload.revision - b.payload.revision)
      .map((item) => [item.entityId, item]),
  );
  const entries = { ...rest.work.entries };
  for (const [id, { payload }] of newest) entries[id] = payload.entry;
  const outbox = [...rest.outbox, ...[...newest.values()].map(toOutboxItem)];
  outbox.sort((a, b) => compareText(a.createdAt, b.createdAt));
  return { ...rest, work: { ...rest.work, entries }, outbox };
}

/** A refused item stays in the main key, together with the reason. */
function isShelvable(item: OutboxItem): item is OutboxItem & EntryItem {
  return item.entity === 'timeEntry' && !!item.payload.entry.end && isUnanswered(item);
}

function itemsOn(shelves: readonly Shelf[]): EntryItem[] {
  return shelves.flatMap(({ items }) => items);
}

function idsOf(items: readonly Snapshot[]): Set<string> {
  return new Set(items.map(({ id }) => id));
}
