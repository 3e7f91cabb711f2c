import { byStart, hasOverlap, workDayOf, type Day, type TimeEntry } from '@social-care-shift/core';
import { dayOf, dayPlus } from '../../days';
import type { Flag } from '../../outbox/flags';
import { visitsWhere, type RecordedVisit } from '../visits';
import {
  carersOf,
  END_OF_TIME,
  pagesOf,
  perCarer,
  type DatedTable,
  type Page,
  type Scope,
} from './pages';
import { entriesOn, lastArrival, stretchesOf, visitsOn, type Entry } from './recorded';

// Rows are stored under their calendar day. Their work day is found here, when they are read,
// because it depends on a shift that can arrive after them.

type Shift = Pick<TimeEntry, 'employeeId' | 'start' | 'end'>;

export interface WorkDay {
  page: Page;
  /** All that belongs to this work day, in the order in which each carer began it. */
  entries: Entry[];
  /** The visits that are billed under this day. */
  visits: RecordedVisit[];
}

/** Also yields the days on which only `furtherTables` have rows. */
export async function* workDaysOf(
  scope: Scope,
  furtherTables: DatedTable[] = [],
): AsyncGenerator<WorkDay> {
  const { timeZone } = scope.organisation;
  const nightShifts = new Map<string, Shift[]>();
  for (const { id } of await carersOf(scope))
    nightShifts.set(id, await shiftsPastMidnight(scope, id));
  const resumed = await stretchesPastMidnight(scope);
  const tables: DatedTable[] = ['timeEntries', 'assignmentRecords', ...furtherTables];
  const resumedDays = resumed.map(({ start }) => dayOf(start, timeZone));

  for await (const page of pagesOf(scope, tables, resumedDays)) {
    const visits = await visitsOn(page);
    const ofTheDay = await entriesOn(page);
    const nearby = [
      ...ofTheDay,
      ...visits.flatMap(stretchesOf),
      ...resumed.filter(({ day }) => day < page.day),
      ...(await restOfTheShifts(page, ofTheDay.filter(holdsEntries))),
    ];
    const entries = perCarer(page, nearby.sort(byStart), (own, carer) => {
      const shifts = [...own.filter(holdsEntries), ...(nightShifts.get(carer.id) ?? [])];
      return withOverlaps(own.filter((entry) => workDayIn(timeZone, entry, shifts) === page.day));
    });
    yield { page, entries, visits };
  }
}

/** A visit with a wrong date stays under its planned day, so that the month's export has it. */
function workDayIn(timeZone: string, entry: Entry, shifts: Shift[]): Day {
  if (entry.kind === 'assignment' && entry.flags.includes('wrong_date')) return entry.day;
  return workDayOf(entry, shifts, (time) => dayOf(time, timeZone));
}

/** A shift that runs from 1970 until today would take in all of its carer's work. */
function holdsEntries({ kind, end, flags }: Pick<Entry, 'kind' | 'end' | 'flags'>): boolean {
  const isBoundless = flags.includes('wrong_date') && (!end || flags.includes('overlong'));
  return kind === 'shift' && !isBoundless;
}

/** Two shifts or two breaks overlap only if they came from two phones, or from a wrong clock. */
function withOverlaps(entries: Entry[]): Entry[] {
  return entries.map((entry) => {
    if (entry.kind !== 'shift' && entry.kind !== 'break') return entry;
    const rivals = entries.filter(
      (other) => other !== entry && other.kind === entry.kind && hasOverlap([entry, other]),
    );
    if (rivals.length === 0) return entry;
    return { ...entry, flags: [...entry.flags, 'overlap'], receivedAt: lastArrival(entry, rivals) };
  });
}

/** What is stored under the later days into which these shifts reach. */
async function restOfTheShifts(page: Page, shifts: Shift[]): Promise<Entry[]> {
  const found: Entry[][] = [];
  for (const carer of page.carers) {
    const lastDay = shifts
      .filter(({ employeeId }) => employeeId === carer.id)
      .map(({ end }) => (end ? dayOf(end, page.organisation.timeZone) : END_OF_TIME))
      .sort()
      .pop();
    if (!lastDay || lastDay <= page.day) continue;
    const later = { ...page, day: dayPlus(page.day, 1), lastDay, carers: [carer] };
    found.push(await entriesOn(later), (await visitsOn(later)).flatMap(stretchesOf));
  }
  return found.flat();
}

/** A carer's shifts that are open or end on a later day than they began. */
async function shiftsPastMidnight(scope: Scope, employeeId: string): Promise<Shift[]> {
  const { query, organisation, from, to = END_OF_TIME } = scope;
  const rows = await query
    .selectFrom('timeEntries')
    .select(['employeeId', 'day', 'kind', 'start', 'end', 'flags'])
    .where((eb) => eb.and({ orgId: organisation.id, employeeId, kind: 'shift' }))
    .where('day', '<=', to)
    .where((eb) => eb('end', 'is', null).or('end', '>=', from ? dayPlus(from, -1) : ''))
    .execute();
  return rows
    .filter(({ day, end }) => !end || dayOf(end, organisation.timeZone) !== day)
    .map((row) => ({ ...row, end: row.end ?? undefined, flags: JSON.parse(row.flags) as Flag[] }))
    .filter(holdsEntries);
}

/** The stretches of the few visits that were resumed on a later day than they began. */
async function stretchesPastMidnight(scope: Scope): Promise<Entry[]> {
  const { query, organisation, from = '', to = END_OF_TIME } = scope;
  const visits = await visitsWhere(query, (eb) =>
    eb('orgId', '=', organisation.id).and('lastDay', '>', eb.ref('day')).and('lastDay', '>=', from),
  );
  return visits.filter(({ day }) => day <= to).flatMap(stretchesOf);
}
