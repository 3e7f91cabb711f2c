import type { Detail } from '../../http/apiError';

/** More would cost much memory and tell nothing new. */
export const MAX_REMARKS = 50_000;

/** Says where an item or one of its fields stands: `tours.3.name`, or a file's line and column. */
export type Locate = (field?: string) => string;

/** An item as it came, from JSON or from CSV. */
export interface Row {
  value: unknown;
  locate: Locate;
  /** What its cells get wrong before they even make an item. Their paths are field names. */
  faults?: Detail[];
}

export interface Located {
  id?: string;
  locate: Locate;
}

/** One fault refuses the whole plan. Warnings come with a plan that was applied. */
export interface Remarks {
  faults: Detail[];
  warnings: Detail[];
}

export function remark({ id, locate }: Located, field: string, message: string): Detail {
  return { path: locate(field), id, message };
}
