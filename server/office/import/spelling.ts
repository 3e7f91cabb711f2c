import type { Day } from '@social-care-shift/core';

// Days and times as people type them and spreadsheets save them. Nothing is guessed: what could
// mean two things is not read.

const MONTHS = 'ja|jä feb mar|mär|mrz apr ma[iy] jun jul aug sep o[ck]t nov de[cz]'
  .split(' ')
  .map((start) => new RegExp(`^(${start})`, 'i'));
const WEEKDAY = /^(mo|di|tu|mi|we|do|th|fr|sa|so|su)\p{L}*[.,\s]+/iu;
const MIDNIGHT = /[ T]0?0:00(:00)?$/;
const DAY_FORMS = [
  /^(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)$/,
  /^(?<day>\d\d?)\. ?(?<month>\d\d?)\. ?(?<year>(\d\d){1,2})$/,
  /^(?<day>\d\d?)[-. ]+(?<month>\p{L}{3,})[-., ]+(?<year>(\d\d){1,2})$/u,
  /^(?<month>\p{L}{3,})\.? (?<day>\d\d?),? (?<year>\d{4})$/u,
  // With slashes or dashes the month could come first, unless the numbers rule that out.
  /^(?<day>1[3-9]|[23]\d)[-/](?<month>\d\d?)[-/](?<year>\d{4})$/,
  /^(?<day>\d\d?)[-/](?<month>\k<day>)[-/](?<year>\d{4})$/,
];
const CLOCK =
  /^(?<hours>\d\d?)[:.](?<minutes>[0-5]\d)(:(?<seconds>[0-5]\d(\.\d+)?))?\s?(uhr|(?<half>[ap])m|(?<utc>z)|(?<offsetHours>[+-]([01]\d|2[0-3])):?(?<offsetMinutes>[0-5]\d)?)?$/i;

export interface Clock {
  secondsSinceMidnight: number;
  /** Set if the time names its offset. */
  minutesAheadOfUtc?: number;
}

export function readDay(text: string): Day | undefined {
  const bare = text.trim().replace(WEEKDAY, '').replace(MIDNIGHT, '');
  const form = DAY_FORMS.find((each) => each.test(bare));
  const { year = '', month = '', day = '' } = form?.exec(bare)?.groups ?? {};
  const monthNumber = Number(month) || MONTHS.findIndex((name) => name.test(month)) + 1;
  const written = `${year.padStart(4, '20')}-${twoDigits(monthNumber)}-${twoDigits(day)}`;
  return new Date(written).getUTCDate() === Number(day) ? written : undefined;
}

export function readClock(text: string): Clock | undefined {
  const parts = CLOCK.exec(text.trim())?.groups;
  if (!parts) return undefined;
  const { hours, minutes, seconds = 0, half, utc, offsetHours, offsetMinutes = 0 } = parts;
  const hour = half ? (Number(hours) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hours);
  const secondsSinceMidnight = (hour * 60 + Number(minutes)) * 60 + Number(seconds);
  if (secondsSinceMidnight > 24 * 3600 || (half && Number(hours) > 12)) return undefined;
  if (!offsetHours) return { secondsSinceMidnight, minutesAheadOfUtc: utc ? 0 : undefined };
  const sign = offsetHours.startsWith('-') ? -1 : 1;
  const minutesAheadOfUtc = Number(offsetHours) * 60 + sign * Number(offsetMinutes);
  return { secondsSinceMidnight, minutesAheadOfUtc };
}

function twoDigits(number: number | string): string {
  return String(number).padStart(2, '0');
}
