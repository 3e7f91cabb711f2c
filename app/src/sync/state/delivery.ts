import { hasThing, withStates, type Instant } from '@social-care-shift/core';
import type { Answer } from '../../backend/gateway';
import type { GatewayError } from '../../backend/gatewayError';
import { keepWhere } from '../../utils/tables';
import { originsOf, type Journal } from './journal';
import {
  isDismissible,
  isUnanswered,
  isUnderWay,
  keyOf,
  keysOf,
  MAX_ATTEMPTS,
  oldestFirst,
  snapshotIn,
  toOutboxItem,
  type OutboxItem,
} from './outbox';

// What becomes of outbox items once the gateway, or the carer, has had a say.

/** An item that a newer one has replaced meanwhile is no longer found, and settles nothing. */
export function withAnswer(journal: Journal, answer: Answer, at: Instant): Journal {
  const { failures, cursor = journal.cursor } = answer;
  const ids = new Set(answer.acknowledged);
  const outbox = journal.outbox.map((item) => {
    const failure = failures.get(item.id);
    return failure ? afterFailure(item, failure) : item;
  });
  if (ids.size === 0 && outbox.every((item, index) => item === journal.outbox[index])) {
    return journal;
  }
  const lastSyncAt = ids.size > 0 ? at : journal.lastSyncAt;
  const acknowledged = outbox.filter(({ id }) => ids.has(id));
  return withSent({ ...journal, outbox, cursor, lastSyncAt }, acknowledged, at);
}

function afterFailure(item: OutboxItem, { kind, reply }: GatewayError): OutboxItem {
  if (kind === 'refused' && reply) {
    const { code, message, kept = false } = reply;
    return { ...item, state: 'rejected', error: { cause: 'refused', code, message, kept } };
  }
  if (!isUnanswered(item)) return item;
  const noted: OutboxItem = reply?.kept && !item.copyKept ? { ...item, copyKept: true } : item;
  if (item.state === 'rejected') return noted;
  const attempts = item.attempts + 1;
  return attempts < MAX_ATTEMPTS
    ? { ...noted, attempts }
    : { ...noted, attempts, state: 'rejected', error: { cause: 'unreachable' } };
}

export function withRequeued(journal: Journal, itemId: string): Journal {
  const outbox = journal.outbox.map((item) => (item.id === itemId ? toOutboxItem(item) : item));
  return { ...journal, outbox };
}

/** Without its origin, the refused state gives way to whatever the gateway has of the thing. */
export function withDismissed(journal: Journal, itemId: string, at: Instant): Journal {
  const item = journal.outbox.find(({ id }) => id === itemId);
  if (!item || !isDismissible(item)) return journal;
  const origins = keepWhere(journal.origins, (_, key) => key !== keyOf(item));
  return withSent({ ...journal, origins }, [item], at);
}

/**
 * The gateway never issued `cursor`, so it runs on a restored backup. All that it may have lost is
 * sent again under the same ids, refusals too, since the office's copies of those may be gone.
 * A state that had given way to another phone's may then stand, and under the old `deviceId`
 * later ones would seem to have built on it.
 */
export function afterRestore(
  journal: Journal,
  cursor: string | undefined,
  deviceId: string,
): Journal {
  if (cursor !== journal.cursor) return journal;
  const unsent = keysOf(journal.outbox);
  const lost = journal.sent.filter((item) => !unsent.has(keyOf(item)));
  const outbox = [...lost, ...journal.outbox].map(toOutboxItem).sort(oldestFirst);
  // Work under way has left the phone only because it was finished elsewhere.
  const shown = lost.filter((item) => hasThing(journal.work, item) || !isUnderWay(item));
  const purged = shown.filter((item) => !hasThing(journal.work, item));
  const work = withStates(journal.work, purged);
  const origins = { ...originsOf(shown), ...journal.origins };
  return { ...journal, deviceId, work, origins, outbox, sent: [], cursor: undefined };
}

function withSent(journal: Journal, items: OutboxItem[], sentAt: Instant): Journal {
  const things = keysOf(items);
  return {
    ...journal,
    outbox: journal.outbox.filter((item) => !items.includes(item)),
    sent: [
      ...journal.sent.filter((item) => !things.has(keyOf(item))),
      ...items.map((item) => ({ ...snapshotIn(item), sentAt })),
    ],
  };
}
