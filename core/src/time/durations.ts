import type { TimeEntry } from '../wire';
import { HOUR, MINUTE, toMillis } from './instant';
import { minutesWithin, totalMinutes, type Period } from './minutes';

export interface WorkTotals {
  shiftMinutes: number;
  breakMinutes: number;
  workedMinutes: number;
  shiftMillis: number;
  breakMillis: number;
  workedMillis: number;
}

export type BreakWarning = 'under_30_minutes' | 'under_45_minutes';

/** An open period lasts until `now`. */
export function durationOf(period: Period, now: number): number {
  return Math.max(0, endOf(period, now) - toMillis(period.start));
}

export function totalDuration(periods: readonly Period[], now: number): number {
  return periods.reduce((sum, period) => sum + durationOf(period, now), 0);
}

export function overlapOf(a: Period, b: Period, now: number): number {
  const start = Math.max(toMillis(a.start), toMillis(b.start));
  return Math.max(0, Math.min(endOf(a, now), endOf(b, now)) - start);
}

export function startsWithin(period: Period, outer: Period): boolean {
  return period.start >= outer.start && (outer.end === undefined || period.start < outer.end);
}

/** Worked time of these shifts. Of `entries`, only breaks count, and only inside the shifts. */
export function workTotals(
  shifts: readonly Period[],
  entries: readonly TimeEntry[],
  now: number,
): WorkTotals {
  const breaks = entries.filter((entry) => entry.kind === 'break');
  const shiftMinutes = totalMinutes(shifts, now);
  const breakMinutes = Math.min(shiftMinutes, minutesWithin(breaks, shifts, now));
  const workedMinutes = shiftMinutes - breakMinutes;
  return {
    shiftMinutes,
    breakMinutes,
    workedMinutes,
    shiftMillis: shiftMinutes * MINUTE,
    breakMillis: breakMinutes * MINUTE,
    workedMillis: workedMinutes * MINUTE,
  };
}

/** The rest periods of ArbZG §4 that one shift fell short of. */
export function breakWarnings(totals: WorkTotals): BreakWarning[] {
  const warnings: BreakWarning[] = [];
  if (totals.shiftMinutes >= 6 * 60 && totals.breakMinutes < 30) {
    warnings.push('under_30_minutes');
  }
  if (totals.workedMinutes > 9 * 60 && totals.breakMinutes < 45) {
    warnings.push('under_45_minutes');
  }
  return warnings;
}

export function isOverlongShift(shift: Period, now: number): boolean {
  return durationOf(shift, now) > 14 * HOUR;
}

export function isOverlongVisit(
  stretches: readonly Period[],
  plan: { plannedStart: string; plannedEnd: string },
  now: number,
): boolean {
  const planned = toMillis(plan.plannedEnd) - toMillis(plan.plannedStart);
  return totalDuration(stretches, now) > Math.max(2 * HOUR, 3 * planned);
}

export function isClockSkewed(deviceNow: number, serverNow: number): boolean {
  return Math.abs(deviceNow - serverNow) > 5 * MINUTE;
}

function endOf(period: Period, now: number): number {
  return period.end === undefined ? now : toMillis(period.end);
}
