import {
  completeTask,
  HOUR,
  MINUTE,
  SECOND,
  startAssignment,
  startShift,
} from '@social-care-shift/core';
import { selectAssignmentsOn, selectUnfinishedAssignments } from '../store/assignments.selectors';
import { selectTasks } from '../store/tasks.selectors';
import { plannedAssignment } from '../testing/fixtures';
import { signedInPhone } from '../testing/testPhone';
import { onFakeClock, pass, shown } from '../testing/visits';

onFakeClock();

const cachedDays = (session) => Object.keys(session.store.getState().plan.days);

test('today and tomorrow are cached, and refreshed every five minutes', async () => {
  const { session, gateway } = await signedInPhone();
  gateway.fixtures.assignments.push(plannedAssignment('a-3', 'Erika Neu', '09:00', '2027-01-07'));
  await pass(5 * MINUTE);
  expect(cachedDays(session)).toEqual(['2027-01-06', '2027-01-07']);
  expect(shown(session, 'a-3').clientName).toBe('Erika Neu');
});

test('a refresh that another one replaces ends only once the plan is there', async () => {
  const { session, gateway } = await signedInPhone();
  gateway.fixtures.assignments.push(plannedAssignment('a-3', 'Erika Neu'));
  const replaced = session.refreshPlan();
  await Promise.resolve();
  void session.refreshPlan();
  await replaced;
  expect(shown(session, 'a-3').clientName).toBe('Erika Neu');
});

test('a burst of announced changes lets the running refresh finish, and is followed by one more', async () => {
  const { session, gateway } = await signedInPhone();
  const listed = () => selectAssignmentsOn(session.store.getState(), '2027-01-07').length;
  const getTasks = jest
    .spyOn(session.api, 'getTasks')
    .mockImplementation(() => new Promise((resolve) => setTimeout(resolve, SECOND, [])));
  for (let change = 1; change <= 9; change++) {
    gateway.fixtures.assignments.push(
      plannedAssignment(`new-${change}`, 'Neu', '09:00', '2027-01-07'),
    );
    session.planChanged();
    await pass(SECOND / 10);
  }
  await pass(SECOND / 5);
  expect(listed()).toBe(1);
  await pass(10 * SECOND);
  expect([listed(), getTasks.mock.calls.length]).toEqual([9, 2]);
});

test('a withdrawn assignment goes with a notice, unless it was started', async () => {
  const { session, gateway } = await signedInPhone();
  await session.recorder.apply(startAssignment('a-1', shown(session, 'a-1').copy));
  gateway.fixtures.assignments = [];
  await session.refreshPlan();
  const state = session.store.getState();
  expect(selectAssignmentsOn(state, '2027-01-06')).toMatchObject([
    { id: 'a-1', status: 'in_progress' },
  ]);
  expect(state.plan.withdrawals).toMatchObject([{ clientName: 'Otto Normal' }]);
});

test("after midnight in a night shift, last evening's tour is still there offline", async () => {
  jest.setSystemTime(new Date('2027-01-06T22:00'));
  const { session, device, gateway } = await signedInPhone();
  await session.recorder.apply(startShift);
  device.setOnline(false);
  gateway.behaviour = 'fail';
  await pass(3 * HOUR);
  expect(session.store.getState().runtime.today).toBe('2027-01-07');
  expect(shown(session, 'a-2').addressText).toBe('Gartenstraße 31');
});

test("yesterday's unfinished visit stays, by name alone", async () => {
  const { session, device } = await signedInPhone();
  await session.recorder.apply(startAssignment('a-1', shown(session, 'a-1').copy));
  await pass();
  jest.setSystemTime(new Date('2027-01-07T06:00'));
  device.bringToForeground();
  await pass();
  expect(selectUnfinishedAssignments(session.store.getState())).toMatchObject([
    { clientName: 'Gisela Muster', addressText: undefined },
  ]);
});

test.each([
  [5, false],
  [6, true],
  [-6, true],
])('a clock that is %d minutes ahead brings the warning: %s', async (minutes, warns) => {
  const { session, device } = await signedInPhone();
  device.clockOffset = minutes * MINUTE;
  await session.refreshPlan();
  expect(session.store.getState().runtime.clockSkewed).toBe(warns);
});

test('a task marked done stays done while the cached list still has it open', async () => {
  const { session, gateway } = await signedInPhone();
  await session.recorder.apply(completeTask(gateway.fixtures.tasks[0], ' In the letterbox '));
  await session.refreshPlan();
  expect(selectTasks(session.store.getState())).toMatchObject([
    { status: 'done', comment: 'In the letterbox' },
  ]);
  expect(gateway.received).toMatchObject([
    { entity: 'task', payload: { comment: 'In the letterbox' } },
  ]);
});

test('a day outside the window is refreshed with the others while it is watched, and never stored', async () => {
  const { session, device, gateway } = await signedInPhone();
  const listed = () =>
    selectAssignmentsOn(session.store.getState(), '2027-01-20').map(({ id }) => id);
  gateway.fixtures.assignments.push(plannedAssignment('a-3', 'Erika Neu', '09:00', '2027-01-20'));
  const unwatch = session.watchDay('2027-01-20');
  await pass();
  expect(listed()).toEqual(['a-3']);
  gateway.fixtures.assignments.push(plannedAssignment('a-4', 'Emil Neu', '10:00', '2027-01-20'));
  await pass(5 * MINUTE);
  expect(listed()).toEqual(['a-3', 'a-4']);
  expect(device.storage.text).not.toContain('Erika Neu');
  unwatch();
  await session.refreshPlan();
  expect(listed()).toEqual([]);
});

test('a plan that is being taken in when the session expires puts no client data back', async () => {
  const { sessionManager, session, device, gateway } = await signedInPhone();
  device.storage.before = () => new Promise((resolve) => setTimeout(resolve, SECOND));
  void session.recorder.apply(startShift);
  void session.refreshPlan();
  await pass(SECOND / 2);
  gateway.behaviour = 'expire';
  await session.api.getTasks().catch(() => undefined);
  await pass(MINUTE);
  expect(sessionManager.store.getState().phase).toBe('signed_out');
  expect(device.storage.text + JSON.stringify(session.store.getState())).not.toContain(
    'Gartenstraße',
  );
});
