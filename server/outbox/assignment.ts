import {
  isOverlongVisit,
  type AssignmentPayload,
  type ServiceRecord,
} from '@social-care-shift/core';
import { upsert } from '../db/batches';
import { toBit, type AssignmentRecordRow, type AssignmentRow } from '../db/tables';
import { ApiError, notFound } from '../http/apiError';
import { selectActiveCatalogue } from '../plan/catalogue';
import { progressOf, wasOwner } from '../plan/ownership';
import { assertSound, isStale, type Arrival, type Outcome, type SnapshotOf } from './arrival';
import { raisedFlags, type Flag } from './flags';

export async function applyAssignment(
  arrival: Arrival,
  snapshot: SnapshotOf<'assignment'>,
): Promise<Outcome> {
  const { orgId, employeeId } = arrival.carer;
  const { entityId: assignmentId, payload } = snapshot;
  const assignment = await findOwnAssignment(arrival, assignmentId);
  assertSound(snapshot, arrival.carer);

  const records = await findRecords(arrival, assignmentId);
  const own = records.find((record) => record.employeeId === employeeId);
  if (own && !replaces(payload, own)) return undefined;

  const others = records.filter((record) => record !== own);
  const flags = await flagsFor(arrival, payload, assignment, others);
  const billable = payload.status === 'signed' && assignment.status !== 'signed';
  const { status, deviceId, revision } = payload;
  await upsert(
    arrival.tx,
    'assignmentRecords',
    ['orgId', 'assignmentId', 'employeeId'],
    [
      {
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
      },
    ],
  );
  const leads = assignment.status !== 'signed' && assignment.ownerEmployeeId === employeeId;
  if (billable || leads) await followRecord(arrival, assignment, payload);
  return { flags, billable, clientId: assignment.clientId };
}

async function findOwnAssignment({ tx, carer }: Arrival, id: string): Promise<AssignmentRow> {
  const assignment = await tx
    .selectFrom('assignments')
    .selectAll()
    .where('orgId', '=', carer.orgId)
    .where('id', '=', id)
    .executeTakeFirst();
  if (assignment?.ownerEmployeeId === carer.employeeId) return assignment;
  if (assignment && wasOwner(assignment, carer.employeeId)) return assignment;
  throw notFound('assignment');
}

function findRecords({ tx, carer }: Arrival, assignmentId: string): Promise<AssignmentRecordRow[]> {
  return tx
    .selectFrom('assignmentRecords')
    .selectAll()
    .where('orgId', '=', carer.orgId)
    .where('assignmentId', '=', assignmentId)
    .execute();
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
  assignment: AssignmentRow,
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
  if (services.length === 0) return true;
  const codes = services.map(({ code }) => code);
  const items = await selectActiveCatalogue(tx, carer.orgId).where('code', 'in', codes).execute();
  return services.every(({ code, quantity }) =>
    items.some((item) => item.code === code && quantity <= item.maxQuantity),
  );
}

async function followRecord(
  { tx }: Arrival,
  { orgId, id, status, version }: AssignmentRow,
  record: AssignmentPayload,
): Promise<void> {
  const starts = status === 'planned' && record.status !== 'planned';
  await tx
    .updateTable('assignments')
    .set({ ...progressOf(record), version: starts ? version + 1 : version })
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .execute();
}
