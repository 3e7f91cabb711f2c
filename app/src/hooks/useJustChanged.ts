import { useEffect, useState } from 'react';

export const DOUBLE_TAP_MILLIS = 350;

/**
 * True for a moment after the first render, and after `value` changes. A button that takes another's
 * place is locked that long, so that a double tap on "Start break" cannot also hit "End break".
 */
export function useJustChanged(value?: unknown): boolean {
  const [settled, setSettled] = useState<{ value: unknown }>();
  useEffect(() => {
    const timer = setTimeout(() => setSettled({ value }), DOUBLE_TAP_MILLIS);
    return () => clearTimeout(timer);
  }, [value]);
  return !settled || settled.value !== value;
}
