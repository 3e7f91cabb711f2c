import { type Day, type TimeEntry, type Tour } from '@social-care-shift/core';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { PLAN_QUERY_KEY } from '../backend/queries';
import {
  selectAssignment,
  selectAssignmentsOn,
  selectDay,
  type CarerAssignment,
} from '../store/assignments.selectors';
import { entriesOn } from '../store/time.selectors';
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

/** A day outside the cache window is loaded online, and kept in memory only. */
export function useDay(date: Day): CarerDay {
  useWatchedDay(date);
  const online = useAppSelector((state) => state.runtime.online);
  const day = useAppSelector((state) => selectDay(state, date));
  const assignments = useAppSelector((state) => selectAssignmentsOn(state, date), shallowEqual);
  const own = useAppSelector((state) => state.journal.work.entries);
  const fetched = useAppSelector((state) => state.runtime.otherDays[date]?.timeEntries);
  const entries = useMemo(() => entriesOn(date, own, fetched), [date, own, fetched]);

  const refreshing = usePlanRefresh({ showsProgress: !day });
  const unknown = refreshing.hasFailed && !refreshing.isRefreshing ? 'failed' : 'loading';
  const plan = day ? 'known' : online ? unknown : 'offline';
  return { ...refreshing, plan, tours: day?.tours ?? NO_TOURS, assignments, entries };
}

/** Undefined once the office has withdrawn it untouched. */
export function useAssignment(id: string, date: Day): CarerAssignment | undefined {
  useWatchedDay(date);
  return useAppSelector((state) => selectAssignment(state, id));
}

function useWatchedDay(date: Day): void {
  const { watchDay } = useSession();
  useEffect(() => watchDay(date), [watchDay, date]);
}

export interface PlanRefresh {
  refresh: () => Promise<void>;
  isRefreshing: boolean;
  hasFailed: boolean;
}

/** Follows the plan's refresh, whoever started it. Without `showsProgress`, only a failure renders. */
export function usePlanRefresh({ showsProgress } = { showsProgress: true }): PlanRefresh {
  const { refreshPlan } = useSession();
  const { isFetching, isError } = useQuery({
    queryKey: PLAN_QUERY_KEY,
    queryFn: skipToken,
    notifyOnChangeProps: showsProgress ? ['isError', 'isFetching'] : ['isError'],
  });
  return { refresh: refreshPlan, isRefreshing: isFetching, hasFailed: isError };
}
