import {
  DAY,
  hasOverlap,
  hasWrongDate,
  HOUR,
  isOverlongVisit,
  isSameClient,
  isStillMissed,
  isTooShort,
  toMillis,
  type Period,
  type ServiceRecord,
} from '@social-care-shift/core';
import { dayOf } from '../days';
import type { WriteScope } from '../db/scope';
import { toBit, type AssignmentRow, type CatalogueRow } from '../db/tables';
import { raisedFlags, type FlagChecks } from '../outbox/flags';
import { toVisitPlan } from '../plan/present';
import { breaksDuring, visitsDuring } from './spans';
import { loadVisits, type VisitRecord, type Visit } from './visit';

/** One of the records of a visit. */
export interface VisitAndRecord {
  visit: Visit;
  record: VisitRecord;
  mismatchesCatalogue: boolean;
}

/** Flags each record by how the plan and its carer's other work stand now. */
export async function flagRecords<Flagged extends VisitAndRecord>(
  scope: WriteScope,
  pairs: Flagged[],
): Promise<Flagged[]> {
  const busy = await busyTimesAround(scope, pairs);
  return pairs.map((each) => {
    const { record } = each;
    const others = busy.get(record.employeeId)?.filter((time) => touches(time, record));
    const isWork = record.status !== 'planned';
    const flags = raisedFlags({
      ...((isWork || record.payload.missed) && againstPlan(each, scope.timeZone)),
      ...(isWork && doubtsAboutWork(each, others ?? [])),
    });
    return { ...each, record: { ...record, flags, missed: toBit(isMissed(each)) } };
  });
}

export function fitsCatalogue(services: ServiceRecord[], catalogue: CatalogueRow[]): boolean {
  return services.every(({ code, quantity, unit }) => {
    const item = catalogue.find((each) => each.code === code);
    return item?.active && quantity <= item.maxQuantity && (unit ?? item.unit) === item.unit;
  });
}

function isMissed({ visit: { plan }, record: { employeeId, payload } }: VisitAndRecord): boolean {
  if (!payload.missed || !plan) return !!payload.missed;
  return plan.ownerEmployeeId === employeeId && isStillMissed(payload, toVisitPlan(plan));
}

function againstPlan({ visit: { plan }, record }: VisitAndRecord, timeZone: string): FlagChecks {
  if (!plan) return { not_in_plan: true };
  const { client, missed } = record.payload;
  const { clientId: id, displayName } = plan;
  return {
    reassigned: plan.ownerEmployeeId !== record.employeeId,
    cancelled: !!plan.cancelled && !missed,
    client_changed: client && !isSameClient(client, { id, displayName }),
    moved: isMoved(record, plan, timeZone),
  };
}

/** A night's visit that is a little early or late crosses midnight without having been moved. */
const ON_TIME = 3 * HOUR;
/** Nor has one been moved that is done earlier in its own tour. */
const LONGEST_TOUR = 12 * HOUR;

function isMoved(record: VisitRecord, plan: AssignmentRow, timeZone: string): boolean {
  const { day, tourDay } = record;
  const { actualStart: start, planned } = record.payload;
  if (!start) return planned?.start !== plan.plannedStart;
  const apart = (a: string, b: string): number => Math.abs(toMillis(a) - toMillis(b));
  if (apart(plan.day, day) > DAY) return true;
  const leeway = plan.day === day && plan.day === tourDay ? LONGEST_TOUR : ON_TIME;
  return day !== dayOf(plan.plannedStart, timeZone) && apart(start, plan.plannedStart) > leeway;
}

function doubtsAboutWork(
  { visit, record, mismatchesCatalogue }: VisitAndRecord,
  busy: Period[],
): FlagChecks {
  const { timeEntries, planned } = record.payload;
  const receivedAt = toMillis(record.receivedAt);
  const closed = timeEntries.filter(({ end }) => end);
  // An extra visit is planned to take no time.
  const { start = record.receivedAt, end = start } = planned ?? {};
  const isRival = ({ employeeId, status }: VisitRecord): boolean =>
    employeeId !== record.employeeId && status !== 'planned';
  return {
    // A signed record is not billable only if another one is, though that may have been purged.
    duplicate: visit.records.some(isRival) || (record.status === 'signed' && !record.billable),
    catalogue_mismatch: mismatchesCatalogue,
    clock_adjusted: timeEntries.some(({ clockAdjusted }) => clockAdjusted),
    overlong: isOverlongVisit(closed, { plannedStart: start, plannedEnd: end }, receivedAt),
    wrong_date: hasWrongDate(timeEntries, receivedAt, planned?.start),
    overlap: hasOverlap(timeEntries, busy),
    too_short: isTooShort(record.payload),
  };
}

type BusyTime = Period & { visitId?: string };

function touches({ visitId, start, end = start }: BusyTime, record: VisitRecord): boolean {
  if (!record.start || visitId === record.assignmentId) return false;
  return record.payload.timeEntries.some((own) => own.start < end && start < (own.end ?? start));
}

/** By carer, the breaks and the stretches of visits near these records, saved or not. */
async function busyTimesAround(
  scope: WriteScope,
  pairs: VisitAndRecord[],
): Promise<Map<string, BusyTime[]>> {
  const spans = pairs.map(({ record }) => record);
  const known = new Map(pairs.map(({ visit }) => [visit.id, visit]));
  const nearIds = (await visitsDuring(scope, spans)).filter((id) => !known.has(id));
  const visits = [...known.values(), ...(await loadVisits(scope.tx, scope.orgId, nearIds))];

  const busy = new Map(spans.map(({ employeeId }) => [employeeId, [] as BusyTime[]]));
  const timed = visits.flatMap(({ records }) => records).filter(({ start }) => start);
  for (const { employeeId, assignmentId, payload } of timed) {
    for (const { start, end } of payload.timeEntries) {
      busy.get(employeeId)?.push({ start, end, visitId: assignmentId });
    }
  }
  for (const { employeeId, start, end } of await breaksDuring(scope, spans)) {
    busy.get(employeeId)?.push({ start, end: end ?? undefined });
  }
  return busy;
}
