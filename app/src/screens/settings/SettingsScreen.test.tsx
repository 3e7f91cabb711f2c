import { MINUTE } from '@social-care-shift/core';
import { screen } from '@testing-library/react-native';
import { GatewayError } from '../../backend/gatewayError';
import { todaysFixtures } from '../../testing/fixtures';
import { pass, renderApp, restart, tap, type } from '../../testing/renderApp';

test('a pending record blocks signing out, with the count, until it is sent', async () => {
  const { setOnline } = await renderApp();
  await setOnline(false);
  await tap('Start shift');
  await tap('End shift');
  await tap('Done');
  await tap('Settings');
  await tap('Sign out');
  expect(screen.getByText(/cannot sign out yet: 1 pending record/)).toBeOnTheScreen();

  await setOnline(true);
  await tap('Sign out');
  expect(screen.getByLabelText('Organisation code')).toHaveDisplayValue('');
});

test('a refused record brings a warning, and does not block', async () => {
  const { gateway } = await renderApp();
  gateway.behaviour = 'refuse';
  await tap('Start shift');
  await tap('End shift');
  await tap('Done');
  await tap('Settings');
  await tap('Sign out');
  expect(
    screen.getByText(/The server rejected 1 record.*removes it from this phone/),
  ).toBeOnTheScreen();
  await tap('Sign out anyway');
  expect(screen.getByLabelText('Organisation code')).toBeOnTheScreen();
});

test('signing out says that a refused record stays, if a plan can still cure it', async () => {
  const { session } = await renderApp();
  const reply = { status: 404, code: 'not_found', message: 'Unknown', kept: true };
  jest.spyOn(session.api, 'send').mockRejectedValue(new GatewayError('refused', reply));
  for (const button of ['Start shift', 'Settings', 'Sign out']) await tap(button);
  expect(screen.getByText(/1 rejected record stays on this phone/)).toBeOnTheScreen();
  expect(screen.queryByText(/removes it/)).toBeNull();
});

test('a record that the gateway keeps but cannot process does not block', async () => {
  const { session } = await renderApp();
  const reply = { status: 500, code: 'internal_error', message: 'Failed', kept: true };
  jest.spyOn(session.api, 'send').mockRejectedValue(new GatewayError('unreachable', reply));
  await tap('Start shift');
  await tap('Sync status');
  expect(
    screen.getByText(/cannot process this record, but the office has a copy/),
  ).toBeOnTheScreen();

  for (const button of ['Back', 'Settings', 'Sign out']) await tap(button);
  expect(screen.getByText(/cannot process 1 record/)).toBeOnTheScreen();
  await tap('Sign out anyway');
  expect(screen.getByLabelText('Organisation code')).toBeOnTheScreen();
});

test('with an unconfirmed chat message, nothing says that all is sent and signing out asks', async () => {
  const threads = [{ id: 'office', title: 'Dispatch', unread: 0 }];
  const { socket } = await renderApp({ ...todaysFixtures(), threads });
  await tap('Chat', 'tab');
  await tap(/^Dispatch/);
  socket.behaviour = 'silent';
  await type('Message', 'Running late');
  await tap('Send');
  await tap('Sync status');
  expect(screen.getByText('1 chat message is not confirmed yet.')).toBeOnTheScreen();
  expect(screen.queryByText('Everything is sent')).toBeNull();

  for (const button of ['Back', 'Back', 'Settings', 'Sign out']) await tap(button);
  expect(screen.getByText(/may not have arrived. Signing out deletes it/)).toBeOnTheScreen();
  await tap('Cancel');
  await tap('Back');
  expect(screen.getByText('Not confirmed yet: Running late')).toBeOnTheScreen();
});

test('signing out offline warns, and ends the session once online, also after a restart', async () => {
  const app = await renderApp();
  app.gateway.behaviour = 'fail';
  await app.setOnline(false);
  await tap('Settings');
  await tap('Sign out');
  expect(screen.getByText(/signing in again needs signal/)).toBeOnTheScreen();
  await tap('Sign out anyway');
  await restart(app);
  expect(screen.getByLabelText('Organisation code')).toBeOnTheScreen();
  expect(app.gateway.openSessions).toBe(1);

  app.gateway.behaviour = 'answer';
  await app.setOnline(true);
  expect([app.gateway.openSessions, app.device.secrets.text]).toEqual([0, '']);
});

test('so it does in a dead spot that the phone has not reported', async () => {
  const { gateway, socket } = await renderApp();
  gateway.behaviour = 'fail';
  socket.behaviour = 'unreachable';
  await pass(MINUTE);
  await tap('Settings');
  await tap('Sign out');
  expect(screen.getByText('Sign out without signal?')).toBeOnTheScreen();
  await tap('Sign out anyway');

  gateway.behaviour = 'answer';
  await pass(MINUTE);
  expect(gateway.openSessions).toBe(0);
});

test('a name that the office has changed is shown, and remembered', async () => {
  const app = await renderApp();
  const { fixtures } = app.gateway;
  fixtures.employee = { ...fixtures.employee, displayName: 'Anna Roth' };
  await tap('Settings');
  expect(screen.getByText('Anna Roth')).toBeOnTheScreen();

  app.gateway.behaviour = 'fail';
  await restart(app);
  await tap('Settings');
  expect(screen.getByText('Anna Roth')).toBeOnTheScreen();
});

test('the language changes at once', async () => {
  await renderApp();
  await tap('Settings');
  await tap('Deutsch', 'radio');
  await tap('Zurück');
  expect(screen.getByText('Mi, 6. Januar')).toBeOnTheScreen();
  expect(screen.getByText('0 von 2 erledigt')).toBeOnTheScreen();
});

test('a change of language keeps the chosen day', async () => {
  await renderApp();
  await tap(/7 January/, 'radio');
  await tap('Settings');
  await tap('Deutsch', 'radio');
  await tap('Zurück');
  expect(screen.getByText('Do, 7. Januar')).toBeOnTheScreen();
});
