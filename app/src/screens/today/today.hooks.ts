import { useFocusEffect, useScrollToTop } from '@react-navigation/native';
import { useCallback, useDeferredValue, useState } from 'react';
import { shallowEqual } from 'react-redux';
import type { CarerDay } from '../../hooks/usePlan';
import { useReveal, type Reveal } from '../../hooks/useReveal';
import { useAppSelector } from '../../hooks/useSession';
import {
  selectUnfinishedAssignments,
  type CarerAssignment,
} from '../../store/assignments.selectors';
import { nextAssignment, type NextAssignment } from './today.view';
import type { ShownDay } from './useShownDay';

interface ListedTour {
  day: CarerDay;
  listedDate: string;
  leftOver: CarerAssignment[];
  next?: NextAssignment;
}

/** Deferred, because most changes come from a screen on top, which must not wait for this list. */
export function useListedTour({ date, isHome }: ShownDay, day: CarerDay): ListedTour {
  const unfinished = useAppSelector(selectUnfinishedAssignments, shallowEqual);
  return useDeferredValue({
    day,
    listedDate: date,
    leftOver: isHome ? unfinished.filter((one) => one.date !== date) : [],
    next: nextAssignment(day.assignments, unfinished),
  });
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
