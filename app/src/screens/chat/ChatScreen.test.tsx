import { MINUTE } from '@social-care-shift/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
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
  expect(screen.getByText('You · Not confirmed yet')).toBeOnTheScreen();
  await pass(2000);
  expect(screen.getAllByText('Running late')).toHaveLength(1);
  expect(screen.getAllByText('No hurry.')).toHaveLength(1);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('on a slow link, what is typed after Send is a message of its own', async () => {
  const { gateway, socket } = await renderChat();
  await tap('Chat', 'tab');
  await tap(/^Dispatch/);
  socket.behaviour = 'silent';
  for (const keys of ['Bin da.', ' Alles gut.']) {
    await type('Message', screen.getByLabelText('Message').props.value + keys);
    await tap('Send');
  }
  expect(screen.getAllByText('You · Not confirmed yet')).toHaveLength(2);

  socket.behaviour = 'answer';
  await pass(MINUTE);
  expect(screen.queryByText(/Not confirmed/)).toBeNull();
  expect(gateway.fixtures.messages.map(({ text }) => text)).toEqual(['Bin da.', 'Alles gut.']);
});

test('what the office wrote into a silent connection appears within a minute', async () => {
  const { socket } = await renderChat();
  socket.behaviour = 'silent';
  socket.say('office', 'The road is closed.');
  await pass(MINUTE);
  expect(screen.getByRole('tab', { name: 'Chat, 1' })).toBeOnTheScreen();
});

test('a message that arrives while the carer has scrolled up is read once she is back', async () => {
  const { gateway, socket } = await renderChat();
  act(() => socket.say('office', 'Good morning.'));
  await tap(/^Chat/, 'tab');
  await tap(/^Dispatch/);
  const scrollTo = (y: number) =>
    fireEvent.scroll(screen.getByText('Good morning.'), {
      nativeEvent: { contentOffset: { y }, contentSize: {}, layoutMeasurement: {} },
    });

  scrollTo(600);
  act(() => socket.say('office', 'The road is closed.'));
  await pass(0);
  expect(gateway.fixtures.threads).toMatchObject([{ unread: 1 }]);
  scrollTo(0);
  await pass(0);
  expect(gateway.fixtures.threads).toMatchObject([{ unread: 0 }]);
});

test('a thread that the office adds appears', async () => {
  const { gateway, socket } = await renderChat();
  await tap('Chat', 'tab');
  gateway.fixtures.threads.push({ id: 'night', title: 'Night team', unread: 0 });
  act(() => socket.emit({ type: 'threads' }));
  expect(await screen.findByText('Night team')).toBeOnTheScreen();
});
