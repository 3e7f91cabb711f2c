import { HOUR, MINUTE, startAssignment, startShift } from '@social-care-shift/core';
import { selectAssignmentsOn, selectUnfinishedAssignments } from '../store/assignments.selectors';
import { selectTasks } from '../store/tasks.selectors';
import { plannedAssignment } from './testing/fixtures';
import { signedInPhone } from './testing/testPhone';
import { onFakeClock, pass, shown } from './testing/visits';

onFakeClock();

const cachedDays = (account) => Object.keys(account.store.getState().plan.days);

test('today and tomorrow are cached, and refreshed every five minutes', async () => {
  const { account, gateway } = await signedInPhone();
  gateway.fixtures.assignments.push(plannedAssignment('a-3', 'Erika Neu', '09:00', '2027-01-07'));
  await pass(5 * MINUTE);
  expect(cachedDays(account)).toEqual(['2027-01-06', '2027-01-07']);
  expect(shown(account, 'a-3').clientName).toBe('Erika Neu');
});

test('a refresh that another one replaces ends only once the plan is there', async () => {
  const { account, gateway } = await signedInPhone();
  gateway.fixtures.assignments.push(plannedAssignment('a-3', 'Erika Neu'));
  const replaced = account.refreshPlan();
  await Promise.resolve();
  void account.refreshPlan();
  await replaced;
  expect(shown(account, 'a-3').clientName).toBe('Erika Neu');
});

test('a withdrawn assignment goes with a notice, unless it was started', async () => {
  const { account, gateway } = await signedInPhone();
  await account.recorder.apply(startAssignment('a-1'), shown(account, 'a-1'));
  gateway.fixtures.assignments = [];
  await account.refreshPlan();
  const state = account.store.getState();
  expect(selectAssignmentsOn(state, '2027-01-06', state.plan.days['2027-01-06'])).toMatchObject([
    { id: 'a-1', status: 'in_progress' },
  ]);
  expect(state.plan.withdrawals).toMatchObject([{ clientName: 'Otto Normal' }]);
});

test("after midnight in a night shift, last evening's tour is still there offline", async () => {
  jest.setSystemTime(new Date('2027-01-06T22:00'));
  const { account, device, gateway } = await signedInPhone();
  await account.recorder.apply(startShift);
  device.setOnline(false);
  gateway.behaviour = 'fail';
  await pass(3 * HOUR);
  expect(account.store.getState().conditions.today).toBe('2027-01-07');
  expect(shown(account, 'a-2').addressText).toBe('Gartenstraße 31');
});

test("yesterday's unfinished visit stays, by name alone, until the office cancels it", async () => {
  const { account, device, gateway } = await signedInPhone();
  await account.recorder.apply(startAssignment('a-1'), shown(account, 'a-1'));
  await pass();
  jest.setSystemTime(new Date('2027-01-07T06:00'));
  device.bringToForeground();
  await pass();
  expect(selectUnfinishedAssignments(account.store.getState())).toMatchObject([
    { clientName: 'Gisela Muster', addressText: undefined },
  ]);

  const { getDay } = gateway.connect({} as never);
  jest.spyOn(account.api, 'getDay').mockImplementation(async (date) => ({
    ...(await getDay(date)),
    cancelledAssignmentIds: ['a-1'],
  }));
  await account.refreshPlan();
  expect(selectUnfinishedAssignments(account.store.getState())).toEqual([]);
  expect(account.store.getState().plan.withdrawals).toMatchObject([{ id: 'a-1' }]);
});

test.each([
  [5, false],
  [6, true],
  [-6, true],
])('a clock that is %d minutes ahead brings the warning: %s', async (minutes, warns) => {
  const { account, device } = await signedInPhone();
  device.clockOffset = minutes * MINUTE;
  await account.refreshPlan();
  expect(account.store.getState().conditions.clockSkewed).toBe(warns);
});

test('a task marked done stays done while the cached list still has it open', async () => {
  const { account, gateway } = await signedInPhone();
  await account.recorder.completeTask(gateway.fixtures.tasks[0], ' In the letterbox ');
  await account.refreshPlan();
  expect(selectTasks(account.store.getState())).toMatchObject([
    { status: 'done', comment: 'In the letterbox' },
  ]);
  expect(gateway.received).toMatchObject([
    { entity: 'task', payload: { comment: 'In the letterbox' } },
  ]);
});
