import {
  EDIT_TOLERANCE,
  entriesOfKind,
  isUnfinished,
  toMillis,
  workDayOf,
  type Day,
  type DayPlan,
  type Instant,
  type Thing,
  type Work,
} from '@social-care-shift/core';
import { dayOf } from '../../utils/calendar';

const MAX_DAYS_TO_LOOK_UP = 4;

interface OpenThing extends Thing {
  start: Instant;
  /** The day of its tour, or its work day. */
  day: Day;
}

/** The unfinished visits and the running time entries. */
export function openWorkIn(work: Work): OpenThing[] {
  const shifts = entriesOfKind(work, 'shift');
  const visits = Object.entries(work.records).flatMap(([entityId, record]): OpenThing | [] => {
    const { actualStart: start, planned } = record;
    if (!start || !isUnfinished(record)) return [];
    return { entity: 'assignment', entityId, start, day: planned?.date ?? dayOf(start) };
  });
  const entries = Object.values(work.entries).flatMap(({ id, start, end }): OpenThing | [] =>
    end
      ? []
      : { entity: 'timeEntry', entityId: id, start, day: workDayOf({ start }, shifts, dayOf) },
  );
  return [...visits, ...entries];
}

/**
 * A day brings all that is still open from before it. So what is open here and in none of the
 * `fetched` days was finished on another phone, and only its own day tells how.
 */
export function daysToLookUp(work: Work, fetched: readonly DayPlan[]): Day[] {
  const told = fetched.flatMap(({ assignments, unlistedRecords = [], timeEntries }) =>
    [...assignments, ...unlistedRecords, ...timeEntries].map(({ id }) => id),
  );
  const days = openWorkIn(work)
    .filter(({ entityId }) => !told.includes(entityId))
    .flatMap(({ day, start }) => [day, ...daysAfterEdit(start)])
    .filter((day) => !fetched.some(({ date }) => date === day));
  return [...new Set(days)].sort().slice(-MAX_DAYS_TO_LOOK_UP);
}

/** The other phone may have moved the start across midnight. */
function daysAfterEdit(start: Instant): Day[] {
  return [-EDIT_TOLERANCE, EDIT_TOLERANCE].map((edit) => dayOf(toMillis(start) + edit));
}
