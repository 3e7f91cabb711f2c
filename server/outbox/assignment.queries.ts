import { upsert } from '../db/batches';
import type { AssignmentRecordRow, AssignmentRow, Queries } from '../db/tables';
import { selectActiveCatalogue } from '../plan/catalogue';
import type { Progress } from '../plan/ownership';

type Key = Pick<AssignmentRow, 'orgId' | 'id'>;

/** An assignment, with the sender's stored payload and one other employee who has worked on it. */
export interface Standing extends AssignmentRow {
  ownPayload: string | null;
  rivalId: string | null;
}

export function selectStanding(
  db: Queries,
  { orgId, id, employeeId }: Key & { employeeId: string },
): Promise<Standing | undefined> {
  const records = db
    .selectFrom('assignmentRecords')
    .where((eb) => eb.and({ orgId, assignmentId: id }));
  return db
    .selectFrom('assignments')
    .selectAll()
    .select([
      records.select('payload').where('employeeId', '=', employeeId).as('ownPayload'),
      records
        .select('employeeId')
        .where('employeeId', '!=', employeeId)
        .where('status', '!=', 'planned')
        .limit(1)
        .as('rivalId'),
    ])
    .where((eb) => eb.and({ orgId, id }))
    .executeTakeFirst();
}

/** The largest quantity of each of these services that the catalogue offers. */
export async function selectMaxima(
  db: Queries,
  orgId: string,
  codes: string[],
): Promise<Map<string, number>> {
  const offered = await selectActiveCatalogue(db, orgId)
    .clearSelect()
    .select(['code', 'maxQuantity'])
    .where('code', 'in', codes)
    .execute();
  return new Map(offered.map(({ code, maxQuantity }) => [code, maxQuantity]));
}

export function saveRecord(tx: Queries, record: AssignmentRecordRow): Promise<void> {
  return upsert(tx, 'assignmentRecords', ['orgId', 'assignmentId', 'employeeId'], [record]);
}

export async function saveProgress(
  tx: Queries,
  { orgId, id, ...progress }: Key & Progress & { version: number },
): Promise<void> {
  await tx
    .updateTable('assignments')
    .set(progress)
    .where((eb) => eb.and({ orgId, id }))
    .execute();
}
