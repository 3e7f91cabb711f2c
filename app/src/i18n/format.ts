import type { TimeEntry } from '@social-care-shift/core';
import moment from 'moment';
import 'moment/locale/de';
import { i18n, t } from '.';

// Importing a locale makes it the global one.
moment.locale('en');

/** An instant, a `YYYY-MM-DD` day or epoch milliseconds. */
type When = string | number;
type DayStyle = 'long' | 'short' | 'full' | 'weekday' | 'weekdayName' | 'dayOfMonth';

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** moment is slow to read a text, and `Date` would take a bare day for midnight in UTC. */
function dateOf(when: When): Date {
  return new Date(typeof when === 'string' && !when.includes('T') ? `${when}T00:00:00` : when);
}

/** "07:20", in the phone's time zone. */
export function formatTimeOfDay(time: string | number): string {
  const local = new Date(time);
  return `${twoDigits(local.getHours())}:${twoDigits(local.getMinutes())}`;
}

/** "07:20 – 07:50" */
export function formatTimeRange(start: When, end: When): string {
  return `${formatTimeOfDay(start)} – ${formatTimeOfDay(end)}`;
}

/** "Wed, 6 January" when long, "6 Jan" when short. */
export function formatDay(when: When, style: DayStyle = 'long'): string {
  return moment(dateOf(when))
    .locale(i18n.language)
    .format(t(`common.dayPattern.${style}`));
}

/** "07:20" on the day of `reference`, and "5 Jan, 07:20" on any other. */
export function formatTimeOrDay(when: When, reference: When): string {
  const clock = formatTimeOfDay(when);
  const isSameDay = dateOf(when).toDateString() === dateOf(reference).toDateString();
  return isSameDay ? clock : `${formatDay(when, 'short')}, ${clock}`;
}

/** "5 h 55 min", or "31 min" under an hour. */
export function formatHoursMinutes(minutes: number): string {
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

/** "04:12", or "1:04:12" from the first hour. */
export function formatTimer(seconds: number): string {
  const minutes = Math.floor(seconds / 60);
  const rest = `${twoDigits(minutes % 60)}:${twoDigits(Math.floor(seconds) % 60)}`;
  return minutes < 60 ? rest : `${Math.floor(minutes / 60)}:${rest}`;
}

/** "12.5" or "12,5" */
export function formatQuantity(quantity: number): string {
  return String(quantity).replace('.', t('common.decimalMark'));
}

/** "Shift", "Break", or the type of an activity. */
export function entryName({ kind, activityType }: TimeEntry): string {
  return activityType ? t(`workTime.activity.${activityType}`) : t(`workTime.kind.${kind}`);
}
