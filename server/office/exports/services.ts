import { totalMinutes } from '@social-care-shift/core';
import { signerOf, type RecordedVisit } from '../visits';
import { localTime, pagesOf, perCarer, type Page } from './pages';
import { visitsOn } from './recorded';
import { flagsCell, yesOrNo, type Columns, type Row, type Table } from './table';

const COLUMNS = {
  date: 'day',
  assignment: 'word',
  client_id: 'word',
  client_name: 'name',
  personnel_no: 'word',
  start: 'time',
  end: 'time',
  code: 'word',
  label: 'name',
  quantity: 'number',
  unit: 'word',
  planned: 'word',
  signature_status: 'word',
  signer: 'name',
  edited: 'word',
  flags: 'name',
  note: 'sentence',
  hash: 'sentence',
  minutes: 'number',
  signer_role: 'word',
} satisfies Columns;

/** One row per service of a billable record, under its billing day. */
export const servicesTable: Table = {
  columns: COLUMNS,
  async *rowsOf(scope) {
    for await (const page of pagesOf(scope, ['assignmentRecords'])) {
      const visits = (await visitsOn(page)).filter(({ billable }) => billable);
      yield perCarer(page, visits, (own) => own.flatMap((visit) => serviceRows(page, visit)));
    }
  },
};

function serviceRows(
  page: Page,
  { assignmentId, record, flags }: RecordedVisit,
): Row<typeof COLUMNS>[] {
  const { client, carer, signature, timeEntries } = record;
  const [start, end] = [localTime(page, record.actualStart), localTime(page, record.actualEnd)];
  const minutes = totalMinutes(timeEntries, page.now);
  return record.services.map(({ code, label, quantity, unit, planned }) => ({
    date: page.day,
    assignment: assignmentId,
    client_id: client?.id,
    client_name: client?.displayName,
    personnel_no: carer.personnelNo,
    start,
    end,
    code,
    label,
    quantity,
    unit,
    planned: yesOrNo(planned),
    signature_status: signature?.status,
    signer: signerOf(signature),
    edited: yesOrNo(timeEntries.some(({ edited }) => edited)),
    flags: flagsCell(flags),
    note: record.note,
    hash: signature?.contentHash,
    minutes,
    signer_role: signature?.signerRole,
  }));
}
