import {
  signedContent,
  type AssignmentRecord,
  type Instant,
  type ServiceCatalogItem,
} from '@social-care-shift/core';
import type { Queries } from '../../db/tables';
import { sha256 } from '../../hashing';
import type { Flag } from '../../outbox/flags';
import { catalogueByCode } from '../catalogueByCode';

/** One carer's record of an assignment, with all that its printed sheet shows. */
export interface Sheet {
  assignmentId: string;
  plannedStart: Instant;
  plannedEnd: Instant;
  clientId: string;
  clientName: string;
  addressText: string;
  carerName: string;
  personnelNo: string;
  billable: boolean;
  flags: Flag[];
  record: AssignmentRecord;
  /** Whether what is stored still has the hash that was signed. */
  verifies: boolean;
  catalogue: Map<string, ServiceCatalogItem>;
}

/** The billable one comes first. An undone start has none. */
export async function sheetsOf(query: Queries, orgId: string, id: string): Promise<Sheet[]> {
  const rows = await query
    .selectFrom('assignmentRecords as records')
    .innerJoin('assignments', (join) =>
      join.on('assignments.orgId', '=', orgId).onRef('assignments.id', '=', 'assignmentId'),
    )
    .innerJoin('clients', (join) =>
      join.on('clients.orgId', '=', orgId).onRef('clients.id', '=', 'clientId'),
    )
    .innerJoin('employees', (join) =>
      join.on('employees.orgId', '=', orgId).onRef('employees.id', '=', 'employeeId'),
    )
    .select(['assignmentId', 'plannedStart', 'plannedEnd', 'billable', 'flags', 'payload'])
    .select(['clientId', 'clients.displayName as clientName', 'addressText'])
    .select(['employees.displayName as carerName', 'personnelNo'])
    .where('records.orgId', '=', orgId)
    .where('assignmentId', '=', id)
    .where('records.status', '!=', 'planned')
    .orderBy('billable', 'desc')
    .orderBy('employeeId')
    .execute();
  const catalogue = await catalogueByCode(query, orgId);
  return rows.map(({ payload, flags, billable, ...row }) => {
    const record = JSON.parse(payload) as AssignmentRecord;
    return {
      ...row,
      record,
      catalogue,
      billable: billable === 1,
      flags: JSON.parse(flags) as Flag[],
      verifies: record.signature?.contentHash === sha256(signedContent(id, record)),
    };
  });
}
