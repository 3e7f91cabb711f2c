import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { installOfflineShell } from './src/platform/offlineShell';
import { createExpoDevice } from './src/services/device.expo';
import { Phone } from './src/services/phone';

// Android mounts the app anew when it recreates the activity, as for a new font size, while this
// module lives on. A second phone would write over the first one's journal.
const phone = new Phone(createExpoDevice());

installOfflineShell();
registerRootComponent(() => createElement(App, { phone }));
