import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { openDatabase } from '../db/database';
import { readSettings } from '../settings';
import { emptyStore } from '../testing';
import { GatewayClient } from './gatewayClient';
import { inEmptyFolder, listening } from './testing/checkout';

const HASHED = 'index-0123456789abcdef0123456789abcdef.js';
const failure = (text: string) => ({
  status: 1,
  stderr: expect.stringMatching(new RegExp(`^error: .*${text}.*\n$`)),
});

async function withBuild() {
  const place = await inEmptyFolder();
  for (const part of ['web', 'demo']) {
    mkdirSync(join(place.folder, 'build', part));
    writeFileSync(join(place.folder, 'build', part, 'index.html'), `<head></head>${part}`);
  }
  writeFileSync(join(place.folder, 'build/web', HASHED), 'void 0;'.repeat(1000));
  return place;
}

test('serve has no demo, no pages and no keys but those created, and stops cleanly', async () => {
  const { command } = await withBuild();
  const { address, stop } = await listening(command, ['serve']);
  const feedWith = (key: string) => new GatewayClient(address, key).json('/office/feed');
  for (const path of ['/', '/demo']) expect((await fetch(address + path)).status).toBe(404);
  await expect(feedWith('demo-office-key')).rejects.toThrow('office key');

  const created = JSON.parse(await command.output(['org', 'create', 'West', '--name', 'West']));
  expect(await feedWith(created.officeKey)).toMatchObject({ events: [] });
  const rotated = JSON.parse(await command.output(['org', 'rotate-key', 'west']));
  await expect(feedWith(created.officeKey)).rejects.toThrow('office key');
  expect(await feedWith(rotated.officeKey)).toMatchObject({ events: [] });

  expect(await stop()).toMatchObject({ status: 0, stderr: '' });
});

test('serve --web compresses, and lets only hashed files be cached for good', async () => {
  const { address } = await listening((await withBuild()).command, ['serve', '--web']);
  const headersOf = async (path: string) =>
    Object.fromEntries(
      (await fetch(address + path, { headers: { 'accept-encoding': 'gzip' } })).headers,
    );

  expect(await headersOf('/')).toMatchObject({
    'cache-control': 'no-cache',
    'content-security-policy': expect.stringContaining("default-src 'self'"),
  });
  expect(await headersOf(`/${HASHED}`)).toMatchObject({
    'cache-control': 'max-age=31536000, immutable',
    'content-encoding': 'gzip',
  });
});

test('the demo keeps its data apart and over a restart, until it is reset while stopped', async () => {
  const { command, folder } = await withBuild();
  const say = async (address: string) => {
    const message = { text: 'Hi', clientId: 'once', senderName: 'Office' };
    return new GatewayClient(address, 'demo-office-key').json(
      '/office/threads/team/messages',
      message,
    );
  };
  const first = await listening(command, ['demo']);
  const message = await say(first.address);
  expect(await (await fetch(`${first.address}/demo/phone`)).text()).toContain('/demo/radio.js');
  const PORT = new URL(first.address).port;
  expect(await command.with({ PORT }).run(['demo', '--reset'])).toMatchObject(
    failure(`Port ${PORT} .* is taken`),
  );
  expect(await command.with({ PORT }).output(['office', 'feed'])).toBe('');
  expect((await first.stop()).stdout).toMatch(/demo-password.*carer1.*demo-office-key/s);

  const second = await listening(command, ['demo']);
  expect(await say(second.address)).toEqual(message);
  await second.stop();
  expect(await say((await listening(command, ['demo', '--reset'])).address)).not.toEqual(message);
  expect(existsSync(join(folder, 'data/gateway.db'))).toBe(false);
}, 90_000);

test('a bad setting, a missing build and a newer database are named in one line', async () => {
  const { command } = await inEmptyFolder();
  expect(await command.with({ PORT: 'eighty' }).run(['serve'])).toMatchObject(failure('PORT'));
  expect(await command.run(['serve', '--web'])).toMatchObject(failure('npm run build'));

  const environment = await emptyStore();
  const db = await openDatabase(readSettings(environment));
  await db.query.insertInto('migrations').values({ version: 99 }).execute();
  await db.close();
  expect(await command.with(environment).run(['serve'])).toMatchObject(failure('newer version'));
});
