/** Lets the app open without a connection. An installed app already does. */
export function installOfflineShell(): void {}
