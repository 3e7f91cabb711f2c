import { registerRootComponent } from 'expo';
import { App } from './App';
import { installOfflineShell } from './src/platform/offlineShell';
import { holdOrientation } from './src/platform/orientation';

installOfflineShell();
holdOrientation('portrait');
registerRootComponent(App);
