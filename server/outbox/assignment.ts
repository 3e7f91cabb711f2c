import { isBlank, isSecondSignature, type StoredRecord } from '@social-care-shift/core';
import { byId } from '../db/batches';
import { rowsWith } from '../db/lookups';
import { toBit, type CatalogueRow, type EmployeeRow } from '../db/tables';
import { ApiError, notFound } from '../http/apiError';
import { catalogueFor } from '../plan/catalogue';
import { isOrWasOwner } from '../plan/ownership';
import { plannedServicesOf, toVisitPlan } from '../plan/present';
import { completeCopy } from '../records/copy';
import { fitsCatalogue, flagRecords, type VisitAndRecord } from '../records/flagging';
import { saveRecords } from '../records/save';
import {
  stillCounts,
  loadVisits,
  putRecord,
  recordBy,
  toVisitRecord,
  type VisitRecord,
  type Visit,
} from '../records/visit';
import type { Arrival } from './delivery';
import type { Round } from './round';
import { purgedAmong } from './tombstones';

type Item = Arrival<'assignment'>;

/** What is stored about the items of a round. */
interface Known {
  visits: Map<string, Visit>;
  purged: Map<string, boolean>;
  carers: Map<string, EmployeeRow>;
  catalogue: CatalogueRow[];
}

interface Replacement extends VisitAndRecord {
  arrival: Item;
  replaced: VisitRecord | undefined;
}

export async function applyAssignments(round: Round, arrivals: Item[]): Promise<void> {
  const known = await loadKnown(round, arrivals);
  const unflagged = arrivals.flatMap((arrival) => replacementBy(arrival, round, known) ?? []);
  const replacements = await flagRecords(round.scope, unflagged);
  const events = await saveRecords(round.scope, replacements);

  for (const [index, { arrival, visit, record, replaced }] of replacements.entries()) {
    // The office need not hear of an extra visit that was discarded before it knew of it.
    const wasKnown = visit.plan || replaced || known.purged.has(visit.id);
    const isNews = wasKnown || stillCounts(record) || (await wasRefused(round, visit.id));
    if (isNews && events[index]) {
      const clientId = record.payload.client ? record.clientId : visit.plan?.clientId;
      round.publish(arrival, { ...events[index], clientId, billable: !!record.billable });
    }
    if (visit.records.length > 1) round.sharedVisitIds.push(visit.id);
    for (const state of [replaced, record]) {
      if (state?.flags.includes('overlap')) round.changedTimes.push(state);
    }
  }
}

async function wasRefused({ scope: { tx, orgId } }: Round, id: string): Promise<boolean> {
  return (await rowsWith(tx, orgId, 'refusals', 'entityId', [id])).length > 0;
}

async function loadKnown({ scope }: Round, arrivals: Item[]): Promise<Known> {
  const { tx, orgId } = scope;
  const ids = arrivals.map(({ entityId }) => entityId);
  const senders = arrivals.map(({ employeeId }) => employeeId);
  const visits = await loadVisits(tx, orgId, ids);
  const services = [
    ...arrivals.flatMap(({ payload }) => [
      ...payload.services,
      ...(payload.planned?.services ?? []),
    ]),
    ...visits.flatMap(({ plan }) => plannedServicesOf(plan)),
  ];
  return {
    visits: byId(visits),
    purged: await purgedAmong(scope, 'assignment', ids),
    carers: byId(await rowsWith(tx, orgId, 'employees', 'id', senders)),
    catalogue: await catalogueFor(tx, orgId, services),
  };
}

/** Nothing, if the item is refused or the stored state stands. */
function replacementBy(arrival: Item, round: Round, known: Known): Replacement | undefined {
  const { entityId: id, employeeId } = arrival;
  const visit = known.visits.get(id) ?? { id, plan: undefined, records: [] };
  const replaced = recordBy(visit, employeeId);
  if (!round.admits(arrival, objectionTo(arrival, visit, known))) return undefined;

  const plan = visit.plan && toVisitPlan(visit.plan);
  const { displayName = '', personnelNo = '' } = known.carers.get(employeeId) ?? {};
  const payload: StoredRecord = {
    ...completeCopy(arrival.payload, replaced?.payload, plan, known.catalogue),
    carer: { displayName, personnelNo },
  };
  if (known.purged.get(id) && !replaced && !payload.signature) {
    round.losesToPurged(arrival, payload);
    return undefined;
  }
  if (!round.prevails(arrival, payload, replaced)) return undefined;

  const isBilled = known.purged.get(id) || visit.records.some(({ billable }) => billable);
  const billable = toBit(payload.status === 'signed' && !isBilled);
  const given = { ...round.received(arrival), assignmentId: id, billable, payload };
  const record = toVisitRecord(given, round.scope.timeZone, replaced?.tourDay ?? plan?.date);
  putRecord(visit, record);
  const mismatchesCatalogue = !fitsCatalogue(payload.services, known.catalogue);
  return { arrival, visit, record, replaced, mismatchesCatalogue };
}

function objectionTo(arrival: Item, visit: Visit, { purged }: Known): ApiError | undefined {
  const { employeeId, payload, faults } = arrival;
  const own = recordBy(visit, employeeId);
  const mayRecord = visit.plan
    ? isOrWasOwner(visit.plan, employeeId)
    : payload.client || isBlank(payload) || purged.has(visit.id);
  if (!mayRecord && !(own && stillCounts(own))) return notFound('assignment');
  if (!own || faults.length > 0 || !isSecondSignature(payload, own.payload)) return undefined;
  return new ApiError(409, 'already_signed', 'This assignment already has another signature.');
}
