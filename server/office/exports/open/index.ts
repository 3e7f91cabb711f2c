import {
  carersOf,
  localTime,
  perCarer,
  type Carer,
  type DatedTable,
  type Page,
  type Scope,
} from '../pages';
import { misdatedEntries } from '../recorded';
import type { Columns, Row, Table } from '../table';
import { workDaysOf } from '../workDays';
import type { Finding } from './finding';
import { conflicts, corrections, refusals } from './inSentItems';
import { inVisit, neverStarted } from './inVisits';
import { inEntry, inWorkDay } from './inWorkDay';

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
    for await (const { page, visits, entries } of workDaysOf(scope, FURTHER_TABLES)) {
      yield openRows(page, [
        ...(await neverStarted(page)),
        ...visits.flatMap((visit) => inVisit(page, visit)),
        ...perCarer(page, entries, (own) => inWorkDay(page, own)),
        ...(await corrections(page)),
        ...(await conflicts(page)),
        ...(await refusals(page)),
      ]);
    }
    yield await misdatedRows(scope);
  },
};

/** A shift dated 1970 would otherwise be on no month's list. */
async function misdatedRows(scope: Scope): Promise<Row<typeof COLUMNS>[]> {
  const carers = await carersOf(scope);
  return (await misdatedEntries(scope)).flatMap((entry) => {
    const page = { ...scope, day: entry.day, carers };
    return openRows(page, inEntry(page, entry));
  });
}

function openRows(page: Page, findings: Finding[]): Row<typeof COLUMNS>[] {
  const { raisedFrom = '' } = page;
  const asked = findings.filter(({ raisedAt }) => raisedAt >= raisedFrom);
  return perCarer(page, asked, (own, carer) => own.map((each) => openRow(page, carer, each)));
}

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
