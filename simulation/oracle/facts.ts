import {
  changedThings,
  hasThing,
  payloadOf,
  type AssignmentRecord,
  type Signing,
  type Snapshot,
  type Thing,
  type TimeEntry,
  type Work,
} from '@social-care-shift/core';

/** The smallest pieces of recorded work, such as one quantity, by name. */
export type Facts = Record<string, string | undefined>;

/** What a tap did to one fact. Without a value, it took the fact back. */
export interface Change {
  thing: string;
  name: string;
  value: string | undefined;
  /** All that the phone showed of the thing just before. */
  before: Facts;
}

export function thingOf(employeeId: string, entity: string, entityId: string): string {
  return `${employeeId}'s ${entity} ${entityId}`;
}

/** What one rule changed. Only that counts, so a state that the app had lost is never taken over. */
export function changesBetween(employeeId: string, earlier: Work, later: Work): Change[] {
  return changedThings(earlier, later).flatMap((changed) => {
    const thing = thingOf(employeeId, changed.entity, changed.entityId);
    const [before, after] = [factsIn(earlier, changed), factsIn(later, changed)];
    return Object.keys({ ...before, ...after })
      .filter((name) => before[name] !== after[name])
      .map((name) => ({ thing, name, value: after[name], before }));
  });
}

function factsIn(work: Work, thing: Thing): Facts {
  return hasThing(work, thing)
    ? factsOf(payloadOf(work, thing, { deviceId: '', revision: 0 }))
    : {};
}

export function factsOf(state: Snapshot['payload']): Facts {
  if ('services' in state) return recordFacts(state);
  if ('entry' in state) {
    const { kind, activityType, note } = state.entry;
    return { kind, activityType, note, ...timeFacts(state.entry) };
  }
  if ('askedAt' in state) {
    const { kind, targetId, date, start, end, note } = state;
    return { kind, targetId, date, start, end, note };
  }
  return { done: state.comment ?? '' };
}

function recordFacts(record: AssignmentRecord): Facts {
  const { actualEnd, note, signature, missed, client, timeEntries, omitted = [] } = record;
  const facts: Facts = {
    actualEnd,
    note,
    missed: missed?.reason,
    signature: signature && describeSigning(signature),
  };
  const [first] = timeEntries;
  if (first)
    facts[`client at ${first.capturedStart ?? first.start}`] =
      `${client?.displayName} (${client?.id})`;
  for (const stretch of timeEntries) Object.assign(facts, timeFacts(stretch));
  for (const { code, quantity, unit } of record.services) facts[code] = `${quantity} ${unit}`;
  for (const { code, reason } of omitted) facts[`omission of ${code}`] = reason;
  return facts;
}

function timeFacts({ start, end, capturedStart, capturedEnd }: TimeEntry): Facts {
  const since = capturedStart ?? start;
  return {
    [`time from ${since}`]: 'recorded',
    [`end of ${since}`]: capturedEnd ?? end,
    [`edited start of ${since}`]: capturedStart && start,
    [`edited end of ${since}`]: capturedEnd && end,
  };
}

export function describeSigning({ status, signerName, signerRole, strokesSvg }: Signing): string {
  return `${status} by ${signerRole} ${signerName} ${strokesSvg ?? ''}`;
}
