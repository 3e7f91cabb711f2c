import { once } from 'node:events';
import { openDatabase } from '../db/database';
import { readSettings } from '../settings';

// A process of its own, which opens the database at the moment its parent says so.
async function main(): Promise<void> {
  process.send?.('ready');
  await once(process, 'message');
  await (await openDatabase(readSettings(process.env))).close();
  process.disconnect();
}

void main();
