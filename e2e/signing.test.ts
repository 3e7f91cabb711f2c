import type { Locator } from '@playwright/test';
import type { CarerApp } from './support/carerApp';
import type { Office } from './support/office';
import { expect, test } from './support/test';

test.use({ hasTouch: true });

/** The signature screen in landscape, and a glass that takes several touches at once. */
async function openPad(app: CarerApp) {
  await app.tap('Start', 'All as planned', 'End');
  await app.page.setViewportSize({ width: 844, height: 390 });
  await app.tap('Sign');
  await app.pauseAfterTap();
  const { pad } = app;
  const devtools = await app.page.context().newCDPSession(app.page);

  const touch =
    (id: number) =>
    async (type: 'touchStart' | 'touchMove' | 'touchEnd', on: Locator, x = 0.5, y = 0.5) => {
      const box = (await on.boundingBox())!;
      const point = { id, x: box.x + box.width * x, y: box.y + box.height * y };
      await devtools.send('Input.dispatchTouchEvent', { type, touchPoints: [point] });
    };
  const [hand, finger] = [touch(1), touch(2)];

  /** A level line through the middle half of the pad. */
  async function write(meanwhile?: () => Promise<void>) {
    await finger('touchStart', pad, 0.25);
    await finger('touchMove', pad, 0.5);
    await meanwhile?.();
    await finger('touchMove', pad, 0.75);
    await finger('touchEnd', pad, 0.75);
  }
  return { pad, hand, write };
}

async function expectSignedLines(count: number, app: CarerApp, office: Office) {
  await app.tap('Confirm');
  await expect(app.text('Transmitted')).toBeVisible();
  expect((await office.feed('assignment')).at(-1)?.data).toMatchObject({
    signature: { strokesSvg: expect.stringMatching(` d="(M150 \\d+l300 0){${count}}" `) },
  });
}

test('a hand that settles on the pad neither writes nor blocks the pen', async ({
  anna,
  office,
}) => {
  const { pad, hand, write } = await openPad(anna);
  await hand('touchStart', pad, 0.9, 0.8);
  await hand('touchMove', pad, 0.85, 0.8);
  await write();
  await hand('touchEnd', pad, 0.85, 0.8);
  await expectSignedLines(1, anna, office);
});

test('a hand on Confirm neither blocks the pen nor confirms', async ({ anna, office }) => {
  const { hand, write } = await openPad(anna);
  const confirm = anna.button('Confirm');
  await write(() => hand('touchStart', confirm));
  await hand('touchEnd', confirm);

  await hand('touchStart', confirm);
  await write();
  await hand('touchEnd', confirm);

  await hand('touchStart', confirm);
  await write(() => hand('touchEnd', confirm));
  await expectSignedLines(3, anna, office);
});
