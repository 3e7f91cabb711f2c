import { createHash } from 'node:crypto';
import { signedContent } from '@social-care-shift/core';
import { CarerApp } from './support/carerApp';
import { todayAt } from './support/midday';
import { PASSWORD } from './support/plan';
import { expect, test } from './support/test';

test('a visit signed offline survives a reload and is billed once', async ({ anna, office }) => {
  await anna.goOffline();
  await anna.recordNextVisit();
  await anna.page.reload();
  await expect(anna.row('Gisela Muster', 'Signed')).toBeVisible();
  await anna.tap(/^Sync status/);
  await expect(anna.text(/^1\spending$/)).toBeVisible();
  await anna.tap('Back');
  await anna.goOnline();
  await expect(anna.row('Gisela Muster', 'Transmitted')).toBeVisible();

  const feed = await office.command.output(['office', 'feed']);
  const events = feed
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(events).toMatchObject([{ entityId: 'a-gisela', billable: true }]);
  const { data } = events[0];
  const hash = createHash('sha256').update(signedContent('a-gisela', data)).digest('hex');
  expect(data.signature).toMatchObject({ signerName: 'Gisela Muster', contentHash: hash });
  expect(data.services.map(({ code }) => code)).toEqual(['LK 2', '032301']);
});

test('an unplanned service with typed minutes and a refusal reach the office', async ({
  anna,
  office,
}) => {
  await anna.tap('Start', 'Add unplanned service');
  await anna.control('textbox', 'Search by name or code').fill(' COMPANION');
  await anna.tap(/^Companionship/, /type the minutes/);
  await anna.control('textbox', 'Minutes').fill('12,5');
  await anna.tap('Save', 'End', 'Sign', 'No signature…');
  await anna.control('radio', 'Signature refused').click();
  await anna.tap('Confirm without signature');
  await expect(anna.text('Transmitted')).toBeVisible();
  expect((await office.feed('assignment')).at(-1)?.data).toMatchObject({
    services: [{ code: 'LK 31', quantity: 12.5, planned: false }],
    signature: { status: 'refused' },
  });
});

test('a running shift and visit carry on after a restart without signal', async ({ anna }) => {
  await anna.goOffline();
  await anna.page.clock.setFixedTime(todayAt('12:00'));
  await anna.tap('Start shift', 'Start', 'Back');
  await anna.page.clock.setFixedTime(Date.parse(todayAt('12:00')) + 84.5 * 60_000);
  await anna.page.reload();
  await expect(anna.text(/^1\sh\s24\smin$/)).toBeVisible();
  await expect(anna.text(/^Running · 1:24:3\d$/)).toBeVisible();
});

test('a failed sign-in says so and keeps what was typed', async ({ page, office }) => {
  const app = new CarerApp(page);
  await page.goto('/');
  await app.signIn(` ${office.orgCode.toUpperCase()} `, 'Anna', 'wrong');
  await expect(app.text(/^Sign-in failed/)).toBeVisible();
  await expect(app.control('textbox', 'Password')).toHaveValue('wrong');
  await app.control('textbox', 'Password').fill(PASSWORD);
  await app.tap('Sign in');
  await expect(app.row('Gisela Muster', 'Planned')).toBeVisible();
});

test('a second tab on the same storage is refused', async ({ anna }) => {
  const second = new CarerApp(await anna.page.context().newPage());
  await second.page.goto('/');
  await expect(second.text('The app is already open in another tab')).toBeVisible();
});
