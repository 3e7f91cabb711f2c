import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { at, cleanUp, PLAN, signedVisit, startGateway } from '../testing';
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
      /^error: assignments.0.clientId \(id a-1001\): .* \(2 times: also a-1002\)\n$/,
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

  test('takes several files as one import, and says what it would do in a dry run', async () => {
    const { cli, folder, office } = await asOffice();
    const client = { id: 'c2', displayName: 'Otto', addressText: 'Am Bach 12' };
    writeFileSync(join(folder, 'new.json'), JSON.stringify({ clients: [client] }));
    writeFileSync(
      join(folder, 'week.csv'),
      'id;date;start;end;client;carer;services;note\nb;6.1.2027;9:00;9:30;c2;ben;wash;',
    );
    const args = [
      'office',
      'import',
      'week.csv',
      'new.json',
      '--list',
      'assignments',
      '--replace',
      '6.1.2027..6.1.2027',
    ];

    expect((await cli.run([...args, '--dry-run'])).stderr).toMatch(
      /^warning: week.csv, line 1: "note".*In assignments, 2 would be withdrawn: a1, a2\n/s,
    );
    expect((await office.get('/office/assignments/b')).status).toBe(404);
    expect(JSON.parse(await cli.output(args))).toMatchObject({ withdrawn: 2 });
    expect(await office.read('/office/assignments/b')).toMatchObject({ client });
  });

  test('reads a file in the encoding that it is told, and refuses one that is not in it', async () => {
    const { cli, folder, office } = await asOffice();
    const importAs = async (name: string, saved: BufferEncoding, ...options: string[]) => {
      const text = `${saved === 'latin1' ? '' : '\ufeff'}id;displayName;addressText\nc1;${name};Weg`;
      writeFileSync(join(folder, 'clients.csv'), text, saved);
      const { stderr } = await cli.run(['office', 'import', 'clients.csv', ...options]);
      return stderr || (await office.read('/office/assignments/a1')).client.displayName;
    };
    expect(await importAs('SchlÃ¼ssel, T\ufffdr', 'utf8')).toBe('SchlÃ¼ssel, T\ufffdr');
    expect(await importAs('Müßig', 'latin1')).toMatch(
      /^error: clients.csv, line 2: .*UTF-8.*--encoding windows-1252/,
    );
    expect(await importAs('Müßig', 'latin1', '--encoding', 'windows-1252')).toBe('Müßig');
    expect(await importAs('Jürgen', 'utf8', '--encoding', 'windows-1252')).toBe('Jürgen');
  });

  test('counts a plan that is too large for the proxy as refused, not as an outage', async () => {
    const proxy = createServer((_request, response) => response.writeHead(413).end('<html>'));
    await once(proxy.listen(0, '127.0.0.1'), 'listening');
    cleanUp(() => proxy.close());
    const GATEWAY_URL = `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`;
    const { command } = await inEmptyFolder();
    expect(
      await command
        .with({ GATEWAY_URL, OFFICE_KEY: 'key' })
        .run(['office', 'import', EXAMPLE_FILE]),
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
  await anna.send(
    '/outbox',
    signedVisit('a2', { actualStart: at('08:00'), actualEnd: at('08:25') }),
  );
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

test("a carer's text cannot command the terminal", async () => {
  const { cli, signIn } = await asOffice();
  const note = '\x1b[2J\x9b31m\x07\rgone';
  const item = signedVisit('a1');
  await (await signIn('anna')).send('/outbox', { ...item, payload: { ...item.payload, note } });

  const feed = await cli.output(['office', 'feed']);
  const services = await cli.output(['office', 'export', 'services']);
  expect(JSON.parse(feed).data.note).toBe(note);
  expect(services).toContain('gone');
  expect((feed + services).replace(/\r?\n/g, '')).not.toMatch(/\p{Cc}/u);
});

test('says so when it falls back to the demo', async () => {
  const { cli } = await asOffice();
  const { stderr } = await cli.with({ OFFICE_KEY: '' }).run(['office', 'feed']);
  expect(stderr).toMatch(/^note: OFFICE_KEY is not set, so this talks to the demo/);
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
