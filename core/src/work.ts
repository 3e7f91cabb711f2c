import { BLANK_RECORD } from './assignment/record';
import type { ActivityType } from './vocabulary';
import type { AssignmentRecord, Correction, Origin, TaskPayload, TimeEntry } from './wire';

/** What one carer has recorded. Rules keep the identity of every part that they leave unchanged. */
export interface Work {
  records: Record<string, AssignmentRecord>;
  /** Shifts, breaks and activities. An assignment's stretches are in its record. */
  entries: Record<string, TimeEntry>;
  doneTasks?: Record<string, Omit<TaskPayload, keyof Origin>>;
  corrections?: Record<string, Correction>;
  /** The activity that a break interrupted, on offer to be resumed. */
  pausedActivity?: ActivityType;
}

export const NO_WORK: Work = { records: {}, entries: {} };

/** The circumstances of a tap. */
export interface Stamp {
  now: number;
  employeeId: string;
  deviceTz: string;
  newId: () => string;
}

export type ViolationCode =
  | 'not_started'
  | 'not_ended'
  | 'changed_meanwhile'
  | 'read_only'
  | 'no_service'
  | 'has_services'
  | 'quantity_not_positive'
  | 'quantity_not_whole'
  | 'quantity_above_max'
  | 'too_many_services'
  | 'too_many_pauses'
  | 'text_too_long'
  | 'missing_signer'
  | 'missing_strokes'
  | 'no_open_shift'
  | 'no_such_time'
  | 'edit_out_of_range'
  | 'empty_correction'
  | 'impossible_times';

export interface Violation {
  violation: ViolationCode;
}

/** Something a carer does. Repeating it, as a double tap would, changes nothing further. */
export type Rule = (work: Work, stamp: Stamp) => Work | Violation;

export function isViolation(outcome: object): outcome is Violation {
  return 'violation' in outcome;
}

/** Looks up by an id of the back office's choosing, which may well be "constructor". */
export function lookUp<Value>(table: Record<string, Value>, id: string): Value | undefined {
  return Object.hasOwn(table, id) ? table[id] : undefined;
}

export function recordOf(work: Work, assignmentId: string): AssignmentRecord {
  return lookUp(work.records, assignmentId) ?? BLANK_RECORD;
}

export function withRecord(work: Work, assignmentId: string, record: AssignmentRecord): Work {
  return { ...work, records: { ...work.records, [assignmentId]: record } };
}

export function withEntry(work: Work, entry: TimeEntry): Work {
  return { ...work, entries: { ...work.entries, [entry.id]: entry } };
}

export function entriesOfKind(work: Work, kind: TimeEntry['kind']): TimeEntry[] {
  return kind === 'assignment'
    ? Object.values(work.records).flatMap((record) => record.timeEntries)
    : Object.values(work.entries).filter((entry) => entry.kind === kind);
}

export function runningEntry(work: Work, kind: TimeEntry['kind']): TimeEntry | undefined {
  return entriesOfKind(work, kind).find((entry) => entry.end === undefined);
}

export function runningAssignmentId(work: Work): string | undefined {
  return Object.keys(work.records).find((id) => work.records[id]?.status === 'in_progress');
}

export type WorkStatus = 'off' | 'working' | 'on_break';

export function workStatus(work: Work): WorkStatus {
  if (runningEntry(work, 'break')) return 'on_break';
  return runningEntry(work, 'shift') ? 'working' : 'off';
}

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
