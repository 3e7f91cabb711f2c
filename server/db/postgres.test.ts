import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { readSettings } from '../settings';
import { cleanUp, ON_POSTGRES, startGateway, startInstance } from '../testing';
import { startSilentProxy } from '../testing/silentProxy';
import { openDatabase } from './database';

const onPostgres = ON_POSTGRES ? it : it.skip;
const PATIENCE = 2000;
const NOTICE = { type: 'sessionsEnded', orgId: 'north' };

async function twoProcesses() {
  const { db: other, environment } = await startGateway();
  const proxy = await startSilentProxy(environment.DATABASE_URL);
  cleanUp(proxy.stop);
  const db = await openDatabase(readSettings({ DATABASE_URL: proxy.url }), PATIENCE);
  cleanUp(db.close);
  const heard = new EventEmitter();
  cleanUp(
    await db.listen({
      onNotice: (notice) => heard.emit('notice', notice),
      onGap: () => heard.emit('gap'),
    }),
  );
  return { db, other, proxy, heard };
}

const rename = (tx, name) => tx.updateTable('organisations').set({ name }).execute();
const nameIn = (tx) => tx.selectFrom('organisations').select('name').executeTakeFirst();

onPostgres('writes and listens again after its connections fell silent in a write', async () => {
  const { db, other, proxy, heard } = await twoProcesses();
  const gap = once(heard, 'gap');
  let waiting;
  const cutOff = db.write('north', async (tx) => {
    await rename(tx, 'Lost');
    proxy.failOver();
    waiting = other.write('north', nameIn);
  });

  await expect(cutOff).rejects.toThrow();
  expect(await waiting).toEqual({ name: 'Care north' });
  await gap;
  const notice = once(heard, 'notice');
  await db.write('north', (tx) => rename(tx, 'Back').then(() => db.announce(tx, NOTICE)));
  expect(await notice).toEqual([NOTICE]);
  expect(await nameIn(other.query)).toEqual({ name: 'Back' });
});

onPostgres('is not healthy on a database that can only be read, as a standby is', async () => {
  const { db, environment } = await startGateway();
  const name = sql.id(new URL(environment.DATABASE_URL).pathname.slice(1));
  const other = await startInstance(environment);
  await sql`alter database ${name} set default_transaction_read_only = on`.execute(db.query);
  expect((await other.as().get('/health')).status).toBe(503);
});

onPostgres('does not take a quiet spell for a lost connection', async () => {
  const { db, heard } = await twoProcesses();
  const onGap = jest.fn();
  heard.on('gap', onGap);
  await db.write('north', nameIn);
  await sleep(3 * PATIENCE);
  expect(await db.write('north', nameIn)).toEqual({ name: 'Care north' });
  expect(onGap).not.toHaveBeenCalled();
});
