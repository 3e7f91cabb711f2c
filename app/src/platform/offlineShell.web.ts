export function installOfflineShell(): void {
  // Browsers offer service workers on https and localhost only.
  if (__DEV__ || !isSecureContext) return;
  navigator.serviceWorker.register('/sw.js').catch((error: unknown) => {
    console.warn('This page will not reload while offline.', error);
  });
}
