import type { TimeEntry } from '../wire';
import { SECOND, toMillis, wholeMinutes } from './instant';

/** An open period lasts until `now`. */
export type Period = Pick<TimeEntry, 'start' | 'end'>;

/**
 * The difference of the two minutes that are shown: 18:00:50 to 18:30:10 is 30. So every sum can
 * be checked by eye, and parts add up to their whole.
 */
export function minutesOf(period: Period, now: number): number {
  return minutesBetween(toMillis(period.start), endOf(period, now));
}

export function totalMinutes(periods: readonly Period[], now: number): number {
  return sum(periods.map((period) => minutesOf(period, now)));
}

/** How many minutes of `periods` lie inside `outer`. */
export function minutesWithin(
  periods: readonly Period[],
  outer: readonly Period[],
  now: number,
): number {
  const shared = (a: Period, b: Period): number =>
    minutesBetween(
      Math.max(toMillis(a.start), toMillis(b.start)),
      Math.min(endOf(a, now), endOf(b, now)),
    );
  return sum(periods.flatMap((period) => outer.map((other) => shared(period, other))));
}

/** What a stopwatch would say. Nothing that is paid or billed is counted this way. */
export function totalSeconds(periods: readonly Period[], now: number): number {
  const millis = periods.map((period) => Math.max(0, endOf(period, now) - toMillis(period.start)));
  return sum(millis) / SECOND;
}

function minutesBetween(from: number, to: number): number {
  return Math.max(0, wholeMinutes(to) - wholeMinutes(from));
}

function endOf(period: Period, now: number): number {
  return period.end === undefined ? now : toMillis(period.end);
}

function sum(numbers: number[]): number {
  return numbers.reduce((total, number) => total + number, 0);
}
