import type { ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  View,
  type AccessibilityProps,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { useActiveTheme, useStyles, type Theme } from '../../theme';
import { useSingleTap } from './doubleTap';

export interface TouchHabits {
  /** Takes every one of several quick taps, as a stepper's button must. */
  repeats?: boolean;
  /** Lies where a writing hand rests, so a touch that stays for long is no press. */
  underHand?: boolean;
}

const RIPPLES = Platform.OS === 'android';
const IGNORE_RESTING = { delayLongPress: 1000, onLongPress: () => undefined };

interface Props extends TouchHabits, AccessibilityProps, Pick<ViewProps, 'onLayout' | 'hitSlop'> {
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
  ref?: Ref<View>;
}

/** Whatever can be tapped: a button to screen readers unless told otherwise, and visibly pressed. */
export function Touchable({
  children,
  role = 'button',
  onPress,
  repeats,
  underHand,
  style,
  ...rest
}: Props): ReactNode {
  const { colors } = useActiveTheme();
  const styles = useStyles(stylesFor);
  const press = useSingleTap(onPress, repeats);
  return (
    <Pressable
      {...rest}
      {...(underHand && IGNORE_RESTING)}
      role={role}
      onPress={press}
      android_ripple={{ color: colors.pressed, foreground: true }}
      style={({ pressed }) => [styles.touchable, (pressed || RIPPLES) && styles.clipped, style]}
    >
      {({ pressed }) => (
        <>
          {children}
          {pressed && !RIPPLES && <View style={styles.shade} />}
        </>
      )}
    </Pressable>
  );
}

const stylesFor = ({ colors }: Theme) =>
  StyleSheet.create({
    touchable: { userSelect: 'none' },
    clipped: { overflow: 'hidden' },
    shade: {
      position: 'absolute',
      inset: 0,
      backgroundColor: colors.pressed,
      pointerEvents: 'none',
    },
  });
