import type { OpenTakeovers } from '@social-care-shift/core';
import type { Carer } from '../auth/sessions';
import type { Context } from '../context';
import { dayPlus, dayOf } from '../days';
import { movesWithTour } from '../plan/ownership';
import { selectAssignments, toOutline, toTour } from '../plan/present';
import { isUnderWay, teamOf } from './rules';

export async function listOpen({ db, now }: Context, carer: Carer): Promise<OpenTakeovers> {
  const today = dayOf(now(), carer.timeZone);
  const days = [today, dayPlus(today, 1)];
  const colleagues = await teamOf(db.query, carer);
  colleagues.delete(carer.employeeId);

  // Tours are read first. If one changes in between, its version is the older one and is refused.
  const tours = await db.query
    .selectFrom('tours')
    .selectAll()
    .where('orgId', '=', carer.orgId)
    .where('day', 'in', days)
    .orderBy('day')
    .orderBy('name')
    .execute();
  const assignments = await selectAssignments(db.query, carer.orgId)
    .where('day', 'in', days)
    .where('cancelled', '=', 0)
    .where('status', 'in', ['planned', 'in_progress'])
    .execute();
  const underWay = new Set(assignments.filter(isUnderWay).map(({ tourId }) => tourId));

  return {
    tours: tours.flatMap((row) => {
      const ownerName = colleagues.get(row.ownerEmployeeId);
      if (!ownerName || underWay.has(row.id)) return [];
      const tour = toTour(
        row,
        assignments.filter((each) => movesWithTour(each, row.ownerEmployeeId)),
      );
      return tour.assignmentIds.length > 0 ? { ...tour, ownerName } : [];
    }),
    assignments: assignments.flatMap((row) => {
      const ownerName = colleagues.get(row.ownerEmployeeId);
      if (!ownerName || row.status !== 'planned') return [];
      const { displayName: clientName, addressText } = row;
      return { ...toOutline(row), ownerName, clientName, addressText };
    }),
  };
}
