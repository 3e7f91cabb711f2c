import {
  entriesOfKind,
  isUnfinished,
  lookUp,
  startsWithin,
  type Day,
} from '@social-care-shift/core';
import { cacheWindow, dayPlus, startOfDay } from '../../utils/calendar';
import { keepWhere } from '../../utils/tables';
import type { Journal } from './journal';
import { idsInOutbox, isKeptByOffice } from './outbox';

/** Drops what is finished, with the gateway, and older than the cache window. */
export function withoutOldWork(journal: Journal, today: Day): Journal {
  const [firstDay] = cacheWindow(journal.work, today);
  const { records, entries } = journal.work;
  const unsentRecords = idsInOutbox(journal.outbox, 'assignment');
  const unsentEntries = idsInOutbox(journal.outbox, 'timeEntry');
  const windowStart = startOfDay(firstDay);
  const isRecent = (time: string | undefined): boolean => !time || time >= windowStart;
  const recentShifts = entriesOfKind(journal.work, 'shift').filter(({ end }) => isRecent(end));
  // As long as a cached task list may still show it as open.
  const tasksSince = startOfDay(dayPlus(today, -1));

  return keepOnly(journal, {
    record(id) {
      const record = lookUp(records, id);
      if (!record || unsentRecords.has(id) || isUnfinished(record)) return true;
      const isPlannedInWindow = (lookUp(journal.headings, id)?.date ?? '') >= firstDay;
      return isPlannedInWindow || (!!record.signature && isRecent(record.signature.signedAt));
    },
    entry(id) {
      const entry = entries[id];
      if (!entry || unsentEntries.has(id) || isRecent(entry.end)) return true;
      return recentShifts.some((shift) => startsWithin(entry, shift));
    },
    task(id) {
      const sentAt = lookUp(journal.doneTasks, id)?.sentAt;
      return !sentAt || sentAt >= tasksSince;
    },
  });
}

/** What waits on the phone after signing out: only what exists nowhere else. */
export function leftAfterSignOut(journal: Journal): Journal {
  const outbox = journal.outbox.filter((item) => !isKeptByOffice(item));
  const records = idsInOutbox(outbox, 'assignment');
  const entries = idsInOutbox(outbox, 'timeEntry');
  const tasks = idsInOutbox(outbox, 'task');
  return keepOnly(
    { ...journal, outbox },
    {
      record: (id) => records.has(id),
      entry: (id) => entries.has(id),
      task: (id) => tasks.has(id),
    },
  );
}

export function withoutRecords(journal: Journal, ids: ReadonlySet<string>): Journal {
  return keepOnly(journal, { record: (id) => !ids.has(id), entry: () => true, task: () => true });
}

type Keep = Record<'record' | 'entry' | 'task', (id: string) => boolean>;

function keepOnly(journal: Journal, keep: Keep): Journal {
  const records = keepWhere(journal.work.records, (_, id) => keep.record(id));
  const entries = keepWhere(journal.work.entries, (_, id) => keep.entry(id));
  return {
    ...journal,
    work: { ...journal.work, records, entries },
    headings: keepWhere(journal.headings, (_, id) => Object.hasOwn(records, id)),
    doneTasks: keepWhere(journal.doneTasks, (_, id) => keep.task(id)),
  };
}
