import {
  entriesOfKind,
  HOUR,
  MINUTE,
  toInstant,
  toMillis,
  wholeMinutes,
  workDayOf,
  type AssignmentRecord,
  type Correction,
  type Day,
  type Instant,
  type Period,
  type TimeEntry,
  type Work,
} from '@social-care-shift/core';
import { dayOf, startOfDay } from '../../utils/calendar';

/** What a correction is about, with the times that its sheet opens on. */
export interface Subject extends Pick<Correction, 'kind' | 'targetId' | 'date'>, Period {
  /** For a break that was never recorded, the shifts of its work day. */
  shifts?: Period[];
}

export function entrySubject({ id, kind, start, end }: TimeEntry, date: Day): Subject {
  return { kind, targetId: id, date, start, end };
}

/** Undefined for a visit that has not started. */
export function visitSubject(
  id: string,
  record: AssignmentRecord,
  work: Work,
): Subject | undefined {
  const { actualStart: start, actualEnd: end } = record;
  if (!start) return undefined;
  return { kind: 'assignment', targetId: id, date: workDayIn(work, start), start, end };
}

export function workDayIn(work: Work, start: Instant): Day {
  return workDayOf({ start }, entriesOfKind(work, 'shift'), dayOf);
}

/** A shift and a break that the day lacks, the likelier first, each at a likely time. */
export function unrecordedSubjects(
  date: Day,
  entries: TimeEntry[],
  now: number,
): [Subject, Subject] {
  const midnight = toMillis(startOfDay(date));
  const until = (kind: Subject['kind'], likelyEnd: number, length: number): Subject => {
    const end = wholeMinutes(Math.min(likelyEnd, now)) * MINUTE;
    return { kind, date, start: toInstant(Math.max(midnight, end - length)), end: toInstant(end) };
  };
  const shifts = entries
    .filter(({ kind }) => kind === 'shift')
    .map(({ start, end = toInstant(now) }) => ({ start, end }));
  const [worked] = shifts;
  const halfway = worked
    ? (toMillis(worked.start) + toMillis(worked.end)) / 2
    : midnight + 12 * HOUR;
  const shift = until('shift', midnight + 14 * HOUR, 8 * HOUR);
  const rest = { ...until('break', halfway, 30 * MINUTE), shifts };
  return worked ? [rest, shift] : [shift, rest];
}
