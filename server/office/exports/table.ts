import type { Scope } from './pages';

/** What a column holds. The three kinds of text differ only in their layout in a workbook. */
export type Kind = 'day' | 'time' | 'number' | 'word' | 'name' | 'sentence';
export type Columns = Record<string, Kind>;

/** Days and times are text, as the organisation's calendar and clock show them. */
export type Cell = string | number | undefined;
export type Row<Of extends Columns> = Record<keyof Of, Cell>;

/** An export, whatever the format of its file. */
export interface Table {
  columns: Columns;
  /** Yields the rows a page at a time. */
  rowsOf: (scope: Scope) => AsyncIterable<Row<Columns>[]>;
}

export function flagsCell(flags: string[]): string {
  return [...new Set(flags)].join(' ');
}

export function yesOrNo(value: boolean | undefined): string {
  return value ? 'yes' : 'no';
}
