import type { Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import type { Theme } from './themes';
import { FONTS } from './typeScale';

const face = (fontFamily: string) => ({ fontFamily, fontWeight: 'normal' as const });

export function paperThemeOf({ dark, colors }: Theme): MD3Theme {
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts: configureFonts({ config: { ...face(FONTS.regular), letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      primary: colors.fill,
      onPrimary: colors.onFill,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.raised,
      onSurfaceVariant: colors.muted,
      outline: colors.border,
      outlineVariant: colors.border,
      error: colors.red,
      backdrop: colors.scrim,
    },
  };
}

export function navigationThemeOf({ dark, colors }: Theme): NavigationTheme {
  return {
    dark,
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.page,
      text: colors.text,
      border: colors.border,
      notification: colors.fill,
    },
    fonts: {
      regular: face(FONTS.regular),
      medium: face(FONTS.medium),
      bold: face(FONTS.semibold),
      heavy: face(FONTS.bold),
    },
  };
}
