import { upsertQuery } from '../db/batches';
import { prepared } from '../db/prepared';
import type { AssignmentRecordRow, AssignmentRow } from '../db/tables';
import { selectActiveCatalogue } from '../plan/catalogue';
import type { Progress } from '../plan/ownership';

type Key = Pick<AssignmentRow, 'orgId' | 'id'>;

const JUDGED_BY = [
  'day',
  'clientId',
  'ownerEmployeeId',
  'formerOwnerIds',
  'plannedStart',
  'plannedEnd',
  'cancelled',
  'status',
  'version',
] as const;
export type Planned = Pick<AssignmentRow, (typeof JUDGED_BY)[number]>;

export const selectAssignment = prepared((db, key: Key) =>
  db
    .selectFrom('assignments')
    .select(JUDGED_BY)
    .where((eb) => eb.and(key)),
);

export const selectRecords = prepared((db, { orgId, id }: Key) =>
  db
    .selectFrom('assignmentRecords')
    .selectAll()
    .where((eb) => eb.and({ orgId, assignmentId: id })),
);

export const selectCatalogueItem = prepared(
  (db, { orgId, code }: { orgId: string; code: string }) =>
    selectActiveCatalogue(db, orgId).where('code', '=', code),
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
