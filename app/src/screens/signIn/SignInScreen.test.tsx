import { SECOND } from '@social-care-shift/core';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../../App';
import { CREDENTIALS } from '../../testing/fixtures';
import { pass, renderApp, tap, type } from '../../testing/renderApp';
import { testPhone } from '../../testing/testPhone';

async function openApp() {
  const parts = testPhone();
  render(<App sessionManager={parts.sessionManager} />);
  await screen.findByLabelText('Organisation code');
  return parts;
}

async function signIn(password = CREDENTIALS.password) {
  await type('Organisation code', CREDENTIALS.orgCode);
  await type('Username or e-mail', CREDENTIALS.username);
  await type('Password', password);
  await tap('Sign in');
}

test('an empty form names each missing entry', async () => {
  await openApp();
  await tap('Sign in');
  expect(screen.getAllByText(/^Enter your/)).toHaveLength(3);
});

test('a wrong password fails and keeps what was typed; the right one opens Today', async () => {
  await openApp();
  await signIn('wrong');
  expect(screen.getByText('Sign-in failed')).toBeOnTheScreen();
  expect(screen.getByLabelText('Username or e-mail')).toHaveDisplayValue('carer1');
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('wrong');

  await signIn();
  expect(await screen.findByText('Early tour north')).toBeOnTheScreen();
});

test('an unreachable gateway is not blamed on the password', async () => {
  const { gateway } = await openApp();
  gateway.behaviour = 'fail';
  await signIn();
  expect(screen.getByText(/The server cannot be reached/)).toBeOnTheScreen();
});

test('an expired session asks for the password alone, and the outbox goes afterwards', async () => {
  const { gateway } = await renderApp();
  gateway.behaviour = 'expire';
  await tap('Start shift');
  expect(await screen.findByText(/session has expired.*1 unsent record/)).toBeOnTheScreen();

  gateway.behaviour = 'answer';
  await type('Password', CREDENTIALS.password);
  await tap('Sign in');
  expect(await screen.findByText('Working')).toBeOnTheScreen();
  expect(gateway.received).toMatchObject([{ payload: { entry: { kind: 'shift' } } }]);
});

test('work that is in memory only keeps its warning after the session, until it is saved', async () => {
  const { gateway, device } = await renderApp();
  device.storage.before = (operation) => operation === 'write' && Promise.reject(new Error('full'));
  gateway.behaviour = 'expire';
  await tap('Start shift');
  await screen.findByText(/session has expired/);
  expect(screen.getByText(/Keep the app open/)).toBeOnTheScreen();
  expect(screen.queryByText(/safe on this phone/)).toBeNull();

  device.storage.before = () => undefined;
  await pass(5 * SECOND);
  expect(screen.queryByText(/Keep the app open/)).toBeNull();
  expect(screen.getByText(/1 unsent record is safe on this phone/)).toBeOnTheScreen();
});

test('Enter twice signs in once', async () => {
  const { gateway } = await openApp();
  await type('Organisation code', CREDENTIALS.orgCode);
  await type('Username or e-mail', CREDENTIALS.username);
  await type('Password', CREDENTIALS.password);
  const password = screen.getByLabelText('Password');
  fireEvent(password, 'submitEditing');
  fireEvent(password, 'submitEditing');
  await screen.findByText('Early tour north');
  expect(gateway.openSessions).toBe(1);
});
