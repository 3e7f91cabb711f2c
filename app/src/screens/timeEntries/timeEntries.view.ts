import { durationOf, totalDuration, workTotals, type TimeEntry } from '@social-care-shift/core';
import { t } from '../../i18n';
import { entryName } from '../../i18n/entryName';
import { formatClockOrDay, formatDuration } from '../../i18n/format';

export type DayTotals = Record<'worked' | 'breaks' | 'activities', string>;

export function dayTotals(entries: TimeEntry[], now: number): DayTotals {
  const ofKind = (kind: TimeEntry['kind']) => entries.filter((entry) => entry.kind === kind);
  const { workedMillis, breakMillis } = workTotals(ofKind('shift'), entries, now);
  return {
    worked: formatDuration(workedMillis),
    breaks: formatDuration(breakMillis),
    activities: formatDuration(totalDuration(ofKind('activity'), now)),
  };
}

export interface EntryView {
  name: string;
  duration: string;
  /** Each end that has a time: a running entry has one. */
  edges: { edge: 'start' | 'end'; time: string }[];
}

export function entryView(entry: TimeEntry, date: string, now: number): EntryView {
  const duration = formatDuration(durationOf(entry, now));
  return {
    name: entryName(entry),
    duration: entry.end ? duration : `${duration} · ${t('workTime.entries.running')}`,
    edges: (['start', 'end'] as const).flatMap((edge) => {
      const time = entry[edge];
      return time ? { edge, time: formatClockOrDay(time, date) } : [];
    }),
  };
}
