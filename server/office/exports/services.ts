import type { ServiceCatalogItem } from '@social-care-shift/core';
import { catalogueByCode } from '../catalogueByCode';
import { listed, localTime, type Export, type Row } from './csv';
import { perCarer, type Carer, type Page } from './pages';
import { visitsOn, type Visit } from './recorded';

const COLUMNS = [
  'date',
  'assignment',
  'client_id',
  'client_name',
  'personnel_no',
  'start',
  'end',
  'code',
  'label',
  'quantity',
  'unit',
  'planned',
  'signature_status',
  'signer',
  'edited',
  'flags',
  'note',
  'hash',
] as const;

/** One row per service of a billable record. */
export const servicesExport: Export = {
  columns: COLUMNS,
  tables: ['assignmentRecords'],
  async rowsOf(page) {
    const visits = (await visitsOn(page)).filter(({ billable }) => billable);
    const catalogue = await catalogueByCode(page.query, page.organisation.id);
    return perCarer(page, visits, (own, carer) =>
      own.flatMap((visit) => serviceRows(page, carer, visit, catalogue)),
    );
  },
};

function serviceRows(
  page: Page,
  carer: Carer,
  visit: Visit,
  catalogue: Map<string, ServiceCatalogItem>,
): Row<typeof COLUMNS>[] {
  const ofVisit = {
    date: page.day,
    assignment: visit.assignmentId,
    client_id: visit.clientId,
    client_name: visit.clientName,
    personnel_no: carer.personnelNo,
    start: localTime(page, visit.actualStart),
    end: localTime(page, visit.actualEnd),
    signature_status: visit.signature?.status,
    signer: visit.signature?.signerName,
    edited: visit.timeEntries.some(({ edited }) => edited),
    flags: listed(visit.flags),
    note: visit.note,
    hash: visit.signature?.contentHash,
  };
  return visit.services.map(({ code, quantity, planned }) => {
    const item = catalogue.get(code);
    return { ...ofVisit, code, label: item?.label, quantity, unit: item?.unit, planned };
  });
}
