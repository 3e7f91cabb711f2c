import {
  isOverlongVisit,
  toInstant,
  type AssignmentPayload,
  type ServiceRecord,
} from '@social-care-shift/core';
import { toBit } from '../db/tables';
import { ApiError, notFound } from '../http/apiError';
import { progressOf, wasOwner } from '../plan/ownership';
import { assertSound, isStale, type Arrival, type Outcome, type SnapshotOf } from './arrival';
import {
  saveProgress,
  saveRecord,
  selectMaxima,
  selectStanding,
  type Standing,
} from './assignment.queries';
import { raisedFlags, type Flag } from './flags';

export async function applyAssignment(
  arrival: Arrival,
  snapshot: SnapshotOf<'assignment'>,
): Promise<Outcome> {
  const { orgId, employeeId } = arrival.carer;
  const { entityId: assignmentId, payload } = snapshot;
  const assignment = await findOwnAssignment(arrival, assignmentId);
  assertSound(arrival);

  const own = assignment.ownPayload && (JSON.parse(assignment.ownPayload) as AssignmentPayload);
  if (own && !replaces(payload, own)) return undefined;

  const flags = await flagsFor(arrival, payload, assignment);
  const billable = payload.status === 'signed' && assignment.status !== 'signed';
  const { status } = payload;
  const receivedAt = toInstant(arrival.stamp.millis);
  await saveRecord(arrival.tx, {
    orgId,
    assignmentId,
    employeeId,
    day: assignment.day,
    status,
    billable: toBit(billable),
    lastDay: assignment.day,
    tourDay: assignment.day,
    start: payload.actualStart ?? null,
    end: payload.actualEnd ?? null,
    clientId: assignment.clientId,
    missed: toBit(!!payload.missed),
    receivedAt,
    flaggedAt: receivedAt,
    flags: JSON.stringify(flags),
    payload: arrival.payloadJson,
  });
  const leads = assignment.status !== 'signed' && assignment.ownerEmployeeId === employeeId;
  if (billable || leads) await followRecord(arrival, assignmentId, assignment, payload);
  return { flags, billable, clientId: assignment.clientId };
}

async function findOwnAssignment({ tx, carer }: Arrival, id: string): Promise<Standing> {
  const { orgId, employeeId } = carer;
  const assignment = await selectStanding(tx, { orgId, id, employeeId });
  if (assignment?.ownerEmployeeId === employeeId) return assignment;
  if (assignment && wasOwner(assignment, employeeId)) return assignment;
  throw notFound('assignment');
}

/** A signature is applied whatever its revision, and is final. */
function replaces(payload: AssignmentPayload, stored: AssignmentPayload): boolean {
  const { signature } = payload;
  if (stored.status !== 'signed') return !!signature || !isStale(payload, stored);
  const first = stored.signature;
  if (signature && (signature.id !== first?.id || signature.contentHash !== first.contentHash)) {
    throw new ApiError(409, 'already_signed', 'This assignment already has another signature.');
  }
  return false;
}

async function flagsFor(
  arrival: Arrival,
  { status, services, timeEntries }: AssignmentPayload,
  assignment: Standing,
): Promise<Flag[]> {
  const closed = timeEntries.filter(({ end }) => end);
  return raisedFlags({
    reassigned: assignment.ownerEmployeeId !== arrival.carer.employeeId,
    cancelled: !!assignment.cancelled,
    duplicate: status !== 'planned' && assignment.rivalId !== null,
    catalogue_mismatch: !(await fitsCatalogue(arrival, services)),
    clock_adjusted: timeEntries.some(({ clockAdjusted }) => clockAdjusted),
    overlong: isOverlongVisit(closed, assignment, arrival.stamp.millis),
  });
}

async function fitsCatalogue({ tx, carer }: Arrival, services: ServiceRecord[]): Promise<boolean> {
  if (services.length === 0) return true;
  const codes = services.map(({ code }) => code);
  const maxima = await selectMaxima(tx, carer.orgId, codes);
  return services.every(({ code, quantity }) => quantity <= (maxima.get(code) ?? 0));
}

async function followRecord(
  { tx, carer: { orgId } }: Arrival,
  id: string,
  { status, version }: Standing,
  record: AssignmentPayload,
): Promise<void> {
  const starts = status === 'planned' && record.status !== 'planned';
  await saveProgress(tx, {
    orgId,
    id,
    ...progressOf(record),
    version: starts ? version + 1 : version,
  });
}
