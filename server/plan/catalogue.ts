import type { ServiceCatalogItem } from '@social-care-shift/core';
import type { SelectQueryBuilder } from 'kysely';
import type { Queries, Tables } from '../db/tables';

export function selectActiveCatalogue(
  db: Queries,
  orgId: string,
): SelectQueryBuilder<Tables, 'catalogue', ServiceCatalogItem> {
  return db
    .selectFrom('catalogue')
    .select(['code', 'label', 'unit', 'maxQuantity'])
    .where('orgId', '=', orgId)
    .where('active', '=', 1);
}
