import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readXlsx } from 'hucre/xlsx';
import { signedVisit } from '../testing';
import { withAnna } from '../testing/exports';
import { inEmptyFolder } from './testing/checkout';

async function afterAVisit() {
  const gateway = await withAnna();
  await gateway.anna.send('/outbox', signedVisit('a1'));
  const GATEWAY_URL = await gateway.app.listen({ host: '127.0.0.1', port: 0 });
  const { command, folder } = await inEmptyFolder();
  return {
    ...gateway,
    folder,
    cli: command.with({ GATEWAY_URL, OFFICE_KEY: gateway.office.token }),
  };
}

test("export writes a workbook if the file's name says so, of what is new", async () => {
  const { cli, folder } = await afterAVisit();
  await cli.output(['office', 'export', 'open', '--since', '6.1.2027 8:45', '-o', 'New.XLSX']);
  const { sheets } = await readXlsx(new Uint8Array(readFileSync(join(folder, 'New.XLSX'))));
  expect(sheets[0].rows.map((row) => row[1])).toEqual(['reason', 'outside_shift']);
});

test.each([
  [['--month', '2027-01'], '/office/statements?month=2027-01'],
  [['--month', 'Januar 2027'], '/office/statements?month=2027-01'],
  [
    ['c1', '--month', '1/2027', '--lang', 'en'],
    '/office/clients/c1/statement?month=2027-01&lang=en',
  ],
])('statement %j prints its route', async (args, route) => {
  const { cli, office } = await afterAVisit();
  expect(await cli.output(['office', 'statement', ...args])).toBe((await office.get(route)).text);
});

test('a month that could mean two is refused', async () => {
  const { cli } = await afterAVisit();
  expect(await cli.run(['office', 'statement', '--month', '01/02'])).toMatchObject({
    status: 2,
    stderr: expect.stringContaining('like 2027-01'),
  });
});

test('a download that breaks off says so, and leaves no file', async () => {
  const { cli, db, folder } = await afterAVisit();
  await db.write('north', (tx) => tx.schema.dropTable('contacts').execute());
  expect(await cli.run(['office', 'export', 'services', '-o', 'out.csv'])).toMatchObject({
    status: 3,
    stderr: expect.stringMatching(/^error: .*gateway.*\n$/),
  });
  expect(readdirSync(folder).join()).not.toContain('out.csv');
});
