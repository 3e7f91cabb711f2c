import { screen } from '@testing-library/react-native';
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
