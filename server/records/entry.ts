import {
  hasWrongDate,
  isOverlong,
  originIn,
  type Day,
  type Origin,
  type TimeEntry,
  type TimeEntryPayload,
} from '@social-care-shift/core';
import { dayOf } from '../days';
import type { WriteScope } from '../db/scope';
import type { TimeEntryRow } from '../db/tables';
import { raisedFlags, type Flag } from '../outbox/flags';

/** The day and the flags of a shift, break or activity that arrives `now`. */
export function dayAndFlagsOf(
  entry: TimeEntry,
  { now, timeZone }: Pick<WriteScope, 'now' | 'timeZone'>,
  earlierDay?: Day,
): { day: Day; flags: Flag[] } {
  // A shift from 1970 would be in no month's payroll, and on no month's open list.
  const isMisdated = hasWrongDate([{ start: entry.start }], now);
  return {
    day: isMisdated ? (earlierDay ?? dayOf(now, timeZone)) : dayOf(entry.start, timeZone),
    flags: raisedFlags({
      clock_adjusted: entry.clockAdjusted,
      overlong: !!entry.end && isOverlong(entry, now),
      wrong_date: hasWrongDate([entry], now),
    }),
  };
}

export function toEntryPayload(row: TimeEntryRow): TimeEntryPayload {
  const basedOn = row.basedOn ? (JSON.parse(row.basedOn) as Origin['basedOn']) : undefined;
  const origin = originIn({ ...row, basedOn, tookBack: !!row.tookBack });
  return { entry: JSON.parse(row.entry) as TimeEntry, ...origin };
}
