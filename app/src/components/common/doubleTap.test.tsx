import { fireEvent, screen } from '@testing-library/react-native';
import { pass, renderApp } from '../../testing/renderApp';

const button = (name: string) => screen.getByRole('button', { name });

async function touch(name: string, pageX: number) {
  fireEvent.press(button(name), { nativeEvent: { pageX, pageY: 300 } });
  await pass(0);
}

test('a second touch that slips past the shield does nothing, and a later one does', async () => {
  await renderApp();
  await touch('Start shift', 100);
  await pass(200);
  await touch('Start break', 110);
  expect(button('Start break')).toBeOnTheScreen();

  await pass(100);
  await touch('Start break', 110);
  expect(button('End break')).toBeOnTheScreen();
  await pass(300);
});

test('the shield stays for as long as the second touch rests on it', async () => {
  await renderApp();
  await touch('Start shift', 100);
  fireEvent(screen.getByTestId('tap-shield'), 'responderGrant');
  await pass(1000);
  fireEvent(screen.getByTestId('tap-shield'), 'responderRelease');
  await pass(300);
  expect(screen.queryByTestId('tap-shield')).toBeNull();
});

test("a screen reader's presses have no place, and never wait", async () => {
  await renderApp();
  for (const name of ['Start shift', 'Start break']) {
    fireEvent(button(name), 'click', { nativeEvent: {} });
    await pass(0);
  }
  expect(button('End break')).toBeOnTheScreen();
});
