import type { Assignment, Instant, PlannedService } from '@social-care-shift/core';

/** One thing that the office changed in a visit. Times and names are the former ones. */
export type PlanChange =
  | { kind: 'new' | 'address' | 'careNotes' | 'notes' }
  | { kind: 'client'; name: string }
  | { kind: 'time'; start: Instant; end: Instant }
  | { kind: 'added' | 'removed'; service: PlannedService }
  | { kind: 'altered'; service: PlannedService; former: PlannedService };

/** What a carer would notice. A new version, tour or order of the services is no change. */
export function changesBetween(before: Assignment | null, now: Assignment): PlanChange[] {
  if (!before) return [{ kind: 'new' }];
  const changes = clientChanges(before, now);
  if (before.plannedStart !== now.plannedStart || before.plannedEnd !== now.plannedEnd) {
    changes.push({ kind: 'time', start: before.plannedStart, end: before.plannedEnd });
  }
  if ((before.notes ?? '') !== (now.notes ?? '')) changes.push({ kind: 'notes' });
  return [...changes, ...serviceChanges(before.plannedServices, now.plannedServices)];
}

function clientChanges({ client: before }: Assignment, { client }: Assignment): PlanChange[] {
  const renamed: PlanChange = { kind: 'client', name: before.displayName };
  if (before.id !== client.id) return [renamed];
  const changes: PlanChange[] = before.displayName === client.displayName ? [] : [renamed];
  if (before.addressText !== client.addressText) changes.push({ kind: 'address' });
  if (before.careNotes !== client.careNotes) changes.push({ kind: 'careNotes' });
  return changes;
}

function serviceChanges(before: PlannedService[], now: PlannedService[]): PlanChange[] {
  const removed = before.filter((former) => !now.some(({ code }) => code === former.code));
  const others = now.flatMap((service): PlanChange | [] => {
    const former = before.find(({ code }) => code === service.code);
    if (!former) return { kind: 'added', service };
    // A plan that was cached without labels has not changed by getting them.
    const { quantity, label = service.label, unit = service.unit } = former;
    const isSame =
      quantity === service.quantity && label === service.label && unit === service.unit;
    return isSame ? [] : { kind: 'altered', service, former };
  });
  return [...others, ...removed.map((service): PlanChange => ({ kind: 'removed', service }))];
}
