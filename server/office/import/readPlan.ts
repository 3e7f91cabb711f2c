import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import type { Detail } from '../../http/apiError';
import { check, validate } from '../../http/input';
import { id } from './fields';
import { ITEM_SCHEMAS, perList, type Item, type List } from './schema';

/** Reading stops here: more would cost much memory and tell nothing new. */
export const MAX_FAULTS = 50_000;

/** An item with its path in the request, such as `assignments.3`. */
export type Listed<Name extends List> = Item<Name> & { path: string };
export type Plan = { [Name in List]: Listed<Name>[] };

export interface Reading {
  /** The well-formed items. */
  plan: Plan;
  /** The ids of all items, so that a faulty item is not also reported as missing. */
  ids: Record<List, Set<string>>;
  faults: Detail[];
}

const listsSchema = z.object(perList(() => z.array(z.unknown()).default([])));

/** Reads item by item, so that one reply can name faults of shape and of reference together. */
export function readPlan(body: unknown): Reading {
  const lists = validate(listsSchema, body);
  const ids = perList(() => new Set<string>());
  const faults: Detail[] = [];
  const plan = perList((list) => readList(list, lists[list], ids[list], faults)) as Plan;
  return { plan, ids, faults };
}

function readList(list: List, rows: unknown[], ids: Set<string>, faults: Detail[]): object[] {
  const key = list === 'catalogue' ? 'code' : 'id';
  const items = new Map<string, { item: object; path: string }>();
  for (const [index, row] of rows.entries()) {
    if (faults.length >= MAX_FAULTS) break;
    if (isEmptyRow(row)) continue;
    const path = `${list}.${index}`;
    const itemId = id.safeParse((row as Record<string, unknown>)[key]).data ?? '';
    const { data: item, details } = check<object>(ITEM_SCHEMAS[list], row, [list, index]);
    const earlier = items.get(itemId);
    ids.add(itemId);
    if (details) faults.push(...details);
    else if (!earlier) items.set(itemId, { item, path });
    else if (!isDeepStrictEqual(item, earlier.item)) {
      const message = `${earlier.path} has this ${key} too, with other content.`;
      faults.push({ path: `${path}.${key}`, message });
    }
  }
  return [...items.values()].map(({ item, path }) => ({ ...item, path }));
}

function isEmptyRow(row: unknown): boolean {
  if (typeof row !== 'object') return row === undefined;
  return Object.values(row ?? {}).every((value) => value === undefined || value === '');
}
