import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { runWhileClosed } from './src/platform/backgroundTask';
import { createExpoDevice } from './src/platform/device.expo';
import { installOfflineShell } from './src/platform/offlineShell';
import { SessionManager } from './src/session/sessionManager';

// The one owner of storage and tokens, for the background task and for the screens, which Android
// mounts anew when it recreates the activity. A second one would write over the first one's journal.
const sessionManager = new SessionManager(createExpoDevice());

installOfflineShell();
runWhileClosed(() => sessionManager.sendInBackground());
registerRootComponent(() => createElement(App, { sessionManager }));
