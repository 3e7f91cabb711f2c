import { BLANK_RECORD, type AssignmentRecord } from '@social-care-shift/core';
import type { AssignmentRow, Queries } from '../db/tables';

type Owned = Pick<AssignmentRow, 'formerOwnerIds'>;
export type Progress = Pick<AssignmentRow, 'status' | 'actualStart' | 'actualEnd' | 'missed'>;

/** A former owner may have done the work without signal, so their records are still accepted. */
export function wasOwner(thing: Owned, employeeId: string): boolean {
  return formerOwners(thing).includes(employeeId);
}

export function isOrWasOwner(assignment: AssignmentRow, employeeId: string): boolean {
  return assignment.ownerEmployeeId === employeeId || wasOwner(assignment, employeeId);
}

export function withFormerOwner(thing: Owned, employeeId: string): Owned['formerOwnerIds'] {
  return JSON.stringify([...new Set(formerOwners(thing)).add(employeeId)]);
}

export function progressOf({ status, actualStart, actualEnd }: AssignmentRecord): Progress {
  return { status, actualStart: actualStart ?? null, actualEnd: actualEnd ?? null, missed: 0 };
}

/** Recorded work stays with its carer, and so does what the office gave to somebody else. */
export function movesWithTour(
  assignment: Pick<AssignmentRow, 'status' | 'missed' | 'ownerEmployeeId'>,
  tourOwnerId: string,
): boolean {
  const { status, missed, ownerEmployeeId } = assignment;
  return status === 'planned' && !missed && ownerEmployeeId === tourOwnerId;
}

/** The assignment under this owner, with the progress of their record unless it is signed. */
export async function withOwner(
  tx: Queries,
  assignment: AssignmentRow,
  ownerEmployeeId: string,
): Promise<AssignmentRow> {
  if (ownerEmployeeId === assignment.ownerEmployeeId) return assignment;
  const formerOwnerIds = withFormerOwner(assignment, assignment.ownerEmployeeId);
  const moved = { ...assignment, ownerEmployeeId, formerOwnerIds };
  if (assignment.status === 'signed') return moved;
  return { ...moved, ...progressOf(await recordOf(tx, assignment, ownerEmployeeId)) };
}

async function recordOf(
  tx: Queries,
  assignment: AssignmentRow,
  employeeId: string,
): Promise<AssignmentRecord> {
  if (!wasOwner(assignment, employeeId)) return BLANK_RECORD;
  const record = await tx
    .selectFrom('assignmentRecords')
    .select('payload')
    .where('orgId', '=', assignment.orgId)
    .where('assignmentId', '=', assignment.id)
    .where('employeeId', '=', employeeId)
    .executeTakeFirst();
  return record ? (JSON.parse(record.payload) as AssignmentRecord) : BLANK_RECORD;
}

function formerOwners({ formerOwnerIds }: Owned): string[] {
  return JSON.parse(formerOwnerIds) as string[];
}
