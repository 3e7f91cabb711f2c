import { expect, test } from '@playwright/test';
import type { CarerApp } from './support/carerApp';
import { DemoPage } from './support/demoPage';
import { runGateway, type RunningGateway } from './support/gateway';
import { zoneAt } from './support/midday';

/** The rows of docs/demo.md. */
const WALK: Record<string, (demo: DemoPage, phone: CarerApp) => Promise<void>> = {
  async '1. Empty day'(demo, phone) {
    await demo.pickUp('Katarzyna Nowak');
    await expect(phone.text('No assignments planned for this day.')).toBeVisible();
  },
  async '2. Office-created assignment'(demo, phone) {
    await demo.pickUp('Anna Berger');
    await phone.button('Start').waitFor();
    await demo.press('The office adds a visit');
    await expect(phone.row('Waltraud Neumann', 'Planned')).toBeVisible();
  },
  async '3. End without services'(_demo, phone) {
    await phone.tap('Start shift', 'Start', 'End');
    await expect(phone.text('Record at least one service')).toBeVisible();
  },
  async '4. Break pauses work'(_demo, phone) {
    await phone.tap('Back', 'Start break');
    await expect(phone.row('.*', 'Paused')).toBeVisible();
    await expect(phone.text('On break')).toBeVisible();
  },
  async '5. Worked time'(demo, phone) {
    await phone.tap('End break');
    await expect(phone.text('Working')).toBeVisible();
    await demo.press('breaks of 20 + 15 min');
    await phone.button('End shift').waitFor();
    await demo.pause(130);
    await phone.tap('End shift');
    const summary = phone.control('dialog', 'Shift ended');
    await expect(summary).toContainText(/5\sh\s55\smin\s*Worked time/);
    await expect(summary).not.toContainText('Break warning');
  },
  async '6. Break warning'(demo, phone) {
    await demo.press('one break of 10 min');
    await phone.tap('End shift');
    await expect(phone.control('dialog', 'Shift ended')).toContainText('Break warning');
    await expect(phone.text('Everything is sent')).toBeVisible();
  },
  async '7. Signature required fields'(demo, phone) {
    await demo.pickUp('Anna Berger');
    await phone.tap('Resume', 'All as planned', 'End', 'Sign');
    await expect(phone.button('Confirm')).toBeDisabled();
    await phone.draw();
    await phone.tap('Confirm');
    await expect(phone.text('Transmitted').first()).toBeVisible();
    await expect(phone.screen.getByRole('checkbox', { disabled: false })).toHaveCount(0);
  },
  async '8. Offline signing'(demo, phone) {
    await phone.tap('Back');
    await demo.switchAirplaneMode();
    await phone.recordNextVisit();
    await phone.tap(/^Sync status/);
    await expect(phone.text(/^1\spending$/)).toBeVisible();
    await demo.switchAirplaneMode();
    await expect(phone.text(/^0\spending$/)).toBeVisible();
    await phone.tap('Back');
    await expect(phone.row('.*', 'Transmitted')).toHaveCount(2);
  },
  async '9. Takeover race'(demo, phone) {
    await phone.tap('Take over');
    const todaysTour = phone.button('Take over Frühtour Süd').first();
    await todaysTour.waitFor();
    await demo.press('A colleague takes an item first');
    await todaysTour.click();
    await phone.tap('Take over');
    await expect(phone.text('Already taken over or changed')).toBeVisible();
  },
  async '10. Task done'(demo, phone) {
    await phone.tap('Back');
    await phone.openTab('Tasks');
    await phone.tap(/^Pflegetasche/);
    await phone.control('textbox', 'Comment (optional)').fill('Handschuhe nachbestellt');
    await phone.tap('Mark done');
    await expect(phone.control('heading', 'Done')).toBeVisible();
    await expect(demo.page.locator('#feed')).toContainText('Handschuhe nachbestellt');
  },
  async '11. Chat offline'(demo, phone) {
    await phone.openTab('Chat');
    await phone.tap(/^Team Lindenhof/);
    await phone.control('textbox', 'Message').fill('Bin gleich da');
    await demo.switchAirplaneMode();
    await expect(phone.text('Chat needs a connection').last()).toBeVisible();
    await expect(phone.control('textbox', 'Message')).toHaveValue('Bin gleich da');
  },
  async '12. Sign-out blocked'(_demo, phone) {
    await phone.tap('Back');
    await phone.openTab('Today');
    await phone.tap('Start break', 'Settings', 'Sign out');
    await expect(phone.text(/cannot sign out yet: 1 pending record/)).toBeVisible();
  },
  async 'A plan change'(demo, phone) {
    await phone.tap('Back');
    await demo.switchAirplaneMode();
    await demo.press('A colleague takes one of your visits');
    await expect(phone.text(/Jonas Weber/)).toBeInViewport();
  },
  async "The office's work list"(demo) {
    await expect(await demo.follow('Open points')).toContainText('break_short');
  },
  async 'A statement'(demo) {
    await expect((await demo.follow('Monthly statements')).locator('svg')).toHaveCount(2);
  },
};

function atHour(hour: number, tests: () => void) {
  test.describe(`at ${hour} o'clock`, () => {
    const timezoneId = zoneAt(hour);
    let gateway: RunningGateway;
    test.use({ timezoneId, viewport: { width: 1440, height: 1000 } });
    test.beforeEach(async ({ page }) => {
      gateway = await runGateway(['demo'], timezoneId);
      await page.clock.install();
      await page.goto(`${gateway.address}/demo`);
    });
    test.afterEach(async ({ context }) => {
      for (const page of context.pages()) await page.goto('about:blank');
      await gateway.stop();
    });
    tests();
  });
}

// The long shifts began yesterday; the tour is under way; the tour is long overdue.
for (const hour of [1, 9, 22]) {
  atHour(hour, () => {
    test('the walk shows what it says, from top to bottom', async ({ page }) => {
      test.slow();
      const demo = new DemoPage(page);
      for (const [title, step] of Object.entries(WALK)) {
        await test.step(title, () => step(demo, demo.phone));
        await demo.pause(8);
      }
    });
  });
}

atHour(15, () => {
  test('a visit signed in airplane mode outlasts a restart, and then arrives', async ({ page }) => {
    const demo = new DemoPage(page);
    const { phone } = demo;
    await phone.signIn('demo', 'carer1', 'demo-password');
    await phone.button('Start').waitFor();
    await demo.switchAirplaneMode();
    await phone.recordNextVisit();
    await page.getByRole('button', { name: 'Restart' }).click();
    await expect(phone.row('.*', 'Signed')).toBeVisible();
    await expect(page.locator('#feed a')).toHaveCount(0);

    await demo.switchAirplaneMode();
    await expect(phone.row('.*', 'Transmitted')).toBeVisible();
    await expect(page.locator('#feed a')).toHaveCount(1);
  });
});
