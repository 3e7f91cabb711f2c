import { useEffect, useState } from 'react';

const DOUBLE_TAP_MILLIS = 350;

/**
 * True for a moment after `value` changes. A button that takes another's place is locked for that
 * long, so that the second half of a double tap on "Start break" cannot hit "End break".
 */
export function useJustChanged(value: unknown): boolean {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), DOUBLE_TAP_MILLIS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled !== value;
}
