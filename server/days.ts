import { DAY, MINUTE, toInstant, toMillis, type Day, type Instant } from '@social-care-shift/core';
import moment from 'moment-timezone';

const DAY_FORMAT = 'YYYY-MM-DD';

export function dayOf(time: Instant | number, timeZone: string): Day {
  return clockTimeOf(time, timeZone).slice(0, DAY_FORMAT.length);
}

/** What calendar and clock show in that zone, such as `2027-01-31 07:30`. */
export function clockTimeOf(time: Instant | number, timeZone: string): string {
  const millis = new Date(time).getTime();
  const minutesBehindUtc = moment.tz.zone(timeZone)?.utcOffset(millis) ?? 0;
  return toInstant(millis - minutesBehindUtc * MINUTE)
    .slice(0, 'YYYY-MM-DD HH:mm'.length)
    .replace('T', ' ');
}

export function dayPlus(day: Day, count: number): Day {
  return toInstant(toMillis(day) + count * DAY).slice(0, DAY_FORMAT.length);
}

/** The days that a phone may have cached. Yesterday is among them for a night tour. */
export function daysOnPhones(now: number, timeZone: string): Day[] {
  const today = dayOf(now, timeZone);
  return [dayPlus(today, -1), today, dayPlus(today, 1)];
}
