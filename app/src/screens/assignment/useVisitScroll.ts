import { useEffect, useEffectEvent, useRef } from 'react';
import { useReveal, type Reveal } from '../../hooks/useReveal';
import type { CarerAssignment } from '../../store/assignments.selectors';
import { stageOf } from './assignment.view';

/** After each step, shows its result: the top with the status, or what End has left out. */
export function useVisitScroll(assignment: CarerAssignment): Reveal {
  const reveal = useReveal();
  const { showTarget, showTop } = reveal;
  const stage = stageOf(assignment);
  const news = assignment.withdrawal?.reason ?? assignment.changes?.length;
  const isOpening = useRef(true);
  const showResult = useEffectEvent(() => {
    // Whoever opens a marked visit must see why first.
    const mayScroll = !(isOpening.current && news);
    isOpening.current = false;
    if (stage === 'ended' && assignment.record.omitted && mayScroll)
      showTarget({ animated: false });
    else showTop();
  });
  useEffect(() => showResult(), [stage]);
  // A change of plan is announced at the top.
  useEffect(() => {
    if (news) showTop();
  }, [news, showTop]);
  return reveal;
}
