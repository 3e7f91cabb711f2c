import { signedContent, type ServiceCatalogItem } from '@social-care-shift/core';
import type { EmployeeRow, Queries } from '../../db/tables';
import { sha256 } from '../../hashing';
import { findAssignment, type OfficeAssignment } from '../assignments';
import { catalogueByCode } from '../catalogueByCode';

/** One carer's record of an assignment, with all that its printed sheet shows. */
export type Sheet = OfficeAssignment['records'][number] & {
  assignment: OfficeAssignment;
  carer: Pick<EmployeeRow, 'displayName' | 'personnelNo'>;
  /** Whether what is stored still has the hash that was signed. */
  verifies: boolean;
  catalogue: Map<string, ServiceCatalogItem>;
};

/** The billable one comes first. An undone start has none. */
export async function sheetsOf(query: Queries, orgId: string, id: string): Promise<Sheet[]> {
  const assignment = await findAssignment(query, orgId, id);
  const catalogue = await catalogueByCode(query, orgId);
  const started = assignment.records.filter(({ payload }) => payload.status !== 'planned');
  const sheets = started.map(async (record) => ({
    ...record,
    assignment,
    catalogue,
    verifies: record.payload.signature?.contentHash === sha256(signedContent(id, record.payload)),
    carer: await query
      .selectFrom('employees')
      .select(['displayName', 'personnelNo'])
      .where('orgId', '=', orgId)
      .where('id', '=', record.employeeId)
      .executeTakeFirstOrThrow(),
  }));
  return Promise.all(sheets);
}
