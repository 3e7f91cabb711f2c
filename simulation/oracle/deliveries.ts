import { toMillis, type Snapshot } from '@social-care-shift/core';
import type { FeedEvent } from '../../server/office/feed/schema';
import type { FiledEvent } from '../rig/archive';
import { factsOf, thingOf, type Facts } from './facts';

interface State extends Pick<Snapshot, 'entity' | 'payload'> {
  /** Why it does not stand: "conflict", or the code of a refusal. */
  objection?: string;
}

/** A state of one thing that has reached the office. */
export interface Delivery extends State {
  facts: Facts;
  at: number;
  event: FiledEvent;
}

export function deliveriesByThing(events: FiledEvent[]): Map<string, Delivery[]> {
  const deliveries = new Map<string, Delivery[]>();
  for (const event of events) {
    const state = stateIn(event);
    const thing = thingOf(event.employeeId, state.entity, event.entityId);
    const delivery = { ...state, facts: factsOf(state.payload), at: toMillis(event.at), event };
    deliveries.set(thing, [...(deliveries.get(thing) ?? []), delivery]);
  }
  return deliveries;
}

function stateIn({ type, data }: FeedEvent): State {
  if (type === 'conflict') return { ...(data as State), objection: type };
  if (type !== 'refused') return { entity: type, payload: data } as State;
  const { item, error } = data as { item: Snapshot; error: { code: string } };
  return { entity: item.entity, payload: item.payload, objection: error.code };
}

/**
 * What the office has of one thing at a moment: the standing state, conflicts and kept refusals.
 * A visit's last state before a purge has been billed and filed, so no later one takes its place.
 */
export function heldAt(moment: number, deliveries: Delivery[]): Delivery[] {
  const present = deliveries.filter(
    ({ at, event: { erasedAt = Infinity } }) => at <= moment && moment < erasedAt,
  );
  const accepted = present.filter(({ objection }) => !objection);
  const standing = [accepted.at(-1), ...lastBeforePurges(accepted)];
  return present.filter((delivery) => delivery.objection ?? standing.includes(delivery));
}

/** A visit that arrives again after a purge is taken by the next one too. */
export function lastBeforePurges(accepted: Delivery[]): Delivery[] {
  return accepted.filter(
    ({ event: { purgedAt } }, index) =>
      purgedAt && purgedAt !== accepted[index + 1]?.event.purgedAt,
  );
}
