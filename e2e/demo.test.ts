import { test as base, expect, type Page } from '@playwright/test';
import { CarerApp } from './support/carerApp';
import { runGateway } from './support/gateway';
import { zoneAt } from './support/midday';

const ZONE = zoneAt(15);

const test = base.extend<{ phone: CarerApp }>({
  timezoneId: ZONE,
  viewport: { width: 1440, height: 1000 },
  async phone({ page }, provide) {
    const gateway = await runGateway(['demo'], ZONE);
    await page.goto(`${gateway.address}/demo`);
    const phone = new CarerApp(page, page.frameLocator('#phone'));
    await phone.signIn('demo', 'carer1', 'demo-password');
    await phone.button('Start').waitFor();
    await provide(phone);
    await page.close();
    await gateway.stop();
  },
});

test('a visit signed in airplane mode arrives in the feed once it is off', async ({
  page,
  phone,
}) => {
  const airplaneMode = page.getByRole('switch', { name: 'Airplane mode' });
  await airplaneMode.click();
  await phone.recordNextVisit();
  await page.getByRole('button', { name: 'Restart' }).click();
  await expect(phone.row('.*', 'Signed')).toBeVisible();
  await expect(page.locator('#feed a')).toHaveCount(0);

  await airplaneMode.click();
  await expect(phone.row('.*', 'Transmitted')).toBeVisible();
  await expect(page.locator('#feed a')).toHaveCount(1);
});

async function cause(page: Page, situation: RegExp) {
  await page.getByRole('button', { name: situation }).click();
  await expect(page.locator('#outcome')).not.toBeEmpty();
}

test('the office adds a visit', async ({ page, phone }) => {
  await cause(page, /office adds a visit/);
  await phone.tap('Refresh');
  await expect(phone.row('Waltraud Neumann', 'Planned')).toBeVisible();
});

for (const [breaks, summary] of [
  [/breaks of 20/, /5\sh\s55\smin/],
  [/one break of 10/, /Break warning/],
]) {
  test(`a long shift with ${breaks.source} is taken on by the phone`, async ({ page, phone }) => {
    await cause(page, breaks);
    await phone.tap('Refresh', 'End shift');
    await expect(phone.control('dialog', 'Shift ended')).toContainText(summary);
  });
}

test('a colleague takes an item first', async ({ page, phone }) => {
  await phone.tap('Take over');
  const firstTour = phone.button(/^Take over ./).first();
  await firstTour.waitFor();
  await cause(page, /colleague takes/);
  await firstTour.click();
  await phone.tap('Take over');
  await expect(phone.text('Already taken over or changed')).toBeVisible();
});
