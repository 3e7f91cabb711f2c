import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStyles, type Theme } from '../../theme';
import { Icon, IconTile } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface Props {
  label: string;
  /** A second line, in a list row. */
  detail?: string;
  chosen: boolean;
  onPress: () => unknown;
  /** With an icon it is a list row; without, a compact option for a ButtonRow. */
  icon?: LucideIcon;
}

/** One of several options, of which one is chosen. */
export function Choice({ label, detail, chosen, onPress, icon }: Props): ReactNode {
  const styles = useStyles(stylesFor);
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.choice, icon && styles.row, chosen && styles.chosen]}
    >
      {icon && <IconTile icon={icon} tone="accent" />}
      <Text
        variant={icon ? 'strong' : 'button'}
        color={chosen ? 'accent' : 'text'}
        centered={!icon}
        style={icon && styles.rowLabel}
      >
        {label}
        {detail ? <Text variant="secondary" color="muted">{`\n${detail}`}</Text> : null}
      </Text>
      {chosen && <Icon icon={Check} color="accent" size={icon ? 20 : 16} />}
    </Touchable>
  );
}

const stylesFor = ({ colors, washes, radius, space, target }: Theme) =>
  StyleSheet.create({
    choice: {
      minHeight: target.min,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.xs,
      paddingHorizontal: 6,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.input,
      backgroundColor: colors.card,
    },
    row: { gap: 10, paddingHorizontal: space.md, paddingVertical: space.sm },
    rowLabel: { flex: 1 },
    chosen: { borderColor: colors.fill, backgroundColor: washes.accent },
  });
