export { navigationThemeOf } from './libraryThemes';
export { SystemTheme, useActiveTheme, useStyles } from './SystemTheme';
export type { TextColor, Theme, Tone } from './themes';
export { PINNED_TEXT_SCALE, TYPE_SCALE, type TextVariant } from './typeScale';
