import { mkdirSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { cleanUp, emptyStore } from '../../testing';
import { Command, type Listening } from './command';

export const ROOT = resolve(__dirname, '../../..');
const ENTRY = [
  '--import',
  pathToFileURL(require.resolve('tsx')).href,
  join(__dirname, '../main.ts'),
];

/** The command from its source, standing in an empty folder, with a database of its own. */
export async function inEmptyFolder(): Promise<{ command: Command; folder: string }> {
  const environment = await emptyStore();
  const folder = dirname(environment.DATA_DIR);
  const BUILD_DIR = join(folder, 'build');
  mkdirSync(BUILD_DIR);
  return { command: new Command(ENTRY, { ...environment, BUILD_DIR }, folder), folder };
}

/** Stops with the test. */
export async function listening(command: Command, args: string[]): Promise<Listening> {
  const server = await command.listen(args);
  cleanUp(server.stop);
  return server;
}
