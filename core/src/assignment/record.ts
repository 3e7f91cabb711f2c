import { compareText } from '../time/instant';
import type { AssignmentRecord, Instant, TimeEntry } from '../wire';

export const BLANK_RECORD: AssignmentRecord = { status: 'planned', timeEntries: [], services: [] };

/** Nothing is recorded, or all of it was taken back. */
export function isBlank({ status, missed }: AssignmentRecord): boolean {
  return status === 'planned' && !missed;
}

/** Started, and not yet signed. */
export function isUnfinished(record: Pick<AssignmentRecord, 'status'>): boolean {
  return record.status !== 'planned' && record.status !== 'signed';
}

export function firstStart(stretches: readonly TimeEntry[]): Instant | undefined {
  return stretches.map((stretch) => stretch.start).sort(compareText)[0];
}

export function lastEnd(stretches: readonly TimeEntry[]): Instant | undefined {
  return stretches
    .flatMap((stretch) => stretch.end ?? [])
    .sort(compareText)
    .pop();
}

/** The one place where `actualStart` and `actualEnd` follow from the stretches. */
export function withStretches(
  record: AssignmentRecord,
  status: AssignmentRecord['status'],
  timeEntries: TimeEntry[],
): AssignmentRecord {
  const actualEnd = status === 'ended' ? lastEnd(timeEntries) : undefined;
  return { ...record, status, timeEntries, actualStart: firstStart(timeEntries), actualEnd };
}

export function withoutStrokes<Kept extends AssignmentRecord>(record: Kept): Kept {
  return record.signature
    ? { ...record, signature: { ...record.signature, strokesSvg: undefined } }
    : record;
}
