import { inBatches } from '../db/batches';
import type { WriteScope } from '../db/scope';
import type { Tables } from '../db/tables';

/** Those of the things that were purged, each with whether it had been billed. */
export async function purgedAmong(
  { tx, orgId }: WriteScope,
  kind: Tables['tombstones']['kind'],
  ids: string[],
): Promise<Map<string, boolean>> {
  const tombstones = await inBatches(ids, (batch) =>
    tx
      .selectFrom('tombstones')
      .select(['id', 'billed'])
      .where('orgId', '=', orgId)
      .where('kind', '=', kind)
      .where('id', 'in', batch)
      .execute(),
  );
  return new Map(tombstones.map(({ id, billed }) => [id, !!billed]));
}
