import { SECOND } from '@social-care-shift/core';
import { createContext, useContext, type ReactNode } from 'react';
import {
  PixelRatio,
  StyleSheet,
  Text as NativeText,
  type TextProps,
  type TextStyle,
} from 'react-native';
import { useNow } from '../../hooks/useNow';
import { TYPE_SCALE, useStyles, type TextColor, type TextVariant, type Theme } from '../../theme';

interface Props extends TextProps {
  children: ReactNode;
  variant?: TextVariant;
  color?: TextColor;
  /** Digits of one width, so that times line up and timers do not jitter. */
  tabular?: boolean;
  centered?: boolean;
}

/** How far the phone's font size may enlarge the texts inside, for a part that cannot scroll. */
export const TextScaleLimit = createContext<number | undefined>(undefined);

/** Beyond this scale, a long German word can be wider than its line. */
const LARGE_TYPE = 1.3;

/** Every style comes from a sheet. Paper's text would build its own on each render. */
export function Text({
  variant = 'body',
  color = 'text',
  tabular,
  centered,
  style,
  ...rest
}: Props): ReactNode {
  const inks = useStyles(inksFor);
  const limit = useContext(TextScaleLimit);
  return (
    <NativeText
      maxFontSizeMultiplier={limit}
      android_hyphenationFrequency={PixelRatio.getFontScale() > LARGE_TYPE ? 'normal' : 'none'}
      {...rest}
      style={[
        styles.text,
        styles[variant],
        inks[color],
        tabular && styles.tabular,
        centered && styles.centered,
        style,
      ]}
    />
  );
}

/** A piece of text that redraws itself each second, and nothing around it. Put it inside a Text. */
export function Ticking({ text }: { text: (now: number) => string }): ReactNode {
  return text(useNow(SECOND));
}

const inksFor = ({ colors }: Theme): Record<string, TextStyle> =>
  StyleSheet.create(
    Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
  );

const styles = StyleSheet.create({
  ...TYPE_SCALE,
  text: { flexShrink: 1, minWidth: 0 },
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
