import { fork } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { readSettings } from '../settings';
import {
  cleanUp,
  emptyStore,
  ON_POSTGRES,
  signedVisit,
  startGateway,
  startInstance,
} from '../testing';
import { openDatabase } from './database';

const onSqlite = ON_POSTGRES ? it.skip : it;
const onPostgres = ON_POSTGRES ? it : it.skip;

it('is created once when four processes start at the same moment', async () => {
  const environment = await emptyStore();
  const options = {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, DATABASE_URL: '', ...environment },
  };
  const children = Array.from({ length: 4 }, () =>
    fork(join(__dirname, '../testing/openDatabase.ts'), options),
  );
  cleanUp(() => children.forEach((child) => child.kill()));
  await Promise.all(children.map((child) => once(child, 'message')));
  for (const child of children) child.send('go');
  const exits = await Promise.all(children.map((child) => once(child, 'exit')));
  expect(exits.map(([code]) => code)).toEqual([0, 0, 0, 0]);

  const { db } = await startInstance(environment);
  expect(await db.query.selectFrom('migrations').selectAll().execute()).toEqual([{ version: 1 }]);
}, 60_000);

it('is refused when a newer version has written it', async () => {
  const { db, environment } = await startGateway();
  await db.query.insertInto('migrations').values({ version: 99 }).execute();
  await expect(openDatabase(readSettings(environment))).rejects.toThrow(
    /format 99, from a newer version/,
  );
});

it('rolls a failed transaction back, and can run its statements again', async () => {
  const { db } = await startGateway();
  const add = (tx, version) =>
    tx.insertInto('migrations').values({ version }).returningAll().execute();
  await expect(db.write('north', (tx) => add(tx, 2).then(() => add(tx, 1)))).rejects.toThrow(
    /unique/i,
  );
  expect(await db.write('north', (tx) => add(tx, 2))).toEqual([{ version: 2 }]);
});

it('lets a reader in between two of many waiting writers', async () => {
  const { db } = await startGateway();
  const versions = Array.from({ length: 30 }, (_, index) => index + 2);
  const writes = versions.map((version) =>
    db.write('north', (tx) => tx.insertInto('migrations').values({ version }).execute()),
  );
  await writes[0];
  const seen = await db.query.selectFrom('migrations').selectAll().execute();
  await Promise.all(writes);
  expect(seen.length).toBeLessThan(15);
});

it('finishes the waiting writes before it closes', async () => {
  const { db, environment } = await startGateway();
  const versions = [-1, -2, -3, -4];
  const writes = versions.map((version) =>
    db.write('north', (tx) => tx.insertInto('migrations').values({ version }).execute()),
  );
  await writes[0];
  await Promise.all([db.close(), ...writes]);

  const reopened = (await startInstance(environment)).db;
  const stored = await reopened.query.selectFrom('migrations').selectAll().execute();
  expect(stored).toHaveLength(versions.length + 1);
});

onSqlite('does not close under a commit that is waiting for the disk', async () => {
  const { db } = await startGateway();
  let started;
  const starting = new Promise((resolve) => (started = resolve));
  const writing = db.query.transaction().execute(async (tx) => {
    await tx.insertInto('migrations').values({ version: -1 }).execute();
    started();
  });
  await starting;
  const reading = db.query.selectFrom('migrations').selectAll().execute();
  const [rows] = await Promise.all([reading, writing, db.query.destroy()]);
  expect(rows).toHaveLength(2);
});

onPostgres("keeps one organisation's waiting writers from holding up another's", async () => {
  const { db } = await startGateway();
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const stuck = Array.from({ length: 30 }, () => db.write('north', () => released));
  expect(await db.write('south', async () => 'written')).toBe('written');
  release();
  await Promise.all(stuck);
});

onSqlite('syncs every commit to disk, in files that only their owner can read', async () => {
  const { db, environment } = await startGateway();
  const { rows } = await sql`select * from pragma_journal_mode, pragma_synchronous`.execute(
    db.query,
  );
  expect(rows).toEqual([{ journal_mode: 'wal', synchronous: 2 }]);

  const modeOf = (name) => statSync(join(environment.DATA_DIR, name)).mode & 0o777;
  expect(['.', ...readdirSync(environment.DATA_DIR)].map(modeOf)).toEqual([
    0o700, 0o600, 0o600, 0o600,
  ]);
});

onSqlite('reports a full disk as such, and writes again once there is room', async () => {
  const { db, signIn, feed, logs } = await startGateway();
  const anna = await signIn('anna');
  const visit = signedVisit('a1', { note: 'ü'.repeat(4000) });
  await sql`pragma max_page_count = 1`.execute(db.query);
  expect((await anna.post('/outbox', visit)).status).toBe(500);
  expect(logs.join()).toContain('disk is full');
  await sql`pragma max_page_count = 100000`.execute(db.query);
  await anna.send('/outbox', visit);
  expect(await feed()).toMatchObject([{ itemId: visit.id, billable: true }]);
});

onSqlite.each(['/outbox', '/auth/login'])(
  'commits again after %s gave up waiting for another process',
  async (path) => {
    const { db, environment, signIn, as } = await startGateway();
    const anna = await signIn('anna');
    await anna.read('/tasks');
    const wrong = { orgCode: 'north', username: 'ben', password: 'wrong' };
    const visit = signedVisit('a1');
    const other = (await startInstance(environment)).db;
    await sql`pragma busy_timeout = 10`.execute(db.query);
    const locked = await other.write('north', () =>
      anna.post(path, path === '/outbox' ? visit : wrong),
    );
    expect(locked.status).toBe(500);

    if (path === '/auth/login') await anna.send('/outbox', visit);
    expect((await as().post('/auth/login', wrong)).status).toBe(401);
    expect(await other.query.selectFrom('signInFailures').select('count').execute()).toEqual([
      { count: 1 },
    ]);
  },
);
