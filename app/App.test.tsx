import { act, screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';
import * as tasksView from './src/screens/tasks/tasks.view';
import { pass, renderApp, restart, tap, type RenderedApp } from './src/testing/renderApp';
import { signVisit } from './src/testing/visits';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(() => [{ timeZone: 'Europe/Berlin' }]),
}));

const setZone = (timeZone: string) =>
  jest.mocked(getCalendars).mockReturnValue([{ timeZone }] as never);

beforeEach(() => {
  jest.clearAllMocks();
  setZone('Europe/Berlin');
});

async function signOffline(app: RenderedApp, storage: 'works' | 'fails') {
  await app.setOnline(false);
  if (storage === 'fails') app.device.storage.before = () => Promise.reject(new Error('Full'));
  await act(() => signVisit(app.session, 'a-1'));
}

test('each window of the app is hidden from the app switcher', async () => {
  await restart(await renderApp());
  const blurs = jest.mocked(enableAppSwitcherProtectionAsync).mock.calls.flat();
  const secureWindows = new Set(jest.mocked(preventScreenCaptureAsync).mock.calls.flat());
  expect([blurs, secureWindows.size]).toEqual(Platform.OS === 'ios' ? [[1, 1], 0] : [[], 2]);
});

describe('after an exception while rendering', () => {
  async function openBrokenTasks() {
    const log = jest.spyOn(console, 'error').mockImplementation();
    const broken = jest.spyOn(tasksView, 'taskGroups').mockImplementation(() => {
      throw new Error('A fault in a screen');
    });
    await tap(/Tasks/, 'tab');
    broken.mockRestore();
    log.mockRestore();
    expect(screen.getByText('This page could not be shown')).toBeOnTheScreen();
  }

  test('a page says what is safe, sending goes on, and Restart leads back to Today', async () => {
    const app = await renderApp();
    await signOffline(app, 'works');
    await openBrokenTasks();
    expect(screen.getByText(/safe on this phone/)).toBeOnTheScreen();
    expect(screen.getByText(/^1 record is not sent yet/)).toBeOnTheScreen();

    await app.setOnline(true);
    expect(app.gateway.received).toMatchObject([{ payload: { status: 'signed' } }]);
    expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
    await tap('Restart');
    expect(screen.getByText('Transmitted')).toBeOnTheScreen();
  });

  test('work in memory only is not called safe, and survives Restart', async () => {
    await signOffline(await renderApp(), 'fails');
    await openBrokenTasks();
    expect(screen.getByText(/^Not saved on this phone/)).toBeOnTheScreen();
    expect(screen.queryByText(/safe on this phone/)).toBeNull();

    await tap('Restart');
    expect(screen.getByText('Signed')).toBeOnTheScreen();
  });
});

describe("when the phone's time zone has changed", () => {
  async function returnIn(timeZone: string, { device }: RenderedApp) {
    setZone(timeZone);
    act(() => device.bringToForeground());
    await pass(500);
    return screen.queryByText('The time zone has changed');
  }

  test('a restart is offered, unless the clocks there show the same time', async () => {
    const app = await renderApp();
    expect(await returnIn('Europe/Vienna', app)).toBeNull();

    await returnIn('Europe/London', app);
    await tap('Later');
    expect(reloadAppAsync).not.toHaveBeenCalled();

    await returnIn('Europe/London', app);
    await tap('Restart');
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  test('none is offered while it would lose work', async () => {
    const app = await renderApp();
    await signOffline(app, 'fails');
    expect(await returnIn('Europe/London', app)).toBeNull();
  });
});
