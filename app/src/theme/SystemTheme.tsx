import { createContext, useContext, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { paperThemeOf } from './libraryThemes';
import { DARK, LIGHT, type Theme } from './themes';

const ActiveTheme = createContext(LIGHT);

/** Gives the app and Paper the dark or light theme, as the phone is set. */
export function SystemTheme({ children }: PropsWithChildren): ReactNode {
  const theme = useColorScheme() === 'dark' ? DARK : LIGHT;
  const paperTheme = useMemo(() => paperThemeOf(theme), [theme]);
  return (
    <ActiveTheme value={theme}>
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ActiveTheme>
  );
}

export function useActiveTheme(): Theme {
  return useContext(ActiveTheme);
}

const sheets = { dark: new WeakMap<object, unknown>(), light: new WeakMap<object, unknown>() };

/** Runs a file's style factory once per theme, however many rows use it. */
export function useStyles<Styles>(stylesFor: (theme: Theme) => Styles): Styles {
  const theme = useActiveTheme();
  const known = sheets[theme.dark ? 'dark' : 'light'];
  if (!known.has(stylesFor)) known.set(stylesFor, stylesFor(theme));
  return known.get(stylesFor) as Styles;
}
