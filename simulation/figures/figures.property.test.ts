import { randomUUID } from 'node:crypto';
import {
  changedThings,
  entriesOfKind,
  NO_WORK,
  payloadOf,
  toInstant,
  type TimeEntry,
} from '@social-care-shift/core';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { describeDuration } from '../../app/src/screens/assignment/assignment.view';
import { dayTotals, entryView } from '../../app/src/screens/timeEntries/timeEntries.view';
import { dayLine } from '../../app/src/screens/workTime/workTime.view';
import { entriesOn } from '../../app/src/store/time.selectors';
import type { Carer } from '../../core/src/testing/carer';
import { employee, startGateway, type Client, type Instance } from '../../server/testing';
import { visibleText } from '../../server/testing/exports';
import { drawnDay, workThrough } from './drawnDay';

// What is expected is worked out as a person would, from the clock times, with no function of core.

const clock = (time: string) => new Date(time).toTimeString().slice(0, 5);
const calendarDay = (time: string) => new Date(time).toLocaleDateString('sv');
const printedDay = (time: string) =>
  new Date(time).toLocaleDateString('en-GB', { dateStyle: 'medium' });
const inWords = (minutes: number) =>
  minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;

function byEye(...entries: TimeEntry[]): number {
  const read = (time: string) =>
    Number(clock(time).slice(0, 2)) * 60 + Number(clock(time).slice(3));
  const offset = (time: string) => new Date(time).getTimezoneOffset();
  return entries
    .map(({ start, end }) => read(end!) - read(start) + offset(end!) - offset(start))
    .reduce((sum, minutes) => sum + ((minutes + 1440) % 1440), 0);
}

function byWorkDay({ work }: Carer): [string, TimeEntry[]][] {
  const all = [...Object.values(work.entries), ...entriesOfKind(work, 'assignment')];
  const dayOf = ({ start }: TimeEntry) => {
    const shift = all.find((one) => one.kind === 'shift' && one.start <= start && start < one.end!);
    return calendarDay(shift?.start ?? start);
  };
  return [...new Set(all.map(dayOf))]
    .sort()
    .map((day) => [day, all.filter((entry) => dayOf(entry) === day)]);
}

/** To an organisation of its own. Reversed, a break arrives before its shift, and a visit after. */
async function send(gateway: Instance, { work, now, stamp }: Carer, isReversed: boolean) {
  const code = `care-${randomUUID().slice(0, 8)}`;
  gateway.clock.now = now;
  const office = await gateway.addOrganisation(code, { employees: [employee(stamp.employeeId)] });
  const origin = { deviceId: randomUUID(), revision: 1 };
  const items = changedThings(NO_WORK, work).map((thing) => ({
    ...thing,
    id: randomUUID(),
    createdAt: toInstant(now),
    payload: payloadOf(work, thing, origin),
  }));
  const phone = await gateway.signIn(stamp.employeeId, code);
  await phone.send('/outbox/batch', { items: isReversed ? items.reverse() : items });
  return office;
}

async function exported(office: Client, name: string, day: string) {
  const { text } = await office.get(`/office/export/${name}.csv?from=${day}&to=${day}`);
  return parse<Record<string, string>>(text, { bom: true, delimiter: ';', columns: true });
}

async function checkVisits({ work }: Carer, office: Client) {
  for (const [id, record] of Object.entries(work.records)) {
    const minutes = byEye(...record.timeEntries);
    const page = visibleText((await office.get(`/office/assignments/${id}/record?lang=en`)).text);
    expect(describeDuration(record)).toBe(inWords(minutes));
    const [start, end] = [record.actualStart!, record.actualEnd!];
    const endDay = calendarDay(end) === calendarDay(start) ? '' : `${printedDay(end)}, `;
    expect(page).toContain(`${clock(start)} – ${endDay}${clock(end)} ${minutes} min`);
  }
}

async function checkDay({ work, now }: Carer, office: Client, day: string, entries: TimeEntry[]) {
  const total = (kind: string) => byEye(...entries.filter((entry) => entry.kind === kind));
  const worked = total('shift') - total('break');

  const onScreen = entriesOn(day, work.entries);
  expect(new Set(onScreen)).toEqual(new Set(entries.filter(({ kind }) => kind !== 'assignment')));
  for (const entry of onScreen) {
    const { edges, duration } = entryView(entry, day, now);
    expect([...edges.map(({ time }) => time.slice(-5)), duration]).toEqual([
      clock(entry.start),
      clock(entry.end!),
      inWords(byEye(entry)),
    ]);
  }
  expect(dayTotals(onScreen, now)).toEqual({
    worked: inWords(worked),
    breaks: inWords(total('break')),
    activities: inWords(total('activity')),
  });
  expect(dayLine(onScreen, day).figure?.(now) ?? '0 min').toBe(inWords(worked));

  const times = await exported(office, 'times', day);
  expect(
    times
      .map(({ kind, start, end, minutes }) =>
        [kind, start!.slice(-5), end!.slice(-5), minutes].join(),
      )
      .sort(),
  ).toEqual(
    entries.map((one) => [one.kind, clock(one.start), clock(one.end!), byEye(one)].join()).sort(),
  );
  expect(await exported(office, 'days', day)).toMatchObject([
    {
      shift_minutes: String(total('shift')),
      break_minutes: String(total('break')),
      worked_minutes: String(worked),
      visit_minutes: String(total('assignment')),
      travel_minutes: String(total('activity')),
      flags: expect.not.stringMatching(/overlap|clock_adjusted|wrong_date/),
    },
  ]);
}

test('screen, printed page, times and days all give the difference of the times shown', async () => {
  const gateway = await startGateway();
  const met = new Set<string>();
  const property = fc.asyncProperty(drawnDay, fc.boolean(), async (drawn, isReversed) => {
    const carer = workThrough(drawn);
    const office = await send(gateway, carer, isReversed);
    await checkVisits(carer, office);
    for (const [day, entries] of byWorkDay(carer)) {
      await checkDay(carer, office, day, entries);
      for (const trait of traitsOf(day, entries)) met.add(trait);
    }
  });
  await fc.assert(property, { seed: 20270106, numRuns: 80 });
  expect([...met].sort()).toEqual(['autumn', 'edit', 'night', 'no shift', 'split', 'spring']);
}, 60_000);

function traitsOf(day: string, entries: TimeEntry[]): string[] {
  const shifts = entries.filter(({ kind }) => kind === 'shift').length;
  const changes = entries.map(
    ({ start, end }) => new Date(end!).getTimezoneOffset() - new Date(start).getTimezoneOffset(),
  );
  const traits = {
    autumn: changes.includes(60),
    spring: changes.includes(-60),
    edit: entries.some(({ edited }) => edited),
    night: entries.some(({ start }) => calendarDay(start) !== day),
    split: shifts > 1,
    'no shift': shifts === 0,
  };
  return Object.keys(traits).filter((trait) => traits[trait]);
}
