import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useAsk, type Question } from '../overlays/questions';

/**
 * Asks before a screen with unsaved input is left by any way back. The returned function leaves
 * without asking, and only once however often it is called.
 */
export function useLeaveGuard(hasInput: boolean, question: Question): () => void {
  const navigation = useNavigation();
  const ask = useAsk();
  const isLeaving = useRef(false);

  usePreventRemove(hasInput, ({ data }) => {
    if (isLeaving.current) return navigation.dispatch(data.action);
    void ask(question).then((yes) => yes && navigation.dispatch(data.action));
  });

  return () => {
    if (isLeaving.current || !navigation.isFocused()) return;
    isLeaving.current = true;
    navigation.goBack();
  };
}
