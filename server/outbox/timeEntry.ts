import { dayOf } from '../days';
import { byId, upsert } from '../db/batches';
import { ownRows } from '../db/lookups';
import { toBit, type TimeEntryRow } from '../db/tables';
import { ApiError } from '../http/apiError';
import { entryFlags, toEntryPayload } from '../records/entry';
import type { Arrival } from './delivery';
import type { Round } from './round';
import { purgedAmong } from './tombstones';

export async function applyTimeEntries(
  round: Round,
  arrivals: Arrival<'timeEntry'>[],
): Promise<void> {
  const { tx, orgId, timeZone, now } = round.scope;
  const things = arrivals.map(({ employeeId, entityId }) => ({ employeeId, id: entityId }));
  const stored = byId(await ownRows(tx, orgId, 'timeEntries', 'id', things));
  const purged = await purgedAmong(
    round.scope,
    'timeEntry',
    things.map(({ id }) => id),
  );

  const rows: TimeEntryRow[] = [];
  for (const arrival of arrivals) {
    const { entry, deviceId, revision, basedOn, tookBack = false } = arrival.payload;
    const { id, kind, start, end = null } = entry;
    if (!round.admits(arrival, objectionTo(arrival))) continue;
    if (purged.has(id)) {
      round.losesToPurged(arrival);
      continue;
    }
    const replaced = stored.get(id);
    const state = replaced && { day: replaced.day, payload: toEntryPayload(replaced) };
    if (!round.prevails(arrival, arrival.payload, state)) continue;

    const flags = entryFlags(entry, now);
    const row = {
      ...round.received(arrival),
      id,
      day: dayOf(start, timeZone),
      kind,
      start,
      end,
      deviceId,
      revision,
      basedOn: basedOn ? JSON.stringify(basedOn) : null,
      tookBack: toBit(tookBack),
      flags: JSON.stringify(flags),
      entry: JSON.stringify(entry),
    };
    rows.push(row);
    round.publish(arrival, { type: 'timeEntry', flags, data: JSON.stringify(arrival.payload) });
    round.changedTimes.push(...[replaced ?? [], row].flat().filter(canOverlapVisits));
  }
  await upsert(tx, 'timeEntries', ['orgId', 'employeeId', 'id'], rows);
}

function canOverlapVisits({ kind, flags }: TimeEntryRow): boolean {
  return kind === 'break' && !flags.includes('wrong_date');
}

function objectionTo({ employeeId, payload }: Arrival<'timeEntry'>): ApiError | undefined {
  if (payload.entry.employeeId === employeeId) return undefined;
  return new ApiError(403, 'forbidden', "This time entry is another employee's.");
}
