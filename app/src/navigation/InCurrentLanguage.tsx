import { useLocales } from 'expo-localization';
import {
  Fragment,
  useLayoutEffect,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Platform } from 'react-native';
import { useSignInState } from '../hooks/useSession';
import { i18n, LANGUAGES, type Language } from '../i18n';

/** Mounts a screen anew when the language changes, so that no text or date has to watch for that. */
export function InCurrentLanguage({ children }: PropsWithChildren): ReactNode {
  const language = useSyncExternalStore(watchLanguage, () => i18n.language);
  return <Fragment key={language}>{children}</Fragment>;
}

function watchLanguage(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

/** Keeps the app in the language chosen in Settings, or else in the phone's, or else in English. */
export function useLanguage(): void {
  const chosen = useSignInState().language;
  const preferred = useLocales()
    .map(({ languageCode }) => languageCode)
    .find((code): code is Language => LANGUAGES.some((known) => known === code));
  const language = chosen ?? preferred ?? 'en';
  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);
}
