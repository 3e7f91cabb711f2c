import { weakMapMemoize } from '@reduxjs/toolkit';
import {
  BLANK_RECORD,
  copyOf,
  isStillMissed,
  isUnfinished,
  lookUp,
  withoutOrigin,
  type Assignment,
  type AssignmentRecord,
  type AssignmentStatus,
  type Day,
  type RecordCopy,
} from '@social-care-shift/core';
import type { Rejection } from '../sync/state/outbox';
import { dayOf } from '../utils/calendar';
import type { PlanCache, WithdrawalCause } from './plan.slice';
import { changesBetween, type PlanChange } from './planChanges';
import { assignmentsById, briefingFor, describesVisit } from './planLookups';

/** The office's plan and the carer's record in one. It keeps its identity until either changes. */
export interface CarerAssignment extends Pick<
  Assignment,
  'id' | 'date' | 'tourId' | 'plannedStart' | 'plannedEnd' | 'plannedServices'
> {
  clientName: string;
  /** The record's own copy of the plan, or else the one that Start gives it. */
  copy: RecordCopy;
  /** These three are absent once the assignment's day has left the cache window. */
  addressText?: string;
  careNotes?: string;
  notes?: string;
  status: AssignmentStatus | 'missed';
  /** Blank also under the status transmitted, if a colleague had it signed. */
  record: AssignmentRecord;
  rejection?: Rejection;
  /** What has changed since the carer last opened it. Never empty. */
  changes?: PlanChange[];
  /** Why an unfinished visit is no longer in the plan. */
  withdrawal?: WithdrawalCause;
}

/** From Start on, client, window and services come from the record alone. */
export const toCarerAssignment = weakMapMemoize(
  (
    // First, so that the results for a plan are collected together with it.
    cache: PlanCache,
    id: string,
    plan: Assignment | undefined,
    own: AssignmentRecord | undefined,
    workDay: Day | undefined,
    isSignedAndSent: boolean,
    rejection: Rejection | undefined,
  ): CarerAssignment | undefined => {
    const record = standingRecord(own, plan);
    const copy =
      record.client && !record.missed
        ? { client: record.client, planned: record.planned }
        : plan && copyOf(plan, cache.catalogue);
    const plannedStart = copy?.planned?.start ?? record.actualStart;
    if (!copy || !plannedStart) return undefined;
    const { client, notes, tourId } = briefingFor(cache, id, copy.client, plan);
    const isTransmitted =
      own && own.status !== 'planned' ? isSignedAndSent : plan?.status === 'transmitted';
    const isInPlan = describesVisit(assignmentsById(cache.days).get(id), copy);
    return {
      id,
      copy,
      clientName: copy.client.displayName,
      date: copy.planned?.date ?? workDay ?? dayOf(plannedStart),
      plannedStart,
      plannedEnd: copy.planned?.end ?? plannedStart,
      plannedServices: copy.planned?.services ?? [],
      tourId: record.actualStart ? tourId : plan?.tourId,
      addressText: client?.addressText,
      careNotes: client?.careNotes,
      notes,
      status: isTransmitted ? 'transmitted' : record.missed ? 'missed' : record.status,
      record,
      rejection,
      changes: plan && !isTransmitted ? unseenChanges(cache, plan, record) : undefined,
      withdrawal: isUnfinished(record) && !isInPlan ? lookUp(cache.kept, id)?.cause : undefined,
    };
  },
);

function standingRecord(own?: AssignmentRecord, plan?: Assignment): AssignmentRecord {
  const record = own ?? (plan?.record ? withoutOrigin(plan.record) : BLANK_RECORD);
  return record.missed && !(plan && isStillMissed(record, plan)) ? BLANK_RECORD : record;
}

/** Without those that the screen would contradict, because the record no longer follows them. */
function unseenChanges(
  cache: PlanCache,
  plan: Assignment,
  record: AssignmentRecord,
): PlanChange[] | undefined {
  const unseen = lookUp(cache.unseen, plan.id);
  if (!unseen || record.signature) return undefined;
  const changes = changesBetween(unseen.before, plan).filter(
    ({ kind }) =>
      !(kind === 'client' && record.actualStart) && !(kind === 'time' && record.actualEnd),
  );
  return changes.length > 0 ? changes : undefined;
}
