import type { ReactNode, RefObject } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';
import type { Point } from './ink';
import type { Pen } from './pen';

export interface PadHandle {
  pen: Pen;
  /** Finds out anew where the paper lies on the screen. */
  locate(): void;
  pointOf(touch: NativeTouchEvent): Point;
}

interface Props {
  pad: RefObject<PadHandle | null>;
  children: ReactNode;
}

/**
 * Hands the pad the touches of the whole screen. The pad cannot listen by itself: once a hand rests
 * elsewhere, that view gets every further touch. A pen that comes down takes them all away from it.
 */
export function PenArea({ pad, children }: Props): ReactNode {
  function follow(action: 'press' | 'move' | 'lift', event: GestureResponderEvent): boolean {
    if (!pad.current) return false;
    const { pen, locate, pointOf } = pad.current;
    if (action === 'press') locate();
    for (const touch of event.nativeEvent.changedTouches) {
      pen[action](touch.identifier, pointOf(touch));
    }
    return pen.isDown();
  }

  return (
    <View
      style={styles.area}
      onStartShouldSetResponderCapture={(event) => follow('press', event)}
      // A phone ends the gesture as soon as any touch is lifted, also while the pen is down.
      onMoveShouldSetResponderCapture={() => pad.current?.pen.isDown() ?? false}
      onTouchEnd={(event) => follow('lift', event)}
      onTouchCancel={() => pad.current?.pen.lift()}
      // On Android, true keeps native views from taking the gesture.
      onResponderGrant={() => true}
      onResponderTerminationRequest={() => false}
      onResponderStart={(event) => follow('press', event)}
      onResponderMove={(event) => follow('move', event)}
      onResponderEnd={(event) => follow('lift', event)}
      onResponderTerminate={() => pad.current?.pen.lift()}
      onResponderRelease={Keyboard.dismiss}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
