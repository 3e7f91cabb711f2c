import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { watchNetwork } from './network';

test('NetInfo is told never to probe before anyone listens', () => {
  const [configuration] = jest.mocked(NetInfo.configure).mock.calls[0]!;
  expect(configuration.reachabilityShouldRun!()).toBe(false);
});

test('an unknown state counts as online, and only changes are reported', () => {
  const listener = jest.fn();
  watchNetwork(listener);
  const [emit] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;

  [null, true, false, false, true].forEach((isConnected) => emit({ isConnected } as NetInfoState));

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});
