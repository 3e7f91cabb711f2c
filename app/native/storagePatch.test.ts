import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { name, version } from '@react-native-async-storage/async-storage/package.json';

// What the patch changes is tested on a model of the library, in `simulation/storage.test.ts`.

const APP = join(__dirname, '..');
const LIBRARY = dirname(require.resolve(`${name}/package.json`));
const read = (...path: string[]) => readFileSync(join(...path), 'utf8');

const hunks = read(APP, `../patches/${name.replace('/', '+')}+${version}.patch`)
  .split(/^diff --git .* b\/node_modules\/.*?\/.*?\//m)
  .slice(1)
  .flatMap((diff) => {
    const [file, ...changes] = diff.split(/^@@.*\n/m);
    return changes.map((change) => ({
      file: file!.split('\n')[0]!,
      result: change.replace(/^-.*\n/gm, '').replace(/^[+ ]/gm, ''),
    }));
  });

test('the AsyncStorage that the app is built from has every change of the patch', () => {
  expect([...new Set(hunks.map(({ file }) => file.split('/')[0]))]).toEqual(['android', 'ios']);
  expect(hunks.filter(({ file, result }) => !read(LIBRARY, file).includes(result))).toEqual([]);
});

test("iOS compiles that source, and does not take Expo's ready-made build of it", () => {
  const linking = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', 'apple', '--json'],
    { cwd: APP, encoding: 'utf8' },
  );
  expect(JSON.parse(linking)).toMatchObject({ configuration: { buildFromSource: [name] } });
});
