import { reconcile, toInstant, type Day, type Snapshot } from '@social-care-shift/core';
import { dayOf } from '../days';
import type { WriteScope } from '../db/scope';
import type { Received } from '../db/tables';
import { faulty, type ApiError } from '../http/apiError';
import type { NewEvent } from '../office/feed/events';
import type { Span } from '../records/spans';
import type { Arrival, Delivery } from './delivery';

type State = Snapshot['payload'];

interface Conflict {
  arrival: Arrival;
  overruled: State;
  day: Day;
}

/** Items about different things, which can be applied side by side, and what becomes of them. */
export class Round {
  readonly refusals = new Map<Delivery, ApiError>();
  /** The items whose state now stands, each with whether it replaced another. */
  readonly standing = new Map<Arrival, boolean>();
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
      const overruled = stands === 'stored' ? incoming : stored.payload;
      if (conflict) this.conflicts.push({ arrival, overruled, day: stored.day });
      if (stands === 'stored') return false;
    }
    this.standing.set(arrival, !!stored);
    return true;
  }

  /** What is purged stays finished. The item may hold more than that did, so it is a conflict. */
  losesToPurged(arrival: Arrival, overruled: State = arrival.payload): void {
    this.conflicts.push({ arrival, overruled, day: dayOf(this.scope.now, this.scope.timeZone) });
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
