import { isOverlongShift, toInstant, type TimeEntryPayload } from '@social-care-shift/core';
import { dayOf } from '../days';
import { upsert } from '../db/batches';
import type { TimeEntryRow } from '../db/tables';
import { ApiError } from '../http/apiError';
import { assertSound, isStale, type Arrival, type Outcome, type SnapshotOf } from './arrival';
import { raisedFlags } from './flags';

export async function applyTimeEntry(
  arrival: Arrival,
  snapshot: SnapshotOf<'timeEntry'>,
): Promise<Outcome> {
  const { tx, carer, stamp } = arrival;
  const { orgId, employeeId, timeZone } = carer;
  const { entry, deviceId, revision, basedOn } = snapshot.payload;
  if (entry.employeeId !== employeeId) {
    throw new ApiError(403, 'forbidden', "This time entry is another employee's.");
  }
  assertSound(arrival);

  const { id, kind, start, end = null } = entry;
  const stored = await tx
    .selectFrom('timeEntries')
    .selectAll()
    .where('orgId', '=', orgId)
    .where('employeeId', '=', employeeId)
    .where('id', '=', id)
    .executeTakeFirst();
  if (stored && !replaces(snapshot.payload, stored)) return undefined;

  const flags = raisedFlags({
    clock_adjusted: entry.clockAdjusted,
    overlong: kind === 'shift' && !!end && isOverlongShift(entry, stamp.millis),
  });
  const row = {
    orgId,
    employeeId,
    id,
    day: dayOf(start, timeZone),
    kind,
    start,
    end,
    deviceId,
    revision,
    basedOn: basedOn ? JSON.stringify(basedOn) : null,
    receivedAt: toInstant(stamp.millis),
    flags: JSON.stringify(flags),
    entry: JSON.stringify(entry),
  };
  await upsert(tx, 'timeEntries', ['orgId', 'employeeId', 'id'], [row]);
  return { flags };
}

/** Whatever the revisions, an end is applied to an open entry, and a closed one never reopens. */
function replaces(payload: TimeEntryPayload, stored: TimeEntryRow): boolean {
  const closes = !!payload.entry.end;
  return closes === !!stored.end ? !isStale(payload, stored) : closes;
}
