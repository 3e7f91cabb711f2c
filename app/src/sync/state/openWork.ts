import { isUnfinished, type DayPlan, type Thing, type Work } from '@social-care-shift/core';

/** The unfinished visits and the running time entries. */
export function openWorkIn({ records, entries }: Work): Thing[] {
  const visits = Object.entries(records).filter(([, record]) => isUnfinished(record));
  const running = Object.values(entries).filter(({ end }) => !end);
  return [
    ...visits.map(([entityId]): Thing => ({ entity: 'assignment', entityId })),
    ...running.map(({ id }): Thing => ({ entity: 'timeEntry', entityId: id })),
  ];
}

/**
 * A day brings all that is still open from before it. So what is open here and in none of the
 * `fetched` days may have been finished on another phone.
 */
export function thingsToLookUp(work: Work, fetched: readonly DayPlan[]): Thing[] {
  const told = fetched.flatMap(({ assignments, unlistedRecords = [], timeEntries }) =>
    [...assignments, ...unlistedRecords, ...timeEntries].map(({ id }) => id),
  );
  return openWorkIn(work).filter(({ entityId }) => !told.includes(entityId));
}
