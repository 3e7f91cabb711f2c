import type { AssignmentRow } from '../db/tables';

type Owned = Pick<AssignmentRow, 'formerOwnerIds'>;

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

/** Recorded work stays with its carer, and so does what the office gave to somebody else. */
export function movesWithTour(
  assignment: Pick<AssignmentRow, 'status' | 'missed' | 'ownerEmployeeId'>,
  tourOwnerId: string,
): boolean {
  const { status, missed, ownerEmployeeId } = assignment;
  return status === 'planned' && !missed && ownerEmployeeId === tourOwnerId;
}

export function withOwner(assignment: AssignmentRow, ownerEmployeeId: string): AssignmentRow {
  if (ownerEmployeeId === assignment.ownerEmployeeId) return assignment;
  const formerOwnerIds = withFormerOwner(assignment, assignment.ownerEmployeeId);
  return { ...assignment, ownerEmployeeId, formerOwnerIds };
}

function formerOwners({ formerOwnerIds }: Owned): string[] {
  return JSON.parse(formerOwnerIds) as string[];
}
