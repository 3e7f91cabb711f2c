import type { ReactNode } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { TYPE_SCALE, useActiveTheme, type TextColor, type TextVariant } from '../../theme';

interface Props extends TextProps {
  children: ReactNode;
  variant?: TextVariant;
  color?: TextColor;
  /** Digits of one width, so that times line up and timers do not jitter. */
  tabular?: boolean;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  tabular,
  centered,
  style,
  ...rest
}: Props): ReactNode {
  const { colors } = useActiveTheme();
  return (
    <PaperText
      {...rest}
      style={[
        styles.text,
        TYPE_SCALE[variant],
        { color: colors[color] },
        tabular && styles.tabular,
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0 },
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
