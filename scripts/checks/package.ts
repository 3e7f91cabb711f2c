// Installs the package outside the checkout, from a tarball and from git, and uses it there.
import { deepStrictEqual, equal, ok } from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { LoginReply } from '@social-care-shift/core';
import { bin, name, version } from '../../package.json';
import { GatewayClient } from '../../server/cli/gatewayClient';
import { Command } from '../../server/cli/testing/command';
import { DEMO } from '../../server/demo/accounts';
import type { FeedEvent } from '../../server/office/feed/schema';
import { signedVisit } from '../../server/testing/items';
import { ROOT, runScript } from '../run';

const OWN_BUILD = { BUILD_DIR: '' };

function npm(args: string, cwd: string): string {
  const env = { ...process.env, ...OWN_BUILD };
  return execSync(`npm ${args}`, { cwd, env, encoding: 'utf8', stdio: 'pipe' });
}

async function check(source: string, folder: string): Promise<void> {
  console.log(`Installing ${source}…`);
  mkdirSync(folder);
  writeFileSync(join(folder, 'package.json'), JSON.stringify({ dependencies: { [name]: source } }));
  npm('install --no-audit --no-fund', folder);
  const installed = readdirSync(join(folder, 'node_modules'));
  deepStrictEqual(
    installed.filter((each) => /react|^@?expo/.test(each)),
    [],
  );
  equal(npm(`exec --no -- ${name} --version`, folder).trim(), version);

  const home = join(folder, 'node_modules', name);
  const command = new Command(
    [join(home, bin[name as keyof typeof bin])],
    { ...OWN_BUILD, DATA_DIR: '' },
    folder,
  );
  const { address, stop } = await command.listen(['demo']);
  try {
    await checkPages(address);
    await checkMainJob(command.with({ GATEWAY_URL: address }), address, home);
  } finally {
    await stop();
  }
  ok(existsSync(join(folder, 'data/demo')), 'The data must lie outside the package.');
  console.log('It runs the demo and the main job, and holds no React Native.');
}

/** The service worker lists every file of the app. */
async function checkPages(address: string): Promise<void> {
  const browser = new GatewayClient(address);
  const worker = await (await browser.request('/sw.js')).text();
  const files = [...worker.matchAll(/url:"([^"]+)"/g)].map(([, file]) => `/${file}`);
  ok(files.includes('/index.html'), 'The service worker does not keep the app.');
  for (const path of ['/', '/demo', '/demo/page.js', '/demo/phone', ...files]) {
    await (await browser.request(path)).arrayBuffer();
  }
}

async function checkMainJob(command: Command, address: string, home: string): Promise<void> {
  await command.output(['office', 'import', join(home, 'docs/example-plan.json')]);
  const { accessToken, employee } = await new GatewayClient(address).json<LoginReply>(
    '/auth/login',
    {
      orgCode: DEMO.orgCode,
      username: 'jbeispiel',
      password: 'change-this-password',
    },
  );
  const visit = signedVisit('a-1001', { employeeId: employee.id });
  await new GatewayClient(address, accessToken).json('/outbox', visit);
  const { itemId, billable } = JSON.parse(await command.output(['office', 'feed'])) as FeedEvent;
  deepStrictEqual({ itemId, billable }, { itemId: visit.id, billable: true });
}

runScript(async () => {
  const scratch = mkdtempSync(join(tmpdir(), 'package-check-'));
  try {
    npm(`pack --pack-destination "${scratch}"`, ROOT);
    await check(`file:../${name}-${version}.tgz`, join(scratch, 'from-tarball'));
    // This one installs the last commit, not the working tree.
    await check(`git+${pathToFileURL(ROOT).href}`, join(scratch, 'from-git'));
  } finally {
    rmSync(scratch, { recursive: true, force: true });
  }
});
