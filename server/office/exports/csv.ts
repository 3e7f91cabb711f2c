import type { Instant } from '@social-care-shift/core';
import { stringify, type Options } from 'csv-stringify/sync';
import moment from 'moment-timezone';
import { pagesOf, type DatedTable, type Page, type Scope } from './pages';

export type Cell = string | number | boolean | null | undefined;
export type Row<Columns extends readonly string[]> = Record<Columns[number], Cell>;

export interface Export {
  columns: readonly string[];
  /** The tables whose days it has rows for. */
  tables: DatedTable[];
  rowsOf: (page: Page) => Promise<Record<string, Cell>[]>;
}

const GERMAN_EXCEL: Options = {
  delimiter: ';',
  record_delimiter: 'windows',
  // Unless told, only the record delimiter as a whole would be quoted.
  quoted_match: /[\r\n]/,
  escape_formulas: true,
  cast: {
    number: (value) => String(value).replace('.', ','),
    boolean: (value) => (value ? 'yes' : 'no'),
  },
};

export async function* csvOf(table: Export, scope: Scope): AsyncGenerator<string> {
  const { columns, tables, rowsOf } = table;
  yield stringify([[...columns]], { ...GERMAN_EXCEL, bom: true });
  for await (const page of pagesOf(scope, tables)) {
    const rows = await rowsOf(page);
    if (rows.length > 0) yield stringify(rows, { ...GERMAN_EXCEL, columns });
  }
}

export function localTime(page: Page, instant: Instant | null | undefined): string | undefined {
  if (!instant) return undefined;
  return moment.tz(new Date(instant), page.organisation.timeZone).format('YYYY-MM-DD HH:mm');
}

export function listed(flags: string[]): string {
  return [...new Set(flags)].join(' ');
}
