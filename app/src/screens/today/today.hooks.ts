import { useFocusEffect, useScrollToTop } from '@react-navigation/native';
import { billingDayOf, workStatus, type Tour } from '@social-care-shift/core';
import { useCallback, useDeferredValue, useState } from 'react';
import { shallowEqual } from 'react-redux';
import type { CarerDay, PlanRefresh } from '../../hooks/usePlan';
import { useReveal, type Reveal } from '../../hooks/useReveal';
import { useAppSelector, useSession } from '../../hooks/useSession';
import {
  byPlan,
  isLeftBehind,
  isSettled,
  selectAssignmentsOn,
  selectDay,
  selectUnfinishedAssignments,
  type CarerAssignment,
} from '../../store/assignments.selectors';
import { dayOf, dayPlus } from '../../utils/calendar';
import { followingOn, stillRunning } from './acrossMidnight';
import { nextAssignment, type NextAssignment } from './today.view';
import type { ShownDay } from './useShownDay';

interface ListedTour {
  day: CarerDay;
  listedDate: string;
  leftOver: CarerAssignment[];
  next?: NextAssignment;
}

/** Deferred, because most changes come from a screen on top, which must not wait for this list. */
export function useListedTour(shown: ShownDay, ownDay: CarerDay, now: number): ListedTour {
  const unfinished = useAppSelector(selectUnfinishedAssignments, shallowEqual);
  const leftBehind = useAppSelector(
    ({ journal }) => unfinished.filter(({ id }) => isLeftBehind(journal.work, id, shown.date, now)),
    shallowEqual,
  );
  const day = useWholeNight(shown, ownDay, now);
  const listed = new Set(day.assignments.map(({ id }) => id));
  return useDeferredValue({
    day,
    listedDate: shown.date,
    leftOver: shown.isHome ? unfinished.filter(({ id }) => !listed.has(id)) : [],
    next: nextAssignment(day.assignments, unfinished, leftBehind),
  });
}

/** The working day, with what is due on the other side of either midnight or was done ahead. */
function useWholeNight({ home, isHome }: ShownDay, day: CarerDay, now: number): CarerDay {
  const isOnShift = useAppSelector((state) => workStatus(state.journal.work) !== 'off');
  const before = useDayAtHand(dayPlus(home, -1));
  const after = useDayAtHand(dayPlus(home, 1));
  const due = new Set([
    ...stillRunning(before.assignments, now),
    ...followingOn(day.assignments, after.assignments, isOnShift, now),
    ...after.assignments.filter(
      (one) => isSettled(one) && billingDayOf(one.record, dayOf) === home,
    ),
  ]);
  if (!isHome || due.size === 0) return day;
  return {
    ...day,
    tours: [before, day, after].flatMap(({ tours }) => tours ?? []),
    assignments: [...day.assignments, ...due].sort(byPlan),
  };
}

/** What the phone has of a day, without fetching it. */
function useDayAtHand(date: string): { assignments: CarerAssignment[]; tours?: Tour[] } {
  return {
    assignments: useAppSelector((state) => selectAssignmentsOn(state, date), shallowEqual),
    tours: useAppSelector((state) => selectDay(state, date)?.tours),
  };
}

/** Spins only for a refresh that the carer asked for, not for those in the background. */
export function useOwnRefresh(): Omit<PlanRefresh, 'hasFailed'> {
  const { refreshPlan } = useSession();
  const [isRefreshing, setRefreshing] = useState(false);
  async function refresh() {
    setRefreshing(true);
    await refreshPlan();
    setRefreshing(false);
  }
  return { refresh, isRefreshing };
}

/** Brings a row into view, or else the top, whenever the screen is shown or the row changes. */
export function useRevealRow(rowId: string | undefined): Reveal {
  const reveal = useReveal();
  const { scrollProps, showTarget, showTop } = reveal;
  useScrollToTop(scrollProps.ref);

  useFocusEffect(
    useCallback(() => {
      const show = () => (rowId === undefined ? showTop() : showTarget({ animated: false }));
      // The rows, and the bar that shortens the list, must be laid out first.
      const timer = setTimeout(show, 50);
      return () => clearTimeout(timer);
    }, [rowId, showTarget, showTop]),
  );
  return reveal;
}
