import {
  changedThings,
  entriesOfKind,
  HOUR,
  isBlank,
  isStillDue,
  isUnfinished,
  keepThings,
  recordOf,
  toMillis,
  workDayOf,
  type Day,
  type Thing,
  type TimeEntry,
  type Work,
} from '@social-care-shift/core';
import type { PlanCache } from '../../store/plan.slice';
import { dayOf, dayPlus, startOfDay } from '../../utils/calendar';
import { keepWhere } from '../../utils/tables';
import type { Journal } from './journal';
import { openWorkIn } from './openWork';
import { isRefusedForGood, keyOf, keysOf, type SentItem } from './outbox';

const KEEP_SENT_FOR = 48 * HOUR;

/**
 * Drops what is finished, with the gateway, and older than the first of the cached days. What the
 * plan still `offers` stays, or a tap on it would begin a second history.
 */
export function withoutOldWork(
  journal: Journal,
  firstDay: Day,
  now: number,
  offers: readonly Thing[],
): Journal {
  const { work } = journal;
  const sent = recentlySent(journal, now);
  const [needed, justSent] = [keysOf([...journal.outbox, ...offers]), keysOf(sent)];
  const isOfRecentDay = inWorkDaySince(work, dayPlus(dayOf(now), -1));
  const windowStart = startOfDay(firstDay);

  function isCurrent(thing: Thing): boolean {
    if (thing.entity === 'assignment') {
      const record = recordOf(work, thing.entityId);
      const { planned, signature, missed } = record;
      if (isUnfinished(record) || (planned?.date ?? '') >= firstDay) return true;
      // A new start must be known to come after the undone one.
      if (isBlank(record)) return justSent.has(keyOf(thing));
      // Without its record, a visit that is still due would look undone in a plan fetched earlier.
      if (planned && isStillDue({ plannedStart: planned.start }, now)) return true;
      return (signature?.signedAt ?? missed?.at ?? '') >= windowStart;
    }
    const entry = thing.entity === 'timeEntry' && work.entries[thing.entityId];
    return entry ? isOfRecentDay(entry) : justSent.has(keyOf(thing));
  }

  return keepOnly(
    sent.length < journal.sent.length ? { ...journal, sent } : journal,
    (thing) => needed.has(keyOf(thing)) || isCurrent(thing),
  );
}

export function offersOf({ days, tasks }: PlanCache, window: readonly Day[]): Thing[] {
  const visits = window.flatMap((date) => days[date]?.assignments ?? []);
  const openTasks = tasks.filter(({ status }) => status === 'open');
  return [
    ...visits.map(({ id }): Thing => ({ entity: 'assignment', entityId: id })),
    ...openTasks.map(({ id }): Thing => ({ entity: 'task', entityId: id })),
  ];
}

/**
 * Time entries wait for the gateway to be heard from again. Or else a restore during the carer's
 * days off would leave her last shift open.
 */
function recentlySent({ sent, lastSyncAt }: Journal, now: number): SentItem[] {
  const lastHeard = lastSyncAt ? Math.min(toMillis(lastSyncAt), now) : now;
  return sent.filter(
    ({ entity, sentAt }) =>
      (entity === 'timeEntry' ? lastHeard : now) - toMillis(sentAt) < KEEP_SENT_FOR,
  );
}

/** Time entries hold no client data, and stay a day longer to be edited. A work day goes as a whole. */
function inWorkDaySince(work: Work, day: Day): (entry: TimeEntry) => boolean {
  const shifts = entriesOfKind(work, 'shift');
  const since = startOfDay(day);
  const workDay = (entry: TimeEntry): Day => workDayOf(entry, shifts, dayOf);
  const recent = Object.values(work.entries).filter(({ end }) => !end || end >= since);
  const days = new Set(recent.map(workDay));
  return (entry) => days.has(workDay(entry));
}

/** What waits on the phone after signing out: what exists nowhere else, or may yet be accepted. */
export function leftAfterSignOut(journal: Journal): Journal {
  const outbox = journal.outbox.filter((item) => !isRefusedForGood(item));
  const unsent = keysOf(outbox);
  return keepOnly({ ...journal, outbox, sent: [] }, (thing) => unsent.has(keyOf(thing)));
}

/**
 * Drops the dismissed states that a refresh has left without an origin, as the gateway has nothing
 * in their place. Open work stays, since it may be accepted once it is finished.
 */
export function withoutDismissed(journal: Journal): Journal {
  const needed = keysOf([...journal.outbox, ...openWorkIn(journal.work)]);
  return keepOnly(journal, (thing) => keyOf(thing) in journal.origins || needed.has(keyOf(thing)));
}

export function withoutThings(journal: Journal, things: readonly Thing[]): Journal {
  const dropped = keysOf(things);
  return {
    ...journal,
    work: keepThings(journal.work, (thing) => !dropped.has(keyOf(thing))),
    origins: keepWhere(journal.origins, (_, key) => !dropped.has(key)),
  };
}

function keepOnly(journal: Journal, keep: (thing: Thing) => boolean): Journal {
  const work = keepThings(journal.work, keep);
  return work === journal.work
    ? journal
    : withoutThings(journal, changedThings(work, journal.work));
}
