import {
  withoutStrokes,
  type Assignment,
  type AssignmentPayload,
  type Day,
  type DayPlan,
} from '@social-care-shift/core';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Carer } from '../auth/sessions';
import type { AssignmentRecordRow, Queries, Tables, TourRow } from '../db/tables';
import { notFound } from '../http/apiError';
import { selectAssignments, toAssignment, toTour, type AssignmentWithClient } from './present';
import { timeEntriesOfDay } from './timeEntriesOfDay';

type WithOwnRecord = AssignmentWithClient & {
  recordStatus: AssignmentRecordRow['status'] | null;
  payload: string | null;
};

type IdQuery = SelectQueryBuilder<Tables, 'assignments', { id: string }>;

/** Written out as in the partial index, which a bound parameter would not match. */
const IS_UNFINISHED = sql<boolean>`status in ('in_progress', 'paused', 'ended')`;

export async function readDayPlan(db: Queries, carer: Carer, date: Day): Promise<DayPlan> {
  const rows = await withOwnRecords(db, carer, assignmentIdsOfDay(db, carer, date));
  const shown = rows.filter((row) => isShown(row, carer));
  const tours = await toursOfDay(db, carer, date, shown);
  return {
    date,
    tours: tours.map((tour) => toTour(tour, shown)),
    assignments: shown.map(toOwnAssignment),
    timeEntries: await timeEntriesOfDay(db, carer, date),
    cancelledAssignmentIds: rows
      .filter((row) => row.day < date && !isShown(row, carer))
      .map(({ id }) => id),
  };
}

export async function readAssignment(db: Queries, carer: Carer, id: string): Promise<Assignment> {
  const [row] = await withOwnRecords(db, carer, [id]);
  if (!row || !isShown(row, carer)) throw notFound('assignment');
  return toOwnAssignment(row);
}

function isShown(row: WithOwnRecord, { employeeId }: Carer): boolean {
  if (row.cancelled) return row.recordStatus === 'signed';
  return row.ownerEmployeeId === employeeId || (row.recordStatus ?? 'planned') !== 'planned';
}

function toOwnAssignment(row: WithOwnRecord): Assignment {
  const record = row.payload ? (JSON.parse(row.payload) as AssignmentPayload) : undefined;
  return { ...toAssignment(row), record: record && withoutStrokes(record) };
}

function assignmentIdsOfDay(db: Queries, { orgId, employeeId }: Carer, date: Day): IdQuery {
  const recorded = db
    .selectFrom('assignmentRecords')
    .select('assignmentId as id')
    .where('orgId', '=', orgId)
    .where('employeeId', '=', employeeId);
  return db
    .selectFrom('assignments')
    .select('id')
    .where('orgId', '=', orgId)
    .where('day', '=', date)
    .where('ownerEmployeeId', '=', employeeId)
    .unionAll(recorded.where('day', '=', date).where('status', '!=', 'planned'))
    .unionAll(recorded.where('day', '<', date).where(IS_UNFINISHED));
}

function withOwnRecords(
  db: Queries,
  { orgId, employeeId }: Carer,
  ids: string[] | IdQuery,
): Promise<WithOwnRecord[]> {
  return selectAssignments(db, orgId)
    .leftJoin('assignmentRecords as record', (join) =>
      join
        .onRef('record.orgId', '=', 'assignments.orgId')
        .onRef('record.assignmentId', '=', 'assignments.id')
        .on('record.employeeId', '=', employeeId),
    )
    .select(['record.status as recordStatus', 'payload'])
    .where('assignments.id', 'in', ids)
    .execute();
}

/** The carer's own tours, and those that their assignments are in. */
function toursOfDay(
  db: Queries,
  { orgId, employeeId }: Carer,
  date: Day,
  assignments: WithOwnRecord[],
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
