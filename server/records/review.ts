import { toInstant } from '@social-care-shift/core';
import { inBatches } from '../db/batches';
import type { WriteScope } from '../db/scope';
import { appendEvents, type NewEvent } from '../office/feed/events';
import { catalogueFor } from '../plan/catalogue';
import { fitsCatalogue, flagRecords } from './flagging';
import { saveRecords } from './save';
import { stillCounts, loadVisits, type VisitRecord, type Visit } from './visit';

/**
 * Flags the stored records of these assignments anew, and tells the office of each that changes.
 * Returns the ids of those that have a record.
 */
export function reviewVisits(scope: WriteScope, ids: Iterable<string>): Promise<string[]> {
  return inBatches(new Set(ids), async (batch) => {
    const visits = await loadVisits(scope.tx, scope.orgId, await recordedAmong(scope, batch));
    const recorded = visits.filter(({ records }) => records.some(stillCounts));
    await appendEvents(scope, await flagAnew(scope, visits));
    return recorded.map(({ id }) => id);
  });
}

/** Saves the records whose flags no longer hold, and returns their feed events. */
export async function flagAnew(scope: WriteScope, visits: Visit[]): Promise<NewEvent[]> {
  // A later catalogue can clear a record, but casts no doubt on one that fitted when it came.
  const isDoubted = ({ flags }: VisitRecord): boolean => flags.includes('catalogue_mismatch');
  const doubted = visits.flatMap(({ records }) => records.filter(isDoubted));
  const services = doubted.flatMap(({ payload }) => payload.services);
  const catalogue = await catalogueFor(scope.tx, scope.orgId, services);
  const pairs = visits.flatMap((visit) =>
    visit.records.map((record) => ({
      visit,
      record,
      before: record,
      mismatchesCatalogue: isDoubted(record) && !fitsCatalogue(record.payload.services, catalogue),
    })),
  );

  const changed = (await flagRecords(scope, pairs)).flatMap(({ visit, record, before }) => {
    const gained = record.flags.some((flag) => !before.flags.includes(flag));
    if (gained) return { visit, record: { ...record, flaggedAt: toInstant(scope.now) } };
    const isSame = record.flags.length === before.flags.length && record.missed === before.missed;
    return isSame ? [] : { visit, record };
  });
  return saveRecords(scope, changed);
}

async function recordedAmong({ tx, orgId }: WriteScope, ids: string[]): Promise<string[]> {
  const rows = await tx
    .selectFrom('assignmentRecords')
    .select('assignmentId')
    .where('orgId', '=', orgId)
    .where('assignmentId', 'in', ids)
    .execute();
  return rows.map(({ assignmentId }) => assignmentId);
}
