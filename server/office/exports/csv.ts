import { stringify, type Options } from 'csv-stringify/sync';
import type { Scope } from './pages';
import type { Table } from './table';

const GERMAN_EXCEL: Options = {
  delimiter: ';',
  record_delimiter: 'windows',
  // Unless told, only the record delimiter as a whole would be quoted.
  quote_record_delimiter: true,
  escape_formulas: true,
  cast: { number: (value) => String(value).replace('.', ',') },
};

export async function* csvOf({ columns, rowsOf }: Table, scope: Scope): AsyncGenerator<string> {
  const names = Object.keys(columns);
  yield stringify([names], { ...GERMAN_EXCEL, bom: true });
  for await (const rows of rowsOf(scope)) {
    const cells = rows.map((row) => names.map((name) => row[name]));
    if (cells.length > 0) yield stringify(cells, GERMAN_EXCEL);
  }
}
