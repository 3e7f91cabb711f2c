import {
  toInstant,
  withCopy,
  type AssignmentPayload,
  type StoredRecord,
} from '@social-care-shift/core';
import { toVisitPlan } from '../../plan/present';
import { toVisitRecord } from '../../records/visit';
import { byId, upsert } from '../batches';
import { rowsWith } from '../lookups';
import type { WriteScope } from '../scope';
import type { AssignmentRecordRow, FeedEventRow } from '../tables';

export type FormerRecord = Pick<
  AssignmentRecordRow,
  'orgId' | 'assignmentId' | 'employeeId' | 'day' | 'billable' | 'flags' | 'payload'
>;
type WithFormer = { formerRecords: FormerRecord };
type Sent = Pick<FeedEventRow, 'entityId' | 'employeeId' | 'clientId' | 'data'>;

/** Gives the events their copy, and moves the records whose last state they hold. */
export async function convertVisitEvents(scope: WriteScope, events: FeedEventRow[]): Promise<void> {
  if (events.length === 0) return;
  const copy = await copierFor(scope, events);
  const copied = events.map((event) => ({ ...event, data: JSON.stringify(copy(event)) }));
  await upsert(scope.tx, 'feedEvents', ['orgId', 'position'], copied);

  const records = await scope.tx
    .withTables<WithFormer>()
    .selectFrom('formerRecords')
    .selectAll()
    .where('orgId', '=', scope.orgId)
    .where(
      'assignmentId',
      'in',
      events.map(({ entityId }) => entityId),
    )
    .execute();
  const rows = records.flatMap((former) => {
    const last = events.find(
      ({ entityId, employeeId, data }) =>
        entityId === former.assignmentId &&
        employeeId === former.employeeId &&
        data === former.payload,
    );
    return last ? toRow(scope, former, copy(last), last.at) : [];
  });
  await replaceFormer(scope, rows);
}

/** A record outlasts its event if it arrived before its day, and a purge came between the two. */
export async function convertWithoutEvent(
  scope: WriteScope,
  records: FormerRecord[],
): Promise<void> {
  const sent = ({ assignmentId, employeeId, payload }: FormerRecord): Sent => ({
    entityId: assignmentId,
    employeeId,
    clientId: null,
    data: payload,
  });
  const copy = await copierFor(scope, records.map(sent));
  const receivedAt = toInstant(scope.now);
  await replaceFormer(
    scope,
    records.map((former) => toRow(scope, former, copy(sent(former)), receivedAt)),
  );
}

function toRow(
  { timeZone }: WriteScope,
  { orgId, assignmentId, employeeId, billable, day, flags }: FormerRecord,
  payload: StoredRecord,
  receivedAt: string,
): AssignmentRecordRow {
  const record = toVisitRecord(
    { orgId, assignmentId, employeeId, billable, receivedAt, payload },
    timeZone,
    day,
  );
  return { ...record, flags, payload: JSON.stringify(payload) };
}

/** Deleting as it goes lets the new rows take the room of the old. */
async function replaceFormer(
  { tx, orgId }: WriteScope,
  rows: AssignmentRecordRow[],
): Promise<void> {
  if (rows.length === 0) return;
  await tx
    .withTables<WithFormer>()
    .deleteFrom('formerRecords')
    .where((eb) =>
      eb.or(
        rows.map(({ assignmentId, employeeId }) => eb.and({ orgId, assignmentId, employeeId })),
      ),
    )
    .execute();
  await tx.insertInto('assignmentRecords').values(rows).execute();
}

async function copierFor(
  { tx, orgId }: WriteScope,
  page: Sent[],
): Promise<(sent: Sent) => StoredRecord> {
  const ids = (column: 'entityId' | 'employeeId'): string[] => page.map((sent) => sent[column]);
  const plans = byId(await rowsWith(tx, orgId, 'assignments', 'id', ids('entityId')));
  const carers = byId(await rowsWith(tx, orgId, 'employees', 'id', ids('employeeId')));
  const clientIds = [...page, ...plans.values()].flatMap(({ clientId }) => clientId ?? []);
  const clients = byId(await rowsWith(tx, orgId, 'clients', 'id', clientIds));
  const catalogue = await tx
    .selectFrom('catalogue')
    .selectAll()
    .where('orgId', '=', orgId)
    .execute();

  return ({ entityId, employeeId, clientId, data }) => {
    const { displayName = '', personnelNo = '' } = carers.get(employeeId) ?? {};
    const record = {
      ...(JSON.parse(data) as AssignmentPayload),
      carer: { displayName, personnelNo },
    };
    // A purge may have taken the assignment, or the client that it was for when this arrived.
    const plan = plans.get(entityId);
    if (!plan) return record;
    const id = clientId ?? plan.clientId;
    const client = { clientId: id, displayName: clients.get(id)?.displayName ?? id };
    return withCopy(record, toVisitPlan({ ...plan, ...client }), catalogue);
  };
}
