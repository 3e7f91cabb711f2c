import type { Instant } from '../wire';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export function toMillis(instant: Instant): number {
  return Date.parse(instant);
}

export function toInstant(millis: number): Instant {
  return new Date(millis).toISOString();
}

/** The minute that a clock shows at this time, counted from 1970. */
export function wholeMinutes(millis: number): number {
  return Math.floor(millis / MINUTE);
}

/** Orders by code unit, which is the same on every device and puts instants in time order. */
export function compareText(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}
