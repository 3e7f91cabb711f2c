import {
  assignment,
  at,
  COPY,
  missedVisit,
  PLAN,
  startedVisit,
  startGateway,
  takeover,
  TODAY,
  TOMORROW,
  undoneVisit,
} from '../testing';

const MOVED = {
  tourId: null,
  plannedStart: at('07:00', TOMORROW),
  plannedEnd: at('07:30', TOMORROW),
};

let gateway, anna;
beforeEach(async () => {
  gateway = await startGateway();
  anna = await gateway.signIn('anna');
});

const day = (date = TODAY, carer = anna) => carer.read(`/tours?date=${date}`);
const replan = (fields, lists = {}) =>
  gateway.office.send('/office/import', { ...lists, assignments: [assignment('a1', fields)] });

it.each([
  [{ reason: 'cancelled' }, { cancelled: true }],
  [{ reason: 'moved', date: TOMORROW }, MOVED],
  [{ reason: 'reassigned' }, { ownerEmployeeId: 'ben' }],
  [{ reason: 'reassigned' }, { ...MOVED, ownerEmployeeId: 'ben' }],
])('tells only its carer of %j, until the office takes it back', async (withdrawal, change) => {
  await replan(change);
  const { assignments, withdrawals } = await day();
  expect([assignments.length, withdrawals]).toEqual([1, [{ id: 'a1', ...withdrawal }]]);
  expect((await day(TOMORROW)).withdrawals).toEqual([]);
  expect((await day(TODAY, await gateway.signIn('cem'))).withdrawals).toEqual([]);
  await replan({});
  expect(await day()).toMatchObject({ assignments: [{ id: 'a1' }, { id: 'a2' }], withdrawals: [] });
});

it.each([
  ['tour', 't1', ['a1', 'a2']],
  ['assignment', 'a2', ['a2']],
])('names who took over the %s', async (type, id, ids) => {
  await (await gateway.signIn('ben')).send('/takeovers', takeover(type, id));
  expect((await day()).withdrawals).toEqual(
    ids.map((each) => ({ id: each, reason: 'taken_over', ownerName: 'BEN' })),
  );
});

it.each([
  ['missed', missedVisit],
  ['undone', undoneVisit],
])('lists a visit that was %s and then moved on its new day only', async (_what, item) => {
  await anna.send('/outbox', item('a1'));
  await replan(MOVED);
  expect(await day()).toMatchObject({
    assignments: [{ id: 'a2' }],
    withdrawals: [{ id: 'a1', reason: 'moved' }],
    unlistedRecords: [{ id: 'a1' }],
  });
  expect((await day(TOMORROW)).assignments).toMatchObject([{ id: 'a1' }]);
});

it("does not call yesterday's unfinished visit moved", async () => {
  const [plannedStart, plannedEnd] = [at('07:00', '2027-01-05'), at('07:30', '2027-01-05')];
  await replan({ tourId: null, plannedStart, plannedEnd });
  await replan({});
  await anna.send('/outbox', startedVisit('a1'));
  expect(await day(TOMORROW)).toMatchObject({ assignments: [{ id: 'a1' }], withdrawals: [] });
});

it('shows of a started visit that went to a colleague, with another client, only the record', async () => {
  await anna.send('/outbox', startedVisit('a1'));
  const secret = {
    id: 'secret',
    displayName: 'Secret',
    addressText: 'Secret',
    careNotes: 'Secret',
  };
  const plannedServices = [{ code: 'care', quantity: 5 }];
  await replan(
    { ownerEmployeeId: 'ben', clientId: 'secret', notes: 'Secret', plannedServices },
    { clients: [secret] },
  );
  await anna.send('/outbox', startedVisit('a1', { status: 'paused' }));
  const seen = [await anna.read('/assignments/a1'), await day(), await day(TOMORROW)];
  expect(JSON.stringify(seen)).not.toMatch(/secret/i);
  expect(seen[0]).toMatchObject({
    status: 'paused',
    client: COPY.client,
    plannedServices: COPY.planned.services,
  });
});

it('gives a planned service its label and unit though it is inactive', async () => {
  await gateway.office.send('/office/import', {
    catalogue: [{ ...PLAN.catalogue[0], active: false }],
  });
  expect((await anna.read('/assignments/a1')).plannedServices).toEqual(COPY.planned.services);
});
