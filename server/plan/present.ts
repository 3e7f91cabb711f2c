import {
  copyOf,
  type Assignment,
  type PlannedService,
  type ServiceCatalogItem,
  type Tour,
  type VisitPlan,
} from '@social-care-shift/core';
import type { SelectQueryBuilder } from 'kysely';
import type { AssignmentRow, ClientRow, Queries, Tables, TourRow } from '../db/tables';
import type { VisitRecord } from '../records/visit';

export type AssignmentWithClient = AssignmentRow & Omit<ClientRow, 'orgId' | 'id' | 'lastSentOn'>;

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
    status: toStatus(row.status),
    actualStart: row.actualStart ?? undefined,
    actualEnd: row.actualEnd ?? undefined,
    version: row.version,
  };
}

export function plannedServicesOf(row: AssignmentRow | undefined): PlannedService[] {
  return row ? (JSON.parse(row.plannedServices) as PlannedService[]) : [];
}

export function toVisitPlan(row: AssignmentRow & Pick<ClientRow, 'displayName'>): VisitPlan {
  const { clientId: id, displayName, day: date, plannedStart, plannedEnd } = row;
  const plannedServices = plannedServicesOf(row);
  return { client: { id, displayName }, date, plannedStart, plannedEnd, plannedServices };
}

export function toAssignment(
  row: AssignmentWithClient,
  catalogue: ServiceCatalogItem[],
): Omit<Assignment, 'record'> {
  const { clientId, displayName, addressText, careNotes } = row;
  return {
    ...toOutline(row),
    client: { id: clientId, displayName, addressText, careNotes },
    notes: row.notes ?? undefined,
    plannedServices: copyOf(toVisitPlan(row), catalogue).planned.services,
  };
}

/** An assignment made from a record alone. A client without an id gets the assignment's. */
export function fromCopy(record: VisitRecord): Omit<Assignment, 'record'> {
  const { status, client, planned, actualStart, actualEnd } = record.payload;
  const { id: clientId = record.assignmentId, displayName = '' } = client ?? {};
  const plannedStart = planned?.start ?? actualStart ?? record.receivedAt;
  return {
    id: record.assignmentId,
    clientId,
    ownerEmployeeId: record.employeeId,
    date: record.tourDay,
    plannedStart,
    plannedEnd: planned?.end ?? actualEnd ?? plannedStart,
    status: toStatus(status),
    actualStart,
    actualEnd,
    version: 0,
    client: { id: clientId, displayName, addressText: '', careNotes: '' },
    plannedServices: planned?.services ?? [],
  };
}

function toStatus(status: AssignmentRow['status']): Assignment['status'] {
  return status === 'signed' ? 'transmitted' : status;
}

/** The tour, listing those of `assignments` that are in it. */
export function toTour(row: TourRow, assignments: { id: string; tourId?: string | null }[]): Tour {
  const { id, day, ownerEmployeeId, name, version } = row;
  const assignmentIds = assignments.filter(({ tourId }) => tourId === id).map((each) => each.id);
  return { id, date: day, ownerEmployeeId, name, assignmentIds, version };
}
