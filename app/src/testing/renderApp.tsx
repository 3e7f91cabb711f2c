import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { openChatSocket } from '../backend/chatSocket';
import { FakeChat } from '../backend/chatSocket.fake';
import type { Fixtures } from '../backend/gateway.fake';
import type { Session } from '../session/session';
import { SessionManager } from '../session/sessionManager';
import { signedInPhone, type TestPhone } from './testPhone';

export interface RenderedApp extends TestPhone {
  session: Session;
  socket: FakeChat;
  setOnline(online: boolean): Promise<void>;
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-06T07:15') }));
afterEach(() => jest.clearAllTimers());

/** The whole app, signed in to the fake gateway at 07:15 on a clock that only a test moves. */
export async function renderApp(fixtures?: Fixtures): Promise<RenderedApp> {
  const parts = await signedInPhone(fixtures);
  const socket = new FakeChat(parts.gateway.fixtures);
  jest.mocked(openChatSocket).mockImplementation(socket.open);
  render(<App sessionManager={parts.sessionManager} />);
  await screen.findByRole('tab', { name: 'Today' });
  await pass(0);
  return {
    ...parts,
    socket,
    async setOnline(online) {
      act(() => parts.device.setOnline(online));
      await pass(0);
    },
  };
}

/** Ends the app, and starts it on what it has stored. */
export async function restart({ device, sessionManager }: TestPhone): Promise<TestPhone> {
  screen.unmount();
  sessionManager.session?.stop();
  device.forgetListeners();
  const restarted = new SessionManager(device);
  render(<App sessionManager={restarted} />);
  await pass(0);
  return { device, gateway: device.gateway, sessionManager: restarted };
}

export async function pass(millis: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(millis));
}

/** Taps a control, and leaves the half second that a person would before the next. */
export async function tap(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await pass(0);
  await pass(500);
}

export async function type(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pass(0);
}
