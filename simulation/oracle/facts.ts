import type { AssignmentRecord, Entity, Signing, TimeEntry, Work } from '@social-care-shift/core';

/** The smallest piece of recorded work, such as one quantity. Without a value, it was removed. */
export interface Fact {
  thing: string;
  name: string;
  value: string | undefined;
}

export type Facts = Record<string, string | undefined>;

/** Once the gateway has one of these, the thing is finished and does not reopen. */
export const FINISHING_FACTS = ['signature', 'end', 'done'];

export function thingOf(employeeId: string, entity: string, entityId: string): string {
  return `${employeeId}'s ${entity} ${entityId}`;
}

export function signedFact(employeeId: string, visitId: string, signing: Signing): Fact {
  const thing = thingOf(employeeId, 'assignment', visitId);
  return { thing, name: 'signature', value: describeSigning(signing) };
}

export function taskDoneFact(employeeId: string, taskId: string, comment: string): Fact {
  return { thing: thingOf(employeeId, 'task', taskId), name: 'done', value: comment };
}

/** What one rule changed. Only that counts, so a state that the app had lost is never taken over. */
export function changedFacts(employeeId: string, before: Work, after: Work): Fact[] {
  function changes<Thing>(
    entity: Entity,
    table: (work: Work) => Record<string, Thing>,
    factsOf: (thing: Thing) => Facts,
  ): Fact[] {
    return Object.entries(table(after)).flatMap(([id, thing]) => {
      const previous = table(before)[id];
      if (thing === previous) return [];
      const [was, is] = [previous ? factsOf(previous) : {}, factsOf(thing)];
      return Object.keys({ ...was, ...is })
        .filter((name) => was[name] !== is[name])
        .map((name) => ({ thing: thingOf(employeeId, entity, id), name, value: is[name] }));
    });
  }
  return [
    ...changes('assignment', (work) => work.records, recordFacts),
    ...changes('timeEntry', (work) => work.entries, entryFacts),
  ];
}

export function payloadFacts(entity: string, payload: unknown): Facts {
  if (entity === 'assignment') return recordFacts(payload as AssignmentRecord);
  if (entity === 'timeEntry') return entryFacts((payload as { entry: TimeEntry }).entry);
  return { done: (payload as { comment?: string }).comment ?? '' };
}

function recordFacts(record: AssignmentRecord): Facts {
  const { actualEnd, note, signature } = record;
  const facts: Facts = { actualEnd, note, signature: signature && describeSigning(signature) };
  for (const { id, start, end } of record.timeEntries) {
    facts[`start of stretch ${id}`] = start;
    facts[`end of stretch ${id}`] = end;
  }
  for (const { id, code, quantity } of record.services) {
    facts[`service ${id}`] = `${quantity} × ${code}`;
  }
  return facts;
}

function entryFacts({ kind, activityType, start, end, note }: TimeEntry): Facts {
  return { kind, activityType, start, end, note };
}

function describeSigning({ status, signerName, strokesSvg = '' }: Signing): string {
  return `${status} by ${signerName} ${strokesSvg}`;
}
