import { act, screen } from '@testing-library/react-native';
import { pickTime } from '../../testing/pickTime';
import { pass, renderApp, tap, type } from '../../testing/renderApp';
import { local } from '../../testing/timeEntries';
import { signVisit } from '../../testing/visits';

async function openRunningShift() {
  const app = await renderApp();
  await tap('Start shift');
  await tap('Time entries');
  return app;
}

test('an edited start is marked, and sent with the time that was captured', async () => {
  const { gateway } = await openRunningShift();
  await tap(/^Edit start/);
  await tap('One minute earlier');
  await tap('Save');

  expect(screen.getByText('Start 07:14')).toBeOnTheScreen();
  expect(screen.getByText('Edited')).toBeOnTheScreen();
  const start = new Date(local('07:14')).toISOString();
  expect(gateway.received.at(-1)).toMatchObject({
    payload: { entry: { start, edited: true, capturedStart: expect.stringContaining(':15:') } },
  });
});

test('a typed note is not dropped without a question', async () => {
  await openRunningShift();
  await tap(/^Note to the office/);
  await type('Note', 'Began at the depot');
  await tap('Close');
  await tap('Keep writing');
  await tap('Save');
  expect(screen.getByText('Began at the depot')).toBeOnTheScreen();
});

test('a break that was never recorded is reported offline, shown, and sent later', async () => {
  const { gateway, setOnline } = await renderApp();
  await setOnline(false);
  await tap('Start shift');
  jest.setSystemTime(local('13:00'));
  await tap('Time entries');
  await tap(/^Ask for a correction: Shift or break/);
  await pickTime('True start', '09:00');
  await pickTime('True end', '09:30');
  await tap('Save');
  expect(screen.getByText(/^Break not recorded · 09:00 – 09:30\sNot sent yet$/)).toBeOnTheScreen();

  await tap(/^Sync status/);
  expect(screen.getByText('Request for a correction · Break')).toBeOnTheScreen();
  await setOnline(true);
  expect(gateway.received.map(({ entity }) => entity)).toEqual(['timeEntry', 'correction']);
});

test('yesterday’s break can be edited, but not into a visit that has left the screens', async () => {
  const { session, device } = await renderApp();
  await tap('Start shift');
  await act(() => signVisit(session, 'a-1'));
  await tap('Start break');
  jest.setSystemTime(local('08:00'));
  await tap('End shift');
  await tap('Done');
  jest.setSystemTime(local('2027-01-07T07:00'));
  act(() => device.bringToForeground());
  await pass(0);
  expect(session.store.getState().journal.work.records).toEqual({});

  await tap(/^Wednesday/, 'radio');
  await tap('Time entries');
  await tap(/^Edit start: Break/);
  expect(screen.getByText('Not before 07:35: it would overlap an assignment.')).toBeOnTheScreen();
});
