import { useActiveTheme } from './SystemTheme';
import type { Theme } from './themes';

const sheets = { dark: new WeakMap<object, unknown>(), light: new WeakMap<object, unknown>() };

/** Runs a file's style factory once per theme, however many rows use it. */
export function useStyles<Styles>(stylesFor: (theme: Theme) => Styles): Styles {
  const theme = useActiveTheme();
  const known = sheets[theme.dark ? 'dark' : 'light'];
  if (!known.has(stylesFor)) known.set(stylesFor, stylesFor(theme));
  return known.get(stylesFor) as Styles;
}
