import { useEffect, useRef } from 'react';
import { DOUBLE_TAP_MILLIS } from '../../hooks/useJustChanged';
import { useReveal, type Reveal } from '../../hooks/useReveal';
import type { Stage } from './assignment.view';

/** Returns to the top after each step, where its result is: the status, the times, the signer. */
export function useVisitScroll(stage: Stage): Reveal & { showServices: () => void } {
  const reveal = useReveal();
  const { showTarget, showTop } = reveal;
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    showTop();
    return () => clearTimeout(timer.current);
  }, [showTop, stage]);

  // Not at once, or the second half of a double tap would land on a checkbox.
  function showServices() {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => showTarget({ animated: true }), DOUBLE_TAP_MILLIS);
  }
  return { ...reveal, showServices };
}
