import { isUnfinished, toInstant } from '@social-care-shift/core';
import { listed, localTime, type Export, type Row } from './csv';
import { onPage, perCarer, type Page } from './pages';
import { entriesOn, visitsOn } from './recorded';

const COLUMNS = ['date', 'reason', 'assignment', 'client', 'personnel_no', 'detail'] as const;

interface Finding {
  employeeId: string;
  reason: 'never_started' | 'unsigned' | 'shift_open' | 'refused' | 'flagged';
  assignment?: string;
  client?: string;
  detail: string;
}

/** One row per thing that the office must look at. */
export const openExport: Export = {
  columns: COLUMNS,
  tables: ['assignments', 'assignmentRecords', 'timeEntries', 'refusals'],
  async rowsOf(page) {
    const findings: Finding[] = [];
    for (const find of [neverStarted, inVisits, inEntries, refusals]) {
      findings.push(...(await find(page)));
    }
    return perCarer(page, findings, (own, carer) =>
      own.map(({ reason, assignment, client, detail }): Row<typeof COLUMNS> => {
        const personnel_no = carer.personnelNo;
        return { date: page.day, reason, assignment, client, personnel_no, detail };
      }),
    );
  },
};

async function neverStarted(page: Page): Promise<Finding[]> {
  const rows = await page.query
    .selectFrom('assignments')
    .innerJoin('clients', (join) =>
      join.onRef('clients.orgId', '=', 'assignments.orgId').onRef('clients.id', '=', 'clientId'),
    )
    .select(['ownerEmployeeId as employeeId', 'assignments.id as assignment'])
    .select(['displayName as client', 'plannedStart'])
    .where(onPage(page, 'assignments'))
    .where('status', '=', 'planned')
    .where('cancelled', '=', 0)
    .where('plannedEnd', '<', toInstant(page.now))
    .orderBy('plannedStart')
    .execute();
  return rows.map(({ plannedStart, ...row }) => ({
    ...row,
    reason: 'never_started',
    detail: `planned for ${localTime(page, plannedStart)}`,
  }));
}

async function inVisits(page: Page): Promise<Finding[]> {
  const findings: Finding[] = [];
  for (const visit of await visitsOn(page)) {
    const { employeeId, assignmentId: assignment, clientName: client, status, flags } = visit;
    const about = { employeeId, assignment, client };
    if (isUnfinished(visit)) findings.push({ ...about, reason: 'unsigned', detail: status });
    if (flags.length > 0) findings.push({ ...about, reason: 'flagged', detail: listed(flags) });
  }
  return findings;
}

async function inEntries(page: Page): Promise<Finding[]> {
  const findings: Finding[] = [];
  for (const { employeeId, kind, start, end, flags } of await entriesOn(page)) {
    const entry = `${kind} from ${localTime(page, start)}`;
    if (kind === 'shift' && !end)
      findings.push({ employeeId, reason: 'shift_open', detail: entry });
    if (flags.length > 0) {
      findings.push({ employeeId, reason: 'flagged', detail: `${listed(flags)}: ${entry}` });
    }
  }
  return findings;
}

async function refusals(page: Page): Promise<Finding[]> {
  const rows = await page.query
    .selectFrom('refusals')
    .selectAll()
    .where(onPage(page, 'refusals'))
    .execute();
  return rows.map(({ employeeId, entity, entityId, code, message }) => ({
    employeeId,
    reason: 'refused',
    assignment: entity === 'assignment' ? entityId : undefined,
    detail: `${code}: ${message}`,
  }));
}
