import { screen } from '@testing-library/react-native';
import { todaysFixtures } from '../../testing/fixtures';
import { renderApp, tap, type } from '../../testing/renderApp';

test('without tasks the tab says so', async () => {
  await renderApp({ ...todaysFixtures(), tasks: [] });
  await tap('Tasks', 'tab');
  expect(screen.getByText('No tasks.')).toBeOnTheScreen();
});

test('a task marked done offline moves to Done, and its comment follows later', async () => {
  const { gateway, setOnline } = await renderApp();
  await setOnline(false);
  await tap('Tasks, 1', 'tab');
  await tap(/Collect the prescription/);
  await type('Comment (optional)', ' It is in the fridge. ');
  await tap('Mark done');

  expect(screen.getByRole('heading', { name: 'Done' })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Open' })).toBeNull();
  expect(screen.queryByRole('tab', { name: 'Tasks, 1' })).toBeNull();
  await setOnline(true);
  expect(gateway.received).toMatchObject([
    { entityId: 'task-1', payload: { status: 'done', comment: 'It is in the fridge.' } },
  ]);
});

test('a typed comment is not dropped without a question', async () => {
  await renderApp();
  await tap('Tasks, 1', 'tab');
  await tap(/Collect the prescription/);
  await type('Comment (optional)', 'Closed until noon');
  await tap('Back');
  await tap('Keep writing');
  expect(screen.getByLabelText('Comment (optional)')).toHaveDisplayValue('Closed until noon');
});
