import { weakMapMemoize } from '@reduxjs/toolkit';
import {
  BLANK_RECORD,
  compareText,
  copyOf,
  isUnfinished,
  lookUp,
  recordOf,
  runningAssignmentId,
  runningEntry,
  withoutOrigin,
  type Assignment,
  type AssignmentRecord,
  type AssignmentStatus,
  type Day,
  type RecordCopy,
  type ServiceCatalogItem,
} from '@social-care-shift/core';
import { keyOf, type OutboxItem, type Rejection } from '../sync/state/outbox';
import { dayOf, openShiftDay } from '../utils/calendar';
import type { PlannedDay } from './plan.slice';
import type { RootState } from './store';

/** The office's plan and the carer's record in one. It keeps its identity until either changes. */
export interface CarerAssignment extends Pick<
  Assignment,
  'id' | 'date' | 'tourId' | 'plannedStart' | 'plannedEnd' | 'plannedServices'
> {
  clientName: string;
  /** The record's own copy of the plan, or else the one that Start gives it. */
  copy: RecordCopy;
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
    id: string,
    plan: Assignment | undefined,
    catalogue: ServiceCatalogItem[],
    own: AssignmentRecord | undefined,
    isSignedAndSent: boolean,
    rejection: Rejection | undefined,
  ): CarerAssignment | undefined => {
    const record = own ?? (plan?.record ? withoutOrigin(plan.record) : BLANK_RECORD);
    const copy = record.client
      ? { client: record.client, planned: record.planned }
      : plan && copyOf(plan, catalogue);
    const plannedStart = copy?.planned?.start ?? record.actualStart;
    if (!copy || !plannedStart) return undefined;
    const isTransmitted =
      own && own.status !== 'planned' ? isSignedAndSent : plan?.status === 'transmitted';
    return {
      id,
      copy,
      clientName: copy.client.displayName,
      date: copy.planned?.date ?? dayOf(plannedStart),
      plannedStart,
      plannedEnd: copy.planned?.end ?? plannedStart,
      plannedServices: copy.planned?.services ?? [],
      tourId: plan?.tourId,
      addressText: plan?.client.addressText,
      careNotes: plan?.client.careNotes,
      notes: plan?.notes,
      status: isTransmitted ? 'transmitted' : record.status,
      record,
      rejection,
    };
  },
);

const itemsByThing = weakMapMemoize(
  (outbox: OutboxItem[]) => new Map(outbox.map((item) => [keyOf(item), item])),
);

function withOwnWork(
  { journal, plan: { catalogue } }: RootState,
  id: string,
  plan?: Assignment,
): CarerAssignment | undefined {
  const key = keyOf({ entity: 'assignment', entityId: id });
  const unsent = itemsByThing(journal.outbox).get(key);
  const isAccepted = !unsent && key in journal.origins;
  const own = lookUp(journal.work.records, id);
  return combine(id, plan, catalogue, own, isAccepted && own?.status === 'signed', unsent?.error);
}

/** A cached day, or another one that was loaded for a screen. */
export function selectDay({ plan, runtime }: RootState, date: Day): PlannedDay | undefined {
  return plan.days[date] ?? runtime.otherDays[date];
}

export function selectAssignment(state: RootState, id: string): CarerAssignment | undefined {
  const planned = [...Object.values(state.plan.days), ...Object.values(state.runtime.otherDays)]
    .flatMap((day) => day.assignments)
    .find((assignment) => assignment.id === id);
  return withOwnWork(state, id, planned);
}

/** In planned order. Started work is listed even if the office has taken it off the plan. */
export function selectAssignmentsOn(state: RootState, date: Day): CarerAssignment[] {
  const planned = new Map(selectDay(state, date)?.assignments.map((one) => [one.id, one]));
  return [...new Set([...planned.keys(), ...Object.keys(state.journal.work.records)])]
    .flatMap((id) => withOwnWork(state, id, planned.get(id)) ?? [])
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

/** What to confirm before starting or resuming. Starting then does all of it. */
export function selectStartQuestions(
  { journal: { work }, runtime }: RootState,
  { id, date }: CarerAssignment,
): StartQuestion[] {
  const questions: StartQuestion[] = [];
  const isCurrentDay = date === runtime.today || date === openShiftDay(work);
  if (!isCurrentDay && recordOf(work, id).status === 'planned') questions.push('other_day');
  if (runningEntry(work, 'break')) questions.push('end_break');
  if ((runningAssignmentId(work) ?? id) !== id) questions.push('pause_running');
  return questions;
}

function byPlan(a: CarerAssignment, b: CarerAssignment): number {
  return compareText(a.plannedStart, b.plannedStart) || compareText(a.id, b.id);
}
