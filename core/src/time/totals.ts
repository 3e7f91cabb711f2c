import type { TimeEntry } from '../wire';
import { minutesWithin, totalMinutes, type Period } from './minutes';

export interface WorkTotals {
  shiftMinutes: number;
  breakMinutes: number;
  workedMinutes: number;
}

export type BreakWarning = 'under_30_minutes' | 'under_45_minutes';

/** Worked time of these shifts. Of `entries`, only breaks count, and only inside the shifts. */
export function workTotals(
  shifts: readonly Period[],
  entries: readonly TimeEntry[],
  now: number,
): WorkTotals {
  const breaks = entries.filter((entry) => entry.kind === 'break');
  const shiftMinutes = totalMinutes(shifts, now);
  const breakMinutes = Math.min(shiftMinutes, minutesWithin(breaks, shifts, now));
  return { shiftMinutes, breakMinutes, workedMinutes: shiftMinutes - breakMinutes };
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
