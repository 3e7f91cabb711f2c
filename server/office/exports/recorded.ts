import { byStart, type Day, type Instant, type TimeEntry } from '@social-care-shift/core';
import { sql, type RawBuilder } from 'kysely';
import { dayOf } from '../../days';
import type { Flag } from '../../outbox/flags';
import { visitsWhere, type RecordedVisit } from '../visits';
import { END_OF_TIME, onPage, type Page, type Scope } from './pages';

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
export function entriesOn(page: Page): Promise<Entry[]> {
  return entriesWhere(page, onPage(page, 'timeEntries'));
}

/** Those that arrived on the export's days, but that a wrong date puts outside of them. */
export async function misdatedEntries(scope: Scope): Promise<Entry[]> {
  const { organisation, from = '', to = END_OF_TIME } = scope;
  const outside = await entriesWhere(
    scope,
    sql`"orgId" = ${organisation.id} and flags like '%wrong_date%' and day not between ${from} and ${to}`,
  );
  return outside
    .map((entry) => ({ ...entry, day: dayOf(entry.receivedAt, organisation.timeZone) }))
    .filter(({ day }) => from <= day && day <= to);
}

async function entriesWhere({ query }: Scope, condition: RawBuilder<boolean>): Promise<Entry[]> {
  const rows = await query
    .selectFrom('timeEntries')
    .select(['entry', 'flags', 'day', 'receivedAt'])
    .where(condition)
    .execute();
  return rows
    .map(({ entry, flags, day, receivedAt }) => ({
      // Behind the spread, Node 20 would give each row a class of its own, and keep those for long.
      day,
      receivedAt,
      flags: JSON.parse(flags) as Flag[],
      ...(JSON.parse(entry) as TimeEntry),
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
