import {
  assignment,
  at,
  refusal,
  startedVisit,
  startGateway,
  TODAY,
  TOMORROW,
} from '../../testing';

let gateway, anna;
beforeEach(async () => {
  gateway = await startGateway();
  anna = await gateway.signIn('anna');
});

const send = (assignments, query = '') =>
  gateway.office.send(`/office/import?${query}`, { assignments });
const onTour = async (date = TODAY) =>
  (await anna.read(`/tours?date=${date}`)).assignments.map(({ id }) => id);
const REPLACE = `replace=${TODAY}..06.01.2027`;

it('counts the visits that a plan lacks, and withdraws them only from replaced days', async () => {
  const window = { plannedStart: at('07:00', TOMORROW), plannedEnd: at('08:00', TOMORROW) };
  await send([assignment('later', { tourId: null, ...window })]);

  expect(await send([assignment('a1')])).toMatchObject({ missing: 1, withdrawn: 0 });
  expect(await onTour()).toEqual(['a1', 'a2']);
  expect(await send([assignment('a1')], REPLACE)).toMatchObject({ missing: 0, withdrawn: 1 });
  expect([await onTour(), await onTour(TOMORROW)]).toEqual([['a1'], ['later']]);
});

it('withdraws nothing that somebody has started, not even an earlier owner', async () => {
  await anna.send('/outbox', startedVisit('a2'));
  await send([assignment('a2', { ownerEmployeeId: 'ben' })]);
  expect(await send([assignment('a1')], REPLACE)).toMatchObject({ missing: 0, withdrawn: 0 });
});

it('shows what would change in a dry run, and changes nothing', async () => {
  const plan = [assignment('a1', { notes: 'New' }), assignment('a3')];
  expect((await send(plan, `${REPLACE}&dryRun=true`)).changes).toEqual([
    { list: 'tours', effect: 'changed', ids: ['t1'] },
    { list: 'assignments', effect: 'created', ids: ['a3'] },
    { list: 'assignments', effect: 'changed', ids: ['a1'] },
    { list: 'assignments', effect: 'withdrawn', ids: ['a2'] },
  ]);
  expect(await onTour()).toEqual(['a1', 'a2']);
});

it('cancels by id, and warns of an id that it does not know', async () => {
  expect(await send(['a1', 'a9'].map((id) => ({ id, cancelled: true })))).toMatchObject({
    assignments: { created: 0, changed: 1, unchanged: 0 },
    warnings: [{ id: 'a9', message: 'There is no such visit to cancel.' }],
  });
  expect(await onTour()).toEqual(['a2']);
});

it('withdraws a visit that lost its carer, until it has one again', async () => {
  expect(await send([assignment('a1', { ownerEmployeeId: undefined })])).toMatchObject({
    warnings: [{ id: 'a1', message: expect.stringContaining('withdrawn') }],
  });
  expect(await onTour()).toEqual(['a2']);
  await send([assignment('a1')]);
  expect(await onTour()).toEqual(['a1', 'a2']);
});

it('names the unknown field that might be the carer, and how to say that there is none', async () => {
  const visit = (ownerEmployeeId) => assignment('a1', { ownerEmployeeId, colour: 'red' });
  const { body } = await gateway.office.post('/office/import', { assignments: [visit(undefined)] });
  expect(body.error.message).toMatch(/colour.*"ownerEmployeeId": null/);
  expect(await send([visit(null)])).toMatchObject({ withdrawn: 1 });
  expect(await send([{ id: 'a2', cancelled: true, colour: 'red' }])).toMatchObject({
    withdrawn: 1,
  });
});

it.each([
  ['a misspelt carer field', '', [assignment('a1', { ownerEmployeeId: undefined, owner: 'anna' })]],
  ['a misspelt option', `${REPLACE}&dry-run=true`, [assignment('a1')]],
  ['days in the wrong order', `replace=${TOMORROW}..${TODAY}`, [assignment('a1')]],
  ['one day in place of two', `replace=${TODAY}`, [assignment('a1')]],
  ['replacing days with nothing', REPLACE, []],
])('refuses %s', async (_what, query, assignments) => {
  expect(await gateway.office.post(`/office/import?${query}`, { assignments })).toMatchObject(
    refusal(400, 'invalid_request'),
  );
  expect(await onTour()).toEqual(['a1', 'a2']);
});
