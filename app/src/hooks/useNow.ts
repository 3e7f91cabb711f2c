import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The device's time, renewed every `interval` milliseconds and on return to the app. */
export function useNow(interval: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const tick = () => setNow(Date.now());
    const timer = setInterval(tick, interval);
    const foreground = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      foreground.remove();
    };
  }, [interval]);
  return now;
}
