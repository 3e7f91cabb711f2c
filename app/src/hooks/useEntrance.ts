import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';
import { useActiveTheme } from '../theme';

/** Runs from 0 to 1 when the component appears, and jumps there if the phone asks for less motion. */
export function useEntrance(): Animated.Value {
  const { motionMillis } = useActiveTheme();
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => {
      Animated.timing(progress, {
        toValue: 1,
        duration: reduced ? 0 : motionMillis,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: Platform.OS !== 'web',
      }).start();
    });
    // Animations follow the wall clock. If that is set back, the content must still appear.
    const deadline = setTimeout(() => progress.setValue(1), 2 * motionMillis);
    return () => clearTimeout(deadline);
  }, [progress, motionMillis]);
  return progress;
}
