import type { AssignmentRecord } from '../wire';
import { isViolation, recordOf, withRecord, type Rule, type Stamp, type Violation } from '../work';

/** A rule that changes one record, which is allowed from Start until signing. */
export function changeUnsigned(
  assignmentId: string,
  change: (record: AssignmentRecord, stamp: Stamp) => AssignmentRecord | Violation,
): Rule {
  return (work, stamp) => {
    const record = recordOf(work, assignmentId);
    if (record.status === 'planned') return { violation: 'not_started' };
    if (record.status === 'signed') return { violation: 'read_only' };
    const changed = change(record, stamp);
    if (isViolation(changed)) return changed;
    return changed === record ? work : withRecord(work, assignmentId, changed);
  };
}
