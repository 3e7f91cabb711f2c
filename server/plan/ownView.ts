import {
  withoutStrokes,
  type Assignment,
  type AssignmentPayload,
  type Day,
} from '@social-care-shift/core';
import type { Carer } from '../auth/sessions';
import { daysOnPhones } from '../days';
import type { CatalogueRow, Queries } from '../db/tables';
import { stillCounts, recordBy, type VisitRecord, type Visit } from '../records/visit';
import { catalogueFor } from './catalogue';
import { wasOwner } from './ownership';
import { fromCopy, plannedServicesOf, toAssignment } from './present';

export function isListedFor({ employeeId }: Carer, visit: Visit): boolean {
  const own = recordBy(visit, employeeId);
  if (visit.plan?.cancelled) return own?.status === 'signed';
  return visit.plan?.ownerEmployeeId === employeeId || (!!own && stillCounts(own));
}

/** Of a visit that was moved, only recorded work stays under the earlier day. */
export function isListedOn(date: Day, carer: Carer, visit: Visit): boolean {
  const own = recordBy(visit, carer.employeeId);
  return isListedFor(carer, visit) && (visit.plan?.day === date || (!!own && stillCounts(own)));
}

/** Visits that are listed for the carer, with no more than they may read. */
export async function asSeenBy(
  db: Queries,
  carer: Carer,
  listed: Visit[],
  now: number,
): Promise<Assignment[]> {
  const services = listed.flatMap(({ plan }) => plannedServicesOf(plan));
  const catalogue = await catalogueFor(db, carer.orgId, services);
  const cachedDays = daysOnPhones(now, carer.timeZone);
  return listed
    .flatMap((visit) => toOwnAssignment(carer, visit, catalogue) ?? [])
    .map((each) => (cachedDays.every((day) => each.date < day) ? withoutDetails(each) : each));
}

/** Address and care notes are always today's, and a past visit gives no right to those. */
function withoutDetails({ notes: _notes, client, ...assignment }: Assignment): Assignment {
  return { ...assignment, client: { ...client, addressText: '', careNotes: '' } };
}

export function toOwnRecord({
  payload: { carer: _carer, ...payload },
}: VisitRecord): AssignmentPayload {
  return withoutStrokes(payload);
}

/** Only its owner reads the plan, which may by now be about another client. */
function toOwnAssignment(
  { employeeId }: Carer,
  visit: Visit,
  catalogue: CatalogueRow[],
): Assignment | undefined {
  const { plan } = visit;
  const own = recordBy(visit, employeeId);
  const record = own && toOwnRecord(own);
  if (plan?.ownerEmployeeId === employeeId) return { ...toAssignment(plan, catalogue), record };
  if (!own) return undefined;
  if (!plan || !wasOwner(plan, employeeId)) return { ...fromCopy(own), record };
  const { ownerEmployeeId, version } = plan;
  const tourId = plan.day === own.tourDay ? (plan.tourId ?? undefined) : undefined;
  return { ...fromCopy(own), tourId, ownerEmployeeId, version, record };
}
