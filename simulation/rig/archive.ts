import type { Day } from '@social-care-shift/core';
import { dayOf } from '../../app/src/utils/calendar';
import type { FeedEvent } from '../../server/office/feed/schema';
import type { GatewayProcess } from './gateway';
import type { Office } from './office';

export interface FiledEvent extends FeedEvent {
  /** When a restore took it from the gateway. */
  erasedAt?: number;
  /** A purge has since taken its visit or correction. */
  isPurged?: boolean;
}

/** Every event that was ever in the feed, and what the administrator has done to it since. */
export class Archive {
  readonly events: FiledEvent[] = [];
  readonly restores: number[] = [];
  readonly purges: number[] = [];
  /** The events in the last backup, each with whether it was purged by then. */
  private backedUp = new Map<FiledEvent, boolean | undefined>();

  constructor(
    private readonly gateway: GatewayProcess,
    private readonly office: Office,
  ) {}

  /** The moments at which the database failed under a request. */
  get breakdowns(): number[] {
    return this.gateway.breakdowns;
  }

  /** Catches up with the feed. Resolves to all events that no restore has taken. */
  async read(): Promise<FiledEvent[]> {
    const known = this.events.filter(({ erasedAt }) => !erasedAt);
    const news = await this.office.feed(known.at(-1)?.cursor);
    this.events.push(...news);
    return [...known, ...news];
  }

  async backUp(): Promise<void> {
    this.backedUp = new Map((await this.read()).map((event) => [event, event.isPurged]));
    await this.gateway.backUp();
  }

  async restore(): Promise<void> {
    for (const event of await this.read()) {
      if (this.backedUp.has(event)) event.isPurged = this.backedUp.get(event);
      else event.erasedAt = Date.now();
    }
    this.restores.push(Date.now());
    this.office.isPlanComplete = false;
    await this.gateway.restore();
  }

  async purge(before: Day): Promise<void> {
    const feed = (await this.read()).filter(({ isPurged }) => !isPurged);
    this.purges.push(Date.now());
    await this.gateway.purge(before);
    const visits = feed.filter(({ type }) => type === 'assignment');
    const gone = new Set(visits.map(({ entityId }) => entityId));
    for (const id of gone) if ((await this.office.records(id)).length > 0) gone.delete(id);
    for (const event of visits) event.isPurged = gone.has(event.entityId);
    for (const event of feed.filter(({ type }) => type === 'correction')) {
      event.isPurged = dayOf(event.at) < before;
    }
  }
}
