import { mkdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync } from '@photostructure/sqlite';
import { emptyStore, PLAN, startInstance } from '../testing';
import { sqliteFile } from './database';
import saved from './fixtures/format-1.json';

it('opens a database of format 1 whole', async () => {
  const { DATA_DIR } = await emptyStore();
  mkdirSync(DATA_DIR);
  const file = new DatabaseSync(sqliteFile(DATA_DIR));
  file.exec(readFileSync(join(__dirname, 'fixtures/format-1.sql'), 'utf8'));
  file.close();

  const { as, signIn } = await startInstance({ DATA_DIR });
  const { accessToken } = await as().send('/auth/refresh', { refreshToken: saved.refreshToken });
  const callers = { office: as(saved.officeKey), anna: as(accessToken) };
  // Its passwords, receipts and last imported values still count: none of this changes anything.
  await signIn('ben');
  await callers.anna.send('/outbox', saved.visit);
  await callers.office.send('/office/import', PLAN);

  for (const [caller, replies] of Object.entries(saved.replies)) {
    for (const [url, reply] of Object.entries(replies)) {
      expect(await callers[caller].read(url)).toMatchObject(reply);
    }
  }
});
