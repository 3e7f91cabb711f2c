import {
  recordOf,
  toInstant,
  type DayPlan,
  type ServiceCatalogItem,
  type Stamp,
  type Task,
} from '@social-care-shift/core';
import { replaceEqualDeep } from '@tanstack/react-query';
import { selectAssignment } from '../store/assignments.selectors';
import { planActions, toPlannedDay, type Withdrawal } from '../store/plan.slice';
import { runtimeChanged } from '../store/runtime.slice';
import type { RootState } from '../store/store';
import { dayOf } from '../utils/calendar';
import type { LocalStore } from './localStore';
import {
  abandonedAssignmentIds,
  mergeFromGateway,
  withCopiesUpdated,
  type FetchedDays,
} from './merge';
import type { Journal } from './state/journal';
import { isUnanswered } from './state/outbox';
import { withoutRecords } from './state/retention';

interface FetchedPlan extends FetchedDays {
  /** The journal as it was when the plan was asked for. */
  asked: Journal;
  catalogue: ServiceCatalogItem[];
  tasks: Task[];
}

/**
 * Puts a fetched plan on the phone. What is unchanged keeps its identity, and so is neither written
 * nor drawn again. Once `signal` aborts, a newer plan is coming or the session is over.
 */
export async function takePlan(
  { store, commit }: LocalStore,
  fetched: FetchedPlan,
  stamp: Stamp,
  signal: AbortSignal,
): Promise<void> {
  const { asked, cached, other, catalogue, tasks } = fetched;
  let withdrawals: Withdrawal[] = [];
  await commit((journal) => {
    if (signal.aborted) return journal;
    const merged = mergeFromGateway(journal, asked, fetched, stamp);
    const updated = withCopiesUpdated(merged, [...cached, ...other], catalogue);
    const abandoned = cached[0] ? abandonedAssignmentIds(updated, cached[0]) : [];
    const state = { ...store.getState(), journal: updated };
    withdrawals = [...abandoned, ...vanishedAssignmentIds(state, cached)]
      .flatMap((id) => selectAssignment(state, id) ?? [])
      .map(({ id, clientName, plannedStart }) => ({ id, clientName, plannedStart }));
    const result = withoutRecords(updated, new Set(abandoned));
    // Reading alone is no sync while records wait to be sent.
    return result.outbox.some(isUnanswered)
      ? result
      : { ...result, lastSyncAt: toInstant(stamp.now) };
  });
  if (signal.aborted) return;

  const days = Object.fromEntries(cached.map((day) => [day.date, toPlannedDay(day)]));
  const fetchedOn = dayOf(stamp.now);
  store.dispatch(planActions.planFetched({ days, catalogue, tasks, withdrawals, fetchedOn }));
  const otherDays = replaceEqualDeep(
    store.getState().runtime.otherDays,
    Object.fromEntries(other.map((day) => [day.date, day])),
  );
  store.dispatch(runtimeChanged({ otherDays }));
}

/** Untouched assignments that were on a cached day and no longer are. */
function vanishedAssignmentIds({ plan, journal }: RootState, days: readonly DayPlan[]): string[] {
  return days.flatMap(({ date, assignments }) => {
    const stillPlanned = new Set(assignments.map(({ id }) => id));
    return (plan.days[date]?.assignments ?? [])
      .map(({ id }) => id)
      .filter((id) => !stillPlanned.has(id) && recordOf(journal.work, id).status === 'planned');
  });
}
