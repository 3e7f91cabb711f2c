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

interface Props extends AccessibilityProps, Pick<ViewProps, 'onLayout' | 'hitSlop'> {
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
  style,
  ...rest
}: Props): ReactNode {
  const { colors } = useActiveTheme();
  return (
    <TouchableRipple
      {...rest}
      role={role}
      onPress={() => onPress()}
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
