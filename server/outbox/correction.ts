import { hasWrongDate, type CorrectionPayload, type Day } from '@social-care-shift/core';
import { dayOf } from '../days';
import { byId, upsert } from '../db/batches';
import { ownRows } from '../db/lookups';
import type { WriteScope } from '../db/scope';
import type { CorrectionRow } from '../db/tables';
import { loadVisits, recordBy, type VisitRecord } from '../records/visit';
import type { Arrival } from './delivery';
import type { Round } from './round';

/** A correction is a request to the office. It touches nothing that it is about. */
export async function applyCorrections(
  round: Round,
  arrivals: Arrival<'correction'>[],
): Promise<void> {
  const { tx, orgId } = round.scope;
  const things = arrivals.map(({ employeeId, entityId }) => ({ employeeId, id: entityId }));
  const stored = byId(await ownRows(tx, orgId, 'corrections', 'id', things));
  const targetIds = arrivals.flatMap(({ payload }) => payload.targetId ?? []);
  const visits = byId(await loadVisits(tx, orgId, targetIds));

  const rows: CorrectionRow[] = [];
  for (const arrival of arrivals) {
    const { entityId: id, payload } = arrival;
    const row = stored.get(id);
    const state = row && { day: row.day, payload: JSON.parse(row.payload) as CorrectionPayload };
    if (!round.admits(arrival) || !round.prevails(arrival, payload, state)) continue;
    const data = JSON.stringify(payload);
    const { targetId = '', date } = payload;
    const visit = visits.get(targetId);
    const day = filingDay(round.scope, date, visit && recordBy(visit, arrival.employeeId));
    rows.push({ ...round.received(arrival), id, targetId, day, payload: data });
    round.publish(arrival, { type: 'correction', data });
  }
  await upsert(tx, 'corrections', ['orgId', 'id', 'employeeId'], rows);
}

/** A correction dated 1970 would be on no month's list. */
function filingDay({ now, timeZone }: WriteScope, date: Day, record: VisitRecord | undefined): Day {
  const isMisdated = record?.flags.includes('wrong_date') || hasWrongDate([{ start: date }], now);
  return isMisdated ? (record?.day ?? dayOf(now, timeZone)) : date;
}
