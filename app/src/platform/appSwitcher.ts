import { randomUUID } from 'expo-crypto';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

const STRONGEST_BLUR = 1;

/** Keeps client data out of the app switcher's picture. On Android, that also stops screenshots. */
export function hideFromAppSwitcher(): void {
  // A recreated activity has a new window, and the library does nothing for a key that it has seen.
  const hiding =
    Platform.OS === 'ios'
      ? enableAppSwitcherProtectionAsync(STRONGEST_BLUR)
      : preventScreenCaptureAsync(randomUUID());
  hiding.catch(console.warn);
}
