import { isStillDue } from '@social-care-shift/core';
import type { Carer } from '../auth/sessions';
import { daysOnPhones } from '../days';
import type { AssignmentRow, Queries, TourRow } from '../db/tables';

/** The names of the carer's team, by id and with their own. Those without a team form one. */
export async function teamOf(
  db: Queries,
  { orgId, employeeId }: Carer,
): Promise<Map<string, string>> {
  const members = await db
    .selectFrom('employees as self')
    .innerJoin('employees as member', (join) =>
      join
        .onRef('member.orgId', '=', 'self.orgId')
        .onRef('member.team', 'is not distinct from', 'self.team'),
    )
    .select(['member.id', 'member.displayName'])
    .where('self.orgId', '=', orgId)
    .where('self.id', '=', employeeId)
    .execute();
  return new Map(members.map(({ id, displayName }) => [id, displayName]));
}

export type IsOffered = (assignment: AssignmentRow) => boolean;

/** What may be listed and taken: unstarted work of today, tomorrow or a night that is not over. */
export function offeredAt(now: number, timeZone: string): IsOffered {
  const [yesterday, ...ahead] = daysOnPhones(now, timeZone);
  return (assignment) => {
    const { status, cancelled, missed, day } = assignment;
    if (status !== 'planned' || cancelled || missed) return false;
    return day === yesterday ? isStillDue(assignment, now) : ahead.includes(day);
  };
}

/** A tour may also hold other carers' visits, which say nothing of how far its owner is. */
export function isOwnersVisit(assignment: AssignmentRow, tour: TourRow | undefined): boolean {
  return assignment.ownerEmployeeId === tour?.ownerEmployeeId;
}

/** Whether its owner is at a client's, so that their tour cannot be taken. */
export function isUnderWay(assignment: Pick<AssignmentRow, 'status' | 'cancelled'>): boolean {
  return assignment.status === 'in_progress' && !assignment.cancelled;
}
