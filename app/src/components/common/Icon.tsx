import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useActiveTheme, useStyles, type TextColor, type Theme, type Tone } from '../../theme';

interface Props {
  icon: LucideIcon;
  color?: TextColor;
  size?: number;
}

/** Decoration: the text beside it, or its button's label, carries the meaning. */
export function Icon({ icon: Glyph, color = 'text', size = 20 }: Props): ReactNode {
  const { colors } = useActiveTheme();
  const styles = useStyles(stylesFor);
  return <Glyph aria-hidden color={colors[color]} size={size} style={styles.icon} />;
}

export function IconTile({ icon, tone }: { icon: LucideIcon; tone: Tone }): ReactNode {
  const { washes } = useActiveTheme();
  const styles = useStyles(stylesFor);
  return (
    <View style={[styles.tile, { backgroundColor: washes[tone] }]}>
      <Icon icon={icon} color={tone} />
    </View>
  );
}

const stylesFor = ({ radius }: Theme) =>
  StyleSheet.create({
    icon: { flexShrink: 0 },
    tile: {
      width: 40,
      height: 40,
      borderRadius: radius.button,
      alignItems: 'center',
      justifyContent: 'center',
    },
  });
