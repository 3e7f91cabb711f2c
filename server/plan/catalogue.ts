import type { ServiceCatalogItem } from '@social-care-shift/core';
import { rowsWith } from '../db/lookups';
import type { CatalogueRow, Queries } from '../db/tables';

export function activeCatalogue(db: Queries, orgId: string): Promise<ServiceCatalogItem[]> {
  return db
    .selectFrom('catalogue')
    .select(['code', 'label', 'unit', 'maxQuantity'])
    .where('orgId', '=', orgId)
    .where('active', '=', 1)
    .orderBy('code')
    .execute();
}

/** The items that these services name, also inactive ones. */
export function catalogueFor(
  db: Queries,
  orgId: string,
  services: { code: string }[],
): Promise<CatalogueRow[]> {
  return rowsWith(
    db,
    orgId,
    'catalogue',
    'code',
    services.map(({ code }) => code),
  );
}
