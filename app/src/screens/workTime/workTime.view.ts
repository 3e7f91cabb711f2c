import {
  breakWarnings,
  entriesOfKind,
  lastEnd,
  runningEntry,
  totalSeconds,
  workTotals,
  type BreakWarning,
  type Day,
  type TimeEntry,
  type Work,
} from '@social-care-shift/core';
import { t } from '../../i18n';
import {
  formatHoursMinutes,
  formatTimeOfDay,
  formatTimeOrDay,
  formatTimer,
  formatTimeRange,
} from '../../i18n/format';
import { dayOf, onWorkDay } from '../../utils/calendar';

export interface WorkLine {
  detail: string;
  /** The day whose time entries the line opens. */
  date: Day;
  /** That day's worked time, or the length of the break. Absent before the day's first shift. */
  figure?: (now: number) => string;
}

/** How things stand now. */
export function statusLine(work: Work, today: Day): WorkLine {
  const entries = Object.values(work.entries);
  const shift = runningEntry(work, 'shift');
  const rest = runningEntry(work, 'break');
  const date = shift ? dayOf(shift.start) : today;
  const { figure } = dayLine(entries, date);

  if (shift) {
    return {
      date,
      detail: t('workTime.since', { time: formatTimeOrDay((rest ?? shift).start, today) }),
      figure: rest ? (now) => formatTimer(totalSeconds([rest], now)) : figure,
    };
  }
  const end = lastEnd(
    entriesOfKind(work, 'shift').filter(({ end }) => end && dayOf(end) === today),
  );
  const detail = end
    ? t('workTime.until', { time: formatTimeOfDay(end) })
    : t('workTime.notStarted');
  return { date, detail, figure };
}

/** All the shifts of one work day. Only a day that is known can be said to have none. */
export function dayLine(entries: TimeEntry[], date: Day, isKnown = true): WorkLine {
  const shifts = shiftsOf(entries, date);
  if (shifts.length === 0)
    return { date, detail: t(isKnown ? 'workTime.noShift' : 'workTime.notLoaded') };
  const periods = shifts.map(({ start, end }) =>
    end ? formatTimeRange(start, end) : t('workTime.since', { time: formatTimeOfDay(start) }),
  );
  return {
    date,
    detail: periods.join('\n'),
    figure: (now) => formatHoursMinutes(workTotals(shifts, entries, now).workedMinutes),
  };
}

export interface ShiftSummaryView {
  period: string;
  worked: string;
  breaks: string;
  /** Only when the day had other shifts. */
  workedThatDay?: string;
  warnings: BreakWarning[];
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
  };
}

function shiftsOf(entries: TimeEntry[], date: Day): TimeEntry[] {
  return onWorkDay(
    date,
    entries.filter(({ kind }) => kind === 'shift'),
  );
}
