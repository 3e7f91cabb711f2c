import {
  compareText,
  isForgotten,
  runningAssignmentId,
  runningEntry,
  workStatus,
  type Day,
  type Tour,
  type Work,
} from '@social-care-shift/core';
import { t } from '../../i18n';
import { entryName, formatDay, formatTimeOfDay } from '../../i18n/format';
import { isSettled, type CarerAssignment } from '../../store/assignments.selectors';
import type { RootState } from '../../store/store';
import { dayOf } from '../../utils/calendar';

export interface AssignmentGroup {
  key: string;
  title: string;
  progress?: string;
  assignments: CarerAssignment[];
}

/** Tours in the order in which they begin. `assignments` is in planned order. */
export function tourGroups(assignments: CarerAssignment[], tours: Tour[]): AssignmentGroup[] {
  const tourOf = ({ tourId }: CarerAssignment) => tours.find(({ id }) => id === tourId);
  const occupied = [...new Set(assignments.map(tourOf))];
  return occupied.map((tour) => {
    const members = assignments.filter((assignment) => tourOf(assignment) === tour);
    return {
      key: tour ? `tour ${tour.id}` : 'single',
      title: tour?.name ?? t(occupied.length > 1 ? 'today.single' : 'today.assignments'),
      progress: progressOf(members),
      assignments: members,
    };
  });
}

/** "2 of 9 done" */
export function progressOf(assignments: CarerAssignment[]): string {
  return t('today.progress', {
    done: assignments.filter(isSettled).length,
    total: assignments.length,
  });
}

export type NextAssignment = CarerAssignment & {
  status: 'planned' | 'in_progress' | 'paused' | 'ended';
};

/**
 * What the bottom bar offers: the running assignment, else the latest unfinished one, else the
 * first planned one after the last one worked. A skipped one comes round again at the end, and
 * after it those unfinished ones that were `leftBehind` on earlier work days.
 */
export function nextAssignment(
  ofTheDay: CarerAssignment[],
  unfinished: CarerAssignment[],
  leftBehind: CarerAssignment[],
): NextAssignment | undefined {
  // An extra visit, or one that is called off or done ahead of time, is no place in the tour.
  const onTour = ofTheDay.filter(
    (one) => one.copy.planned && one.status !== 'missed' && !wasBroughtForward(one),
  );
  const lastWorked = latestStarted(onTour) ?? onTour.filter(isSettled).pop();
  const later = ofTheDay.slice(lastWorked ? ofTheDay.indexOf(lastWorked) + 1 : 0);
  const isCurrent = ({ id }: CarerAssignment) => !leftBehind.some((one) => one.id === id);
  const candidates = [
    unfinished.find(({ status }) => status === 'in_progress'),
    latestStarted(unfinished.filter(isCurrent)),
    ...[...later, ...ofTheDay].filter(isCurrent),
    latestStarted(leftBehind),
  ];
  return candidates.find((one): one is NextAssignment => one !== undefined && !isSettled(one));
}

/** Started before the day for which it is planned. */
function wasBroughtForward({ date, record }: CarerAssignment): boolean {
  return !!record.actualStart && dayOf(record.actualStart) < date;
}

function latestStarted(assignments: CarerAssignment[]): CarerAssignment | undefined {
  const start = ({ record }: CarerAssignment) => record.actualStart ?? '';
  return assignments
    .filter(start)
    .sort((a, b) => compareText(start(a), start(b)))
    .pop();
}

export interface RowView {
  start: string;
  /** An extra visit has none until it has ended. */
  end?: string;
  detail?: string;
}

/** A row that is due on another day says which. */
export function rowView(assignment: CarerAssignment, shownDay: Day): RowView {
  const dueOn = dayOf(assignment.plannedStart);
  const day = dueOn === shownDay ? undefined : formatDay(dueOn);
  const isExtra = !assignment.copy.planned;
  const end = isExtra ? assignment.record.actualEnd : assignment.plannedEnd;
  const lines = [day, isExtra && t('outcome.extra.title'), assignment.addressText];
  return {
    start: formatTimeOfDay(assignment.plannedStart),
    end: end && formatTimeOfDay(end),
    detail: lines.filter(Boolean).join('\n') || undefined,
  };
}

/** What was left running, or else not started. */
export function workHint(work: Work, now: number): string | undefined {
  const forgotten = (['shift', 'break', 'activity'] as const)
    .flatMap((kind) => runningEntry(work, kind) ?? [])
    .find((entry) => isForgotten(entry, now));
  if (forgotten?.kind === 'shift') return t('today.forgottenShift');
  if (forgotten) return t('today.forgottenEntry', { name: entryName(forgotten) });
  const lacksShift = runningAssignmentId(work) !== undefined && workStatus(work) === 'off';
  return lacksShift ? t('today.noShift') : undefined;
}

/** Whether the next step is above the tour: in a banner, or ending a break. */
export function needsAttention({ runtime, plan, journal }: RootState, now: number): boolean {
  return (
    runtime.clockSkewed ||
    plan.withdrawals.length > 0 ||
    workHint(journal.work, now) !== undefined ||
    workStatus(journal.work) === 'on_break'
  );
}
