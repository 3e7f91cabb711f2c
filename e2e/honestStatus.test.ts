import { MINUTE } from '@social-care-shift/core';
import type { CarerApp } from './support/carerApp';
import { PASSWORD } from './support/plan';
import { expect, test } from './support/test';

/** Both sign the first visit. The second phone's signature arrives last, and is refused. */
async function signOnBoth(first: CarerApp, second: CarerApp) {
  await second.goOffline();
  await second.recordNextVisit();
  await first.recordNextVisit();
  await expect(first.row('Gisela Muster', 'Transmitted')).toBeVisible();
  await second.goOnline();
  await expect(second.row('Gisela Muster', 'Rejected')).toBeVisible();
}

test('a dismissed refusal gives way to what the office has', async ({ anna, phoneOf }) => {
  await signOnBoth(await phoneOf('anna'), anna);
  await anna.tap('Sync status', 'Dismiss', 'Back');
  await expect(anna.row('Gisela Muster', 'Transmitted')).toBeVisible();
});

test('so does a kept refusal after a new sign-in', async ({ anna, phoneOf, office }) => {
  await signOnBoth(await phoneOf('anna'), anna);
  await anna.tap('Settings', 'Sign out', 'Sign out anyway');
  await anna.signIn(office.orgCode, 'anna', PASSWORD);
  await expect(anna.row('Gisela Muster', 'Transmitted')).toBeVisible();
});

test('a gateway that is back gets the records in their order, and the plan refreshes', async ({
  anna,
  office,
}) => {
  await anna.page.clock.install();
  await anna.page.route(/\/(outbox|tours|health)/, (route) => route.abort());
  await anna.recordNextVisit();
  await anna.tap('Refresh');
  const stalePlan = anna.text(/plan could not be/);
  await expect(stalePlan).toBeVisible();
  await expect(async () => {
    await anna.page.clock.fastForward(MINUTE / 3);
    await expect(anna.row('Gisela Muster', 'Rejected')).toBeVisible({ timeout: 1000 });
  }).toPass();

  await anna.page.unrouteAll();
  await anna.page.route('/health', (route) => route.abort());
  await anna.recordNextVisit();
  await expect(anna.row('.*', 'Transmitted')).toHaveCount(2);
  await expect(stalePlan).toBeHidden();
  expect((await office.feed('assignment'))[0]).toMatchObject({
    entityId: 'a-gisela',
    billable: true,
  });
});

test("a proxy's 413 is a refusal with its reason", async ({ anna }) => {
  await anna.page.route('/outbox', (route) =>
    route.fulfill({ status: 413, contentType: 'text/html', body: '<h1>Too Large</h1>' }),
  );
  await anna.tap('Start shift', 'Sync status');
  await expect(anna.text(/^The record is too large for the server/)).toBeVisible();
});

test('a session that was signed out without signal ends once there is some', async ({
  anna,
  request,
}) => {
  const asking = anna.page.waitForRequest('/tasks');
  await anna.tap('Refresh');
  const { authorization = '' } = (await asking).headers();
  const sessionStatus = async () =>
    (await request.get('/tasks', { headers: { authorization } })).status();

  await anna.goOffline();
  await anna.tap('Settings', 'Sign out', 'Sign out anyway');
  await anna.button('Sign in').waitFor();
  await anna.page.reload();
  await anna.button('Sign in').waitFor();
  expect(await sessionStatus()).toBe(200);
  await anna.goOnline();
  await expect.poll(sessionStatus).toBe(401);
});
