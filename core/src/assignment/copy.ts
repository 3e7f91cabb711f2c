import type { Assignment, AssignmentRecord, PlannedService } from '../wire';
import { withOmissions } from './omissions';
import { isUnfinished } from './record';

export type RecordedClient = NonNullable<AssignmentRecord['client']>;

/** What a record keeps of the plan, so that it never has to read the plan again. */
export interface RecordCopy {
  client: RecordedClient;
  /** An extra visit has none. */
  planned?: AssignmentRecord['planned'];
}

/** The part of a planned assignment that a record copies. */
export interface VisitPlan extends Pick<
  Assignment,
  'date' | 'plannedStart' | 'plannedEnd' | 'plannedServices'
> {
  client: RecordedClient;
}

type Wordings = readonly Pick<PlannedService, 'code' | 'label' | 'unit'>[];

/** Of the client it takes id and name alone: no address, no notes. */
export function copyOf(plan: VisitPlan, catalogue: Wordings = []): Required<RecordCopy> {
  return {
    client: { id: plan.client.id, displayName: plan.client.displayName },
    planned: {
      date: plan.date,
      start: plan.plannedStart,
      end: plan.plannedEnd,
      services: plan.plannedServices.map((service) => worded(service, catalogue)),
    },
  };
}

/**
 * Gives a record that has no copy its copy, wording and omissions, and touches nothing that the
 * hash covers. A record that has its copy, or is blank, comes back as the same object.
 */
export function withCopy<Kept extends AssignmentRecord>(
  record: Kept,
  plan: VisitPlan,
  catalogue: Wordings,
): Kept {
  if (record.client || record.status === 'planned') return record;
  return withGivenCopy(record, copyOf(plan, catalogue), catalogue);
}

/** The record with this copy, and with the wording and the omissions that follow from it. */
export function withGivenCopy<Kept extends AssignmentRecord>(
  record: Kept,
  copy: RecordCopy,
  wordings: Wordings,
): Kept {
  const copied = { ...record, client: copy.client, planned: copy.planned };
  return withOmissions(withWording(copied, wordings));
}

/** A client without an id was typed, or recorded by a phone that kept names alone. */
export function isSameClient(a: RecordedClient, b: RecordedClient): boolean {
  return a.id && b.id ? a.id === b.id : a.displayName === b.displayName;
}

/**
 * Brings a record up to date with the plan until End, and gives it the wording that it lacks until
 * it is signed. Unchanged, it is the same object.
 */
export function followingPlan(
  record: AssignmentRecord,
  plan: VisitPlan | undefined,
  catalogue: Wordings,
): AssignmentRecord {
  if (!isUnfinished(record)) return record;
  const whole = withWording(record, [...(plan?.plannedServices ?? []), ...catalogue]);
  return plan && record.status !== 'ended' ? withPlanned(whole, copyOf(plan, catalogue)) : whole;
}

/** A plan that is now for another client or day describes another visit, and is not followed. */
export function withPlanned(
  record: AssignmentRecord,
  { client, planned }: RecordCopy,
): AssignmentRecord {
  if (!record.client || !isSameClient(record.client, client)) return record;
  if (!planned || planned.date !== record.planned?.date) return record;
  // Resumed after End, it may have reasons for omissions, which need the plan that they were given for.
  if (record.omitted) return record;
  if (JSON.stringify(planned) === JSON.stringify(record.planned)) return record;
  const services = record.services.map((service) => {
    const asPlanned = planned.services.find(({ code }) => code === service.code);
    // A quantity keeps the unit it was ticked in, and its label: 15 minutes never become 15 times.
    const label = asPlanned && asPlanned.unit === service.unit ? asPlanned.label : service.label;
    return { ...service, planned: !!asPlanned, label };
  });
  return withOmissions({ ...record, planned, services });
}

/** With no wording to add, it is the same object. */
function withWording<Kept extends AssignmentRecord>(record: Kept, wordings: Wordings): Kept {
  const { services, planned } = record;
  const plannedServices = planned?.services ?? [];
  const known = [...wordings, ...plannedServices].filter(({ unit }) => unit);
  if ([...services, ...plannedServices].every((one) => worded(one, known) === one)) return record;
  return {
    ...record,
    services: services.map((one) => worded(one, known)),
    planned: planned && { ...planned, services: plannedServices.map((one) => worded(one, known)) },
  };
}

/** Gives a service that lacks them its label and unit. */
export function worded<Service extends PlannedService>(service: Service, known: Wordings): Service {
  const item = service.unit ? undefined : known.find(({ code }) => code === service.code);
  return item?.unit ? { ...service, label: item.label, unit: item.unit } : service;
}
