import { MINUTE, type Day, type DayPlan, type TimeEntry, type Tour } from '@social-care-shift/core';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { dayQueryKey, PLAN_QUERY_KEY } from '../backend/queries';
import {
  selectAssignment,
  selectAssignmentsOn,
  type CarerAssignment,
} from '../store/assignments.selectors';
import { entriesOn, selectIsInWindow } from '../store/time.selectors';
import { useAppSelector, useSession } from './useSession';

const NO_TOURS: Tour[] = [];

export interface CarerDay extends PlanRefresh {
  /** Unless `known`, the lists hold this phone's own work alone, and empty does not mean empty. */
  plan: 'known' | 'loading' | 'offline' | 'failed';
  tours: Tour[];
  assignments: CarerAssignment[];
  /** Shifts, breaks and activities. */
  entries: TimeEntry[];
}

/** A day of the cache window comes from the store. Any other is loaded online and kept in memory. */
export function useDay(date: Day): CarerDay {
  const isInWindow = useAppSelector((state) => selectIsInWindow(state, date));
  const online = useAppSelector((state) => state.runtime.online);
  const cached = useAppSelector((state) => state.plan.days[date]);
  const windowRefresh = usePlanRefresh();
  const query = useFetchedDay(date);
  const fetched = isInWindow ? undefined : query.data;
  const day = fetched ?? cached;

  const assignments = useAppSelector(
    (state) => selectAssignmentsOn(state, date, day),
    shallowEqual,
  );
  const own = useAppSelector((state) => state.journal.work.entries);
  const entries = useMemo(() => entriesOn(date, own, fetched?.timeEntries), [date, own, fetched]);

  const refreshing: PlanRefresh = isInWindow
    ? windowRefresh
    : {
        refresh: async () => void (await query.refetch()),
        isRefreshing: query.isFetching,
        hasFailed: query.isError,
      };
  const unknown = refreshing.hasFailed && !refreshing.isRefreshing ? 'failed' : 'loading';
  const plan = day ? 'known' : online ? unknown : 'offline';
  return { ...refreshing, plan, tours: day?.tours ?? NO_TOURS, assignments, entries };
}

/** Undefined once the office has withdrawn it untouched. */
export function useAssignment(id: string, date: Day): CarerAssignment | undefined {
  const { data } = useFetchedDay(date);
  return useAppSelector((state) => selectAssignment(state, id, data));
}

function useFetchedDay(date: Day): UseQueryResult<DayPlan> {
  const { fetchDay } = useSession();
  const enabled = useAppSelector((state) => state.runtime.online && !selectIsInWindow(state, date));
  return useQuery({
    queryKey: dayQueryKey(date),
    queryFn: () => fetchDay(date),
    enabled,
    staleTime: MINUTE,
  });
}

export interface PlanRefresh {
  refresh: () => Promise<void>;
  isRefreshing: boolean;
  hasFailed: boolean;
}

/** Follows the refresh of the cached days, catalogue and tasks, whoever started it. */
export function usePlanRefresh(): PlanRefresh {
  const { refreshPlan } = useSession();
  const { isFetching, isError } = useQuery({
    queryKey: PLAN_QUERY_KEY,
    queryFn: skipToken,
  });
  return { refresh: refreshPlan, isRefreshing: isFetching, hasFailed: isError };
}
