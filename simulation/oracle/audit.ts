import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { signedContent, type AssignmentPayload } from '@social-care-shift/core';
import type { FeedEvent } from '../../server/office/feed/schema';
import type { Office } from '../rig/office';
import { thingOf } from './facts';
import { judgeThing, type Delivery } from './judge';
import type { Oracle } from './oracle';

export interface Audit {
  /** Confirmed on a phone, and not with the office. */
  lost: string[];
  doubled: string[];
  /** Anything else that must not be. */
  wrong: string[];
  /** Confirmed, but overruled as documented: the thing had been finished from elsewhere. */
  overruled: string[];
}

export async function audit(oracle: Oracle, office: Office): Promise<Audit> {
  const feed = await office.feed();
  const deliveries = deliveriesByThing(feed);
  const verdicts = [...oracle.claims].map(([thing, claims]) =>
    judgeThing(claims, deliveries.get(thing) ?? [], oracle.stranded.has(thing)),
  );
  const itemIds = feed
    .filter(({ type }) => type !== 'refused')
    .flatMap(({ itemId }) => itemId ?? []);
  const billed = feed.filter(({ billable }) => billable).map(({ entityId }) => entityId);
  const invented = [...deliveries.keys()].filter((thing) => !oracle.claims.has(thing));
  return {
    lost: verdicts.flatMap(({ lost }) => lost),
    doubled: [
      ...repeated(itemIds).map((id) => `Item ${id} is in the feed twice`),
      ...repeated(billed).map((id) => `${id} is billable twice`),
    ],
    wrong: [
      ...verdicts.flatMap(({ wrong }) => wrong),
      ...invented.map((thing) => `Nobody recorded ${thing}`),
      ...signatureFaults(feed, new Set(billed)),
      ...(await recordsUnlikeTheFeed(office, deliveries)),
    ],
    overruled: verdicts.flatMap(({ overruled }) => overruled),
  };
}

function deliveriesByThing(feed: FeedEvent[]): Map<string, Delivery[]> {
  const deliveries = new Map<string, Delivery[]>();
  // An event that only changes a record's flags has no item, and delivers nothing.
  for (const event of feed.filter(({ type, itemId }) => itemId ?? type !== 'assignment')) {
    const delivery = toDelivery(event);
    const thing = thingOf(event.employeeId, delivery.entity, event.entityId);
    deliveries.set(thing, [...(deliveries.get(thing) ?? []), delivery]);
  }
  return deliveries;
}

function toDelivery({ type, data }: FeedEvent): Delivery {
  if (type === 'conflict') return { ...(data as Delivery), refusal: type };
  if (type !== 'refused') return { entity: type, payload: data };
  const { item, error } = data as { item: Delivery; error: { code: string } };
  return { entity: item.entity, payload: item.payload, refusal: error.code };
}

function* signatureFaults(feed: FeedEvent[], billed: Set<string>): Generator<string> {
  for (const { entityId, data } of feed.filter(({ type }) => type === 'assignment')) {
    const record = data as AssignmentPayload;
    if (!record.signature) continue;
    const hash = createHash('sha256').update(signedContent(entityId, record)).digest('hex');
    if (hash !== record.signature.contentHash) yield `The hash of ${entityId} does not verify`;
    if (!billed.has(entityId)) yield `${entityId} is signed and not billable`;
  }
}

/** The claims are held against the feed, so this carries the verdict over to the stored records. */
async function recordsUnlikeTheFeed(
  office: Office,
  deliveries: Map<string, Delivery[]>,
): Promise<string[]> {
  const unlike = new Map(
    [...deliveries]
      .map(([thing, all]) => [thing, all.findLast(({ refusal }) => !refusal)] as const)
      .filter(([, last]) => last?.entity === 'assignment'),
  );
  for (const visitId of office.visits.keys()) {
    for (const { employeeId, payload } of await office.records(visitId)) {
      const thing = thingOf(employeeId, 'assignment', visitId);
      if (isDeepStrictEqual(payload, unlike.get(thing)?.payload)) unlike.delete(thing);
      else unlike.set(thing, undefined);
    }
  }
  return [...unlike.keys()].map((thing) => `The record of ${thing} is not its last event`);
}

function repeated<Value>(values: Value[]): Value[] {
  const seen = new Set<Value>();
  return values.filter((value) => seen.has(value) || !seen.add(value));
}
