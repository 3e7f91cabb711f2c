import {
  compareText,
  isUnfinished,
  type Instant,
  type Snapshot,
  type Thing,
} from '@social-care-shift/core';

export const MAX_ATTEMPTS = 5;

export type Rejection =
  { cause: 'unreachable' } | { cause: 'refused'; code: string; message: string; kept: boolean };

/** How the sending of an item stands. */
export interface Delivery {
  attempts: number;
  state: 'pending' | 'rejected';
  error?: Rejection;
  /** The gateway failed to process it, but has kept a copy for the office. */
  copyKept?: true;
}

/** A snapshot that the gateway has not acknowledged. Once it has, the item leaves the outbox. */
export type OutboxItem = Snapshot & Delivery;

export type SentItem = Snapshot & { sentAt: Instant };

export type SignedSnapshot = Snapshot & { entity: 'assignment' };

/** What goes over the wire, and never changes under its id. */
export function snapshotIn<Item extends Snapshot>(item: Item): Snapshot & Pick<Item, 'entity'> {
  const { id, entity, entityId, createdAt, payload } = item;
  return { id, entity, entityId, createdAt, payload } as Item;
}

export function toOutboxItem(snapshot: Snapshot): OutboxItem {
  return { ...snapshotIn(snapshot), attempts: 0, state: 'pending' };
}

export function keyOf({ entity, entityId }: Thing): string {
  return `${entity}/${entityId}`;
}

export function keysOf(things: readonly Thing[]): Set<string> {
  return new Set(things.map(keyOf));
}

export function oldestFirst(a: Snapshot, b: Snapshot): number {
  return compareText(a.createdAt, b.createdAt);
}

export function isSigned<Item extends Snapshot>(item: Item): item is Item & SignedSnapshot {
  return item.entity === 'assignment' && item.payload.status === 'signed';
}

/** A visit that is started and not signed, or a time entry that is still running. */
export function isUnderWay(item: Snapshot): boolean {
  if (item.entity === 'assignment') return isUnfinished(item.payload);
  return item.entity === 'timeEntry' && !item.payload.entry.end;
}

/** The gateway has neither acknowledged nor refused it, so the app goes on trying. */
export function isUnanswered(item: OutboxItem): boolean {
  return item.error?.cause !== 'refused';
}

export function isKeptByOffice({ error, copyKept }: OutboxItem): boolean {
  return error?.cause === 'refused' ? error.kept : !!copyKept;
}

export function blocksSignOut(item: OutboxItem): boolean {
  return isUnanswered(item) && !isKeptByOffice(item);
}

export function isDismissible(item: OutboxItem): boolean {
  return !isUnanswered(item) && isKeptByOffice(item);
}

/** The gateway did not know the thing as this carer's, which a later plan can change. */
export function isCurableByPlan({ error }: OutboxItem): boolean {
  return error?.cause === 'refused' && ['not_found', 'forbidden'].includes(error.code);
}

/** The office has a copy, and no later plan can get it accepted. */
export function isRefusedForGood(item: OutboxItem): boolean {
  return isDismissible(item) && !isCurableByPlan(item);
}
