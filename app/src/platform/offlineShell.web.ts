export function installOfflineShell(): void {
  if (__DEV__) return;
  navigator.serviceWorker.register('/sw.js').catch((error: unknown) => {
    console.warn('This page will not reload while offline.', error);
  });
}
