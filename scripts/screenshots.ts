import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { CarerApp } from '../e2e/support/carerApp';
import { runGateway } from '../e2e/support/gateway';
import { zoneAt } from '../e2e/support/midday';
import { DEMO } from '../server/demo/accounts';
import { buildParts } from './build';
import { provideChromium } from './chromium';
import { ROOT, runScript } from './run';

const PORTRAIT = { width: 390, height: 844 };
const LANDSCAPE = { width: 844, height: 390 };

// Makes the README's pictures from the demo.
runScript(async () => {
  await buildParts();
  const timezoneId = zoneAt(6);
  const gateway = await runGateway(['demo'], timezoneId);
  const browser = await chromium.launch({ executablePath: await provideChromium() });
  try {
    const page = await browser.newPage({ viewport: PORTRAIT, locale: 'en-GB', timezoneId });
    await page.emulateMedia({ colorScheme: 'dark' });
    await page.goto(gateway.address);
    await takePictures(new CarerApp(page));
  } finally {
    await browser.close();
    await gateway.stop();
  }
});

async function takePictures(app: CarerApp): Promise<void> {
  const { page } = app;
  async function picture(name: string): Promise<void> {
    await page.mouse.move(0, 0);
    await page.waitForTimeout(600);
    await page.screenshot({ path: join(ROOT, 'docs/screenshots', `${name}.png`) });
  }
  await app.signIn(DEMO.orgCode, 'carer1', DEMO.password);
  await app.tap('Start shift');
  await picture('today');
  await app.tap('Start', 'All as planned');
  await picture('assignment');
  await app.goOffline();
  await page.emulateMedia({ colorScheme: 'light' });
  await app.tap('End', 'Sign');
  await page.setViewportSize(LANDSCAPE);
  await app.draw(200);
  await picture('signature');
  await app.tap('Confirm');
  await page.setViewportSize(PORTRAIT);
  await app.tap(/^Sync status/);
  await picture('sync');
}
