import type { StoredState } from '@social-care-shift/core';
import type { Carer } from '../auth/sessions';
import { ownRows } from '../db/lookups';
import type { Queries } from '../db/tables';
import { toEntryPayload } from '../records/entry';
import { loadVisits, recordBy } from '../records/visit';
import { toOwnRecord } from './ownView';

/** The carer's own record or time entry, under whichever day it is filed. */
export async function readStoredState(
  db: Queries,
  { orgId, employeeId }: Carer,
  { entity, id }: { entity: 'assignment' | 'timeEntry'; id: string },
): Promise<StoredState> {
  if (entity === 'timeEntry') {
    const [row] = await ownRows(db, orgId, 'timeEntries', 'id', [{ employeeId, id }]);
    return { payload: row ? toEntryPayload(row) : null };
  }
  const [visit] = await loadVisits(db, orgId, [id]);
  const record = visit && recordBy(visit, employeeId);
  return { payload: record ? toOwnRecord(record) : null };
}
