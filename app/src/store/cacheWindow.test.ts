import { editTime, endShift, MINUTE, startShift } from '@social-care-shift/core';
import type { Session } from '../session/session';
import { plannedAssignment, todaysFixtures } from '../testing/fixtures';
import { signedInPhone } from '../testing/testPhone';
import { local } from '../testing/timeEntries';
import { signVisit } from '../testing/visits';
import { selectAssignment } from './assignments.selectors';

const [SIXTH, SEVENTH, EIGHTH] = ['2027-01-06', '2027-01-07', '2027-01-08'];
let session: Session;

afterEach(() => session.stop());

/** A tour dated the 6th. */
async function signInAt(now: string, times = ['22:30', '23:40', '02:00']) {
  jest.useFakeTimers({ now: local(now) });
  const assignments = times.map((time) => ({
    ...plannedAssignment(time, 'Gisela Muster', time, time < '06:00' ? SEVENTH : SIXTH),
    date: SIXTH,
  }));
  const phone = await signedInPhone({ ...todaysFixtures(), assignments });
  session = phone.session;
  return phone;
}

const cachedDays = () => Object.keys(session.store.getState().plan.days);

async function cachedDaysAt(time: string) {
  jest.setSystemTime(local(`${SEVENTH}T${time}`) - MINUTE);
  await jest.advanceTimersByTimeAsync(MINUTE);
  return cachedDays();
}

test('with no shift, a night tour stays until its last visit is six hours overdue', async () => {
  await signInAt('21:00');
  expect(await cachedDaysAt('00:01')).toEqual([SIXTH, SEVENTH]);
  expect(await cachedDaysAt('07:59')).toEqual([SIXTH, SEVENTH]);
  expect(await cachedDaysAt('08:00')).toEqual([SEVENTH, EIGHTH]);
});

test('the tap that ends the night fetches the next day', async () => {
  await signInAt('21:00', []);
  await session.recorder.apply(startShift);
  expect(await cachedDaysAt('06:00')).toEqual([SIXTH, SEVENTH]);
  await session.recorder.apply(endShift);
  await jest.advanceTimersByTimeAsync(0);
  expect(cachedDays()).toEqual([SEVENTH, EIGHTH]);
});

test('a forgotten shift does not hold yesterday', async () => {
  await signInAt('08:00', ['09:00']);
  await session.recorder.apply(startShift);
  expect(await cachedDaysAt('05:00')).toEqual([SEVENTH, EIGHTH]);
});

test('whoever signs in after midnight finds the tour that is still running', async () => {
  await signInAt(`${SEVENTH}T00:30`);
  expect(cachedDays()).toEqual([SIXTH, SEVENTH]);
});

test('a visit signed just before midnight does not come back as planned', async () => {
  const { device } = await signInAt('23:35', ['23:40']);
  await signVisit(session, '23:40');
  await jest.advanceTimersByTimeAsync(0);
  device.setOnline(false);
  expect(await cachedDaysAt('00:01')).toEqual([SEVENTH]);
  expect(selectAssignment(session.store.getState(), '23:40')?.status).toBe('transmitted');
});

test('last evening’s shift can be edited all of the next day, and then leaves the phone', async () => {
  await signInAt('16:00', []);
  const entries = () => Object.keys(session.store.getState().journal.work.entries);
  await session.recorder.apply(startShift);
  jest.setSystemTime(local('22:00'));
  await session.recorder.apply(endShift);
  await cachedDaysAt('23:00');

  const end = { entity: 'timeEntry', entityId: entries()[0]!, edge: 'end' } as const;
  expect(await session.recorder.apply(editTime(end, local('22:10')))).toBe('saved');
  await jest.advanceTimersByTimeAsync(61 * MINUTE);
  expect(entries()).toEqual([]);
});
