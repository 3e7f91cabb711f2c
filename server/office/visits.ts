import {
  compareText,
  type Day,
  type Instant,
  type Signature,
  type StoredRecord,
} from '@social-care-shift/core';
import type { ExpressionOrFactory, SqlBool } from 'kysely';
import type { Queries, Tables } from '../db/tables';
import type { Flag } from '../outbox/flags';

/** One carer's record of a visit. Exports and printed pages show it without a look at the plan. */
export interface RecordedVisit {
  assignmentId: string;
  employeeId: string;
  /** The billing day. */
  day: Day;
  record: StoredRecord;
  billable: boolean;
  /** It did not take place, and the office has not planned it anew. */
  missed: boolean;
  flags: Flag[];
  receivedAt: Instant;
  flaggedAt: Instant;
}

/** In the order in which they began. `condition` must name the organisation. */
export async function visitsWhere(
  query: Queries,
  condition: ExpressionOrFactory<Tables, 'assignmentRecords', SqlBool>,
): Promise<RecordedVisit[]> {
  const rows = await query
    .selectFrom('assignmentRecords')
    .select(['assignmentId', 'employeeId', 'day', 'payload', 'billable', 'missed', 'flags'])
    .select(['receivedAt', 'flaggedAt'])
    .where(condition)
    .execute();
  return rows
    .map((row) => ({
      assignmentId: row.assignmentId,
      employeeId: row.employeeId,
      day: row.day,
      record: JSON.parse(row.payload) as StoredRecord,
      billable: row.billable === 1,
      missed: row.missed === 1,
      flags: JSON.parse(row.flags) as Flag[],
      receivedAt: row.receivedAt,
      flaggedAt: row.flaggedAt,
    }))
    .sort(
      (a, b) =>
        compareText(a.record.actualStart ?? '', b.record.actualStart ?? '') ||
        compareText(a.assignmentId, b.assignmentId),
    );
}

/** Nobody is named who did not sign. */
export function signerOf(signature: Signature | undefined): string | undefined {
  return signature?.status === 'signed' ? signature.signerName : undefined;
}
