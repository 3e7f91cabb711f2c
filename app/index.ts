import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { createExpoDevice } from './src/platform/device.expo';
import { installOfflineShell } from './src/platform/offlineShell';
import { SessionManager } from './src/session/sessionManager';

// Android mounts the app anew when it recreates the activity, as for a new font size, while this
// module lives on. A second phone would write over the first one's journal.
const sessionManager = new SessionManager(createExpoDevice());

installOfflineShell();
registerRootComponent(() => createElement(App, { sessionManager }));
