// Runs before anything is installed, so it may use nothing but Node. `npm ci` reaches it through
// `prepare`: a `postinstall` would also run for those who install only the gateway.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync, rmSync } from 'node:fs';

const PATCHED = 'node_modules/@react-native-async-storage/async-storage';
const PATCH = 'node node_modules/patch-package --error-on-fail';
const INSTALL =
  'npm install --no-save --include=dev --global=false --ignore-scripts --no-audit --no-fund';

const succeeds = (command, stdio) => spawnSync(command, { shell: true, stdio }).status === 0;
const packagesIn = (file) => (existsSync(file) ? JSON.parse(readFileSync(file)).packages : {});

const installed = packagesIn('node_modules/.package-lock.json');
const isMissing = ([path, { version, optional }]) =>
  path.includes('node_modules/') && !optional && installed[path]?.version !== version;

if (Object.entries(packagesIn('package-lock.json')).some(isMissing) || !succeeds(PATCH, 'ignore')) {
  console.log('Installing the dependencies…');
  // A patch fits only a copy that no earlier one has changed.
  rmSync(PATCHED, { recursive: true, force: true });
  process.exitCode = succeeds(`${INSTALL} && ${PATCH}`, 'inherit') ? 0 : 1;
}
