import {
  endAssignment,
  markMissed,
  recordAllAsPlanned,
  startAssignment,
  undoStart,
  type Withdrawal,
} from '@social-care-shift/core';
import {
  selectAssignmentsOn,
  selectClients,
  selectCopyToStart,
} from '../store/assignments.selectors';
import { planActions } from '../store/plan.slice';
import { plannedAssignment } from '../testing/fixtures';
import { signedInPhone } from '../testing/testPhone';
import { onFakeClock, pass, shown } from '../testing/visits';

onFakeClock();
// Jest's structuredClone makes objects of another realm, which never count as unchanged.
globalThis.structuredClone = (value) => value && JSON.parse(JSON.stringify(value));

const [TODAY, TOMORROW] = ['2027-01-06', '2027-01-07'];
const HANS = {
  id: 'hans',
  displayName: 'Hans Probe',
  addressText: 'Am Markt 12',
  careNotes: 'Dog',
};
const AT_GISELAS = {
  clientName: 'Gisela Muster',
  addressText: 'Gartenstraße 31',
  careNotes: 'Hard of hearing: ring twice.',
};

/** A phone, and an office that changes the first of its two visits. */
async function setUp() {
  const phone = await signedInPhone();
  const { session, gateway } = phone;
  const [first, second] = gateway.fixtures.assignments;
  const { getDay } = gateway.connect({} as never);
  const visit = () => shown(session, 'a-1');
  return {
    ...phone,
    visit,
    plan: () => session.store.getState().plan,
    listedOn: (date) => selectAssignmentsOn(session.store.getState(), date).map(({ id }) => id),
    start: () =>
      session.recorder.apply(
        startAssignment('a-1', selectCopyToStart(session.store.getState(), visit())),
      ),
    async replan(change: object | null, cause?: Omit<Withdrawal, 'id'>) {
      gateway.fixtures.assignments = change ? [{ ...first!, ...change }, second!] : [second!];
      const withdrawals = cause ? [{ id: 'a-1', ...cause }] : [];
      jest
        .spyOn(session.api, 'getDay')
        .mockImplementation(async (date) => ({ ...(await getDay(date)), withdrawals }));
      await session.refreshPlan();
    },
  };
}

test.each([
  [{ version: 2, tourId: undefined, notes: '' }, undefined],
  [{ notes: 'Key is with the neighbour' }, ['notes']],
  [{ client: HANS }, ['client']],
  [
    { client: { ...HANS, id: 'client-a-1', displayName: 'Gisela Muster' } },
    ['address', 'careNotes'],
  ],
  [plannedAssignment('a-1', 'Gisela Muster', '09:00', TOMORROW), ['time']],
  [
    {
      plannedServices: [
        { code: 'LK31', quantity: 15 },
        { code: '032301', quantity: 2 },
      ],
    },
    ['added', 'altered', 'removed'],
  ],
])(
  '%#: a visit is marked for real changes only, and not once they are taken back',
  async (change, kinds) => {
    const { replan, visit } = await setUp();
    await replan(change);
    await replan(change);
    expect(visit().changes?.map(({ kind }) => kind)).toEqual(kinds);
    await replan({});
    expect(visit().changes).toBeUndefined();
  },
);

test('a change that was seen stays seen', async () => {
  const { session, replan, visit } = await setUp();
  await replan({ notes: 'Bring gloves' });
  session.store.dispatch(planActions.changesSeen('a-1'));
  await replan({ notes: 'Bring gloves' });
  expect(visit().changes).toBeUndefined();
});

test('the first load of a day marks nothing', async () => {
  const { session, device, gateway } = await setUp();
  gateway.fixtures.assignments.push(plannedAssignment('a-3', 'Erika Neu', '09:00', '2027-01-08'));
  jest.setSystemTime(new Date(`${TOMORROW}T09:00`));
  device.bringToForeground();
  await pass();
  expect(shown(session, 'a-3').changes).toBeUndefined();
});

test('a notice names its cause, comes once, and goes with its cause', async () => {
  const { replan, plan, visit } = await setUp();
  const cause = { reason: 'taken_over', ownerName: 'Ben Beispiel' } as const;
  await replan(null, cause);
  await replan(null, cause);
  expect(plan().withdrawals).toMatchObject([{ clientName: 'Gisela Muster', cause }]);
  await replan({});
  expect(plan().withdrawals).toEqual([]);
  expect(visit().changes).toEqual([{ kind: 'new' }]);
});

test.each([
  ['cancelled', null],
  ['moved', plannedAssignment('a-1', 'Gisela Muster', '09:00', TOMORROW)],
  [
    'reassigned',
    {
      ownerEmployeeId: 'employee-2',
      client: { id: 'client-a-1', displayName: 'Gisela Muster', addressText: '', careNotes: '' },
    },
  ],
] as const)(
  'a started visit that is %s says so, keeps its notes and is listed once',
  async (reason, change) => {
    const { start, replan, plan, visit, listedOn } = await setUp();
    await start();
    await replan(change, { reason });
    const cached = plan();
    await replan(change, { reason });
    expect(plan()).toBe(cached);
    expect(visit()).toMatchObject({ ...AT_GISELAS, tourId: 'tour-1', withdrawal: { reason } });
    expect([listedOn(TODAY), listedOn(TOMORROW)]).toEqual([['a-1', 'a-2'], []]);
    await replan({});
    expect(visit().withdrawal).toBeUndefined();
  },
);

test("a started visit never shows its new client's address or notes, until it is undone", async () => {
  const { session, start, replan, visit } = await setUp();
  await start();
  await replan({ client: HANS, notes: 'For Hans' });
  expect(visit()).toMatchObject({
    ...AT_GISELAS,
    notes: undefined,
    withdrawal: { reason: 'other_client' },
  });
  await session.recorder.apply(undoStart('a-1'));
  await start();
  expect(visit()).toMatchObject({
    clientName: 'Hans Probe',
    careNotes: 'Dog',
    notes: 'For Hans',
    withdrawal: undefined,
  });
});

test('kept notes leave the phone with their day, also without signal', async () => {
  const { device, gateway, start, replan, plan } = await setUp();
  await start();
  await replan({ client: HANS });
  gateway.behaviour = 'fail';
  jest.setSystemTime(new Date(`${TOMORROW}T09:00`));
  device.bringToForeground();
  await pass();
  expect(JSON.stringify(plan())).not.toMatch(/Gartenstraße|hearing/);
});

test('Resume catches up with services that were planned after End', async () => {
  const { session, start, replan, plan, visit } = await setUp();
  await start();
  await session.recorder.apply(recordAllAsPlanned('a-1', plan().catalogue));
  await session.recorder.apply(endAssignment('a-1'));
  await replan({ plannedServices: [{ code: 'LK31', quantity: 15 }] });
  expect(visit().plannedServices).toMatchObject([{ code: 'LK2' }, { code: '032301' }]);
  await start();
  expect(visit().plannedServices).toMatchObject([{ label: 'Companionship' }]);
});

test('a missed visit is open again once the office plans it for a new time', async () => {
  const { session, replan, visit } = await setUp();
  await session.recorder.apply(markMissed('a-1', visit().copy, 'nobody_opened'));
  await replan({ notes: 'We rang the son' });
  expect(visit().status).toBe('missed');
  await replan(plannedAssignment('a-1', 'Gisela Muster', '15:00'));
  expect(visit()).toMatchObject({ status: 'planned', plannedStart: '2027-01-06T14:00:00.000Z' });
});

test('the client of a withdrawn visit can have an extra one, with her care notes', async () => {
  const { session, start, replan } = await setUp();
  await start();
  await replan(null, { reason: 'cancelled' });
  const [{ id, displayName }] = selectClients(session.store.getState());
  await session.recorder.apply(startAssignment('extra', { client: { id, displayName } }));
  expect(shown(session, 'extra')).toMatchObject(AT_GISELAS);
});

test('the mark on a visit with a new day and client keeps only the former name', async () => {
  const { replan, plan, visit } = await setUp();
  await replan({ client: HANS, date: TOMORROW });
  expect(visit().changes).toEqual([{ kind: 'client', name: 'Gisela Muster' }]);
  expect(JSON.stringify(plan().unseen)).not.toMatch(/Gartenstraße|Hard of hearing/);
});
