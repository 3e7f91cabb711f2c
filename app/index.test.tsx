import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { createExpoDevice } from './src/platform/device.expo';
import { signedInPhone } from './src/testing/testPhone';
import { onFakeClock, signVisit } from './src/testing/visits';

jest.mock('./src/platform/device.expo', () => ({ createExpoDevice: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task/src/BackgroundTask.types'),
  registerTaskAsync: jest.fn(async () => undefined),
}));

onFakeClock();

test('loading the bundle registers a task that sends the outbox without any screen', async () => {
  const { device, gateway, session } = await signedInPhone();
  device.setOnline(false);
  await signVisit(session, 'a-1');
  session.stop();
  device.setOnline(true);
  jest.mocked(createExpoDevice).mockReturnValue(device);

  jest.requireActual('./index');
  const [name, task] = jest.mocked(defineTask).mock.calls[0]!;
  expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });
  expect(gateway.received).toEqual([]);

  expect(await task({} as never)).toBe(BackgroundTaskResult.Success);
  expect(gateway.received).toMatchObject([{ entityId: 'a-1', payload: { status: 'signed' } }]);
});
