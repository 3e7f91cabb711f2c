import { MINUTE } from '@social-care-shift/core';
import { i18n, LANGUAGES, t } from '../../i18n';
import { formatDay, formatTimeOfDay } from '../../i18n/format';
import { weekOf } from '../../screens/today/days.view';
import { dayOf, dayPlus, nearestLocalTime, startOfDay } from '../../utils/calendar';
import { search } from '../../utils/search';
import { report } from './host';

export function inEachLanguage(job: () => void): void {
  for (const language of LANGUAGES) {
    void i18n.changeLanguage(language);
    job();
  }
}

function keysIn(texts: object): string[] {
  return Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string'
      ? key.replace(/_(one|other)$/, '')
      : keysIn(text).map((inner) => `${key}.${inner}`),
  );
}

export function reportTexts(): void {
  inEachLanguage(() => {
    for (const key of new Set(keysIn(i18n.getResourceBundle('en', 'translation')))) {
      const forms = [0, 1, 2].map((count) => t(key as never, { count }));
      report(key, forms);
    }
  });
}

/** Every half hour through both of Germany's clock changes, a new year and a leap day. */
export function reportDates(): void {
  inEachLanguage(() => {
    for (const eve of ['2027-03-27', '2027-10-30', '2027-12-31', '2028-02-28']) {
      for (let step = 0; step < 20; step++) {
        const time = Date.parse(`${eve}T20:00:00Z`) + step * 30 * MINUTE;
        const day = dayOf(time);
        report(new Date(time).toISOString(), [
          formatDay(time),
          formatTimeOfDay(time),
          startOfDay(dayPlus(day, 1)),
          weekOf(day, eve),
          nearestLocalTime(2 * 60 + 30, time),
        ]);
      }
    }
  });
}

export function reportSearches(): void {
  const names = ['Müller', 'Mu\u0308ller-Weiß', 'İpek Çelik', 'Łucja Żak', 'Große Wäsche'];
  for (const query of ['muller', 'MUELLER', 'weiss', 'ipek', 'zak', 'wäsche große']) {
    report(`search for ${query}`, search(names, query, String));
  }
}
