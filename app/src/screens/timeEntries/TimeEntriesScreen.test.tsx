import { screen } from '@testing-library/react-native';
import { pickTime } from '../../testing/pickTime';
import { renderApp, tap, type } from '../../testing/renderApp';
import { local } from '../../testing/timeEntries';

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
  expect(screen.getByText(/^Request for a correction: Break not recorded/)).toBeOnTheScreen();
  await setOnline(true);
  expect(gateway.received.map(({ entity }) => entity)).toEqual(['timeEntry', 'correction']);
});
