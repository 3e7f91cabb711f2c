import { toSchedule, type Cells } from './csvAssignments';
import { Columns } from './csvColumns';
import { findSeparator, linesOf, UnreadableLine, type Line } from './csvTable';
import type { Remarks, Row } from './rows';
import { CSV_LISTS, listNamedBy, type CsvList, type List } from './listNames';
import type { CsvFile } from './schema';
import { MOST_UNKNOWN_NAMES } from './unknownNames';

/** The rows that a CSV file adds to the plan. What is wrong with the file goes to `remarks`. */
export async function readCsvFile(
  file: CsvFile,
  remarks: Remarks,
): Promise<Partial<Record<List, Row[]>>> {
  const list = file.list ?? listNamedBy(file.name);
  if (!list) {
    const message = `Its name does not say what it holds. Name it, or give --list, one of: ${CSV_LISTS.join(', ')}.`;
    remarks.faults.push({ path: file.name, message });
    return {};
  }
  try {
    const lines = await readLines(file, list, remarks);
    return list === 'assignments' ? await toSchedule(lines) : { [list]: lines };
  } catch (error) {
    if (!(error instanceof UnreadableLine)) throw error;
    remarks.faults.push({ path: pathOf(file, error.number), message: error.message });
    return {};
  }
}

async function readLines(file: CsvFile, list: CsvList, remarks: Remarks): Promise<Cells[]> {
  const columns = new Columns(list);
  const separator = findSeparator(file.text, columns.knows);
  const lines = await linesOf(file.text, separator);
  const header = columns.headerAmong(lines);
  const positions = columns.positionsIn(header);
  // A report repeats its header on every page.
  const body = lines
    .slice(lines.indexOf(header))
    .filter(({ cells }) => cells.join() !== header.cells.join());

  const ignored = [...header.cells.entries()].filter(([, title]) => !columns.knows(title));
  for (const [position, title] of ignored.slice(0, MOST_UNKNOWN_NAMES)) {
    if (!title && !body.some(({ cells }) => cells[position])) continue;
    const message = title
      ? columns.explainUnknown(title)
      : `Column ${position + 1} has no name, and was ignored.`;
    remarks.warnings.push({ path: pathOf(file, header.number), message });
  }
  for (const { number } of overflowing(body, header)) {
    const message = `It has more cells than the header. Put a cell that holds ${JSON.stringify(separator)} in quotation marks.`;
    remarks.faults.push({ path: pathOf(file, number), message });
  }

  return body.map(({ number, cells }) => ({
    value: Object.fromEntries([...positions].map(([column, at]) => [column, cells[at]])),
    locate: (column = '') => pathOf(file, number, header.cells[positions.get(column) ?? -1]),
  }));
}

/** A stray separator pushes every later cell into the wrong column, also if the last is empty. */
function overflowing(body: Line[], header: Line): Line[] {
  const width = header.cells.length;
  const usual = body.reduce((least, { cells }) => Math.min(least, cells.length), Infinity);
  return body.filter(
    ({ cells }) => cells.length > Math.max(width, usual) || cells.slice(width).some(Boolean),
  );
}

function pathOf({ name }: CsvFile, line: number, column?: string): string {
  return `${name}, line ${line}${column ? `, ${column}` : ''}`;
}
