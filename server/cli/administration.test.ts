import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { ON_POSTGRES, startGateway, TOMORROW } from '../testing';
import { parseDay } from './arguments';
import { inEmptyFolder } from './testing/checkout';

test('purge shows its counts, and deletes only with --yes', async () => {
  const { environment, office } = await startGateway();
  const command = (await inEmptyFolder()).command.with(environment);
  const purge = ['purge', 'North', '--before', TOMORROW];

  expect(await command.run(purge)).toEqual({
    status: 1,
    stdout: expect.stringContaining('2  assignments'),
    stderr: expect.stringContaining('--yes'),
  });
  expect((await office.get('/office/assignments/a1')).status).toBe(200);
  await command.output([...purge, '--yes']);
  expect((await office.get('/office/assignments/a1')).status).toBe(404);
});

test('backup copies no database that is not there', async () => {
  const { command, folder } = await inEmptyFolder();
  expect(await command.run(['backup', 'copy.db'])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(ON_POSTGRES ? 'pg_dump' : 'no database'),
  });
  expect(existsSync(join(folder, 'copy.db'))).toBe(false);
});

test.each(['2027-01-06', ' 2027-1-6 ', '06.01.2027', '6.1.2027'])('%j is 6 January', (typed) => {
  expect(parseDay(typed)).toBe('2027-01-06');
});

test.each(['2027-02-30', '01/06/2027', '6.1.27', '2027-01', ''])('%j is no day', (typed) => {
  expect(() => parseDay(typed)).toThrow('2027-01-31');
});
