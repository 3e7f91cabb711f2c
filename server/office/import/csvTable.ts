import { pipeline } from 'node:stream/promises';
import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';
import { paced } from '../../paced';

const SEPARATORS = [';', ',', '\t', '|'];
/** The header stands within this many characters of the start. */
const HEAD_LENGTH = 32 * 1024;
const CHUNK_BYTES = 32 * 1024;
const COLUMNS_OF_A_SPREADSHEET = 16_384;
export const LINE_BREAK = /\r\n?|\n/g;
/** How programs keep Excel from dropping leading zeros. */
const TEXT_FORMULA = /^="(.*)"$/;

const AS_SAVED: Options = {
  bom: true,
  ltrim: true,
  rtrim: true,
  relax_quotes: true,
  relax_column_count: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  ignore_last_delimiters: COLUMNS_OF_A_SPREADSHEET,
};

export interface Line {
  /** Where it begins in the file, from 1. */
  number: number;
  cells: string[];
}

export class UnreadableLine extends Error {
  constructor(
    readonly number: number,
    message: string,
  ) {
    super(message);
  }
}

/** The separator under which one of the first lines has the most column names. */
export function findSeparator(text: string, isColumn: (cell: string) => boolean): string {
  const head = text.slice(0, HEAD_LENGTH);
  const scores = SEPARATORS.map((delimiter) =>
    parseAtOnce(head, { ...AS_SAVED, delimiter, skip_records_with_error: true })
      .map((cells) => cells.filter(isColumn).length)
      .reduce((a, b) => Math.max(a, b), 0),
  );
  return SEPARATORS[scores.indexOf(Math.max(...scores))] ?? '';
}

/** The lines that hold anything. */
export async function linesOf(text: string, delimiter: string): Promise<Line[]> {
  const lines: Line[] = [];
  let number = 1;
  const unclosedQuote = (): Error =>
    new UnreadableLine(number, 'A quotation mark opens a cell here, and does not close it.');

  function keep(record: string[]): null {
    const cells = record.map(tidyCell);
    // A stray quotation mark further down would end it, and the lines between would be lost.
    if (cells.some((cell) => /^".*\n/.test(cell) && cell.includes(delimiter)))
      throw unclosedQuote();
    if (cells.some(Boolean)) lines.push({ number, cells });
    number += 1 + countMatches(record.join(), LINE_BREAK);
    return null;
  }

  const parser = parse({ ...AS_SAVED, delimiter, on_record: keep });
  await pipeline(paced(chunksOf(Buffer.from(text))), parser.resume()).catch((error: unknown) => {
    throw error instanceof CsvError ? unclosedQuote() : error;
  });
  return lines;
}

/** Counts no further than one beyond `limit`. */
export function countMatches(text: string, pattern: RegExp, limit = Infinity): number {
  const matches = text.matchAll(pattern);
  let count = 0;
  while (count <= limit && !matches.next().done) count++;
  return count;
}

function tidyCell(cell: string): string {
  return cell.normalize().trim().replace(TEXT_FORMULA, '$1').replace(LINE_BREAK, '\n');
}

function* chunksOf(bytes: Buffer): Generator<Buffer> {
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    yield bytes.subarray(start, start + CHUNK_BYTES);
  }
}
