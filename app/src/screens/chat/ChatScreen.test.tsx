import { act, screen } from '@testing-library/react-native';
import { todaysFixtures } from '../../testing/fixtures';
import { pass, renderApp, tap, type } from '../../testing/renderApp';

const renderChat = () =>
  renderApp({ ...todaysFixtures(), threads: [{ id: 'office', title: 'Dispatch', unread: 0 }] });

test('a new message counts on the tab until its thread is read', async () => {
  const { socket } = await renderChat();
  act(() => socket.say('office', 'The road is closed.'));
  await tap('Chat, 1', 'tab');
  await tap(/^Dispatch, 1 unread/);
  expect(screen.getByText('The road is closed.')).toBeOnTheScreen();

  await tap('Back');
  expect(screen.queryByRole('tab', { name: 'Chat, 1' })).toBeNull();
});

test('offline, Chat says so and keeps the draft', async () => {
  const { setOnline } = await renderChat();
  await tap('Chat', 'tab');
  await tap(/^Dispatch/);
  await setOnline(false);
  await type('Message', 'Running late');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();

  await tap('Back');
  expect(screen.getByText('Chat needs a connection')).toBeOnTheScreen();
  await tap(/Draft: Running late/);
  await setOnline(true);
  await tap('Send');
  expect(screen.getByText('Running late')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('after a drop, what was sent and what was missed each appear once', async () => {
  const { socket } = await renderChat();
  await tap('Chat', 'tab');
  await tap(/^Dispatch/);
  socket.behaviour = 'silent';
  await type('Message', 'Running late');
  await tap('Send');
  socket.say('office', 'No hurry.');

  socket.behaviour = 'answer';
  act(() => socket.drop());
  expect(screen.getByText(/^Not confirmed yet/)).toBeOnTheScreen();
  await pass(2000);
  expect(screen.getAllByText('Running late')).toHaveLength(1);
  expect(screen.getAllByText('No hurry.')).toHaveLength(1);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});
