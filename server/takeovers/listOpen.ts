import type { OpenTakeovers } from '@social-care-shift/core';
import type { Carer } from '../auth/sessions';
import type { Context } from '../context';
import { daysOnPhones } from '../days';
import { byId } from '../db/batches';
import type { AssignmentRow } from '../db/tables';
import { movesWithTour } from '../plan/ownership';
import { selectAssignments, toOutline, toTour } from '../plan/present';
import { isOwnersVisit, isUnderWay, offeredAt, teamOf } from './rules';

export async function listOpen({ db, now }: Context, carer: Carer): Promise<OpenTakeovers> {
  const days = daysOnPhones(now(), carer.timeZone);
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
    .execute();
  const offered = assignments.filter(offeredAt(now(), carer.timeZone));
  const toursById = byId(tours);
  const ofOwners = assignments.filter((row) => isOwnersVisit(row, toursById.get(row.tourId ?? '')));
  const underWay = tourIdsOf(ofOwners.filter(isUnderWay));
  const begun = tourIdsOf(ofOwners.filter(({ status, missed }) => status !== 'planned' || missed));

  return {
    tours: tours.flatMap((row) => {
      const ownerName = colleagues.get(row.ownerEmployeeId);
      if (!ownerName || underWay.has(row.id)) return [];
      const moving = offered.filter((each) => movesWithTour(each, row.ownerEmployeeId));
      const tour = toTour(row, moving);
      return tour.assignmentIds.length > 0 ? { ...tour, ownerName, begun: begun.has(row.id) } : [];
    }),
    assignments: offered.flatMap((row) => {
      const ownerName = colleagues.get(row.ownerEmployeeId);
      if (!ownerName) return [];
      const { displayName: clientName, addressText } = row;
      const tourName = toursById.get(row.tourId ?? '')?.name;
      return { ...toOutline(row), ownerName, tourName, clientName, addressText };
    }),
  };
}

function tourIdsOf(assignments: AssignmentRow[]): Set<string | null> {
  return new Set(assignments.map(({ tourId }) => tourId));
}
