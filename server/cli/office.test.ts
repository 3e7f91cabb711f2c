import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { cleanUp, PLAN, signedVisit, startGateway } from '../testing';
import { inEmptyFolder, ROOT } from './testing/checkout';

const EXAMPLE_FILE = join(ROOT, 'docs/example-plan.json');
const EXAMPLE = readFileSync(EXAMPLE_FILE, 'utf8');

async function asOffice(plan: object = PLAN) {
  const gateway = await startGateway(plan);
  const GATEWAY_URL = await gateway.app.listen({ host: '127.0.0.1', port: 0 });
  const { command, folder } = await inEmptyFolder();
  const cli = command.with({ GATEWAY_URL, OFFICE_KEY: gateway.office.token });
  const importFile = (content: string | Buffer) => {
    writeFileSync(join(folder, 'plan.json'), content);
    return cli.run(['office', 'import', 'plan.json']);
  };
  return { ...gateway, cli, folder, importFile };
}

describe('import', () => {
  test.each([
    ['UTF-8', Buffer.from(EXAMPLE)],
    ['Notepad', Buffer.from(`\uFEFF${EXAMPLE.replaceAll('\n', '\r\n')}`)],
    ['PowerShell', Buffer.from(`\uFEFF${EXAMPLE}`, 'utf16le')],
  ])('takes the example plan as %s saves it', async (_name, bytes) => {
    const { importFile, office } = await asOffice({});
    const { status, stdout } = await importFile(bytes);
    expect([status, JSON.parse(stdout).assignments.created]).toEqual([0, 2]);
    expect(await office.read('/office/assignments/a-1001')).toMatchObject({
      client: { displayName: 'Käthe Mustermann', addressText: 'Große Straße 5' },
    });
  });

  test.each([
    ['ANSI', Buffer.from(EXAMPLE, 'latin1'), /^error: plan.json, line 5: .* as UTF-8.*\n$/],
    ['broken JSON', '{\n"clients": [,]\n}', /^error: plan.json is not valid JSON: .*\n$/],
    [
      'two faults',
      EXAMPLE.replaceAll('"clientId": "k-', '"clientId": "x-'),
      /^error: assignments.0.clientId: .*\nerror: assignments.1.clientId: .*\n$/,
    ],
  ])('refuses a file with %s and names the cause', async (_name, content, message) => {
    const { importFile, office } = await asOffice({});
    expect(await importFile(content)).toEqual({
      status: 1,
      stdout: '',
      stderr: expect.stringMatching(message),
    });
    expect((await office.get('/office/assignments/a-1001')).status).toBe(404);
  });

  test('counts a plan that is too large for the proxy as refused, not as an outage', async () => {
    const proxy = createServer((_request, response) => response.writeHead(413).end('<html>'));
    await once(proxy.listen(0, '127.0.0.1'), 'listening');
    cleanUp(() => proxy.close());
    const GATEWAY_URL = `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`;
    const { command } = await inEmptyFolder();
    expect(
      await command.with({ GATEWAY_URL }).run(['office', 'import', EXAMPLE_FILE]),
    ).toMatchObject({ status: 1, stderr: expect.stringMatching(/^error: .*too large.*\n$/) });
  });
});

test('feed prints what is there, and follows what comes', async () => {
  const { cli, signIn, feed } = await asOffice();
  const anna = await signIn('anna');
  await anna.send('/outbox', signedVisit('a1'));
  const first = JSON.parse(await cli.output(['office', 'feed']));

  const follower = cli.spawn(['office', 'feed', '--follow', '--after', first.cursor]);
  cleanUp(() => follower.kill());
  await anna.send('/outbox', signedVisit('a2'));
  const [line] = await once(createInterface(follower.stdout), 'line');
  expect([first, JSON.parse(line)]).toEqual(await feed());
});

test('export and record pass on the bytes of their routes', async () => {
  const { cli, signIn, office, folder } = await asOffice();
  await (await signIn('anna')).send('/outbox', signedVisit('a1'));

  await cli.output(['office', 'export', 'services', '--from', '6.1.2027', '-o', 'out.csv']);
  expect(readFileSync(join(folder, 'out.csv'), 'utf8')).toBe(
    (await office.get('/office/export/services.csv')).text,
  );
  expect(await cli.output(['office', 'record', 'a1', '--lang', 'en'])).toBe(
    (await office.get('/office/assignments/a1/record?lang=en')).text,
  );
});

test('say writes to a thread, and password replaces a password', async () => {
  const { cli, signIn, as } = await asOffice();
  await cli.output(['office', 'say', 'team', 'Grüße aus dem Büro']);
  expect(await (await signIn('ben')).read('/chat/threads/team/messages')).toMatchObject([
    { text: 'Grüße aus dem Büro' },
  ]);

  await cli.output(['office', 'password', 'anna'], 'a new password\r\n');
  const login = { orgCode: 'north', username: 'anna', password: 'a new password' };
  expect((await as().post('/auth/login', login)).status).toBe(200);
});

test('a wrong key, a wrong date and a gateway that is away have their own exit codes', async () => {
  const { cli, app } = await asOffice();
  const oneLine = (text: string) => expect.stringMatching(new RegExp(`^error: .*${text}.*\n$`));

  expect(await cli.with({ OFFICE_KEY: 'wrong' }).run(['office', 'feed'])).toMatchObject({
    status: 1,
    stderr: oneLine('office key'),
  });
  expect(await cli.run(['office', 'export', 'days', '--to', '01/02/2027'])).toMatchObject({
    status: 2,
    stderr: oneLine('2027-01-31'),
  });
  await app.close();
  expect(await cli.run(['office', 'feed'])).toMatchObject({
    status: 3,
    stderr: oneLine('Cannot reach'),
  });
});
