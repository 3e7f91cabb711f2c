import { act, render, screen } from '@testing-library/react-native';
import { App } from '../../../App';
import { renderApp, restart, tap } from '../../testing/renderApp';
import { testPhone, type TestPhone } from '../../testing/testPhone';
import { signVisit } from '../../testing/visits';

test('storage that cannot be read is reported, and opened once it can', async () => {
  const { sessionManager, device } = testPhone();
  device.storage.before = () => Promise.reject(new Error('I/O error'));
  render(<App sessionManager={sessionManager} />);
  await screen.findByText('The saved records cannot be read');
  await tap('Try again');
  expect(screen.getByText('The records still cannot be read.')).toBeOnTheScreen();

  device.storage.before = () => undefined;
  await tap('Try again');
  expect(screen.getByLabelText('Organisation code')).toBeOnTheScreen();
});

function damage({ device: { storage } }: TestPhone, keyPart: string) {
  for (const [key, text] of storage.items) {
    if (key.includes(keyPart)) storage.items.set(key, text.slice(0, 40));
  }
}

test('a signed record that was set aside leaves a lasting notice in place of "all sent"', async () => {
  const app = await renderApp();
  await app.setOnline(false);
  await act(() => signVisit(app.session, 'a-1'));
  damage(app, '/sealed/');
  const second = await restart(app);
  await tap('Set aside and go on');
  await tap('Set aside');
  await app.setOnline(true);

  await restart(second);
  for (const taps of [
    ['Start shift', 'End shift'],
    ['Done', 'Sync status'],
  ]) {
    for (const button of taps) await tap(button);
    expect(screen.getByText(/^Damaged records were set aside/)).toBeOnTheScreen();
    expect(screen.queryByText(/Everything is sent|has all of your records/)).toBeNull();
  }
});

test('a damaged plan alone is fetched again without a word', async () => {
  const app = await renderApp();
  damage(app, '/plan');
  await restart(app);
  expect(await screen.findByText('Early tour north')).toBeOnTheScreen();
  await tap('Sync status');
  expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
});
