import { MINUTE, SECOND } from '@social-care-shift/core';
import { screen } from '@testing-library/react-native';
import { GatewayError } from '../../backend/gatewayError';
import { pass, renderApp, tap } from '../../testing/renderApp';

test('Sync now says when the gateway is out of reach, and sends once it is back', async () => {
  const { gateway, setOnline } = await renderApp();
  await setOnline(false);
  gateway.behaviour = 'fail';
  await tap('Start shift');
  await tap('Sync status');
  await tap('Sync now');
  expect(screen.getByText('1 pending')).toBeOnTheScreen();
  expect(screen.getByText(/The server cannot be reached/)).toBeOnTheScreen();

  gateway.behaviour = 'answer';
  await tap('Sync now');
  expect(screen.getByText('0 pending')).toBeOnTheScreen();
});

test('a refused record marks its row, shows its reason and can be sent again', async () => {
  const { gateway } = await renderApp();
  gateway.behaviour = 'refuse';
  await tap('Start');
  await tap('Back');
  expect(screen.getByLabelText(/^Gisela Muster.*Rejected$/)).toBeOnTheScreen();
  await tap('Sync status');
  expect(screen.getByText(/does not match.*The office has a copy/)).toBeOnTheScreen();

  gateway.behaviour = 'answer';
  await tap('Send again');
  expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
});

test('while only sending fails, Sync now says so and the last sync stays', async () => {
  const { session } = await renderApp();
  jest.spyOn(session.api, 'send').mockRejectedValue(new GatewayError('unreachable'));
  await tap('Start shift');
  await pass(10 * MINUTE);
  await tap('Sync status');
  await tap('Sync now');
  expect(screen.getByText(/^Sync failed/)).toBeOnTheScreen();
  expect(screen.getByText('07:15 last sync')).toBeOnTheScreen();
});

test('with a gateway that hangs, Sync now ends after one timeout', async () => {
  const { gateway } = await renderApp();
  gateway.behaviour = 'time_out';
  for (const button of ['Start shift', 'Start', 'Back', 'Start break']) await tap(button);
  await pass(10 * MINUTE);
  await tap('Sync status');
  expect(screen.getByText('3 rejected')).toBeOnTheScreen();
  await tap('Sync now');
  await pass(15 * SECOND);
  expect(screen.getByText(/^Sync failed/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sync now' })).toBeEnabled();
});

test('after five attempts a record is rejected for want of an answer, and has one count', async () => {
  const { gateway } = await renderApp();
  gateway.behaviour = 'fail';
  await tap('Start');
  await pass(MINUTE);
  expect(screen.getByText(/^Not sent yet: the server did not answer/)).toBeOnTheScreen();
  await tap('Show reason');
  expect(screen.getByText(/^Rejected: no answer/)).toBeOnTheScreen();
  expect(screen.getByText('1 pending')).toBeOnTheScreen();

  for (const button of ['Back', 'Back', 'Settings', 'Sign out']) await tap(button);
  expect(screen.getByText(/cannot sign out yet: 1 pending record/)).toBeOnTheScreen();
});
