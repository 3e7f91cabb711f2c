import {
  breakWarnings,
  byStart,
  isOverlong,
  runningEntry,
  totalSeconds,
  workStatus,
  workTotals,
  type BreakWarning,
  type TimeEntry,
  type Work,
  type WorkStatus,
} from '@social-care-shift/core';
import { t } from '../../i18n';
import { formatHoursMinutes, formatTimeOrDay, formatTimer } from '../../i18n/format';
import { dayOf } from '../../utils/calendar';

export interface WorkCardView {
  status: WorkStatus;
  detail: string;
  /** The day whose time entries the card opens. */
  date: string;
  /** The worked time, or the length of the break. Absent before the day's first shift. */
  figure?: (now: number) => string;
}

export function workCardView(work: Work, today: string): WorkCardView {
  const entries = Object.values(work.entries);
  const status = workStatus(work);
  const shift = runningEntry(work, 'shift');
  const rest = runningEntry(work, 'break');
  const worked = (shifts: TimeEntry[]) => (now: number) =>
    formatHoursMinutes(workTotals(shifts, entries, now).workedMinutes);

  if (shift) {
    return {
      status,
      date: dayOf(shift.start),
      detail: t('workTime.since', { time: formatTimeOrDay((rest ?? shift).start, today) }),
      figure: rest ? (now) => formatTimer(totalSeconds([rest], now)) : worked([shift]),
    };
  }
  const shifts = shiftsOf(entries, today);
  const end = shifts[shifts.length - 1]?.end;
  if (!end) return { status, date: today, detail: t('workTime.notStarted') };
  const detail = t('workTime.until', { time: formatTimeOrDay(end, today) });
  return { status, date: today, detail, figure: worked(shifts) };
}

export interface ShiftSummaryView {
  period: string;
  worked: string;
  breaks: string;
  /** Only when the day had other shifts. */
  workedThatDay?: string;
  warnings: BreakWarning[];
  /** Asks for the true end of a shift that ran too long to be believed. */
  overlong?: string;
}

export function shiftSummaryView(
  shift: TimeEntry,
  entries: TimeEntry[],
  now: number,
): ShiftSummaryView {
  const totals = workTotals([shift], entries, now);
  const shifts = shiftsOf(entries, dayOf(shift.start));
  const end = shift.end ?? now;
  return {
    period: `${formatTimeOrDay(shift.start, end)} – ${formatTimeOrDay(end, end)}`,
    worked: formatHoursMinutes(totals.workedMinutes),
    breaks: formatHoursMinutes(totals.breakMinutes),
    workedThatDay:
      shifts.length > 1
        ? formatHoursMinutes(workTotals(shifts, entries, now).workedMinutes)
        : undefined,
    warnings: breakWarnings(totals),
    overlong: isOverlong(shift, now)
      ? t('workTime.summary.overlong', { duration: formatHoursMinutes(totals.shiftMinutes) })
      : undefined,
  };
}

/** A shift belongs to the day on which it started. */
function shiftsOf(entries: TimeEntry[], date: string): TimeEntry[] {
  return entries
    .filter(({ kind, start }) => kind === 'shift' && dayOf(start) === date)
    .sort(byStart);
}
