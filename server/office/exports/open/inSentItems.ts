import type {
  CorrectionPayload,
  StoredRecord,
  TaskPayload,
  TimeEntryPayload,
} from '@social-care-shift/core';
import { sql } from 'kysely';
import { byId } from '../../../db/batches';
import type { ConflictRow } from '../../../db/tables';
import { IS_DISCARDED, loadVisits, recordBy, type Visit } from '../../../records/visit';
import { visitsWhere } from '../../visits';
import { onPage, type Page } from '../pages';
import { joined, spanOf, type Finding } from './finding';

// What carers sent that changed no record, and that only the office can act on.

type Description = Pick<Finding, 'detail' | 'assignment' | 'client'>;

/** A visit that has not arrived yet, or was purged, has no record, so its correction is listed. */
const IS_STILL_WANTED = sql<boolean>`not exists (
  select 1 from "assignmentRecords"
  where "orgId" = corrections."orgId" and "assignmentId" = corrections."targetId"
    and "employeeId" = corrections."employeeId" and ${IS_DISCARDED})`;

export async function corrections(page: Page): Promise<Finding[]> {
  const rows = await page.query
    .selectFrom('corrections')
    .select(['employeeId', 'receivedAt as raisedAt', 'payload'])
    .where(onPage(page, 'corrections'))
    .where(IS_STILL_WANTED)
    .orderBy('receivedAt')
    .execute();
  const findings: Finding[] = [];
  for (const { payload, ...row } of rows) {
    const correction = JSON.parse(payload) as CorrectionPayload;
    const target = await targetOf(page, row.employeeId, correction);
    const detail = `${correction.kind} ${target.detail}: ${requestOf(page, correction)}`;
    findings.push({ ...row, ...target, reason: 'correction', detail });
  }
  return findings;
}

function requestOf(page: Page, correction: CorrectionPayload): string {
  const span = spanOf(page, correction);
  return joined(': ', span && `really ${span}`, correction.note);
}

/** The visit or entry to be corrected, as it is recorded. */
async function targetOf(
  page: Page,
  employeeId: string,
  { kind, targetId }: CorrectionPayload,
): Promise<Description> {
  const own = { orgId: page.organisation.id, employeeId };
  const recorded = (start?: string, end?: string): string =>
    spanOf(page, { start, end }) || 'not recorded';
  if (!targetId) return { detail: recorded() };
  if (kind === 'assignment') {
    const [visit] = await visitsWhere(page.query, (eb) =>
      eb.and({ ...own, assignmentId: targetId }),
    );
    const { client, actualStart, actualEnd } = visit?.record ?? {};
    const detail = recorded(actualStart, actualEnd);
    return { assignment: targetId, client: client?.displayName, detail };
  }
  const entry = await page.query
    .selectFrom('timeEntries')
    .select(['start', 'end'])
    .where((eb) => eb.and({ ...own, id: targetId }))
    .executeTakeFirst();
  return { detail: recorded(entry?.start, entry?.end ?? undefined) };
}

export async function conflicts(page: Page): Promise<Finding[]> {
  const rows = await page.query
    .selectFrom('conflicts')
    .selectAll()
    .where(onPage(page, 'conflicts'))
    .where('held', '=', 0)
    .orderBy('receivedAt')
    .execute();
  return rows.map((row) => {
    const lost = lostStateOf(page, row);
    const detail = `another phone has ${lost.detail}`;
    return {
      ...lost,
      employeeId: row.employeeId,
      reason: 'conflict',
      detail,
      raisedAt: row.receivedAt,
    };
  });
}

function lostStateOf(page: Page, { entity, entityId, payload }: ConflictRow): Description {
  switch (entity) {
    case 'assignment': {
      const record = JSON.parse(payload) as StoredRecord;
      const detail = joined(
        ', ',
        record.missed?.reason ?? record.status,
        spanOf(page, { start: record.actualStart, end: record.actualEnd }),
        ...record.services.map(({ code, label = code, quantity }) => `${label} = ${quantity}`),
        record.note,
      );
      return { assignment: entityId, client: record.client?.displayName, detail };
    }
    case 'timeEntry': {
      const { entry } = JSON.parse(payload) as TimeEntryPayload;
      return { detail: joined(', ', `${entry.kind} ${spanOf(page, entry)}`, entry.note) };
    }
    case 'task': {
      const { comment } = JSON.parse(payload) as TaskPayload;
      return { detail: joined(', ', `task ${entityId} done`, comment) };
    }
    case 'correction':
      return { detail: requestOf(page, JSON.parse(payload) as CorrectionPayload) };
  }
}

export async function refusals(page: Page): Promise<Finding[]> {
  const rows = await page.query
    .selectFrom('refusals')
    .selectAll()
    .where(onPage(page, 'refusals'))
    .orderBy('receivedAt')
    .execute();
  const visitIds = new Set(rows.map(({ assignmentId }) => assignmentId));
  const visits = byId(await loadVisits(page.query, page.organisation.id, [...visitIds]));
  return rows.map(({ employeeId, assignmentId, clientName, code, message, receivedAt }) => ({
    employeeId,
    reason: 'refused',
    assignment: assignmentId || undefined,
    client: clientName || storedClientName(visits.get(assignmentId), employeeId),
    detail: `${code}: ${message}`,
    raisedAt: receivedAt,
  }));
}

function storedClientName(visit: Visit | undefined, employeeId: string): string | undefined {
  return visit && (recordBy(visit, employeeId)?.payload.client ?? visit.plan)?.displayName;
}
