import {
  billingDayOf,
  firstStart,
  hasWrongDate,
  lastEnd,
  toMillis,
  type Day,
  type StoredRecord,
} from '@social-care-shift/core';
import { sql } from 'kysely';
import { dayOf, dayPlus } from '../days';
import { byId, inBatches } from '../db/batches';
import { rowsWith } from '../db/lookups';
import type { AssignmentRecordRow, Queries } from '../db/tables';
import type { Flag } from '../outbox/flags';
import { selectAssignments, type AssignmentWithClient } from '../plan/present';

/** Written out as in the partial index, which a bound parameter would not match. */
export const IS_UNFINISHED = sql<boolean>`status in ('in_progress', 'paused', 'ended')`;

/** Of a row in `assignmentRecords`: it is blank, and no plan stands behind it. */
export const IS_DISCARDED = sql<boolean>`status = 'planned' and missed = 0 and not exists (
  select 1 from assignments
  where assignments."orgId" = "assignmentRecords"."orgId" and assignments.id = "assignmentId")`;

/** A record's row, with its JSON read. */
export interface VisitRecord extends Omit<AssignmentRecordRow, 'flags' | 'payload'> {
  flags: Flag[];
  payload: StoredRecord;
}

/** All that is stored under an assignment's id: the office's plan, and each carer's record. */
export interface Visit {
  id: string;
  plan: AssignmentWithClient | undefined;
  records: VisitRecord[];
}

/** One for each id, in their order, also where nothing is stored. */
export async function loadVisits(db: Queries, orgId: string, ids: string[]): Promise<Visit[]> {
  const plans = byId(
    await inBatches(ids, (batch) =>
      selectAssignments(db, orgId).where('assignments.id', 'in', batch).execute(),
    ),
  );
  const visits = byId(ids.map((id): Visit => ({ id, plan: plans.get(id), records: [] })));
  for (const row of await rowsWith(db, orgId, 'assignmentRecords', 'assignmentId', ids)) {
    const flags = JSON.parse(row.flags) as Flag[];
    const payload = JSON.parse(row.payload) as StoredRecord;
    visits.get(row.assignmentId)?.records.push({ ...row, flags, payload });
  }
  return [...visits.values()];
}

export function recordBy(
  { records }: Visit,
  employeeId: string | undefined,
): VisitRecord | undefined {
  return records.find((record) => record.employeeId === employeeId);
}

export function putRecord(visit: Visit, record: VisitRecord): void {
  const others = visit.records.filter(({ employeeId }) => employeeId !== record.employeeId);
  visit.records = [...others, record];
}

/** False for an undone start, a discarded visit, and a missed one that was planned anew. */
export function stillCounts({ status, missed }: VisitRecord): boolean {
  return status !== 'planned' || !!missed;
}

type Given = Pick<
  VisitRecord,
  'orgId' | 'assignmentId' | 'employeeId' | 'billable' | 'receivedAt' | 'payload'
>;

/** A record with the columns that follow from its payload, not yet flagged. */
export function toVisitRecord(
  given: Given,
  timeZone: string,
  dayIfBlank: Day | undefined,
): VisitRecord {
  const { payload, receivedAt } = given;
  const { planned, timeEntries } = payload;
  const calendar = (time: string): Day => dayOf(time, timeZone);
  // A visit from 1970 would be on no month's bill, and one that lasts until today overlap all others.
  const isMisdated = hasWrongDate(timeEntries, toMillis(receivedAt), planned?.start);
  const billingDay = isMisdated ? undefined : billingDayOf(payload, calendar);
  const day = billingDay ?? planned?.date ?? dayIfBlank ?? calendar(receivedAt);
  const stretches = isMisdated ? [] : timeEntries;
  const days = stretches.map(({ start }) => calendar(start));
  return {
    ...given,
    day,
    lastDay: days.sort().at(-1) ?? day,
    tourDay: planned && planned.date < day && dayPlus(planned.date, 1) === day ? planned.date : day,
    start: firstStart(stretches) ?? null,
    end: lastEnd(stretches) ?? null,
    clientId: payload.client?.id ?? null,
    status: payload.status,
    missed: 0,
    flags: [],
    flaggedAt: receivedAt,
  };
}
