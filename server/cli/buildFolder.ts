import { resolve } from 'node:path';

// server/cli and its bundle in dist/cli both lie two levels below the package.
const DEFAULT = resolve(__dirname, '../../dist');

export function buildFolder(part: string): string {
  return resolve(process.env.BUILD_DIR || DEFAULT, part);
}
