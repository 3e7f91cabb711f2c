import {
  couldHaveBeen,
  HOUR,
  minutesOf,
  startsWithin,
  toInstant,
  toMillis,
  wholeMinutes,
  type Correction,
  type CorrectionRequest,
  type Day,
  type Edge,
  type Instant,
  type Period,
} from '@social-care-shift/core';
import moment from 'moment';
import { t } from '../../i18n';
import { formatDay, formatHoursMinutes, formatTimeOrDay } from '../../i18n/format';
import { dayOf, dayPlus, nearestLocalTime } from '../../utils/calendar';
import type { Subject } from './subjects';

const EDGES = ['start', 'end'] as const;

/** The times of day that the carer has picked, in minutes since midnight. */
export type Picks = Partial<Record<Edge, number>>;

export interface CorrectionView {
  rows: { edge: Edge; time: number; detail?: string }[];
  duration?: string;
  isPossible: boolean;
  /** Of recorded times, it holds only those that the carer changed. */
  request: CorrectionRequest;
}

export function correctionView(subject: Subject, picks: Picks, now: number): CorrectionView {
  const { kind, targetId, date } = subject;
  const changes = changedTimes(subject, picks);
  const shown = { start: changes.start ?? subject.start, end: changes.end ?? subject.end };
  const isRecorded = targetId !== undefined;

  return {
    rows: EDGES.flatMap((edge) => {
      const time = shown[edge];
      const recorded = isRecorded && changes[edge] && subject[edge];
      if (!time) return [];
      const details = [
        dayOf(time) !== date && formatDay(time, 'short'),
        recorded && t('correction.recorded', { time: formatTimeOrDay(recorded, time) }),
      ];
      return {
        edge,
        time: toMillis(time),
        detail: details.filter(Boolean).join(' · ') || undefined,
      };
    }),
    duration:
      shown.end &&
      t('correction.duration', { duration: formatHoursMinutes(minutesOf(shown, now)) }),
    // A note must get through also where a wrong clock has recorded impossible times.
    isPossible: (isRecorded && !changes.start && !changes.end) || couldHaveBeen(shown, now),
    request: { kind, targetId, date, ...(isRecorded ? changes : shown) },
  };
}

function changedTimes(subject: Subject, picks: Picks): Partial<Period> {
  const opening = toMillis(subject.start);
  const start = picks.start === undefined ? opening : pickedStart(subject, picks.start);
  const changes = { start: changed(subject.start, start) };
  if (picks.end !== undefined) {
    // The first such time after the start, which is what the end of a forgotten shift means.
    return {
      ...changes,
      end: changed(subject.end, nearestLocalTime(picks.end, start + 12 * HOUR)),
    };
  }
  // An end that is only suggested moves along with the start.
  return subject.targetId === undefined && subject.end
    ? { ...changes, end: toInstant(toMillis(subject.end) + start - opening) }
    : changes;
}

/** What was never recorded lies on its day, unless only a shift's hours after midnight hold it. */
function pickedStart({ targetId, date, start, shifts = [] }: Subject, timeOfDay: number): number {
  if (targetId !== undefined) return nearestLocalTime(timeOfDay, toMillis(start));
  const on = (day: Day): number => moment(day).minutes(timeOfDay).valueOf();
  const isOnShift = (time: number): boolean =>
    shifts.some((shift) => startsWithin({ start: toInstant(time) }, shift));
  return [date, dayPlus(date, 1)].map(on).find(isOnShift) ?? on(date);
}

function changed(from: Instant | undefined, to: number): Instant | undefined {
  return from && wholeMinutes(toMillis(from)) === wholeMinutes(to) ? undefined : toInstant(to);
}

/** "True end 14:30 · Forgot to end it" */
export function describeCorrection(correction: Correction): string {
  const { kind, targetId, date, note } = correction;
  const times = EDGES.flatMap((edge) => {
    const time = correction[edge];
    return time ? { label: t(`correction.${edge}`), clock: formatTimeOrDay(time, date) } : [];
  });
  const asked =
    targetId === undefined
      ? [
          t('correction.unrecorded', { name: t(`workTime.kind.${kind}`) }),
          times.map(({ clock }) => clock).join(' – '),
        ]
      : times.map(({ label, clock }) => `${label} ${clock}`);
  return [...asked, note].filter(Boolean).join(' · ');
}
