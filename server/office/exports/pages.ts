import type { Day, Instant } from '@social-care-shift/core';
import { sql, type RawBuilder } from 'kysely';
import type { Organisation } from '../../auth/organisations';
import { clockTimeOf } from '../../days';
import type { EmployeeRow, Queries } from '../../db/tables';

/** So few that a page's rows die young. With 20, collecting them costs time and 100 MB more. */
const EMPLOYEES_PER_PAGE = 5;
export const END_OF_TIME: Day = '9999-12-31';

export type DatedTable =
  'assignments' | 'assignmentRecords' | 'timeEntries' | 'refusals' | 'corrections' | 'conflicts';

export interface Carer extends Pick<EmployeeRow, 'id' | 'displayName' | 'personnelNo'> {
  lastContact: Instant | null;
}

/** What an export was asked for. */
export interface Scope {
  query: Queries;
  organisation: Organisation;
  now: number;
  from?: Day;
  to?: Day;
  raisedFrom?: Instant;
}

/** One day of a few carers: what an export holds in memory, and reads without a pause. */
export interface Page extends Scope {
  day: Day;
  /** Makes it a page of several days. */
  lastDay?: Day;
  carers: Carer[];
}

/**
 * Walks the key (day, employee), which the tables are indexed by. It skips the days that neither
 * the tables have rows for nor `furtherDays` names.
 */
export async function* pagesOf(
  scope: Scope,
  tables: DatedTable[],
  furtherDays: Day[] = [],
): AsyncGenerator<Page> {
  const everybody = await carersOf(scope);
  let day = await nextDay(scope, tables, furtherDays);
  while (day) {
    for (let first = 0; first < everybody.length; first += EMPLOYEES_PER_PAGE) {
      yield { ...scope, day, carers: everybody.slice(first, first + EMPLOYEES_PER_PAGE) };
    }
    day = await nextDay(scope, tables, furtherDays, day);
  }
}

/** The condition for the rows of `table` that belong to the page. */
export function onPage(page: Page, table: DatedTable): RawBuilder<boolean> {
  const employee = table === 'assignments' ? 'ownerEmployeeId' : 'employeeId';
  const column = (name: string): RawBuilder<unknown> => sql.ref(`${table}.${name}`);
  const days = page.lastDay ? sql`between ${page.day} and ${page.lastDay}` : sql`= ${page.day}`;
  return sql`${column('orgId')} = ${page.organisation.id} and ${column('day')} ${days}
    and ${column(employee)} in (${sql.join(page.carers.map(({ id }) => id))})`;
}

/** Makes the rows for each of the page's carers in turn, from their items. */
export function perCarer<Item extends { employeeId: string }, Row>(
  page: Page,
  items: Item[],
  toRows: (own: Item[], carer: Carer) => Row[],
): Row[] {
  return page.carers.flatMap((carer) => {
    const own = items.filter(({ employeeId }) => employeeId === carer.id);
    return own.length > 0 ? toRows(own, carer) : [];
  });
}

export function localTime(scope: Scope, instant: Instant | null | undefined): string | undefined {
  return instant ? clockTimeOf(instant, scope.organisation.timeZone) : undefined;
}

export function carersOf({ query, organisation }: Scope): Promise<Carer[]> {
  return query
    .selectFrom('employees')
    .leftJoin('contacts', (join) =>
      join.onRef('contacts.orgId', '=', 'employees.orgId').onRef('employeeId', '=', 'id'),
    )
    .select(['id', 'displayName', 'personnelNo', 'at as lastContact'])
    .where('employees.orgId', '=', organisation.id)
    .orderBy('id')
    .execute();
}

async function nextDay(
  { query, organisation, from = '', to = END_OF_TIME }: Scope,
  tables: DatedTable[],
  furtherDays: Day[],
  after?: Day,
): Promise<Day | undefined> {
  const candidates = tables.map((table) =>
    query
      .selectFrom(table)
      .select('day')
      .where('orgId', '=', organisation.id)
      .where('day', after ? '>' : '>=', after ?? from)
      .where('day', '<=', to)
      .orderBy('day')
      .limit(1)
      .execute(),
  );
  const days = (await Promise.all(candidates)).flat().map(({ day }) => day);
  const further = furtherDays.filter((day) => (after ? day > after : day >= from) && day <= to);
  return [...days, ...further].sort()[0];
}
