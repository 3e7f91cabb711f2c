import type { Day, Instant, ServiceRecord } from '@social-care-shift/core';
import { TEXTS, type Texts } from './texts';

export type Language = keyof typeof TEXTS;

/** The printed texts and formats in one language and time zone. */
export interface Wording extends Texts {
  language: Language;
  dateOf: (instant: Instant) => string;
  shortDateOf: (instant: Instant) => string;
  clockOf: (instant: Instant) => string;
  momentOf: (instant: Instant) => string;
  shortDayOf: (day: Day) => string;
  monthOf: (day: Day) => string;
  numberOf: (value: number) => string;
  minutesOf: (minutes: number) => string;
  amountOf: (service: Pick<ServiceRecord, 'quantity' | 'unit'>) => string;
}

export function wordingIn(language: Language, timeZone: string): Wording {
  const texts = TEXTS[language];
  const formatWith = (options: Intl.DateTimeFormatOptions): ((instant: Instant) => string) => {
    const formatter = new Intl.DateTimeFormat(texts.locale, { timeZone, ...options });
    return (instant) => formatter.format(new Date(instant));
  };
  // Enough for any quantity, and too few for the rounding error in a sum of them.
  const numbers = new Intl.NumberFormat(texts.locale, { maximumSignificantDigits: 12 });
  return {
    ...texts,
    language,
    dateOf: formatWith({ dateStyle: 'full' }),
    shortDateOf: formatWith({ dateStyle: 'medium' }),
    clockOf: formatWith({ timeStyle: 'short' }),
    momentOf: formatWith({ dateStyle: 'medium', timeStyle: 'short' }),
    shortDayOf: formatWith({ dateStyle: 'medium', timeZone: 'UTC' }),
    monthOf: formatWith({ month: 'long', year: 'numeric', timeZone: 'UTC' }),
    numberOf: (value) => numbers.format(value),
    minutesOf: (minutes) => `${minutes} ${texts.unit.minutes}`,
    amountOf: ({ quantity, unit }) =>
      `${numbers.format(quantity)} ${unit ? texts.unit[unit] : ''}`.trim(),
  };
}
