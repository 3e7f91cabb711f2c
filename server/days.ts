import type { Day, Instant } from '@social-care-shift/core';
import moment from 'moment-timezone';

const DAY_FORMAT = 'YYYY-MM-DD';

export function dayOf(time: Instant | number, timeZone: string): Day {
  return moment.tz(new Date(time), timeZone).format(DAY_FORMAT);
}

export function addDays(day: Day, count: number): Day {
  return moment.utc(day).add(count, 'days').format(DAY_FORMAT);
}
