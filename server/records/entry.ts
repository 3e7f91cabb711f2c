import {
  hasWrongDate,
  isOverlong,
  originIn,
  type Origin,
  type TimeEntry,
  type TimeEntryPayload,
} from '@social-care-shift/core';
import type { TimeEntryRow } from '../db/tables';
import { raisedFlags, type Flag } from '../outbox/flags';

/** The flags of a shift, break or activity. */
export function entryFlags(entry: TimeEntry, arrivedAt: number): Flag[] {
  return raisedFlags({
    clock_adjusted: entry.clockAdjusted,
    overlong: !!entry.end && isOverlong(entry, arrivedAt),
    wrong_date: hasWrongDate([entry], arrivedAt),
  });
}

export function toEntryPayload(row: TimeEntryRow): TimeEntryPayload {
  const basedOn = row.basedOn ? (JSON.parse(row.basedOn) as Origin['basedOn']) : undefined;
  const origin = originIn({ ...row, basedOn, tookBack: !!row.tookBack });
  return { entry: JSON.parse(row.entry) as TimeEntry, ...origin };
}
