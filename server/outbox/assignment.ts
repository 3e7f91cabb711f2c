import {
  isOverlongVisit,
  type AssignmentPayload,
  type ServiceRecord,
} from '@social-care-shift/core';
import { toBit, type AssignmentRecordRow } from '../db/tables';
import { ApiError, notFound } from '../http/apiError';
import { progressOf, wasOwner } from '../plan/ownership';
import { assertSound, isStale, type Arrival, type Outcome, type SnapshotOf } from './arrival';
import {
  saveProgress,
  saveRecord,
  selectAssignment,
  selectCatalogueItem,
  selectRecords,
  type Planned,
} from './assignment.queries';
import { raisedFlags, type Flag } from './flags';

export async function applyAssignment(
  arrival: Arrival,
  snapshot: SnapshotOf<'assignment'>,
): Promise<Outcome> {
  const { orgId, employeeId } = arrival.carer;
  const { entityId: assignmentId, payload } = snapshot;
  const assignment = await findOwnAssignment(arrival, assignmentId);
  assertSound(snapshot, arrival.carer);

  const { rows: records } = await selectRecords(arrival.tx, { orgId, id: assignmentId });
  const own = records.find((record) => record.employeeId === employeeId);
  if (own && !replaces(payload, own)) return undefined;

  const others = records.filter((record) => record !== own);
  const flags = await flagsFor(arrival, payload, assignment, others);
  const billable = payload.status === 'signed' && assignment.status !== 'signed';
  const { status, deviceId, revision } = payload;
  await saveRecord(arrival.tx, {
    orgId,
    assignmentId,
    employeeId,
    day: assignment.day,
    status,
    billable: toBit(billable),
    deviceId,
    revision,
    flags: JSON.stringify(flags),
    payload: JSON.stringify(payload),
  });
  const leads = assignment.status !== 'signed' && assignment.ownerEmployeeId === employeeId;
  if (billable || leads) await followRecord(arrival, assignmentId, assignment, payload);
  return { flags, billable, clientId: assignment.clientId };
}

async function findOwnAssignment({ tx, carer }: Arrival, id: string): Promise<Planned> {
  const [assignment] = (await selectAssignment(tx, { orgId: carer.orgId, id })).rows;
  if (assignment?.ownerEmployeeId === carer.employeeId) return assignment;
  if (assignment && wasOwner(assignment, carer.employeeId)) return assignment;
  throw notFound('assignment');
}

/** A signature is applied whatever its revision, and is final. */
function replaces(payload: AssignmentPayload, stored: AssignmentRecordRow): boolean {
  const { signature } = payload;
  if (stored.status !== 'signed') return !!signature || !isStale(payload, stored);
  const first = (JSON.parse(stored.payload) as AssignmentPayload).signature;
  if (signature && (signature.id !== first?.id || signature.contentHash !== first.contentHash)) {
    throw new ApiError(409, 'already_signed', 'This assignment already has another signature.');
  }
  return false;
}

async function flagsFor(
  arrival: Arrival,
  { status, services, timeEntries }: AssignmentPayload,
  assignment: Planned,
  others: AssignmentRecordRow[],
): Promise<Flag[]> {
  const closed = timeEntries.filter(({ end }) => end);
  return raisedFlags({
    reassigned: assignment.ownerEmployeeId !== arrival.carer.employeeId,
    cancelled: !!assignment.cancelled,
    duplicate: status !== 'planned' && others.some((other) => other.status !== 'planned'),
    catalogue_mismatch: !(await fitsCatalogue(arrival, services)),
    clock_adjusted: timeEntries.some(({ clockAdjusted }) => clockAdjusted),
    overlong: isOverlongVisit(closed, assignment, arrival.stamp.millis),
  });
}

async function fitsCatalogue({ tx, carer }: Arrival, services: ServiceRecord[]): Promise<boolean> {
  for (const { code, quantity } of services) {
    const [item] = (await selectCatalogueItem(tx, { orgId: carer.orgId, code })).rows;
    if (!item || quantity > item.maxQuantity) return false;
  }
  return true;
}

async function followRecord(
  { tx, carer: { orgId } }: Arrival,
  id: string,
  { status, version }: Planned,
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
