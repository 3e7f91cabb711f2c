import { useNavigation } from '@react-navigation/native';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { Provider, useStore } from 'react-redux';

/** While another screen covers this one, it hears of a change only after that one has drawn it. */
export function YieldWhileCovered({ children }: PropsWithChildren): ReactNode {
  const navigation = useNavigation();
  const store = useStore();
  const yielding = useMemo(() => {
    function subscribe(listener: () => void): () => void {
      const stopWatchingStore = store.subscribe(() => {
        if (navigation.isFocused()) listener();
        else requestAnimationFrame(() => requestAnimationFrame(listener));
      });
      const stopWatchingFocus = navigation.addListener('focus', listener);
      return () => {
        stopWatchingStore();
        stopWatchingFocus();
      };
    }
    return { ...store, subscribe };
  }, [navigation, store]);
  return <Provider store={yielding}>{children}</Provider>;
}
