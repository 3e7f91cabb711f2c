// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import type { Language } from './bilingual';
import * as groups from './texts';

type Groups = typeof groups;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Name in keyof Groups]: Groups[Name]['en'] } };
  }
}

function textsIn(language: Language) {
  const entries = Object.entries(groups).map(([name, group]) => [name, group[language]] as const);
  return { translation: Object.fromEntries(entries) };
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { de: textsIn('de'), en: textsIn('en') },
  initAsync: false,
  // React draws a text as text.
  interpolation: { escapeValue: false },
});

/** In the current language. Screens are drawn anew when that changes: see `InCurrentLanguage`. */
export const { t } = i18n;

export { LANGUAGES, type Language } from './bilingual';
