import { MINUTE, toInstant, type Day, type Instant } from '@social-care-shift/core';
import moment from 'moment-timezone';

const DAY_FORMAT = 'YYYY-MM-DD';

export function dayOf(time: Instant | number, timeZone: string): Day {
  const millis = new Date(time).getTime();
  const minutesBehindUtc = moment.tz.zone(timeZone)?.utcOffset(millis) ?? 0;
  return toInstant(millis - minutesBehindUtc * MINUTE).slice(0, DAY_FORMAT.length);
}

export function dayPlus(day: Day, count: number): Day {
  return moment.utc(day).add(count, 'days').format(DAY_FORMAT);
}
