import { startActivity, startAssignment, type ActivityType } from '@social-care-shift/core';
import { useSession } from '../../hooks/useSession';
import { selectCopyToStart, type Startable } from '../../store/assignments.selectors';
import { useAsk } from '../overlays/questions';
import { endBreakQuestion, startQuestions } from './start.view';
import { useRecording } from './useRecording';

/** Starts or resumes, once the carer has agreed to what that stops. Resolves to whether it runs. */
export function useStartAssignment(): (assignment: Startable) => Promise<boolean> {
  const { store } = useSession();
  const { record } = useRecording();
  const ask = useAsk();
  return async (assignment) => {
    for (const question of startQuestions(store.getState(), assignment, Date.now())) {
      if (!(await ask(question))) return false;
    }
    return record(startAssignment(assignment.id, selectCopyToStart(store.getState(), assignment)));
  };
}

export function useStartActivity(): (type: ActivityType) => Promise<boolean> {
  const { store } = useSession();
  const { record } = useRecording();
  const ask = useAsk();
  return async (type) => {
    const question = endBreakQuestion(store.getState());
    return (!question || (await ask(question))) && record(startActivity(type));
  };
}
