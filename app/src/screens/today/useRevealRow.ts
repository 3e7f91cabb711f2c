import { useFocusEffect, useScrollToTop } from '@react-navigation/native';
import { useCallback } from 'react';
import { useReveal, type Reveal } from '../../hooks/useReveal';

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
