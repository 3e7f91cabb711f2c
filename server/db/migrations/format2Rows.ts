import { toMillis, type TimeEntry } from '@social-care-shift/core';
import { sql } from 'kysely';
import { sha256 } from '../../hashing';
import { entryFlags } from '../../records/entry';
import { flagAnew } from '../../records/review';
import { loadVisits } from '../../records/visit';
import { upsert } from '../batches';
import type { WriteScope } from '../scope';
import type { AssignmentRecordRow, FeedEventRow, Queries, TimeEntryRow } from '../tables';
import { convertVisitEvents, convertWithoutEvent, type FormerRecord } from './format2Records';

const PAGE_ROWS = 200;
const RECORD_KEY = ['assignmentId', 'employeeId'] as const;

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
    await dropSettledRefusals(scope);
    for await (const records of pagesOf<FormerRecord>(scope, 'formerRecords', RECORD_KEY)) {
      await convertWithoutEvent(scope, records);
    }
    for await (const entries of pagesOf<TimeEntryRow>(scope, 'timeEntries', ['employeeId', 'id'])) {
      await convertEntries(scope, entries);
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

async function convertEntries({ tx }: WriteScope, rows: TimeEntryRow[]): Promise<void> {
  const converted = rows.map((row) => {
    // Where its event was purged, a time of its own stands in for that of its arrival.
    const receivedAt = row.receivedAt || (row.end ?? row.start);
    const entry = JSON.parse(row.entry) as TimeEntry;
    const flags = entryFlags(entry, toMillis(receivedAt));
    return { ...row, receivedAt, flags: JSON.stringify(flags) };
  });
  await upsert(tx, 'timeEntries', ['orgId', 'employeeId', 'id'], converted);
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

/** Format 1 kept a refusal also after that item, or a later state of its thing, had got through. */
async function dropSettledRefusals({ tx, orgId }: WriteScope): Promise<void> {
  // With these two codes, a receipt under the item's id is that of other content.
  const wasAccepted = sql`code not in ('id_reused', 'invalid_request') and exists (
    select 1 from receipts
    where "orgId" = ${orgId} and "employeeId" = refusals."employeeId" and "itemId" = refusals."itemId")`;
  const wasOvertaken = sql`("employeeId", fingerprint) in (
    select "employeeId", fingerprint
    from "feedEvents" join refusals using ("orgId", "entityId", "employeeId")
    where "orgId" = ${orgId} and type = entity and "receivedAt" <> '' and at > "receivedAt")`;
  await sql`delete from refusals
    where "orgId" = ${orgId} and (${wasAccepted} or ${wasOvertaken})`.execute(tx);
}
