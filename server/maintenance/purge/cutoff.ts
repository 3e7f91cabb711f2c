import type { Day, Instant } from '@social-care-shift/core';
import moment from 'moment-timezone';
import { dayOf, dayPlus } from '../../days';
import type { Queries } from '../../db/tables';

/** An office that sends only its changes may plan a new client's first visit weeks later. */
const DAYS_A_SENT_CLIENT_STAYS = 90;

export interface PurgeScope {
  orgId: string;
  /** The first day that stays. */
  before: Day;
  now: number;
  /** Also takes the unfinished work of employees who are no longer active. */
  includeLeavers?: boolean;
}

/** Where a purge stops, in each of the measures that the tables use. */
export interface Cutoff extends Pick<PurgeScope, 'orgId' | 'includeLeavers'> {
  timeZone: string;
  day: Day;
  instant: Instant;
  clientsSentOn: Day;
  /** Without a reader of the feed, its end. */
  readPosition: number;
  feedPosition: number;
}

export async function cutoffOf(db: Queries, scope: PurgeScope): Promise<Cutoff> {
  const { orgId, before, now, includeLeavers } = scope;
  const { timeZone, feedPosition, feedReadPosition } = await db
    .selectFrom('organisations')
    .selectAll()
    .where('id', '=', orgId)
    .executeTakeFirstOrThrow(() => new Error(`There is no organisation "${orgId}".`));
  const today = dayOf(now, timeZone);
  const firstOfMonth = today.replace(/\d\d$/, '01');
  if (before > firstOfMonth) {
    throw new Error(`Only past months can be purged. Choose ${firstOfMonth} or an earlier day.`);
  }
  const lately = dayPlus(today, -DAYS_A_SENT_CLIENT_STAYS);
  return {
    orgId,
    includeLeavers,
    timeZone,
    day: before,
    instant: moment.tz(before, timeZone).toISOString(),
    clientsSentOn: before < lately ? before : lately,
    readPosition: feedReadPosition ?? feedPosition,
    feedPosition,
  };
}
