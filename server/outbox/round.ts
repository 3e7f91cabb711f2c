import { comesAfter, reconcile, toInstant, type Day, type Snapshot } from '@social-care-shift/core';
import { dayOf } from '../days';
import type { WriteScope } from '../db/scope';
import type { Received } from '../db/tables';
import { faulty, type ApiError } from '../http/apiError';
import type { NewEvent } from '../office/feed/events';
import type { Span } from '../records/spans';
import type { Arrival, Delivery } from './delivery';

type State = Snapshot['payload'];

export interface Conflict {
  arrival: Arrival;
  overruled: State;
  day: Day;
  /** The standing state holds all of it, so the office need not see it for now. */
  isHeld?: boolean;
}

/** Items about different things, which can be applied side by side, and what becomes of them. */
export class Round {
  readonly refusals = new Map<Delivery, ApiError>();
  /** The items whose state now stands. */
  readonly standing = new Set<Arrival>();
  /** By the thing's id, each state that the office gets after an earlier one. */
  readonly successors = new Map<string, { arrival: Arrival; state: State }>();
  readonly conflicts: Conflict[] = [];
  /** Stored visits in these times, or with these ids, may gain or lose a flag. */
  readonly changedTimes: Span[] = [];
  readonly sharedVisitIds: string[] = [];
  private readonly published = new Map<Delivery, NewEvent[]>();

  constructor(
    readonly scope: WriteScope,
    readonly deliveries: Delivery[],
  ) {
    for (const delivery of deliveries) {
      this.published.set(delivery, []);
      if ('error' in delivery) this.refusals.set(delivery, delivery.error);
    }
  }

  /** Refuses the item if there is an objection, or if it breaks a rule. */
  admits(arrival: Arrival, objection?: ApiError): boolean {
    const [first] = arrival.faults;
    const details = arrival.faults.map(({ path, message }) => ({ path, message }));
    const error = objection ?? (first && faulty(422, first.code, details));
    if (error) this.refusals.set(arrival, error);
    return !error;
  }

  /** Whether the item's state is to be stored. Of two histories, the other one is a conflict. */
  prevails<Same extends State>(
    arrival: Arrival,
    incoming: Same,
    stored: { payload: Same; day: Day } | undefined,
  ): boolean {
    if (stored) {
      const { stands, conflict } = reconcile(incoming, stored.payload);
      const [standing, overruled] =
        stands === 'stored' ? [stored.payload, incoming] : [incoming, stored.payload];
      if (conflict || !comesAfter(standing, overruled)) {
        this.conflicts.push({ arrival, overruled, day: stored.day, isHeld: !conflict });
      }
      if (conflict || stands === 'incoming') {
        this.successors.set(arrival.entityId, { arrival, state: incoming });
      }
      if (stands === 'stored') return false;
    }
    this.standing.add(arrival);
    return true;
  }

  /** What is purged stays finished. The item may hold more than that did, so it is a conflict. */
  losesToPurged(arrival: Arrival, overruled: State = arrival.payload): void {
    this.conflicts.push({ arrival, overruled, day: dayOf(this.scope.now, this.scope.timeZone) });
    this.successors.set(arrival.entityId, { arrival, state: overruled });
  }

  /** The columns that every row made from an item has. */
  received({ employeeId }: Delivery): Received {
    return { orgId: this.scope.orgId, employeeId, receivedAt: toInstant(this.scope.now) };
  }

  publish(delivery: Delivery, event: Omit<NewEvent, 'employeeId' | 'entityId'>): void {
    const { id, employeeId, entityId } = delivery;
    this.published.get(delivery)?.push({ itemId: id || undefined, employeeId, entityId, ...event });
  }

  /** In the order of the items, whatever their kinds. */
  events(): NewEvent[] {
    return [...this.published.values()].flat();
  }
}
