import type { Assignment, PlannedService, Tour } from '@social-care-shift/core';
import type { SelectQueryBuilder } from 'kysely';
import type { AssignmentRow, ClientRow, Queries, Tables, TourRow } from '../db/tables';

export type AssignmentWithClient = AssignmentRow & Omit<ClientRow, 'orgId' | 'id'>;

export function selectAssignments(
  db: Queries,
  orgId: string,
): SelectQueryBuilder<Tables, 'assignments' | 'clients', AssignmentWithClient> {
  return db
    .selectFrom('assignments')
    .innerJoin('clients', (join) =>
      join
        .onRef('clients.orgId', '=', 'assignments.orgId')
        .onRef('clients.id', '=', 'assignments.clientId'),
    )
    .selectAll('assignments')
    .select(['displayName', 'addressText', 'careNotes'])
    .where('assignments.orgId', '=', orgId)
    .orderBy('plannedStart')
    .orderBy('assignments.id');
}

/** What a colleague may see too. */
export function toOutline(
  row: AssignmentRow,
): Omit<Assignment, 'client' | 'notes' | 'plannedServices' | 'record'> {
  return {
    id: row.id,
    tourId: row.tourId ?? undefined,
    clientId: row.clientId,
    ownerEmployeeId: row.ownerEmployeeId,
    date: row.day,
    plannedStart: row.plannedStart,
    plannedEnd: row.plannedEnd,
    status: row.status === 'signed' ? 'transmitted' : row.status,
    actualStart: row.actualStart ?? undefined,
    actualEnd: row.actualEnd ?? undefined,
    version: row.version,
  };
}

export function toAssignment(row: AssignmentWithClient): Omit<Assignment, 'record'> {
  const { clientId, displayName, addressText, careNotes } = row;
  return {
    ...toOutline(row),
    client: { id: clientId, displayName, addressText, careNotes },
    notes: row.notes ?? undefined,
    plannedServices: JSON.parse(row.plannedServices) as PlannedService[],
  };
}

/** The tour, listing those of `assignments` that are in it. */
export function toTour(row: TourRow, assignments: Pick<AssignmentRow, 'id' | 'tourId'>[]): Tour {
  const { id, day, ownerEmployeeId, name, version } = row;
  const assignmentIds = assignments.filter(({ tourId }) => tourId === id).map((each) => each.id);
  return { id, date: day, ownerEmployeeId, name, assignmentIds, version };
}
