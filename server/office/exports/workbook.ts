import type { ReadableStream } from 'node:stream/web';
import type { ColumnDef } from 'hucre';
import { writeXlsxStream } from 'hucre/xlsx';
import type { Scope } from './pages';
import type { Cell, Kind, Table } from './table';

type Value = string | number | Date | null;

const LOOKS: Record<Kind, { width: number; numFmt?: string }> = {
  day: { width: 12, numFmt: 'yyyy-mm-dd' },
  time: { width: 18, numFmt: 'yyyy-mm-dd hh:mm' },
  number: { width: 10 },
  // Formatted as text, so that 0042 keeps its zeros even when somebody edits the cell.
  word: { width: 15, numFmt: '@' },
  name: { width: 28, numFmt: '@' },
  sentence: { width: 80, numFmt: '@' },
};

/** Past Excel's limit of rows, the library goes on in a further sheet. */
export function workbookOf(table: Table, scope: Scope, name: string): AsyncIterable<Uint8Array> {
  const columns = Object.entries(table.columns).map(([header, kind]): ColumnDef => ({
    header,
    width: Math.max(LOOKS[kind].width, header.length + 2),
    style: {
      // Beside the style, the library would merge the two anew for every cell.
      numFmt: LOOKS[kind].numFmt,
      alignment: { horizontal: 'left', vertical: 'top', wrapText: kind === 'sentence' },
    },
  }));
  const options = { name, columns, freezePane: { rows: 1 } };
  return writeXlsxStream(valuesOf(table, scope), options) as ReadableStream<Uint8Array>;
}

async function* valuesOf({ columns, rowsOf }: Table, scope: Scope): AsyncGenerator<Value[]> {
  const kinds = Object.entries(columns);
  for await (const rows of rowsOf(scope)) {
    yield* rows.map((row) => kinds.map(([name, kind]) => valueOf(row[name], kind)));
  }
}

function valueOf(cell: Cell, kind: Kind): Value {
  if (typeof cell === 'number') return cell;
  if (!cell) return null;
  // A workbook knows no time zones, and the library writes a date's time in UTC.
  if (kind === 'day') return new Date(cell);
  if (kind === 'time') return new Date(`${cell.replace(' ', 'T')}Z`);
  // The library leaves these as they are: Excel reads `_x0041_` as "A", and XML forbids the others.
  return cell.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_').replace(/[\uFFFE\uFFFF]/g, '\uFFFD');
}
