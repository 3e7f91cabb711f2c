import { useMemo, useState } from 'react';
import { Animated, PanResponder, type GestureResponderHandlers } from 'react-native';
import { useEntrance } from '../../hooks/useEntrance';

const DRAG_TO_CLOSE = 80;

interface Slide {
  translateY: Animated.AnimatedAddition<number>;
  dragHandlers: GestureResponderHandlers;
}

/** Slides in from below, and follows a finger that pulls a sheet's header down. */
export function useSlide(onPulledDown: () => unknown): Slide {
  const entrance = useEntrance();
  const [drag] = useState(() => new Animated.Value(0));
  const translateY = useMemo(
    () => Animated.add(drag, entrance.interpolate({ inputRange: [0, 1], outputRange: [120, 0] })),
    [drag, entrance],
  );
  const responder = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_, { dy }) => dy > 4,
        onPanResponderMove: (_, { dy }) => drag.setValue(Math.max(0, dy)),
        onPanResponderTerminate: () => drag.setValue(0),
        onPanResponderRelease: (_, { dy }) => {
          drag.setValue(0);
          if (dy > DRAG_TO_CLOSE) onPulledDown();
        },
      }),
    [drag, onPulledDown],
  );
  return { translateY, dragHandlers: responder.panHandlers };
}
