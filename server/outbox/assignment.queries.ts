import { upsertQuery } from '../db/batches';
import { prepared } from '../db/prepared';
import type { AssignmentRecordRow, AssignmentRow } from '../db/tables';
import { selectActiveCatalogue } from '../plan/catalogue';
import type { Progress } from '../plan/ownership';

type Key = Pick<AssignmentRow, 'orgId' | 'id'>;

const JUDGED_BY = [
  'assignments.day',
  'clientId',
  'ownerEmployeeId',
  'formerOwnerIds',
  'plannedStart',
  'plannedEnd',
  'cancelled',
  'assignments.status',
  'version',
] as const;

/** An assignment, with the sender's stored payload and one other employee who has worked on it. */
export const selectStanding = prepared(
  (db, { orgId, id, employeeId }: Key & { employeeId: string }) =>
    db
      .selectFrom('assignments')
      .leftJoin('assignmentRecords as own', (join) =>
        join.on((eb) => eb.and({ 'own.orgId': orgId, assignmentId: id, employeeId })),
      )
      .select([...JUDGED_BY, 'own.payload as ownPayload'])
      .select(
        db
          .selectFrom('assignmentRecords')
          .select('employeeId')
          .where((eb) => eb.and({ orgId, assignmentId: id }))
          .where('employeeId', '!=', employeeId)
          .where('status', '!=', 'planned')
          .limit(1)
          .as('rivalId'),
      )
      .where((eb) => eb.and({ 'assignments.orgId': orgId, id })),
);
export type Standing = Awaited<ReturnType<typeof selectStanding>>['rows'][number];

export const selectMaxima = prepared((db, { orgId, codes }: { orgId: string; codes: string[] }) =>
  selectActiveCatalogue(db, orgId)
    .clearSelect()
    .select(['code', 'maxQuantity'])
    .where('code', 'in', codes),
);

export const saveRecord = prepared((db, record: AssignmentRecordRow) =>
  upsertQuery(db, 'assignmentRecords', ['orgId', 'assignmentId', 'employeeId'], [record]),
);

export const saveProgress = prepared(
  (db, { orgId, id, ...progress }: Key & Progress & { version: number }) =>
    db
      .updateTable('assignments')
      .set(progress)
      .where((eb) => eb.and({ orgId, id })),
);
