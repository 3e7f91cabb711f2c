import {
  changedThings,
  entriesOfKind,
  HOUR,
  isUnfinished,
  keepThings,
  recordOf,
  startsWithin,
  toInstant,
  type Day,
  type Thing,
} from '@social-care-shift/core';
import { startOfDay } from '../../utils/calendar';
import { keepWhere } from '../../utils/tables';
import type { Journal } from './journal';
import { isDismissible, keyOf, keysOf } from './outbox';

const KEEP_SENT_FOR = 48 * HOUR;

/** Drops what is finished, with the gateway, and older than the first of the cached days. */
export function withoutOldWork(journal: Journal, firstDay: Day, now: number): Journal {
  const { work } = journal;
  const sentSince = toInstant(now - KEEP_SENT_FOR);
  const sent = journal.sent.filter(({ sentAt }) => sentAt > sentSince);
  const [unsent, justSent] = [keysOf(journal.outbox), keysOf(sent)];
  const windowStart = startOfDay(firstDay);
  const isRecent = (time: string | undefined): boolean => !time || time >= windowStart;
  const recentShifts = entriesOfKind(work, 'shift').filter(({ end }) => isRecent(end));

  function isCurrent(thing: Thing): boolean {
    if (thing.entity === 'assignment') {
      const record = recordOf(work, thing.entityId);
      if (isUnfinished(record) || (record.planned?.date ?? '') >= firstDay) return true;
      return !!record.signature && isRecent(record.signature.signedAt);
    }
    const entry = thing.entity === 'timeEntry' && work.entries[thing.entityId];
    if (!entry) return justSent.has(keyOf(thing));
    return isRecent(entry.end) || recentShifts.some((shift) => startsWithin(entry, shift));
  }

  return keepOnly(
    sent.length < journal.sent.length ? { ...journal, sent } : journal,
    (thing) => unsent.has(keyOf(thing)) || isCurrent(thing),
  );
}

/** What waits on the phone after signing out: what exists nowhere else, or may yet be accepted. */
export function leftAfterSignOut(journal: Journal): Journal {
  const outbox = journal.outbox.filter((item) => !isDismissible(item));
  const unsent = keysOf(outbox);
  return keepOnly({ ...journal, outbox, sent: [] }, (thing) => unsent.has(keyOf(thing)));
}

export function withoutRecords(journal: Journal, ids: ReadonlySet<string>): Journal {
  return keepOnly(journal, ({ entity, entityId }) => entity !== 'assignment' || !ids.has(entityId));
}

function keepOnly(journal: Journal, keep: (thing: Thing) => boolean): Journal {
  const work = keepThings(journal.work, keep);
  if (work === journal.work) return journal;
  const dropped = keysOf(changedThings(work, journal.work));
  return { ...journal, work, origins: keepWhere(journal.origins, (_, key) => !dropped.has(key)) };
}
