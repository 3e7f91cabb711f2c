import { weakMapMemoize } from '@reduxjs/toolkit';
import {
  BLANK_RECORD,
  compareText,
  isUnfinished,
  lookUp,
  recordOf,
  runningAssignmentId,
  runningEntry,
  type Assignment,
  type AssignmentRecord,
  type AssignmentStatus,
  type Day,
} from '@social-care-shift/core';
import { headingOf, recordIn, type AssignmentHeading } from '../sync/state/journal';
import type { OutboxItem, Rejection } from '../sync/state/outbox';
import { openShiftDay } from '../utils/calendar';
import type { PlannedDay } from './plan.slice';
import type { RootState } from './store';

/** The office's plan and the carer's record in one. It keeps its identity until either changes. */
export interface CarerAssignment extends AssignmentHeading {
  /** These three are absent once the assignment has left the cached plan. */
  addressText?: string;
  careNotes?: string;
  notes?: string;
  status: AssignmentStatus;
  /** Blank also under the status transmitted, if a colleague had it signed. */
  record: AssignmentRecord;
  rejection?: Rejection;
}

export type StartQuestion = 'other_day' | 'end_break' | 'pause_running';

const combine = weakMapMemoize(
  (
    source: Assignment | AssignmentHeading,
    own: AssignmentRecord | undefined,
    transmitted: boolean,
    rejection: Rejection | undefined,
  ): CarerAssignment => {
    const plan = 'client' in source ? source : undefined;
    const record = own ?? (plan?.record ? recordIn(plan.record) : BLANK_RECORD);
    const isDoneElsewhere =
      plan?.status === 'transmitted' && (own ?? BLANK_RECORD).status === 'planned';
    return {
      ...headingOf(source),
      addressText: plan?.client.addressText,
      careNotes: plan?.client.careNotes,
      notes: plan?.notes,
      status: transmitted || isDoneElsewhere ? 'transmitted' : record.status,
      record,
      rejection,
    };
  },
);

const rejectionsIn = weakMapMemoize(
  (outbox: OutboxItem[]) =>
    new Map(
      outbox
        .filter((item) => item.entity === 'assignment' && item.error)
        .map((item) => [item.entityId, item.error]),
    ),
);

function withOwnWork(
  { journal }: RootState,
  source: Assignment | AssignmentHeading,
): CarerAssignment {
  return combine(
    source,
    lookUp(journal.work.records, source.id),
    !!lookUp(journal.headings, source.id)?.transmitted,
    rejectionsIn(journal.outbox).get(source.id),
  );
}

/** `fetched` is a day outside the cache window, as loaded online. */
export function selectAssignment(
  state: RootState,
  id: string,
  fetched?: PlannedDay,
): CarerAssignment | undefined {
  const planned = [...Object.values(state.plan.days), ...(fetched ? [fetched] : [])]
    .flatMap((day) => day.assignments)
    .find((assignment) => assignment.id === id);
  const source = planned ?? lookUp(state.journal.headings, id);
  return source && withOwnWork(state, source);
}

/** In planned order. Started work is listed even if the office has taken it off the plan. */
export function selectAssignmentsOn(
  state: RootState,
  date: Day,
  day: PlannedDay | undefined,
): CarerAssignment[] {
  const planned = day?.assignments.filter((assignment) => assignment.date === date) ?? [];
  const plannedIds = new Set(planned.map(({ id }) => id));
  const unplanned = Object.values(state.journal.headings).filter(
    ({ id, date: its }) =>
      its === date && !plannedIds.has(id) && recordOf(state.journal.work, id).status !== 'planned',
  );
  return [...planned, ...unplanned].map((source) => withOwnWork(state, source)).sort(byPlan);
}

/** Started and not signed, of any day. Compare the result with `shallowEqual`. */
export function selectUnfinishedAssignments(state: RootState): CarerAssignment[] {
  return Object.entries(state.journal.work.records)
    .filter(([, record]) => isUnfinished(record))
    .flatMap(([id]) => selectAssignment(state, id) ?? [])
    .sort(byPlan);
}

/** What to confirm before starting or resuming. Starting then does all of it. */
export function selectStartQuestions(
  { journal: { work }, runtime }: RootState,
  { id, date }: AssignmentHeading,
): StartQuestion[] {
  const questions: StartQuestion[] = [];
  const isCurrentDay = date === runtime.today || date === openShiftDay(work);
  if (!isCurrentDay && recordOf(work, id).status === 'planned') questions.push('other_day');
  if (runningEntry(work, 'break')) questions.push('end_break');
  if ((runningAssignmentId(work) ?? id) !== id) questions.push('pause_running');
  return questions;
}

function byPlan(a: AssignmentHeading, b: AssignmentHeading): number {
  return compareText(a.plannedStart, b.plannedStart) || compareText(a.id, b.id);
}
