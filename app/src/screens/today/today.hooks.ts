import { useFocusEffect, useScrollToTop } from '@react-navigation/native';
import { compareText, workStatus } from '@social-care-shift/core';
import { useCallback, useDeferredValue, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useDay, type CarerDay } from '../../hooks/usePlan';
import { useReveal, type Reveal } from '../../hooks/useReveal';
import { useAppSelector } from '../../hooks/useSession';
import {
  selectUnfinishedAssignments,
  type CarerAssignment,
} from '../../store/assignments.selectors';
import { selectIsInWindow } from '../../store/time.selectors';
import { dayPlus } from '../../utils/calendar';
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
  const day = useWholeNight(shown, ownDay, now);
  const listed = new Set(day.assignments.map(({ id }) => id));
  return useDeferredValue({
    day,
    listedDate: shown.date,
    leftOver: shown.isHome ? unfinished.filter(({ id }) => !listed.has(id)) : [],
    next: nextAssignment(day.assignments, unfinished),
  });
}

/** The working day with what is due on the other side of midnight, from the other cached day. */
function useWholeNight({ home, isHome }: ShownDay, day: CarerDay, now: number): CarerDay {
  const looksBack = useAppSelector((state) => selectIsInWindow(state, dayPlus(home, -1)));
  const isOnShift = useAppSelector((state) => workStatus(state.journal.work) !== 'off');
  const other = useDay(dayPlus(home, looksBack ? -1 : 1));
  const due = looksBack
    ? stillRunning(other.assignments, now)
    : followingOn(day.assignments, other.assignments, isOnShift, now);
  if (!isHome || due.length === 0) return day;
  return {
    ...day,
    tours: [...day.tours, ...other.tours],
    assignments: [...day.assignments, ...due].sort((a, b) =>
      compareText(a.plannedStart, b.plannedStart),
    ),
  };
}

/** Spins only for a refresh that the carer asked for, not for those in the background. */
export function useOwnRefresh(day: CarerDay): CarerDay {
  const [isRefreshing, setRefreshing] = useState(false);
  async function refresh() {
    setRefreshing(true);
    await day.refresh();
    setRefreshing(false);
  }
  return { ...day, refresh, isRefreshing };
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
