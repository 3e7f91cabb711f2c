import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import { ApiError, type Detail } from '../../http/apiError';
import { check, validate } from '../../http/input';
import { paced } from '../../paced';
import { readCsvFile } from './csvFile';
import { countMatches, LINE_BREAK } from './csvTable';
import { id } from './fields';
import { MAX_REMARKS, remark, type Locate, type Remarks, type Row } from './rows';
import { LISTS, perList, type List } from './listNames';
import { cancellationSchema, csvFilesSchema, fieldsOf, itemSchemas, type Item } from './schema';
import { unknownFields } from './unknownNames';

/** Carers' records wait while a plan is written, and must not run into their timeout. */
const MAX_ITEMS = 120_000;
const MAX_CELLS = 2_000_000;

export type Listed<Name extends List> = Item<Name> & { locate: Locate };
export type Plan = { [Name in List]: Listed<Name>[] };

/** An assignment that the plan names only to take it off the carer's tour. */
export interface Withdrawal {
  id: string;
  locate: Locate;
  reason: 'cancelled' | 'no_carer';
}

export interface Reading extends Remarks {
  /** The well-formed items. */
  plan: Plan;
  withdrawals: Withdrawal[];
  /** The ids of all items, so that a faulty item is not also reported as missing. */
  ids: Record<List, Set<string>>;
}

const bodySchema = z.object({
  ...perList(() => z.custom<unknown[]>(Array.isArray, 'Invalid input: expected array').default([])),
  csv: csvFilesSchema.default([]),
});

/** Reads item by item, so that one reply can name faults of shape and of reference together. */
export async function readPlan(body: unknown, timeZone: string): Promise<Reading> {
  const reading: Reading = {
    plan: perList(() => []),
    withdrawals: [],
    ids: perList(() => new Set()),
    faults: [],
    warnings: [],
  };
  const rows = await collectRows(body, reading);
  const schemas = itemSchemas(timeZone);
  for (const list of LISTS) await readList(reading, list, schemas[list], rows[list]);
  return reading;
}

async function collectRows(body: unknown, remarks: Remarks): Promise<Record<List, Row[]>> {
  const { csv, ...lists } = validate(bodySchema, body);
  assertWithinLimits(Object.values(lists), csv.map(({ text }) => text).join(''));
  const rows = perList((list) =>
    lists[list].flatMap((value, index): Row[] =>
      isEmpty(value)
        ? []
        : [{ value, locate: (field) => `${list}.${index}${field ? `.${field}` : ''}` }],
    ),
  );
  const whole: Row = { value: body, locate: (field = '') => field };
  const unknown = perList((list) => unknownFields(rows[list], fieldsOf(list).all));
  remarks.warnings.push(
    ...unknownFields([whole], Object.keys(bodySchema.shape)),
    ...Object.values(unknown).flat(),
  );
  remarks.faults.push(...misspeltCarer(rows.assignments, unknown.assignments));
  for (const file of csv) {
    const added = await readCsvFile(file, remarks);
    for (const list of LISTS) rows[list] = rows[list].concat(added[list] ?? []);
  }
  return rows;
}

/** A misspelt name must not pass for "no carer", which would withdraw every visit. */
function misspeltCarer(rows: Row[], unknown: Detail[]): Detail[] {
  const field = 'ownerEmployeeId';
  if (unknown.length === 0 || rows.some(({ value }) => field in Object(value))) return [];
  const visit = rows.find(({ value }) => !cancellationSchema.safeParse(value).success);
  const suspects = unknown.map(({ path }) => path).join(', ');
  const message = `No assignment has this field, and an unknown one may stand for it: ${suspects}. Correct its name, or send "${field}": null for a visit without a carer.`;
  return visit ? [remark(visit, field, message)] : [];
}

function assertWithinLimits(lists: unknown[][], csv: string): void {
  const tooLarge = (limit: number, of: string): ApiError =>
    new ApiError(
      413,
      'too_large',
      `The plan is larger than the limit of ${limit.toLocaleString('en')} ${of}. Split it.`,
    );
  const lines = countMatches(csv, LINE_BREAK, MAX_ITEMS);
  const items = lists.reduce((sum, list) => sum + list.length, lines);
  if (items > MAX_ITEMS) throw tooLarge(MAX_ITEMS, 'items or lines');
  if (countMatches(csv, /[;,\t|+]/g, MAX_CELLS) > MAX_CELLS)
    throw tooLarge(MAX_CELLS, 'cells and services');
}

async function readList(
  reading: Reading,
  list: List,
  schema: z.ZodType<object>,
  rows: Row[],
): Promise<void> {
  const key = list === 'catalogue' ? 'code' : 'id';
  const contents = new Map<string | undefined, unknown>();
  for await (const { value, locate, faults } of paced(rows)) {
    if (reading.faults.length >= MAX_REMARKS) return;
    const place = { id: id.safeParse((value as Record<string, unknown>)[key]).data, locate };
    const { data: item, details = [] } = faults
      ? { data: undefined, details: faults }
      : check(schema, value);
    const reason = list === 'assignments' ? withdrawalReason(value, item) : undefined;
    const content = reason ?? item;
    if (place.id) reading.ids[list].add(place.id);

    if (!content) {
      reading.faults.push(...details.map(({ path, message }) => remark(place, path, message)));
    } else if (!contents.has(place.id)) {
      contents.set(place.id, content);
      if (reason) reading.withdrawals.push({ id: place.id ?? '', locate, reason });
      else (reading.plan[list] as object[]).push({ locate, ...item });
    } else if (!isDeepStrictEqual(content, contents.get(place.id))) {
      reading.faults.push(
        remark(place, key, `An earlier item has this ${key} too, with other content.`),
      );
    }
  }
}

function withdrawalReason(
  value: unknown,
  item: { ownerEmployeeId?: string } | undefined,
): Withdrawal['reason'] | undefined {
  if (item?.ownerEmployeeId) return undefined;
  if (cancellationSchema.safeParse(value).success) return 'cancelled';
  return item && 'no_carer';
}

function isEmpty(row: unknown): boolean {
  if (typeof row !== 'object') return row === undefined;
  return Object.values(row ?? {}).every((value) => value === undefined || value === '');
}
