import {
  byStart,
  compareText,
  type AssignmentPayload,
  type AssignmentRecord,
  type TimeEntry,
} from '@social-care-shift/core';
import type { TimeEntryRow } from '../../db/tables';
import type { Flag } from '../../outbox/flags';
import { onPage, type Page } from './pages';

export interface Visit extends AssignmentRecord {
  assignmentId: string;
  employeeId: string;
  clientId: string;
  clientName: string;
  billable: boolean;
  flags: Flag[];
}

export interface FlaggedEntry extends TimeEntry {
  flags: Flag[];
}

/** The page's assignment records, in the order in which they began. */
export async function visitsOn(page: Page): Promise<Visit[]> {
  const rows = await page.query
    .selectFrom('assignmentRecords')
    .innerJoin('assignments', (join) =>
      join
        .onRef('assignments.orgId', '=', 'assignmentRecords.orgId')
        .onRef('assignments.id', '=', 'assignmentId'),
    )
    .innerJoin('clients', (join) =>
      join
        .onRef('clients.orgId', '=', 'assignments.orgId')
        .onRef('clients.id', '=', 'assignments.clientId'),
    )
    .select(['assignmentId', 'employeeId', 'assignments.clientId', 'displayName as clientName'])
    .select(['billable', 'flags', 'payload'])
    .where(onPage(page, 'assignmentRecords'))
    .execute();
  return rows
    .map(({ payload, flags, billable, ...row }) => ({
      ...(JSON.parse(payload) as AssignmentPayload),
      ...row,
      billable: billable === 1,
      flags: JSON.parse(flags) as Flag[],
    }))
    .sort((a, b) => compareText(a.actualStart ?? '', b.actualStart ?? ''));
}

/** The page's shifts, breaks and activities, in the order in which they began. */
export async function entriesOn(page: Page): Promise<FlaggedEntry[]> {
  const rows = await page.query
    .selectFrom('timeEntries')
    .select(['entry', 'flags'])
    .where(onPage(page, 'timeEntries'))
    .execute();
  return rows.map(toEntry).sort(byStart);
}

export function toEntry({ entry, flags }: Pick<TimeEntryRow, 'entry' | 'flags'>): FlaggedEntry {
  return { ...(JSON.parse(entry) as TimeEntry), flags: JSON.parse(flags) as Flag[] };
}
