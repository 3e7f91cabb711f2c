import { useEffect, useId, useState, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

/** From lifting the finger to its next touch, as Android counts a double tap. */
const DOUBLE_TAP_MILLIS = 300;
/** Further than a second touch strays, and short of the next row of a list. */
const REACH = 32;

interface Tap {
  x: number;
  y: number;
  /** The stepper's button that was tapped, which alone may be tapped again. */
  repeater?: string;
}

let lastTap: Tap | undefined;
const watchers = new Set<() => void>();

function setLastTap(tap: Tap | undefined): void {
  lastTap = tap;
  watchers.forEach((watcher) => watcher());
}

function watchLastTap(watcher: () => void): () => void {
  watchers.add(watcher);
  return () => watchers.delete(watcher);
}

/** A press handler that acts once for a double tap, or for both halves if the control `repeats`. */
export function useSingleTap(
  act: () => unknown,
  repeats = false,
): (event?: GestureResponderEvent) => void {
  const id = useId();
  return (event) => {
    const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
    // A press by a key or a screen reader has no place.
    if (x !== 0 || y !== 0) {
      // On a busy phone, the second touch can land before the shield is drawn.
      const isSecond = lastTap && Math.hypot(x - lastTap.x, y - lastTap.y) < REACH;
      if (isSecond && lastTap?.repeater !== id) return;
      setLastTap({ x, y, repeater: repeats ? id : undefined });
    }
    act();
  };
}

/**
 * Lies unseen under the finger for a moment after each tap, and takes a second touch away from
 * whatever has appeared, moved or been uncovered there. The rest of the screen stays live.
 */
export function TapShield(): ReactNode {
  const tap = useSyncExternalStore(watchLastTap, () => lastTap);
  const [isTouched, setTouched] = useState(false);
  useEffect(() => {
    if (!tap || isTouched) return;
    const timer = setTimeout(() => setLastTap(undefined), DOUBLE_TAP_MILLIS);
    return () => clearTimeout(timer);
  }, [tap, isTouched]);
  if (!tap || tap.repeater) return null;

  return (
    <View
      testID="tap-shield"
      style={[styles.shield, { left: tap.x - REACH, top: tap.y - REACH }]}
      onStartShouldSetResponder={() => true}
      onResponderGrant={() => setTouched(true)}
      onResponderRelease={() => setTouched(false)}
      onResponderTerminate={() => setTouched(false)}
      // Or a browser would take the focus from a field that the first tap has opened.
      onTouchEnd={(event) => event.preventDefault()}
    />
  );
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: 2 * REACH, height: 2 * REACH, userSelect: 'none' },
});
