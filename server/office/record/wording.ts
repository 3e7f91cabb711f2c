import { wholeMinutes, type Instant } from '@social-care-shift/core';
import { TEXTS, type Texts } from './texts';

export type Language = keyof typeof TEXTS;

/** The record's texts and formats in one language and time zone. */
export interface Wording extends Texts {
  dateOf: (instant: Instant) => string;
  clockOf: (instant: Instant) => string;
  momentOf: (instant: Instant) => string;
  numberOf: (value: number) => string;
  minutesOf: (millis: number) => string;
}

export function wordingIn(language: Language, timeZone: string): Wording {
  const texts = TEXTS[language];
  const formatWith = (options: Intl.DateTimeFormatOptions) => (instant: Instant) =>
    new Date(instant).toLocaleString(texts.locale, { ...options, timeZone });
  return {
    ...texts,
    dateOf: formatWith({ dateStyle: 'full' }),
    clockOf: formatWith({ timeStyle: 'short' }),
    momentOf: formatWith({ dateStyle: 'medium', timeStyle: 'short' }),
    numberOf: (value) => value.toLocaleString(texts.locale, { maximumFractionDigits: 20 }),
    minutesOf: (millis) => `${wholeMinutes(millis)} ${texts.unit.minutes}`,
  };
}
