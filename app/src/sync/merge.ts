import {
  comesAfter,
  endWorkLeftRunning,
  followingPlan,
  hasThing,
  isUnfinished,
  NO_WORK,
  payloadOf,
  reconcile,
  withRecord,
  withStates,
  type DayPlan,
  type Origin,
  type ServiceCatalogItem,
  type Stamp,
  type ThingState,
} from '@social-care-shift/core';
import { originsOf, withWork, type Journal } from './state/journal';
import { isUnanswered, keyOf, keysOf } from './state/outbox';

/** What one refresh has fetched. */
export interface FetchedDays {
  cached: readonly DayPlan[];
  /** Days outside the cache window, which a screen is showing. */
  other: readonly DayPlan[];
  /** What has become of work that is open on this phone, and on none of these days. */
  lookedUp: readonly ThingState[];
}

/**
 * With nothing unsent for a thing, the phone follows the gateway's state of it, unless it has
 * itself sent a later one. `asked` is the journal as it was when the days were asked for.
 */
export function mergeFromGateway(
  journal: Journal,
  asked: Journal,
  days: FetchedDays,
  stamp: Stamp,
): Journal {
  const states = statesIn(days, journal).filter(isNewsTo(journal, asked));
  if (states.length === 0) return journal;
  const merged = {
    ...journal,
    work: withStates(journal.work, states),
    origins: { ...journal.origins, ...originsOf(states) },
  };
  const work = endWorkLeftRunning(merged.work, withStates(NO_WORK, states), stamp.now);
  return withWork(merged, work, stamp);
}

/** Another phone has changed a thing of which this one has something unsent. */
export function hasRivalState(journal: Journal, days: FetchedDays): boolean {
  const unsent = originsOf(journal.outbox.filter(isUnanswered));
  return statesIn(days, journal).some((state) => {
    const own = unsent[keyOf(state)];
    return !!own && own.deviceId !== state.payload.deviceId && !comesAfter(own, state.payload);
  });
}

/** Of another day, only what can still be worked on comes onto the phone. The rest is looked at. */
function statesIn(
  { cached, other, lookedUp }: FetchedDays,
  { work, deviceId }: Journal,
): ThingState[] {
  const listed = [...cached, ...other].flatMap((day) => {
    const isCached = cached.includes(day);
    const states: ThingState[] = [];
    const take = (state: ThingState, isWanted: boolean): void => {
      if (isWanted || hasThing(work, state)) states.push(state);
    };
    for (const { id: entityId, record: payload } of day.assignments) {
      if (!payload) continue;
      const isWanted = isCached ? !!payload.client : isUnfinished(payload);
      take({ entity: 'assignment', entityId, payload }, isWanted);
    }
    for (const { id: entityId, record: payload } of day.unlistedRecords ?? []) {
      take({ entity: 'assignment', entityId, payload }, isUnfinished(payload));
    }
    for (const entry of day.timeEntries) {
      const origin = day.timeEntryOrigins?.[entry.id] ?? { deviceId, revision: 0 };
      take({ entity: 'timeEntry', entityId: entry.id, payload: { entry, ...origin } }, isCached);
    }
    return states;
  });
  return [...listed, ...lookedUp];
}

function isNewsTo(journal: Journal, asked: Journal): (state: ThingState) => boolean {
  const [unsent, unsentWhenAsked] = [keysOf(journal.outbox), keysOf(asked.outbox)];
  const sentOrigins = originsOf(journal.sent);
  return (state) => {
    const key = keyOf(state);
    if (unsent.has(key)) return false;
    const own = journal.origins[key];
    // A reply that crossed this phone's item on the way does not know of it yet.
    const hasCrossed = unsentWhenAsked.has(key) || own !== asked.origins[key];
    if (!hasThing(journal.work, state)) {
      const sent = sentOrigins[key];
      return !hasCrossed && !(sent && comesAfter(sent, state.payload));
    }
    if (!own) return true;
    if (isSameOrigin(own, state.payload)) return false;
    if (!hasCrossed && !comesAfter(own, state.payload)) return true;
    return reconcile(payloadOf(journal.work, state, own), state.payload).stands === 'stored';
  };
}

function isSameOrigin(a: Origin, b: Origin): boolean {
  return a.deviceId === b.deviceId && a.revision === b.revision;
}

/**
 * A visit's copy follows the plan until End. That makes no item, which on a second phone would
 * start a second history. The next tap sends it.
 */
export function withCopiesUpdated(
  journal: Journal,
  days: readonly DayPlan[],
  catalogue: ServiceCatalogItem[],
): Journal {
  let { work } = journal;
  const plans = new Map(days.flatMap((day) => day.assignments).map((plan) => [plan.id, plan]));
  for (const [id, record] of Object.entries(work.records)) {
    const updated = followingPlan(record, plans.get(id), catalogue);
    if (updated !== record) work = withRecord(work, id, updated);
  }
  return work === journal.work ? journal : { ...journal, work };
}
