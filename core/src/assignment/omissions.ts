import type { AssignmentRecord } from '../wire';
import { changeUnsigned, type Rule } from '../work';

export type Omission = NonNullable<AssignmentRecord['omitted']>[number];
export type OmissionReason = NonNullable<Omission['reason']>;

/**
 * The one place where `omitted` follows from the services. Reasons already given stay, also while
 * the visit is resumed.
 */
export function withOmissions<Kept extends AssignmentRecord>(record: Kept): Kept {
  const hasEnded = record.status === 'ended' || record.status === 'signed';
  const open = new Set(record.planned?.services.map(({ code }) => code));
  for (const { code } of record.services) open.delete(code);
  const omitted = [...open]
    .map((code) => record.omitted?.find((omission) => omission.code === code) ?? { code })
    .filter(({ reason }) => hasEnded || reason);
  return { ...record, omitted: omitted.length > 0 ? omitted : undefined };
}

/** Says why a planned service was left out. Without a reason, it takes the given one back. */
export function explainOmission(assignmentId: string, code: string, reason?: OmissionReason): Rule {
  return changeUnsigned(assignmentId, (record) => {
    const given = record.omitted?.find((omission) => omission.code === code);
    if (!given || given.reason === reason) return record;
    const omitted = record.omitted?.map((other) => (other === given ? { code, reason } : other));
    return { ...record, omitted };
  });
}
