import { screen } from '@testing-library/react-native';
import { renderApp, tap } from '../../testing/renderApp';

test('Sync now says when the gateway is out of reach, and sends once it is back', async () => {
  const { gateway, setOnline } = await renderApp();
  await setOnline(false);
  gateway.behaviour = 'fail';
  await tap('Start shift');
  await tap('Sync status');
  await tap('Sync now');
  expect(screen.getByText('1 pending')).toBeOnTheScreen();
  expect(screen.getByText('The server cannot be reached.')).toBeOnTheScreen();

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
