import type { Carer } from '../auth/sessions';
import type { Context } from '../context';
import type { ApiError } from '../http/apiError';
import { START } from '../office/feed/cursors';
import { acceptAll, type Answer } from './accept';
import type { Delivery } from './delivery';

/**
 * Gathers the items that are waiting for an organisation's next write, from all its phones. They
 * are then read and written together, with as few queries as a single one needs.
 */
export class Intake {
  private readonly waiting = new Map<string, { group: Delivery[]; answer: Promise<Answer> }>();

  constructor(private readonly context: Context) {}

  /** Resolves after the commit. `explain` words a failure that was not foreseen. */
  async deliver(
    carer: Carer,
    deliveries: Delivery[],
    explain: (failure: unknown) => ApiError,
  ): Promise<Answer> {
    try {
      return await this.together(carer, deliveries);
    } catch (failure) {
      explain(failure);
      return this.oneByOne(carer, deliveries, explain);
    }
  }

  private together(carer: Carer, deliveries: Delivery[]): Promise<Answer> {
    const { orgId } = carer;
    const waiting = this.waiting.get(orgId);
    if (waiting) {
      waiting.group.push(...deliveries);
      return waiting.answer;
    }
    const group = [...deliveries];
    const close = (): void => {
      if (this.waiting.get(orgId)?.group === group) this.waiting.delete(orgId);
    };
    // A write that gets no connection fails without ever beginning.
    const answer = this.write(carer, group, close).finally(close);
    this.waiting.set(orgId, { group, answer });
    return answer;
  }

  /** An item that fails alone is kept for the office. If that fails too, so does the request. */
  private async oneByOne(
    carer: Carer,
    deliveries: Delivery[],
    explain: (failure: unknown) => ApiError,
  ): Promise<Answer> {
    const all: Answer = { errors: new Map(), cursor: START };
    for (const delivery of deliveries) {
      const { errors, cursor } = await this.write(carer, [delivery]).catch((failure: unknown) =>
        this.write(carer, [{ ...delivery, error: explain(failure) }]),
      );
      for (const error of errors.values()) all.errors.set(delivery, error);
      all.cursor = cursor;
    }
    return all;
  }

  private write(
    { orgId, timeZone }: Carer,
    group: Delivery[],
    onBegin?: () => void,
  ): Promise<Answer> {
    return this.context.db.write(orgId, (tx) => {
      onBegin?.();
      return acceptAll({ tx, orgId, timeZone, now: this.context.now() }, group);
    });
  }
}
