import { render, screen } from '@testing-library/react-native';
import { App } from '../../../App';
import { CREDENTIALS } from '../../testing/fixtures';
import { renderApp, tap, type } from '../../testing/renderApp';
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
