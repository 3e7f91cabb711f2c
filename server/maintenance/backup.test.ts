import { mkdirSync, readdirSync, readFileSync, renameSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sqliteFile } from '../db/database';
import { emptyStore, ON_POSTGRES, signedVisit, startGateway, startInstance } from '../testing';
import type { FeedPage } from '../office/feed/schema';
import { backUpSqlite } from './backup';

const onSqlite = ON_POSTGRES ? test.skip : test;

onSqlite('a copy of the running database restores to the moment it was made', async () => {
  const { office, signIn, feed, environment } = await startGateway();
  const anna = await signIn('anna');
  await anna.send('/outbox', signedVisit('a1'));
  const copy = join(environment.DATA_DIR, 'copy.db');
  await backUpSqlite(sqliteFile(environment.DATA_DIR), copy);
  const later = signedVisit('a2');
  await anna.send('/outbox', later);
  const [kept, lost] = await feed();
  expect(statSync(copy).mode & 0o077).toBe(0);

  const fresh = await emptyStore();
  mkdirSync(fresh.DATA_DIR);
  renameSync(copy, sqliteFile(fresh.DATA_DIR));
  const restored = await startInstance(fresh);

  const restoredOffice = restored.as(office.token);
  expect((await restoredOffice.read<FeedPage>('/office/feed')).events).toEqual([kept]);
  expect(await restoredOffice.get(`/office/feed?after=${lost!.cursor}`)).toMatchObject({
    status: 409,
  });
  expect(await restored.as(anna.token).send('/outbox', later)).toMatchObject({ id: later.id });
});

onSqlite('neither overwrites a file nor leaves half of one', async () => {
  const { DATA_DIR } = (await startGateway()).environment;
  const taken = join(DATA_DIR, 'taken');
  writeFileSync(taken, 'not a database');

  await expect(backUpSqlite(sqliteFile(DATA_DIR), taken)).rejects.toThrow('exists already');
  await expect(backUpSqlite(sqliteFile(DATA_DIR), join(DATA_DIR, 'no/copy'))).rejects.toThrow(
    'Cannot write',
  );
  expect(readFileSync(taken, 'utf8')).toContain('not a database');
  expect(readdirSync(DATA_DIR).filter((name) => !name.startsWith('gateway.db'))).toEqual(['taken']);
});
