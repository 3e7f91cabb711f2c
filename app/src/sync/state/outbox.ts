import type { Entity, Snapshot } from '@social-care-shift/core';

export const MAX_ATTEMPTS = 5;

export type Rejection =
  { cause: 'unreachable' } | { cause: 'refused'; code: string; message: string; kept: boolean };

/** A snapshot that the gateway has not acknowledged. Once it has, the item leaves the outbox. */
export type OutboxItem = Snapshot & {
  attempts: number;
  state: 'pending' | 'rejected';
  error?: Rejection;
};

export function toOutboxItem(snapshot: Snapshot): OutboxItem {
  return { ...snapshot, attempts: 0, state: 'pending' };
}

export function isAbout(item: Snapshot, entity: Entity, entityId: string): boolean {
  return item.entity === entity && item.entityId === entityId;
}

export function idsInOutbox(outbox: readonly Snapshot[], entity: Entity): Set<string> {
  return new Set(outbox.filter((item) => item.entity === entity).map((item) => item.entityId));
}

export type SignedItem = OutboxItem & { entity: 'assignment' };

export function isSigned(item: OutboxItem): item is SignedItem {
  return item.entity === 'assignment' && item.payload.status === 'signed';
}

/** The gateway has neither acknowledged nor refused it, so the app goes on trying. */
export function isUnanswered(item: OutboxItem): boolean {
  return item.error?.cause !== 'refused';
}

export function isKeptByOffice(item: OutboxItem): boolean {
  return item.error?.cause === 'refused' && item.error.kept;
}
