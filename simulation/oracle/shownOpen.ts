import { isUnfinished, type TimeEntryPayload } from '@social-care-shift/core';
import { selectUnfinishedAssignments } from '../../app/src/store/assignments.selectors';
import { selectWorkTime } from '../../app/src/store/time.selectors';
import { clockTimeOf } from '../../server/days';
import type { Carer } from '../rig/carer';
import type { Office } from '../rig/office';
import { thingOf } from './facts';

/** What a phone shows as running or unfinished, although the office has it as finished. */
export async function wronglyShownOpen(carer: Carer, office: Office): Promise<string[]> {
  const things = await Promise.all([finishedVisits(carer, office), closedEntries(carer, office)]);
  return things.flat().map((thing) => `${thing} is finished, and open on a phone`);
}

async function finishedVisits(carer: Carer, office: Office): Promise<string[]> {
  const finished: string[] = [];
  for (const { id } of selectUnfinishedAssignments(carer.state)) {
    const own = (await office.records(id)).find(({ employeeId }) => employeeId === carer.id);
    if (own && !isUnfinished(own.payload)) finished.push(thingOf(carer.id, 'assignment', id));
  }
  return finished;
}

/** The feed names the entry, and `times` tells that no purge has taken it since. */
async function closedEntries(carer: Carer, office: Office): Promise<string[]> {
  const running = Object.values(selectWorkTime(carer.state).entries).filter(({ end }) => !end);
  if (running.length === 0) return [];
  const closings = (await office.feed()).filter(
    ({ type, data }) => type === 'timeEntry' && (data as TimeEntryPayload).entry.end,
  );
  const listed = (await office.export('times')).map(({ kind, start }) => `${kind} ${start}`);
  return running
    .filter(({ id }) => closings.some(({ entityId }) => entityId === id))
    .filter(({ kind, start, deviceTz }) =>
      listed.includes(`${kind} ${clockTimeOf(start, deviceTz)}`),
    )
    .map(({ id }) => thingOf(carer.id, 'timeEntry', id));
}
