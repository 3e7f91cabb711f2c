import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles, type Theme } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  children: ReactNode;
  /** Makes the whole card one button. */
  onPress?: () => void;
  'aria-label'?: string;
  /** An accent outline, for the card that is next or chosen. */
  highlighted?: boolean;
  /** For a heading and rows, which bring their own height. */
  rows?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

export function Card({ onPress, highlighted, rows, style, ...rest }: Props): ReactNode {
  const styles = useStyles(stylesFor);
  const look = [styles.card, rows && styles.rows, highlighted && styles.highlighted, style];
  if (onPress) return <Touchable {...rest} onPress={onPress} style={look} />;
  return <View {...rest} style={look} />;
}

interface HeadingProps {
  icon: LucideIcon;
  title: string;
  /** Shown at the right, such as a plain button. */
  children?: ReactNode;
}

export function CardHeading({ icon, title, children }: HeadingProps): ReactNode {
  const styles = useStyles(stylesFor);
  return (
    <View style={styles.row}>
      <View style={[styles.group, styles.heading]}>
        <Icon icon={icon} color="accent" size={18} />
        <Text variant="strong" role="heading">
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

interface RowProps {
  label: string;
  value?: string;
  /** Shown after the value, or in its place. */
  children?: ReactNode;
  /** The first row of a card without a heading has no line above it. */
  first?: boolean;
}

export function CardRow({ label, value, children, first }: RowProps): ReactNode {
  const styles = useStyles(stylesFor);
  return (
    <View style={[styles.row, !first && styles.divided]}>
      <Text color="muted">{label}</Text>
      <View style={styles.group}>
        {value !== undefined && (
          <Text variant="strong" tabular>
            {value}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}

/** The small capitals above a group of cards. */
export function GroupLabel({ children }: { children: string }): ReactNode {
  const styles = useStyles(stylesFor);
  return (
    <Text variant="small" color="muted" role="heading" style={styles.label}>
      {children}
    </Text>
  );
}

const stylesFor = ({ colors, radius, space, target }: Theme) =>
  StyleSheet.create({
    card: {
      padding: 14,
      gap: 10,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.card,
      backgroundColor: colors.card,
    },
    rows: { paddingVertical: space.xs, gap: 0 },
    highlighted: { borderColor: colors.fill },
    row: {
      minHeight: target.min,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      alignContent: 'center',
      justifyContent: 'space-between',
      columnGap: space.md,
    },
    divided: { borderTopWidth: 1, borderColor: colors.border },
    heading: { paddingVertical: space.sm },
    group: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
    label: { marginTop: space.sm, letterSpacing: 0.7, textTransform: 'uppercase' },
  });
