import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { Platform } from 'react-native';
import { i18n, LANGUAGES, type Language } from '../i18n';
import { useSignInState } from './useSession';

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
