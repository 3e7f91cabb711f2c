import {
  toInstant,
  withCopy,
  type AssignmentPayload,
  type StoredRecord,
} from '@social-care-shift/core';
import { sql } from 'kysely';
import { sha256 } from '../../hashing';
import { toVisitPlan } from '../../plan/present';
import { flagAnew } from '../../records/review';
import { loadVisits, toKept } from '../../records/visit';
import { byId, upsert } from '../batches';
import { rowsWith } from '../lookups';
import type { WriteScope } from '../scope';
import type { AssignmentRecordRow, FeedEventRow, Queries } from '../tables';

const PAGE_ROWS = 200;
const RECORD_KEY = ['assignmentId', 'employeeId'] as const;

type FormerRecord = Pick<
  AssignmentRecordRow,
  'orgId' | 'assignmentId' | 'employeeId' | 'day' | 'billable' | 'flags' | 'payload'
>;
type WithFormer = { formerRecords: FormerRecord };
type Sent = Pick<FeedEventRow, 'entityId' | 'employeeId' | 'clientId' | 'data'>;

/** Brings the rows of format 1 over, a page at a time. */
export async function convertRows(tx: Queries): Promise<void> {
  for (const { id: orgId, timeZone } of await tx
    .selectFrom('organisations')
    .selectAll()
    .execute()) {
    const scope = { tx, orgId, timeZone, now: Date.now() };
    // Only the feed says when a state arrived, and for which client.
    for await (const events of pagesOf<FeedEventRow>(scope, 'feedEvents', ['position'])) {
      await convertVisitEvents(
        scope,
        events.filter(({ type }) => type === 'assignment'),
      );
      for (const event of events) await noteArrival(scope, event);
    }
    for await (const records of pagesOf<FormerRecord>(scope, 'formerRecords', RECORD_KEY)) {
      await convertWithoutEvent(scope, records);
    }
    // Only now are all the visits there that one might overlap. The feed is not told of old news.
    for await (const records of pagesOf<AssignmentRecordRow>(
      scope,
      'assignmentRecords',
      RECORD_KEY,
    )) {
      const ids = records.map(({ assignmentId }) => assignmentId);
      await flagAnew(scope, await loadVisits(tx, orgId, ids));
    }
  }
}

async function* pagesOf<Row>(
  { tx, orgId }: WriteScope,
  table: string,
  key: readonly (keyof Row & string)[],
): AsyncGenerator<Row[]> {
  const columns = sql.join(key.map((column) => sql.ref(column)));
  let isNext = sql`true`;
  for (;;) {
    const { rows } = await sql<Row>`select * from ${sql.table(table)}
      where "orgId" = ${orgId} and ${isNext} order by ${columns} limit ${PAGE_ROWS}`.execute(tx);
    const last = rows.at(-1);
    if (!last) return;
    yield rows;
    isNext = sql`(${columns}) > (${sql.join(key.map((column) => last[column]))})`;
  }
}

/** Gives the events their copy, and moves the records whose last state they hold. */
async function convertVisitEvents(scope: WriteScope, events: FeedEventRow[]): Promise<void> {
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
async function convertWithoutEvent(scope: WriteScope, records: FormerRecord[]): Promise<void> {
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
  const record = toKept(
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

async function noteArrival({ tx, orgId }: WriteScope, event: FeedEventRow): Promise<void> {
  const { type, employeeId, entityId, itemId, at: receivedAt, data } = event;
  if (type === 'timeEntry') {
    await tx
      .updateTable('timeEntries')
      .set({ receivedAt })
      .where((eb) => eb.and({ orgId, employeeId, id: entityId }))
      .execute();
  } else if (type === 'task') {
    await tx
      .updateTable('taskRecords')
      .set({ receivedAt, payload: data })
      .where((eb) => eb.and({ orgId, employeeId, taskId: entityId }))
      .execute();
  } else if (type === 'refused') {
    const fingerprint = sha256(JSON.stringify((JSON.parse(data) as { item: unknown }).item));
    await tx
      .updateTable('refusals')
      .set({ receivedAt, itemId: itemId ?? '' })
      .where((eb) => eb.and({ orgId, employeeId, fingerprint }))
      .execute();
  }
}
