import { lockAsync, OrientationLock } from 'expo-screen-orientation';

const LOCKS = { portrait: OrientationLock.PORTRAIT_UP, landscape: OrientationLock.LANDSCAPE };

export function holdOrientation(orientation: keyof typeof LOCKS): void {
  // Tablets and split screens may refuse, so every screen has to work either way up.
  lockAsync(LOCKS[orientation]).catch(() => undefined);
}
