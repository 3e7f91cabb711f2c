import NetInfo from '@react-native-community/netinfo';

// Left alone, NetInfo probes a Google address. Configuring drops all listeners, so it comes first.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports the first known state, then each change. An unknown state counts as online. */
export function watchNetwork(listener: (online: boolean) => void): () => void {
  let reported: boolean | undefined;
  return NetInfo.addEventListener(({ isConnected }) => {
    const online = isConnected !== false;
    if (online === reported) return;
    reported = online;
    listener(online);
  });
}
