import { minutesOf, totalMinutes, workTotals, type TimeEntry } from '@social-care-shift/core';
import { t } from '../../i18n';
import { entryName, formatHoursMinutes, formatTimeOrDay } from '../../i18n/format';

export type DayTotals = Record<'worked' | 'breaks' | 'activities', string>;

export function dayTotals(entries: TimeEntry[], now: number): DayTotals {
  const ofKind = (kind: TimeEntry['kind']) => entries.filter((entry) => entry.kind === kind);
  const { workedMinutes, breakMinutes } = workTotals(ofKind('shift'), entries, now);
  return {
    worked: formatHoursMinutes(workedMinutes),
    breaks: formatHoursMinutes(breakMinutes),
    activities: formatHoursMinutes(totalMinutes(ofKind('activity'), now)),
  };
}

export interface EntryView {
  name: string;
  duration: string;
  /** Each end that has a time: a running entry has one. */
  edges: { edge: 'start' | 'end'; time: string }[];
}

export function entryView(entry: TimeEntry, date: string, now: number): EntryView {
  const duration = formatHoursMinutes(minutesOf(entry, now));
  return {
    name: entryName(entry),
    duration: entry.end ? duration : `${duration} · ${t('workTime.entries.running')}`,
    edges: (['start', 'end'] as const).flatMap((edge) => {
      const time = entry[edge];
      return time ? { edge, time: formatTimeOrDay(time, date) } : [];
    }),
  };
}
