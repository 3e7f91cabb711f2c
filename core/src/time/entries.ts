import type { TimeEntry } from '../wire';
import { entriesOfKind, type Stamp, type Work } from '../work';
import { compareText, HOUR, SECOND, toInstant, toMillis } from './instant';
import type { Period } from './minutes';

/** An entry that ends further ahead than this was stamped by a wrong clock, and pushes nothing. */
const FURTHEST_PUSH = 2 * HOUR;

export const SHORTEST_ENTRY = SECOND;

type Subject = Pick<TimeEntry, 'kind' | 'activityType' | 'assignmentId'>;

/** Starts now, or right after the entry of its kind that "now" falls into. */
export function beginEntry(work: Work, stamp: Stamp, subject: Subject): TimeEntry {
  const now = toInstant(stamp.now);
  const horizon = toInstant(stamp.now + FURTHEST_PUSH);
  let start = now;
  for (const other of entriesOfKind(work, subject.kind).sort(byStart)) {
    if (other.end && other.end <= horizon && startsWithin({ start }, other)) start = other.end;
  }
  const { employeeId, deviceTz } = stamp;
  const entry = { id: stamp.newId(), employeeId, ...subject, start, deviceTz };
  return start === now ? entry : adjusted(entry);
}

/** Never fails: what a wrong clock made of the entry is flagged for the office instead. */
export function closeEntry(work: Work, entry: TimeEntry, now: number): TimeEntry {
  const end = Math.max(now, toMillis(entry.start) + SHORTEST_ENTRY);
  const closed = { ...entry, end: toInstant(end) };
  const collides = entriesOfKind(work, entry.kind).some(
    (other) =>
      other.id !== entry.id &&
      other.start < closed.end &&
      closed.start < (other.end ?? toInstant(now)),
  );
  return end !== now || collides ? adjusted(closed) : closed;
}

export function adjusted(entry: TimeEntry): TimeEntry {
  return { ...entry, clockAdjusted: true };
}

export function startsWithin(period: Period, outer: Period): boolean {
  return period.start >= outer.start && (outer.end === undefined || period.start < outer.end);
}

export function liesWithin(inner: Period, outer: Period): boolean {
  return startsWithin(inner, outer) && (!outer.end || (!!inner.end && inner.end <= outer.end));
}

export function byStart(a: Period, b: Period): number {
  return compareText(a.start, b.start);
}
