import { localTime, perCarer, type Carer, type DatedTable, type Page } from '../pages';
import type { Columns, Row, Table } from '../table';
import { workDaysOf } from '../workDays';
import type { Finding } from './finding';
import { conflicts, corrections, refusals } from './inSentItems';
import { inVisit, neverStarted } from './inVisits';
import { inWorkDay } from './inWorkDay';

const COLUMNS = {
  date: 'day',
  reason: 'word',
  assignment: 'word',
  client: 'name',
  personnel_no: 'word',
  detail: 'sentence',
  raised_at: 'time',
  last_contact: 'time',
} satisfies Columns;

const FURTHER_TABLES: DatedTable[] = ['assignments', 'corrections', 'conflicts', 'refusals'];

/** One row per thing that the office must look at. */
export const openTable: Table = {
  columns: COLUMNS,
  async *rowsOf(scope) {
    const { raisedFrom = '' } = scope;
    for await (const { page, visits, entries } of workDaysOf(scope, FURTHER_TABLES)) {
      const findings = [
        ...(await neverStarted(page)),
        ...visits.flatMap((visit) => inVisit(page, visit)),
        ...perCarer(page, entries, (own) => inWorkDay(page, own)),
        ...(await corrections(page)),
        ...(await conflicts(page)),
        ...(await refusals(page)),
      ].filter(({ raisedAt }) => raisedAt >= raisedFrom);
      yield perCarer(page, findings, (own, carer) => own.map((each) => openRow(page, carer, each)));
    }
  },
};

function openRow(page: Page, carer: Carer, finding: Finding): Row<typeof COLUMNS> {
  return {
    date: page.day,
    reason: finding.reason,
    assignment: finding.assignment,
    client: finding.client,
    personnel_no: carer.personnelNo,
    detail: finding.detail,
    raised_at: localTime(page, finding.raisedAt),
    last_contact: localTime(page, carer.lastContact),
  };
}
