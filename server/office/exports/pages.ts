import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Day } from '@social-care-shift/core';
import { sql, type RawBuilder } from 'kysely';
import type { Organisation } from '../../auth/organisations';
import type { EmployeeRow, Queries } from '../../db/tables';

const EMPLOYEES_PER_PAGE = 20;

export type DatedTable = 'assignments' | 'assignmentRecords' | 'timeEntries' | 'refusals';
export type Carer = Pick<EmployeeRow, 'id' | 'displayName' | 'personnelNo'>;

export interface Scope {
  query: Queries;
  organisation: Organisation;
  now: number;
  from?: Day;
  to?: Day;
}

/** One day of a few carers: what an export holds in memory, and reads without a pause. */
export interface Page extends Scope {
  day: Day;
  carers: Carer[];
}

/** Walks the key (day, employee), which the tables are indexed by, and skips days without data. */
export async function* pagesOf(scope: Scope, tables: DatedTable[]): AsyncGenerator<Page> {
  const everybody = await scope.query
    .selectFrom('employees')
    .select(['id', 'displayName', 'personnelNo'])
    .where('orgId', '=', scope.organisation.id)
    .orderBy('id')
    .execute();
  for (let day = await nextDay(scope, tables); day; day = await nextDay(scope, tables, day)) {
    for (let first = 0; first < everybody.length; first += EMPLOYEES_PER_PAGE) {
      yield { ...scope, day, carers: everybody.slice(first, first + EMPLOYEES_PER_PAGE) };
      // SQLite answers at once, so without this no other request would get its turn.
      await nextTurn();
    }
  }
}

/** The condition for the rows of `table` that belong to the page. */
export function onPage(page: Page, table: DatedTable): RawBuilder<boolean> {
  const employee = table === 'assignments' ? 'ownerEmployeeId' : 'employeeId';
  const column = (name: string): RawBuilder<unknown> => sql.ref(`${table}.${name}`);
  return sql`${column('orgId')} = ${page.organisation.id} and ${column('day')} = ${page.day}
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

async function nextDay(scope: Scope, tables: DatedTable[], after?: Day): Promise<Day | undefined> {
  const { query, organisation, from = '', to = '9999-12-31' } = scope;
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
  return days.sort()[0];
}
