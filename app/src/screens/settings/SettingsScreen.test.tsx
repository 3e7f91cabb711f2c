import { screen } from '@testing-library/react-native';
import { renderApp, tap } from '../../testing/renderApp';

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
  expect(screen.getByText(/The server rejected 1 record/)).toBeOnTheScreen();
  await tap('Sign out anyway');
  expect(screen.getByLabelText('Organisation code')).toBeOnTheScreen();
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
