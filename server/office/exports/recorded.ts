import { byStart, type Day, type Instant, type TimeEntry } from '@social-care-shift/core';
import type { Flag } from '../../outbox/flags';
import { visitsWhere, type RecordedVisit } from '../visits';
import { onPage, type Page } from './pages';

/** A shift, break, activity or stretch of a visit, with what the gateway knows about it. */
export interface Entry extends TimeEntry {
  /** The day that it is stored under. */
  day: Day;
  flags: Flag[];
  receivedAt: Instant;
  /** The name of a visit's client. */
  client?: string;
}

export function visitsOn(page: Page): Promise<RecordedVisit[]> {
  return visitsWhere(page.query, onPage(page, 'assignmentRecords'));
}

/** The page's shifts, breaks and activities, in the order in which they began. */
export async function entriesOn(page: Page): Promise<Entry[]> {
  const rows = await page.query
    .selectFrom('timeEntries')
    .select(['entry', 'flags', 'day', 'receivedAt'])
    .where(onPage(page, 'timeEntries'))
    .execute();
  return rows
    .map(({ entry, flags, ...row }) => ({
      ...(JSON.parse(entry) as TimeEntry),
      ...row,
      flags: JSON.parse(flags) as Flag[],
    }))
    .sort(byStart);
}

export function stretchesOf({
  record,
  assignmentId,
  day,
  flags,
  receivedAt,
}: RecordedVisit): Entry[] {
  const ofVisit = { assignmentId, day, flags, receivedAt, client: record.client?.displayName };
  return record.timeEntries.map((stretch) => ({ note: record.note, ...stretch, ...ofVisit }));
}

/** Whichever of them arrived last may have caused a finding. */
export function lastArrival(entry: Entry, others: Entry[]): Instant {
  return others.reduce(
    (last, { receivedAt }) => (receivedAt > last ? receivedAt : last),
    entry.receivedAt,
  );
}
