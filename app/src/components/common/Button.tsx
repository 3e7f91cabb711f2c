import type { LucideIcon } from 'lucide-react-native';
import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useActiveTheme, useStyles, type TextColor, type Theme } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchHabits } from './Touchable';

type Kind = 'filled' | 'outlined' | 'plain' | 'danger';

interface Props extends TouchHabits {
  label: string;
  /** A promise is not awaited: pass `busy` to show that it is under way. */
  onPress: () => unknown;
  kind?: Kind;
  /** 56 high, for the next step. A filled button is large unless told otherwise. */
  large?: boolean;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  disabled?: boolean;
  busy?: boolean;
  /** For a label that repeats on the screen. It should begin with the visible one. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<Kind, TextColor> = {
  filled: 'onFill',
  outlined: 'text',
  plain: 'accent',
  danger: 'red',
};

/** Paper's own button cuts its label to one line, which German and large type cannot afford. */
export function Button({
  label,
  kind = 'filled',
  large,
  icon,
  trailingIcon,
  disabled = false,
  busy = false,
  style,
  ...rest
}: Props): ReactNode {
  const { colors } = useActiveTheme();
  const styles = useStyles(stylesFor);
  const isLarge = large ?? kind === 'filled';
  const color = disabled ? 'muted' : LABEL_COLORS[kind];
  return (
    <Touchable
      {...rest}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        styles[kind],
        isLarge && styles.large,
        disabled && (kind === 'filled' ? styles.unfilled : styles.faded),
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden size={18} color={colors[color]} />}
      {!busy && icon && <Icon icon={icon} color={color} size={18} />}
      <Text variant={isLarge && kind === 'filled' ? 'action' : 'button'} color={color} centered>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={color} size={18} />}
    </Touchable>
  );
}

/** Shares the width among its children, and moves one to the next line before its label breaks. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles(stylesFor);
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const stylesFor = ({ colors, washes, radius, space, target }: Theme) =>
  StyleSheet.create({
    button: {
      minHeight: target.min,
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.sm,
      paddingHorizontal: 6,
      paddingVertical: space.xs,
      borderRadius: radius.button,
    },
    large: { minHeight: target.main, paddingHorizontal: space.md },
    filled: { backgroundColor: colors.fill },
    outlined: {
      backgroundColor: colors.card,
      borderWidth: 1,
      borderColor: colors.border,
    },
    plain: {},
    danger: { backgroundColor: washes.red },
    unfilled: { backgroundColor: colors.raised },
    faded: { opacity: 0.7 },
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
    cell: { flexGrow: 1, maxWidth: '100%' },
  });
