import type { Day, Withdrawal } from '@social-care-shift/core';
import type { Carer } from '../auth/sessions';
import { byId } from '../db/batches';
import { rowsWith } from '../db/lookups';
import type { Queries } from '../db/tables';
import { recordBy, type Visit } from '../records/visit';

/** Why those of the visits that the plan no longer gives the carer on this day have left it. */
export async function withdrawalsOf(
  db: Queries,
  { orgId, employeeId }: Carer,
  date: Day,
  visits: Visit[],
): Promise<Withdrawal[]> {
  const gone = visits.flatMap((visit) => {
    const { plan } = visit;
    const stays = plan?.ownerEmployeeId === employeeId && plan.day === date && !plan.cancelled;
    if (!plan || stays) return [];
    return { ...plan, copiedDate: recordBy(visit, employeeId)?.payload.planned?.date };
  });
  const rows = await rowsWith(
    db,
    orgId,
    'withdrawals',
    'assignmentId',
    gone.map(({ id }) => id),
  );
  const own = rows.filter((row) => row.employeeId === employeeId);
  const takerIds = own.flatMap(({ takenById }) => takenById ?? []);
  const takers = byId(await rowsWith(db, orgId, 'employees', 'id', takerIds));

  return gone.flatMap(({ id, ownerEmployeeId, cancelled, day, copiedDate }): Withdrawal | [] => {
    const left = own.filter(({ assignmentId }) => assignmentId === id);
    if (ownerEmployeeId !== employeeId) {
      const [taker] = left.flatMap(({ takenById }) => takers.get(takenById ?? '') ?? []);
      return taker
        ? { id, reason: 'taken_over', ownerName: taker.displayName }
        : { id, reason: 'reassigned' };
    }
    if (cancelled) return { id, reason: 'cancelled' };
    // Otherwise it is merely unfinished work of an earlier day.
    const hasMoved = left.some((row) => row.day !== day && [date, copiedDate].includes(row.day));
    return hasMoved ? { id, reason: 'moved', date: day } : [];
  });
}
