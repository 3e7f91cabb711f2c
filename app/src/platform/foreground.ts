import { AppState } from 'react-native';

/** Reports each time the app leaves the front or returns to it, but not the state at the start. */
export function watchForeground(listener: (active: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}
