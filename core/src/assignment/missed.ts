import { withNote } from '../notes';
import { toInstant } from '../time/instant';
import type { AssignmentRecord } from '../wire';
import { isViolation, recordOf, withRecord, type Rule } from '../work';
import { isSameClient, type RecordCopy, type VisitPlan } from './copy';
import { BLANK_RECORD } from './record';

export type MissedReason = NonNullable<AssignmentRecord['missed']>['reason'];

/** The visit did not take place. It is planned again, so a start leaves no time to bill. */
export function markMissed(
  assignmentId: string,
  copy: RecordCopy,
  reason: MissedReason,
  note = '',
): Rule {
  return (work, { now }) => {
    const record = recordOf(work, assignmentId);
    if (record.status === 'signed') return { violation: 'read_only' };
    if (record.services.length > 0) return { violation: 'has_services' };
    const { client, planned } = record.status === 'planned' ? copy : record;
    const missed = { reason, at: toInstant(now) };
    const noted = withNote({ ...BLANK_RECORD, client, planned, missed }, note);
    return isViolation(noted) ? noted : withRecord(work, assignmentId, noted);
  };
}

/**
 * "Did not take place" holds for the client and the start that it was said of, and for any other
 * start that had come by then, which a phone without signal may not have known.
 */
export function isStillMissed(
  { missed, planned, client }: Pick<AssignmentRecord, 'missed' | 'planned' | 'client'>,
  plan: Pick<VisitPlan, 'plannedStart' | 'client'>,
): boolean {
  if (!missed || !client || !isSameClient(client, plan.client)) return false;
  return plan.plannedStart === planned?.start || plan.plannedStart <= missed.at;
}
