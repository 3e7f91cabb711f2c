import type { Day } from '@social-care-shift/core';
import type { AssignmentRow } from '../../db/tables';
import { remark } from './rows';
import type { Import } from './save';
import { addAssignments } from './stored';

export interface Days {
  from: Day;
  to: Day;
}

/** The stored assignments that the plan cancels by their id alone, or leaves without a carer. */
export function withdrawnByName({ withdrawals, stored, warnings }: Import): AssignmentRow[] {
  return withdrawals.flatMap((withdrawal) => {
    const before = stored.assignments.get(withdrawal.id);
    if (withdrawal.reason === 'cancelled') {
      if (!before) warnings.push(remark(withdrawal, '', 'There is no such visit to cancel.'));
      return before ?? [];
    }
    const isOnTour = before?.status === 'planned' && !before.cancelled;
    const outcome = isOnTour ? 'withdrawn from its tour' : 'left out';
    warnings.push(remark(withdrawal, '', `This visit has no carer, so it was ${outcome}.`));
    return isOnTour ? before : [];
  });
}

/** The unstarted visits of those days that the plan does not name. */
export async function findLacking(
  { tx, orgId, ids }: Import,
  { from, to }: Days,
): Promise<string[]> {
  const started = tx
    .selectFrom('assignmentRecords')
    .select('assignmentId')
    .where('orgId', '=', orgId)
    .where('status', '!=', 'planned');
  const unstarted = await tx
    .selectFrom('assignments')
    .select('id')
    .where((eb) => eb.and({ orgId, status: 'planned', cancelled: 0 }))
    .where((eb) => eb.between('day', from, to))
    // Its status follows the present owner, but an earlier one may be at the door.
    .where((eb) => eb.not(eb.exists(started.where('assignmentId', '=', eb.ref('assignments.id')))))
    .execute();
  return unstarted.map(({ id }) => id).filter((id) => !ids.assignments.has(id));
}

/** What `replace` withdraws. */
export async function withdrawnByAbsence(job: Import, days: Days): Promise<AssignmentRow[]> {
  return addAssignments(job, 'id', await findLacking(job, days));
}
