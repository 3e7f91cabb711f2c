const { readFileSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

const SOURCE = join(
  dirname(require.resolve('@react-native-async-storage/async-storage/package.json')),
  'android/src/main/java/com/reactnativecommunity/asyncstorage/ReactDatabaseSupplier.java',
);
const EDITS = [
  [/if \(tries > 0\) \{\s*deleteDatabase\(\);\s*\}/, '// Kept: it may hold unsent records.'],
  [/throw lastSQLiteException;/, 'return false; // Reported to JavaScript.'],
];

function patch() {
  let java = readFileSync(SOURCE, 'utf8');
  for (const [original, replacement] of EDITS) {
    java = java.replace(original, replacement);
    if (!java.includes(replacement))
      throw new Error(`${SOURCE} has changed: review ${__filename}.`);
  }
  writeFileSync(SOURCE, java);
}

/**
 * On Android, AsyncStorage deletes its database if opening it fails once, as it can on a full disk.
 * No setting prevents that, so prebuild edits the library's source to report the failure instead.
 */
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    (project) => {
      patch();
      return project;
    },
  ]);
