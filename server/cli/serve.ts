import type { AddressInfo } from 'node:net';
import { openDatabase, type Database } from '../db/database';
import { buildGateway } from '../gateway';
import type { Server } from '../http/server';
import { readSettings, type Settings } from '../settings';
import { serveBuild } from '../web/serveBuild';
import { buildFolder } from './buildFolder';
import { report } from './failures';

const GRACE_MILLIS = 10_000;

export async function serve({ web }: { web?: boolean }): Promise<void> {
  await runGateway(readSettings(process.env), async (app) => {
    if (web) await serveBuild(app, '/', buildFolder('web'));
  });
}

/** Listens until a signal comes, and resolves to the port as soon as it does listen. */
export async function runGateway(
  settings: Settings,
  prepare: (app: Server, db: Database) => Promise<void>,
): Promise<number> {
  const db = await openDatabase(settings).catch((error: Error) => {
    throw new Error(`Cannot open the database: ${error.message || error.name}`);
  });
  const app = await buildGateway({ db, settings });
  const stop = async (): Promise<void> => {
    setTimeout(() => app.server.closeAllConnections(), GRACE_MILLIS).unref();
    await app.close();
    await db.close();
  };
  try {
    await prepare(app, db);
    await app.listen({ port: settings.port, host: settings.host });
  } catch (error) {
    await stop();
    throw error;
  }
  onFirstSignal(() => {
    app.log.info('stopping');
    stop().catch((error: unknown) => process.exit(report(error)));
  });
  return (app.server.address() as AddressInfo).port;
}

/** Ctrl+C can arrive twice, from the terminal and from npm. The second must not cut the first short. */
function onFirstSignal(handle: () => void): void {
  void new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve)).then(handle);
}
