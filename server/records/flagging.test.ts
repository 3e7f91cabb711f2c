import fc from 'fast-check';
import {
  assignment,
  at,
  COPY,
  entry,
  entryItem,
  PLAN,
  service,
  signedVisit,
  startedVisit,
  startGateway,
  TODAY,
  TOMORROW,
  undoneVisit,
} from '../testing';

let gateway, anna;
beforeEach(async () => {
  gateway = await startGateway();
  anna = await gateway.signIn('anna');
});

const plan = (lists) => gateway.office.send('/office/import', lists);
async function sendAll(...items) {
  for (const item of items) await anna.send('/outbox', item);
}
/** As a reader of the feed has them in the end. */
const flagsByThing = async () =>
  Object.fromEntries((await gateway.feed()).map(({ entityId, flags }) => [entityId, flags]));
const during = (start, end, day = TODAY) => ({
  actualStart: at(start, day),
  actualEnd: at(end, day),
});

it.each(['1970-01-02', '2031-01-06'])(
  'bills a visit dated %s under its planned day',
  async (day) => {
    const shift = entry('shift', { start: at('07:00', day) });
    await sendAll(signedVisit('a1', during('07:00', '07:25', day)), entryItem(shift));
    expect(await flagsByThing()).toEqual({ a1: ['wrong_date'], [shift.id]: ['wrong_date'] });
    expect((await gateway.office.get('/office/export/services.csv')).text).toContain(
      `${TODAY};a1;`,
    );
  },
);

it('does not doubt a record that merely comes ten days late', async () => {
  gateway.clock.now = Date.parse(at('09:00', '2027-01-16'));
  await (await gateway.signIn('anna')).send('/outbox', signedVisit('a1'));
  expect(await flagsByThing()).toEqual({ a1: [] });
});

it.each([
  [['too_short'], during('07:00:30', '07:01:20')],
  [['too_short'], { services: [service('a1', 'care', 31)] }],
  [[], { services: [service('a1', 'care', 30)] }],
  [['moved'], during('07:00', '07:25', TOMORROW)],
])('gives %j to case %#', async (flags, fields) => {
  await sendAll(signedVisit('a1', fields));
  expect(await flagsByThing()).toEqual({ a1: flags });
});

it('does not call a visit moved that slipped past midnight', async () => {
  await plan({
    assignments: [assignment('a1', { plannedStart: at('23:40'), plannedEnd: at('23:55') })],
  });
  await sendAll(signedVisit('a1', during('00:05', '00:20', TOMORROW)));
  expect(await flagsByThing()).toEqual({ a1: [] });
});

it.each([
  ['three weeks ahead', '2027-01-27', '21:00', ['moved'], ['assignments.0.plannedStart']],
  ['on the evening before', '2027-01-05', '21:00', ['moved'], ['assignments.0.plannedStart']],
  ['on the next evening', TOMORROW, '21:00', ['moved'], []],
  ['later in the night', TOMORROW, '02:00', [], []],
])('judges a visit that keeps its tour, with times %s', async (_when, day, time, flags, paths) => {
  const window = { plannedStart: at(time, day), plannedEnd: at('21:30', day) };
  const { warnings } = await plan({ assignments: [assignment('a1', window)] });
  await sendAll(signedVisit('a1', { ...COPY, ...during('21:00', '21:25') }));
  expect(await flagsByThing()).toEqual({ a1: flags });
  expect(warnings.map(({ path }) => path)).toEqual(paths);
});

it('clears a mismatch once the catalogue fits, and raises none later', async () => {
  await sendAll(signedVisit('a1', { services: [service('a1', 'wash', 2)] }));
  for (const maxQuantity of [2, 1])
    await plan({ catalogue: [{ ...PLAN.catalogue[0], maxQuantity }] });
  expect((await gateway.feed()).map(({ flags }) => flags)).toEqual([['catalogue_mismatch'], []]);
});

it("flags both carers' records as duplicates, until one of them undoes the start", async () => {
  await plan({ assignments: [assignment('a1', { ownerEmployeeId: 'ben' })] });
  await (await gateway.signIn('ben')).send('/outbox', signedVisit('a1', { employeeId: 'ben' }));
  await sendAll(startedVisit('a1'), undoneVisit('a1'));
  const bens = (await gateway.feed()).filter(({ employeeId }) => employeeId === 'ben');
  expect(bens.map(({ flags }) => flags)).toEqual([[], ['duplicate'], []]);
});

describe('overlap', () => {
  const stretch = (start, end) => entry('assignment', { start: at(start), end: at(end) });
  const inTwoStretches = (resumed) =>
    signedVisit('a1', {
      actualEnd: at('08:00'),
      timeEntries: [stretch('07:00', '07:10'), stretch(resumed, '08:00')],
    });

  it('is raised by two stretches of one visit', async () => {
    await sendAll(inTwoStretches('07:05'));
    expect(await flagsByThing()).toEqual({ a1: ['overlap'] });
  });

  it("is not raised by a visit in another's pause", async () => {
    await sendAll(inTwoStretches('07:40'), signedVisit('a2', during('07:10', '07:40')));
    expect(await flagsByThing()).toEqual({ a1: [], a2: [] });
  });

  it('is not raised by what began in 1970 and ended today', async () => {
    const [start, end] = [at('07:00', '1970-01-02'), at('08:50')];
    const rest = entry('break', { start, end });
    await sendAll(
      entryItem(rest),
      signedVisit('a1'),
      signedVisit('a2', { actualStart: start, actualEnd: end }),
    );
    expect(await flagsByThing()).toMatchObject({ a1: [], a2: ['overlong', 'wrong_date'] });
  });

  it('follows the last states of visits and breaks, however they are ordered and batched', async () => {
    const states = fc.record({
      thing: fc.nat(5),
      start: fc.nat(40),
      length: fc.integer({ min: 1, max: 15 }),
    });
    const runs = fc.sample(
      fc.array(fc.array(states, { minLength: 1, maxLength: 4 }), { minLength: 3 }),
      { seed: 14, numRuns: 20 },
    );
    const expected = {};
    for (const [hour, batches] of runs.entries()) {
      const time = (minute) =>
        new Date(Date.parse(at('00:00')) + (hour * 60 + minute) * 60_000).toISOString();
      const ids = Array.from({ length: 6 }, () => entry('break').id);
      const isBreak = ({ thing }) => thing < 2;
      const toItem = (state) => {
        const [id, start, end] = [
          ids[state.thing],
          time(state.start),
          time(state.start + state.length),
        ];
        return isBreak(state)
          ? entryItem(entry('break', { id, start, end }))
          : startedVisit(id, { ...COPY, status: 'paused', actualStart: start, actualEnd: end });
      };
      for (const batch of batches) await anna.send('/outbox/batch', { items: batch.map(toItem) });

      const last = [...new Map(batches.flat().map((state) => [state.thing, state])).values()];
      for (const visit of last.filter((state) => !isBreak(state))) {
        const meets = (other) =>
          other !== visit &&
          other.start < visit.start + visit.length &&
          visit.start < other.start + other.length;
        expected[ids[visit.thing]] = last.some(meets)
          ? ['not_in_plan', 'overlap']
          : ['not_in_plan'];
      }
    }
    expect(await flagsByThing()).toMatchObject(expected);
  });
});
