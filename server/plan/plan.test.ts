import { readAtOneMoment } from '../db/lookups';
import {
  assignment,
  asStored,
  at,
  COPY,
  entry,
  entryItem,
  PLAN,
  signedVisit,
  startedVisit,
  startGateway,
  TODAY,
  TOMORROW,
  tour,
  undoneVisit,
} from '../testing';
import { readDayPlan } from './dayPlan';

let gateway, anna;
beforeEach(async () => {
  gateway = await startGateway();
  anna = await gateway.signIn('anna');
});

const day = (date = TODAY, carer = anna) => carer.read(`/tours?date=${date}`);
const idsOf = async (date, carer) => (await day(date, carer)).assignments.map(({ id }) => id);
const replan = (...assignments) => gateway.office.send('/office/import', { assignments });
async function record(...entries) {
  for (const each of entries) await anna.send('/outbox', entryItem(each));
}

describe("a carer's day", () => {
  it('has their tours and assignments in full', async () => {
    const a1 = {
      ...PLAN.assignments[0],
      date: TODAY,
      status: 'planned',
      version: 1,
      client: PLAN.clients[0],
      plannedServices: COPY.planned.services,
    };
    expect(await day()).toEqual({
      date: TODAY,
      tours: [{ ...PLAN.tours[0], assignmentIds: ['a1', 'a2'], version: 1 }],
      assignments: [a1, expect.objectContaining({ id: 'a2' })],
      timeEntries: [],
      timeEntryOrigins: {},
      cancelledAssignmentIds: [],
      withdrawals: [],
      unlistedRecords: [],
    });
    expect(await anna.read('/assignments/a1')).toEqual(a1);
    expect(await day(TODAY, await gateway.signIn('ben'))).toMatchObject({
      tours: [],
      assignments: [],
    });
  });

  it("dates an assignment by its tour, or else by its start in the provider's time zone", async () => {
    const afterMidnight = {
      plannedStart: at('00:30', TOMORROW),
      plannedEnd: at('00:50', TOMORROW),
    };
    await replan(
      assignment('night', afterMidnight),
      assignment('alone', { ...afterMidnight, tourId: null }),
    );
    expect([await idsOf(TODAY), await idsOf(TOMORROW)]).toEqual([['a1', 'a2', 'night'], ['alone']]);
  });

  it('carries their last record without its strokes', async () => {
    const visit = signedVisit('a1');
    const { payload } = visit;
    await anna.send('/outbox', visit);
    const signature = { ...payload.signature, strokesSvg: undefined };
    expect((await day()).assignments[0].record).toEqual({
      ...asStored(visit),
      signature,
      carer: undefined,
    });
  });

  it('keeps what they recorded when the tour goes to a colleague', async () => {
    await anna.send('/outbox', signedVisit('a1'));
    await gateway.office.send('/office/import', {
      tours: [tour('t1', { ownerEmployeeId: 'ben' })],
      assignments: [assignment('a1', { ownerEmployeeId: 'ben' })],
    });
    expect(await day()).toMatchObject({
      tours: [{ ownerEmployeeId: 'ben', assignmentIds: ['a1'] }],
      assignments: [{ id: 'a1', status: 'transmitted' }],
    });
    expect(await (await gateway.signIn('ben')).read('/assignments/a1')).not.toHaveProperty(
      'record',
    );
  });

  it.each(['before', 'after'])(
    "stays to be done when a colleague's record of another client arrives %s the change",
    async (when) => {
      const sign = () => anna.send('/outbox', signedVisit('a1', COPY));
      if (when === 'before') await sign();
      await gateway.office.send('/office/import', {
        clients: [{ id: 'c2', displayName: 'Otto', addressText: 'Am Markt 1' }],
        assignments: [assignment('a1', { ownerEmployeeId: 'ben', clientId: 'c2' })],
      });
      if (when === 'after') await sign();
      const ben = await gateway.signIn('ben');
      const bens = await ben.read('/assignments/a1');
      expect([bens.clientId, bens.status, bens.actualStart]).toEqual(['c2', 'planned', undefined]);
      expect((await anna.read('/assignments/a1')).status).toBe('transmitted');

      await replan(assignment('a1', { ownerEmployeeId: 'ben' }));
      expect((await ben.read('/assignments/a1')).status).toBe('transmitted');
    },
  );

  it.each([
    [at('23:59', TOMORROW), ['Lindenweg 3', 'Diabetic', 'Key with the neighbour']],
    [at('00:00', '2027-01-08'), ['', '', undefined]],
  ])('has address and notes only while a phone may cache it: %s', async (now, expected) => {
    gateway.clock.now = Date.parse(now);
    anna = await gateway.signIn('anna');
    const both = [(await day()).assignments[0], await anna.read('/assignments/a1')];
    for (const { client, notes } of both) {
      expect(client.displayName).toBe('Erna Müller');
      expect([client.addressText, client.careNotes, notes]).toEqual(expected);
    }
  });

  it('loses an assignment that they only started by mistake before it was reassigned', async () => {
    await anna.send('/outbox', undoneVisit('a1'));
    await replan(assignment('a1', { ownerEmployeeId: 'ben' }));
    expect([await idsOf(), (await anna.get('/assignments/a1')).status]).toEqual([['a2'], 404]);
  });

  it('leaves out what was cancelled, unless they signed it', async () => {
    await anna.send('/outbox', signedVisit('a1'));
    await replan(...PLAN.assignments.map((each) => ({ ...each, cancelled: true })));
    expect(await day()).toMatchObject({
      tours: [{ assignmentIds: ['a1'] }],
      assignments: [{ id: 'a1' }],
    });
  });

  it('shows what they left unsigned earlier, until the office cancels it', async () => {
    await anna.send('/outbox', startedVisit('a1'));
    expect(await idsOf(TOMORROW)).toEqual(['a1']);
    await replan(assignment('a1', { cancelled: true }));
    expect(await day(TOMORROW)).toMatchObject({ assignments: [], cancelledAssignmentIds: ['a1'] });
  });

  it('holds the whole of a night shift that began on it', async () => {
    const shift = entry('shift', { start: at('22:00'), end: at('06:00', TOMORROW) });
    const rest = entry('break', { start: at('02:00', TOMORROW), end: at('02:30', TOMORROW) });
    const later = entry('activity', { activityType: 'travel', start: at('06:00', TOMORROW) });
    await record(later, rest, shift);
    expect((await day()).timeEntries).toEqual([shift, rest]);
    expect((await day(TOMORROW)).timeEntries).toEqual([later]);
  });

  it("brings yesterday's open shift with its breaks", async () => {
    const shift = entry('shift', { start: at('20:00') });
    const rest = entry('break', { start: at('23:00'), end: at('23:20') });
    await record(entry('break', { end: at('07:20') }), shift, rest);
    expect((await day(TOMORROW)).timeEntries).toEqual([shift, rest]);
  });

  it('is read at one moment, whatever commits meanwhile', async () => {
    const carer = { orgId: 'north', employeeId: 'anna', timeZone: 'Europe/Berlin' };
    const before = await day();
    const read = await readAtOneMoment(gateway.db.query, async (tx) => {
      await tx.selectFrom('tours').selectAll().execute();
      await gateway.db.write('north', (other) => other.deleteFrom('assignments').execute());
      return readDayPlan(tx, carer, TODAY, gateway.clock.now);
    });
    expect([read, await idsOf()]).toEqual([before, []]);
  });

  it.each(['', '?date=06.01.2027', '?date=2027-02-30'])('is not found with "%s"', async (query) => {
    expect(await anna.get(`/tours${query}`)).toMatchObject({
      status: 400,
      body: { error: { details: [{ path: 'date' }] } },
    });
  });
});

it('offers only the active items of the catalogue', async () => {
  await gateway.office.send('/office/import', {
    catalogue: [{ ...PLAN.catalogue[0], active: false }],
  });
  expect(await anna.read('/catalogue')).toEqual([PLAN.catalogue[1]]);
});

it('finds an assignment whose id has a slash, spaces and umlauts', async () => {
  const id = `2027/01 ${'ü'.repeat(90)}`;
  await replan(assignment(id));
  expect((await anna.read(`/assignments/${encodeURIComponent(id)}`)).id).toBe(id);
  expect((await anna.get('/assignments/%00')).status).toBe(404);
});

it('gives the state of a record or time entry to its own carer alone, without strokes', async () => {
  const shift = entry('shift');
  await record(shift);
  await anna.send('/outbox', signedVisit('a1'));
  const paths = ['/states/assignment/a1', `/states/timeEntry/${shift.id}`];
  const statesFor = (carer) => Promise.all(paths.map((path) => carer.read(path)));

  const own = await statesFor(anna);
  expect(own).toMatchObject([{ payload: { status: 'signed' } }, { payload: { entry: shift } }]);
  expect(JSON.stringify(own)).not.toContain('<svg');
  expect(await statesFor(await gateway.signIn('ben'))).toEqual([
    { payload: null },
    { payload: null },
  ]);
});
