import { assignment, at, PLAN, startGateway } from '../../testing';

const nextMonth = {
  plannedStart: at('07:00', '2027-02-06'),
  plannedEnd: at('08:00', '2027-02-06'),
};

it.each([
  ['the same plan', PLAN, []],
  ['a visit of next month', { assignments: [assignment('b', { tourId: null, ...nextMonth })] }, []],
  [
    'a new carer',
    { assignments: [assignment('a1', { ownerEmployeeId: 'ben' })] },
    ['plan anna,ben'],
  ],
  ['new care notes', { clients: [{ ...PLAN.clients[0], careNotes: 'Allergic' }] }, ['plan anna']],
  ['a new label', { catalogue: [{ ...PLAN.catalogue[0], label: 'Bad' }] }, ['plan anna']],
  ['a new task', { tasks: [{ id: 'k2', employeeId: 'cem', title: 'Call' }] }, ['plan cem']],
  [
    'new members',
    { threads: [{ ...PLAN.threads[0], memberIds: ['anna', 'cem'] }] },
    ['threads cem,ben'],
  ],
])('tells those carers of %s for whom it is news', async (_what, plan, expected) => {
  const { db, office } = await startGateway();
  const announce = jest.spyOn(db, 'announce');
  await office.send('/office/import', plan);
  expect(announce.mock.calls.map(([, { type, employeeIds }]) => `${type} ${employeeIds}`)).toEqual(
    expected,
  );
});
