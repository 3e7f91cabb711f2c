import {
  isClockSkewed,
  recordOf,
  toInstant,
  toMillis,
  type Day,
  type DayPlan,
} from '@social-care-shift/core';
import type { GatewayApi } from '../backend/gateway';
import type { Device } from '../platform/device';
import { planActions, toPlannedDay } from '../store/plan.slice';
import { runtimeChanged } from '../store/runtime.slice';
import type { RootState } from '../store/store';
import { cacheWindow, dayOf } from '../utils/calendar';
import type { LocalStore } from './localStore';
import { abandonedAssignments, mergeFromGateway } from './merge';
import { stampNow } from './recorder';
import { headingOf, type AssignmentHeading } from './state/journal';
import { journalActions } from './state/journal.slice';

export interface PlanFetcher {
  /** Fetches all that is cached. Once `signal` aborts, the reply is stale and is dropped. */
  fetchWindow(signal: AbortSignal): Promise<void>;
  /** A day outside the window, which is not cached. */
  fetchDay(date: Day): Promise<DayPlan>;
}

export function createPlanFetcher(
  device: Device,
  localStore: LocalStore,
  api: GatewayApi,
  employeeId: string,
): PlanFetcher {
  const { store } = localStore;

  async function checkClock(): Promise<void> {
    const askedAt = device.now();
    const serverNow = toMillis(await api.getTime());
    // Both, or a reply that waited while the app was in the background would look like skew.
    const clockSkewed = [askedAt, device.now()].every((now) => isClockSkewed(now, serverNow));
    store.dispatch(runtimeChanged({ clockSkewed }));
  }

  async function fetchWindow(signal: AbortSignal): Promise<void> {
    const asked = store.getState().journal;
    const today = dayOf(device.now());
    const window = cacheWindow(asked.work, today);
    const [days, catalogue, tasks] = await Promise.all([
      Promise.all(window.map((date) => api.getDay(date))),
      api.getCatalogue(),
      api.getTasks(),
      checkClock(),
    ]);
    if (signal.aborted) return;

    let abandoned: AssignmentHeading[] = [];
    await localStore.commit((journal) => {
      const stamp = stampNow(device, employeeId);
      abandoned = days
        .filter(({ date }) => date === window[0])
        .flatMap((day) => abandonedAssignments(journal, day));
      return [
        mergeFromGateway(journal, asked, days, stamp),
        journalActions.recordsWithdrawn(abandoned.map(({ id }) => id)),
        journalActions.planSynced(toInstant(stamp.now)),
      ];
    });
    const withdrawals = [...abandoned, ...vanishedAssignments(store.getState(), days)].map(
      ({ id, clientName, plannedStart }) => ({ id, clientName, plannedStart }),
    );
    const planned = Object.fromEntries(days.map((day) => [day.date, toPlannedDay(day)]));
    store.dispatch(
      planActions.planFetched({ days: planned, catalogue, tasks, withdrawals, fetchedOn: today }),
    );
    // An adopted night shift brings yesterday into the window.
    const [firstDay] = cacheWindow(store.getState().journal.work, today);
    if (firstDay !== window[0]) await fetchWindow(signal);
  }

  async function fetchDay(date: Day): Promise<DayPlan> {
    const asked = store.getState().journal;
    const day = await api.getDay(date);
    // What can still be worked on has to be in the journal. The rest is only looked at.
    const unfinished = {
      ...day,
      assignments: day.assignments.filter(({ record }) => record?.status !== 'signed'),
      timeEntries: [],
    };
    await localStore.commit((journal) => [
      mergeFromGateway(journal, asked, [unfinished], stampNow(device, employeeId)),
    ]);
    return day;
  }

  return { fetchWindow, fetchDay };
}

/** Untouched assignments that were on a cached day and no longer are. */
function vanishedAssignments(state: RootState, days: DayPlan[]): AssignmentHeading[] {
  return days.flatMap(({ date, assignments }) => {
    const stillPlanned = new Set(assignments.map(({ id }) => id));
    return (state.plan.days[date]?.assignments ?? [])
      .filter(({ id }) => !stillPlanned.has(id))
      .filter(({ id }) => recordOf(state.journal.work, id).status === 'planned')
      .map(headingOf);
  });
}
