import { test as base, expect, type BrowserContext } from '@playwright/test';
import { CarerApp } from './carerApp';
import { runGateway, type RunningGateway } from './gateway';
import { ZONE } from './midday';
import { Office } from './office';
import { PASSWORD, plan } from './plan';

interface Fixtures {
  office: Office;
  /** Signs a carer in on a phone of their own, and waits for their plan. */
  phoneOf: (username: string) => Promise<CarerApp>;
  anna: CarerApp;
}

export const test = base.extend<Fixtures, { gateway: RunningGateway }>({
  gateway: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies off the pattern.
    async ({}, provide) => {
      const gateway = await runGateway(['serve', '--web']);
      await provide(gateway);
      await gateway.stop();
    },
    { scope: 'worker' },
  ],
  timezoneId: ZONE,
  baseURL: ({ gateway }, provide) => provide(gateway.address),

  async office({ gateway, timezoneId }, provide) {
    const office = await Office.create(gateway, timezoneId);
    await office.import(plan());
    await provide(office);
  },

  async phoneOf({ browser, office }, provide) {
    const contexts: BrowserContext[] = [];
    const crashes: Error[] = [];
    await provide(async (username) => {
      const context = await browser.newContext();
      contexts.push(context);
      const app = new CarerApp(await context.newPage());
      app.page.on('pageerror', (error) => crashes.push(error));
      await app.page.goto('/');
      await app.signIn(office.orgCode, username, PASSWORD);
      await app
        .text(/of \d+ done|No assignments planned/)
        .first()
        .waitFor();
      return app;
    });
    for (const context of contexts) await context.close();
    expect(crashes).toEqual([]);
  },

  anna: async ({ phoneOf }, provide) => provide(await phoneOf('anna')),
});

export { expect };
