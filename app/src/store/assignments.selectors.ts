import { weakMapMemoize } from '@reduxjs/toolkit';
import {
  compareText,
  copyOf,
  entriesOfKind,
  HOUR,
  isUnfinished,
  lastEnd,
  lookUp,
  recordOf,
  runningAssignmentId,
  runningEntry,
  toMillis,
  workDayOf,
  type Client,
  type Day,
  type RecordCopy,
  type Work,
} from '@social-care-shift/core';
import { keyOf, type OutboxItem } from '../sync/state/outbox';
import { dayOf, workingDay } from '../utils/calendar';
import { toCarerAssignment, type CarerAssignment } from './carerAssignment';
import type { PlanCache, PlannedDay } from './plan.slice';
import { assignmentsById, clientsById } from './planLookups';
import type { RootState } from './store';

export type { CarerAssignment };

/** A planned visit, or an extra one that is about to start. */
export type Startable = Pick<CarerAssignment, 'id' | 'date' | 'copy'>;

export type StartQuestion = 'other_day' | 'earlier_day' | 'end_break' | 'pause_running';

/** Around midnight, another day may be a few minutes away. */
const FAR_OFF = 6 * HOUR;

/** Nothing is left for the carer to do. */
export function isSettled({ status }: Pick<CarerAssignment, 'status'>): boolean {
  return status === 'signed' || status === 'transmitted' || status === 'missed';
}

const itemsByVisit = weakMapMemoize(
  (outbox: OutboxItem[]) =>
    new Map(
      outbox.filter(({ entity }) => entity === 'assignment').map((item) => [item.entityId, item]),
    ),
);

/** Ids by the day that the record fixes, if it does, so that no tap goes through a backlog's days. */
const recordsByDay = weakMapMemoize((records: Work['records']) => {
  const days = new Map<Day | undefined, Set<string>>();
  for (const [id, { planned, missed }] of Object.entries(records)) {
    const day = missed ? undefined : planned?.date;
    days.set(day, (days.get(day) ?? new Set<string>()).add(id));
  }
  return days;
});

/** A cached day, or another one that was loaded for a screen. */
export function selectDay({ plan, runtime }: RootState, date: Day): PlannedDay | undefined {
  return plan.days[date] ?? runtime.otherDays[date];
}

export function selectAssignment(
  { journal, plan, runtime }: RootState,
  id: string,
): CarerAssignment | undefined {
  const entry = assignmentsById(plan.days).get(id) ?? assignmentsById(runtime.otherDays).get(id);
  const own = lookUp(journal.work.records, id);
  const extraStart = own?.planned ? undefined : own?.timeEntries[0];
  const workDay = extraStart && workDayOf(extraStart, entriesOfKind(journal.work, 'shift'), dayOf);
  const key = keyOf({ entity: 'assignment', entityId: id });
  const unsent = itemsByVisit(journal.outbox).get(id);
  const isSignedAndSent = own?.status === 'signed' && !unsent && key in journal.origins;
  return toCarerAssignment(plan, id, entry, own, workDay, isSignedAndSent, unsent?.error);
}

/** In planned order. Started work stays on its day, whatever the office does with the plan. */
export function selectAssignmentsOn(state: RootState, date: Day): CarerAssignment[] {
  const planned = selectDay(state, date)?.assignments.map(({ id }) => id) ?? [];
  const recorded = recordsByDay(state.journal.work.records);
  return [
    ...new Set([...planned, ...(recorded.get(date) ?? []), ...(recorded.get(undefined) ?? [])]),
  ]
    .flatMap((id) => selectAssignment(state, id) ?? [])
    .filter((assignment) => assignment.date === date)
    .sort(byPlan);
}

/** Started and not signed, of any day. Compare the result with `shallowEqual`. */
export function selectUnfinishedAssignments(state: RootState): CarerAssignment[] {
  return Object.entries(state.journal.work.records)
    .filter(([, record]) => isUnfinished(record))
    .flatMap(([id]) => selectAssignment(state, id) ?? [])
    .sort(byPlan);
}

const byName = weakMapMemoize(({ days, kept }: PlanCache) =>
  [...clientsById(days, kept).values()].sort((a, b) => a.displayName.localeCompare(b.displayName)),
);

/** The clients of the cached days. */
export function selectClients({ plan }: RootState): Client[] {
  return byName(plan);
}

/** Start takes what the screen showed. Resume catches up with what has changed since End. */
export function selectCopyToStart(
  { journal, plan }: RootState,
  { id, copy }: Startable,
): RecordCopy {
  const entry = assignmentsById(plan.days).get(id);
  return entry && recordOf(journal.work, id).status === 'ended'
    ? copyOf(entry, plan.catalogue)
    : copy;
}

/** Begun on a work day before `day`, and idle for longer than a night tour's wait across midnight. */
export function isLeftBehind(work: Work, id: string, day: Day, now: number): boolean {
  const { status, actualStart: start, timeEntries } = recordOf(work, id);
  const stoppedAt = status !== 'in_progress' && lastEnd(timeEntries);
  if (!start || !stoppedAt || now - toMillis(stoppedAt) < FAR_OFF) return false;
  return workDayOf({ start }, entriesOfKind(work, 'shift'), dayOf) < day;
}

/** What to confirm before starting or resuming. Starting then does all of it. */
export function selectStartQuestions(
  { journal: { work }, runtime }: RootState,
  { id, date, copy }: Startable,
  now: number,
): StartQuestion[] {
  const questions: StartQuestion[] = [];
  const workDay = workingDay(work, runtime.today, now);
  const isCurrentDay = date === runtime.today || date === workDay;
  const isFarOff = copy.planned && Math.abs(toMillis(copy.planned.start) - now) >= FAR_OFF;
  if (isFarOff && !isCurrentDay && recordOf(work, id).status === 'planned') {
    questions.push('other_day');
  }
  if (isLeftBehind(work, id, workDay, now)) questions.push('earlier_day');
  if (runningEntry(work, 'break')) questions.push('end_break');
  if ((runningAssignmentId(work) ?? id) !== id) questions.push('pause_running');
  return questions;
}

export function byPlan(a: CarerAssignment, b: CarerAssignment): number {
  return compareText(a.plannedStart, b.plannedStart) || compareText(a.id, b.id);
}
