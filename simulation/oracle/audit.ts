import { isUnfinished, type AssignmentRecord } from '@social-care-shift/core';
import type { Archive, FiledEvent } from '../rig/archive';
import { deliveriesByThing, lastBeforePurges, type Delivery } from './deliveries';
import { Judge, type Finding } from './judge';
import type { Claim, Oracle } from './oracle';

export interface Audit {
  /** Shown as saved or as sent, and not with the office. */
  lost: string[];
  doubled: string[];
  /** Anything else that must not be. */
  wrong: string[];
  /** The office had it, and a restore took it when the phone rightly had no copy any more. */
  takenByRestore: string[];
}

/** Holds all that the office has ever read against what the screens said. */
export async function audit(oracle: Oracle, archive: Archive): Promise<Audit> {
  const feed = await archive.read();
  const deliveries = deliveriesByThing(archive.events);
  const findings = [...oracle.claims].flatMap(([thing, claims]) =>
    new Judge(claims, deliveries.get(thing) ?? [], archive.restores).findings(),
  );
  const found = (wanted: Finding['kind']): string[] =>
    findings.filter(({ kind }) => kind === wanted).map(({ text }) => text);
  const itemIds = feed
    .filter(({ type }) => type !== 'refused')
    .flatMap(({ itemId }) => itemId ?? []);
  const billed = feed.filter(({ billable }) => billable).map(({ entityId }) => entityId);

  function hasCause({ objection, at }: Delivery, claims: Claim[]): boolean {
    if (objection === 'not_found') return archive.restores.some((restore) => restore <= at);
    if (objection === 'internal_error') return archive.breakdowns.includes(at);
    if (objection !== 'conflict' && objection !== 'already_signed') return !objection;
    const isAcrossPurge = (purge: number): boolean =>
      purge <= at && claims.some((claim) => claim.at < purge);
    if (objection === 'conflict' && archive.purges.some(isAcrossPurge)) return true;
    // Two histories take two phones, or one that sent from memory and then died.
    const phones = oracle.phones.filter((one) => one.employeeId === claims[0]?.phone.employeeId);
    return phones.length > 1 || claims.some(({ savedAt }) => !savedAt);
  }

  function unexplained([thing, all]: [string, Delivery[]]): string[] {
    const claims = oracle.claims.get(thing);
    if (!claims) return [`Nobody recorded ${thing}`];
    return all
      .filter((delivery) => !hasCause(delivery, claims))
      .map(({ objection }) => `${thing} was refused: ${objection}`);
  }

  return {
    lost: found('lost'),
    doubled: [
      ...repeated(itemIds).map((id) => `Item ${id} is in the feed twice`),
      ...repeated(billed).map((id) => `${id} is billable twice`),
    ],
    wrong: [...[...deliveries].flatMap(unexplained), ...visitFaults(feed, new Set(billed))],
    takenByRestore: found('takenByRestore'),
  };
}

function* visitFaults(feed: FiledEvent[], billed: Set<string>): Generator<string> {
  for (const [thing, all] of deliveriesByThing(feed.filter(({ type }) => type === 'assignment'))) {
    const signed = all.find(({ facts }) => facts.signature);
    const purged = lastBeforePurges(all).map(({ payload }) => payload as AssignmentRecord);
    if (signed && !billed.has(signed.event.entityId)) yield `${thing} is signed and not billable`;
    if (signed && !all.at(-1)?.facts.signature) yield `${thing} was signed and is open again`;
    if (purged.some(isUnfinished)) yield `${thing} was purged unfinished`;
  }
}

function repeated<Value>(values: Value[]): Value[] {
  const seen = new Set<Value>();
  return values.filter((value) => seen.has(value) || !seen.add(value));
}
