import { compareText, type Assignment, type Day, type DayPlan } from '@social-care-shift/core';
import { sql } from 'kysely';
import type { Carer } from '../auth/sessions';
import { dayPlus } from '../days';
import { byId } from '../db/batches';
import type { Queries, TourRow } from '../db/tables';
import { notFound } from '../http/apiError';
import { stillCounts, IS_UNFINISHED, loadVisits, recordBy, type Visit } from '../records/visit';
import { asSeenBy, isListedFor, isListedOn, toOwnRecord } from './ownView';
import { toTour } from './present';
import { timeEntriesOfDay } from './timeEntriesOfDay';
import { withdrawalsOf } from './withdrawals';

export async function readDayPlan(
  db: Queries,
  carer: Carer,
  date: Day,
  now: number,
): Promise<Required<DayPlan>> {
  const { current, left } = await visitsOfDay(db, carer, date);
  const listed = current.filter((visit) => isListedOn(date, carer, visit));
  const assignments = (await asSeenBy(db, carer, listed, now)).sort(
    (a, b) => compareText(a.plannedStart, b.plannedStart) || compareText(a.id, b.id),
  );
  const unlisted = current
    .filter((visit) => !listed.includes(visit))
    .flatMap((visit) => recordBy(visit, carer.employeeId) ?? []);
  const tours = await toursOfDay(db, carer, date, assignments);
  return {
    date,
    tours: tours.map((tour) => toTour(tour, assignments)),
    assignments,
    ...(await timeEntriesOfDay(db, carer, date)),
    cancelledAssignmentIds: unlisted
      .filter((record) => record.tourDay < date && stillCounts(record))
      .map(({ assignmentId }) => assignmentId),
    withdrawals: await withdrawalsOf(db, carer, date, [...current, ...left]),
    unlistedRecords: unlisted.map((own) => ({ id: own.assignmentId, record: toOwnRecord(own) })),
  };
}

export async function readAssignment(
  db: Queries,
  carer: Carer,
  id: string,
  now: number,
): Promise<Assignment> {
  const visits = await loadVisits(db, carer.orgId, [id]);
  const listed = visits.filter((visit) => isListedFor(carer, visit));
  const [assignment] = await asSeenBy(db, carer, listed, now);
  if (!assignment) throw notFound('assignment');
  return assignment;
}

/** The carer's visits of a day with those unfinished before it, and those that have left the day. */
async function visitsOfDay(
  db: Queries,
  { orgId, employeeId }: Carer,
  day: Day,
): Promise<Record<'current' | 'left', Visit[]>> {
  const isCurrent = sql.lit(1).as('isCurrent');
  const recorded = db
    .selectFrom('assignmentRecords')
    .select(['assignmentId as id', isCurrent])
    .where((eb) => eb.and({ orgId, employeeId }));
  const withdrawn = db
    .selectFrom('withdrawals')
    .select(['assignmentId as id', sql.lit(0).as('isCurrent')])
    .where((eb) => eb.and({ orgId, day, employeeId }));
  const rows = await db
    .selectFrom('assignments')
    .select(['id', isCurrent])
    .where((eb) => eb.and({ orgId, day, ownerEmployeeId: employeeId }))
    .unionAll(recorded.where('day', 'in', [day, dayPlus(day, 1)]).where('tourDay', '=', day))
    .unionAll(recorded.where('tourDay', '<', day).where(IS_UNFINISHED))
    .unionAll(withdrawn)
    .execute();
  const currentIds = byId(rows.filter((row) => row.isCurrent));
  const visits = await loadVisits(db, orgId, [...byId(rows).keys()].sort());
  return {
    current: visits.filter(({ id }) => currentIds.has(id)),
    left: visits.filter(({ id }) => !currentIds.has(id)),
  };
}

/** The carer's own tours, and those that their assignments are in. */
function toursOfDay(
  db: Queries,
  { orgId, employeeId }: Carer,
  date: Day,
  assignments: Assignment[],
): Promise<TourRow[]> {
  const ids = [...new Set(assignments.flatMap(({ tourId }) => tourId ?? []))];
  const tours = db.selectFrom('tours').selectAll().where('orgId', '=', orgId);
  return tours
    .where('day', '=', date)
    .where('ownerEmployeeId', '=', employeeId)
    .$if(ids.length > 0, (own) => own.union(tours.where('id', 'in', ids)))
    .orderBy('day')
    .orderBy('name')
    .orderBy('id')
    .execute();
}
