import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles, type TextColor, type Theme } from '../../theme';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable, type TouchHabits } from './Touchable';

interface Props extends TouchHabits {
  icon: LucideIcon;
  /** What a screen reader says. */
  label: string;
  hint?: string;
  onPress: () => unknown;
  kind?: 'outlined' | 'raised' | 'filled' | 'plain';
  color?: TextColor;
  badge?: number;
  alarming?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  hint,
  kind = 'outlined',
  color,
  badge,
  alarming,
  ...rest
}: Props): ReactNode {
  const styles = useStyles(stylesFor);
  const button = (
    <Touchable
      {...rest}
      aria-label={label}
      accessibilityHint={hint}
      style={[styles.button, styles[kind], rest.disabled && styles.disabled]}
    >
      <Icon icon={icon} color={color ?? (kind === 'filled' ? 'onFill' : 'text')} size={22} />
    </Touchable>
  );
  if (badge === undefined) return button;
  return (
    <View>
      {button}
      <CountBadge count={badge} alarming={alarming} style={styles.badge} />
    </View>
  );
}

const stylesFor = ({ colors, radius, target }: Theme) =>
  StyleSheet.create({
    button: {
      width: target.min,
      height: target.min,
      borderRadius: radius.input,
      alignItems: 'center',
      justifyContent: 'center',
    },
    outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
    raised: { backgroundColor: colors.raised },
    filled: { backgroundColor: colors.fill },
    plain: {},
    disabled: { opacity: 0.4 },
    badge: { position: 'absolute', top: -5, right: -5 },
  });
