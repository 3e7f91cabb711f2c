import type { ServiceCatalogItem } from '@social-care-shift/core';
import type { Queries } from '../db/tables';

/** Includes inactive items, since older records still name them. */
export async function catalogueByCode(
  query: Queries,
  orgId: string,
): Promise<Map<string, ServiceCatalogItem>> {
  const items = await query
    .selectFrom('catalogue')
    .selectAll()
    .where('orgId', '=', orgId)
    .execute();
  return new Map(items.map((item) => [item.code, item]));
}
