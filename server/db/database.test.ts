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
  expect(await db.query.selectFrom('migrations').selectAll().execute()).toEqual([
    { version: 1 },
    { version: 2 },
  ]);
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
  await expect(db.write('north', (tx) => add(tx, -1).then(() => add(tx, 1)))).rejects.toThrow(
    /unique/i,
  );
  expect(await db.write('north', (tx) => add(tx, -1))).toEqual([{ version: -1 }]);
});

it('finishes the waiting writes before it closes', async () => {
  const { db, environment } = await startGateway();
  const versions = [-1, -2, -3, -4];
  const writes = versions.map((version) =>
    db.write('north', (tx) => tx.insertInto('migrations').values({ version }).execute()),
  );
  await Promise.all([db.close(), ...writes]);

  const reopened = (await startInstance(environment)).db;
  const stored = await reopened.query
    .selectFrom('migrations')
    .selectAll()
    .where('version', '<', 0)
    .execute();
  expect(stored).toHaveLength(versions.length);
});

onSqlite('runs on a SQLite without the fault that could corrupt a write-ahead log', async () => {
  const { db } = await startGateway();
  const [{ version }] = (await sql`select sqlite_version() as version`.execute(db.query)).rows;
  expect(version.localeCompare('3.51.3', 'en', { numeric: true })).toBeGreaterThanOrEqual(0);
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
  const { rows } = await db.write('north', (tx) =>
    sql`select * from pragma_journal_mode, pragma_synchronous`.execute(tx),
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
  const health = async () => (await anna.get('/health')).status;
  const visit = signedVisit('a1', { note: 'ü'.repeat(4000) });
  await db.write('north', (tx) => sql`pragma max_page_count = 1`.execute(tx));
  expect((await anna.post('/outbox', visit)).status).toBe(500);
  expect(logs.join()).toContain('disk is full');
  expect([await health(), await health()]).toEqual([503, 503]);
  await db.write('north', (tx) => sql`pragma max_page_count = 100000`.execute(tx));
  expect(await health()).toBe(200);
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
    await db.write('north', (tx) => sql`pragma busy_timeout = 10`.execute(tx));
    const locked = await other.write('north', () =>
      anna.post(path, path === '/outbox' ? visit : wrong),
    );
    expect(locked.status).toBe(500);

    if (path === '/auth/login') await anna.send('/outbox', visit);
    expect((await as().post('/auth/login', wrong)).status).toBe(401);
    expect(await other.query.selectFrom('signInFailures').select('count').execute()).toEqual([
      { count: 1 },
      { count: 1 },
    ]);
  },
);
