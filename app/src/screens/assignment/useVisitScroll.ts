import { useEffect, useEffectEvent } from 'react';
import { useReveal, type Reveal } from '../../hooks/useReveal';
import type { Stage } from './assignment.view';

/** After each step, shows its result: the top with the status, or what End has left out. */
export function useVisitScroll(stage: Stage, hasOmissions: boolean): Reveal {
  const reveal = useReveal();
  const showResult = useEffectEvent(() => {
    if (stage === 'ended' && hasOmissions) reveal.showTarget({ animated: false });
    else reveal.showTop();
  });
  useEffect(() => showResult(), [stage]);
  return reveal;
}
