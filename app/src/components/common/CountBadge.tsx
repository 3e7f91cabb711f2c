import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles, type Theme } from '../../theme';
import { Text } from './Text';

interface Props {
  count: number;
  /** Red, for a count of things that went wrong. */
  alarming?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function CountBadge({ count, alarming, style }: Props): ReactNode {
  const styles = useStyles(stylesFor);
  if (count === 0) return null;
  return (
    <View style={[styles.badge, alarming && styles.alarming, style]}>
      <Text variant="small" color="onFill" tabular maxFontSizeMultiplier={1.4}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const stylesFor = ({ colors, radius }: Theme) =>
  StyleSheet.create({
    badge: {
      minWidth: 20,
      minHeight: 20,
      paddingHorizontal: 5,
      borderRadius: radius.round,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.fill,
      pointerEvents: 'none',
    },
    alarming: { backgroundColor: colors.red },
  });
