import type { Correction, Day } from '@social-care-shift/core';
import { dayOf } from '../../app/src/utils/calendar';
import type { FeedEvent } from '../../server/office/feed/schema';
import type { GatewayProcess } from './gateway';
import type { Office } from './office';

export interface FiledEvent extends FeedEvent {
  /** When a restore took it from the gateway. */
  erasedAt?: number;
  /** When a purge took its visit or correction. */
  purgedAt?: number;
}

/** Every event that was ever in the feed, and what the administrator has done to it since. */
export class Archive {
  readonly events: FiledEvent[] = [];
  readonly restores: number[] = [];
  readonly purges: number[] = [];
  /** The events in the last backup, each with its `purgedAt` of that time. */
  private backedUp = new Map<FiledEvent, number | undefined>();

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
    this.backedUp = new Map((await this.read()).map((event) => [event, event.purgedAt]));
    await this.gateway.backUp();
  }

  async restore(): Promise<void> {
    for (const event of await this.read()) {
      if (this.backedUp.has(event)) event.purgedAt = this.backedUp.get(event);
      else event.erasedAt = Date.now();
    }
    this.restores.push(Date.now());
    this.office.isPlanComplete = false;
    await this.gateway.restore();
  }

  async purge(before: Day): Promise<void> {
    const feed = (await this.read()).filter(({ purgedAt }) => !purgedAt);
    this.purges.push(Date.now());
    await this.gateway.purge(before);
    const visits = feed.filter(({ type }) => type === 'assignment');
    const gone = new Set(visits.map(({ entityId }) => entityId));
    for (const id of gone) if ((await this.office.records(id)).length > 0) gone.delete(id);
    const staying = await this.storedWork();
    const corrections = feed.filter(({ type, at }) => type === 'correction' && dayOf(at) < before);
    const purged = [
      ...visits.filter(({ entityId }) => gone.has(entityId)),
      ...corrections.filter(({ data }) => !staying.has((data as Correction).targetId ?? '')),
    ];
    for (const event of purged) event.purgedAt = Date.now();
  }

  /** The ids of all visits and time entries, which no route of the office lists. */
  private async storedWork(): Promise<Set<string>> {
    const { query } = this.gateway.db;
    const rows = await query
      .selectFrom('assignments')
      .select('id')
      .union(query.selectFrom('assignmentRecords').select('assignmentId as id'))
      .union(query.selectFrom('timeEntries').select('id'))
      .execute();
    return new Set(rows.map(({ id }) => id));
  }
}
