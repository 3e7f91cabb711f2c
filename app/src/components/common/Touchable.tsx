import type { ReactNode } from 'react';
import {
  StyleSheet,
  type AccessibilityProps,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useActiveTheme } from '../../theme';
import { useSingleTap } from './doubleTap';

export interface TouchHabits {
  /** Takes every one of several quick taps, as a stepper's button must. */
  repeats?: boolean;
  /** Lies where a writing hand rests, so a touch that stays for long is no press. */
  underHand?: boolean;
}

const IGNORE_RESTING = { delayLongPress: 1000, onLongPress: () => undefined };

interface Props extends TouchHabits, AccessibilityProps, Pick<ViewProps, 'onLayout' | 'hitSlop'> {
  onPress: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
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
  const press = useSingleTap(onPress, repeats);
  return (
    <TouchableRipple
      {...rest}
      {...(underHand && IGNORE_RESTING)}
      role={role}
      onPress={press}
      style={[styles.touchable, style]}
      borderless
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({ touchable: { userSelect: 'none' } });
