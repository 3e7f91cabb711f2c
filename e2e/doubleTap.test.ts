import type { Locator } from '@playwright/test';
import { MINUTE } from '@social-care-shift/core';
import { explore } from './support/explore';
import { expect, test } from './support/test';
import { TouchPhone } from './support/touchPhone';

test.use({
  hasTouch: true,
  viewport: { width: 320, height: 640 },
  contextOptions: { reducedMotion: 'reduce' },
});

const STEPPER = /› (Mehr|Weniger|Eine Minute)/;
const MAIN_WAY = [
  'Aufgaben',
  'Aufgaben › Collect the prescription',
  'Aufgabe › Zurück',
  'Heute',
  'Heute › Beginnen',
  'Einsatz › Insulin injection',
  'Einsatz › Beenden',
  'Einsatz › Unterschreiben',
  'Gisela Muster › Unterschriftsfeld',
  'Gisela Muster › Name',
  'Gisela Muster › Bestätigen',
  'Klient oder Vertretung? › Als Vertretung bestätigen',
  'Einsatz › Zurück',
];

test('a double tap on any control stores and shows what a single tap does', async ({ phoneOf }) => {
  test.setTimeout(10 * MINUTE);
  const once = new TouchPhone(await phoneOf('anna'));
  const twice = new TouchPhone(await phoneOf('anna'));
  const both = <T>(act: (phone: TouchPhone) => Promise<T>) => Promise.all([act(once), act(twice)]);
  await both(async (phone) => {
    await phone.app.tap('Settings');
    await phone.app.control('radio', 'Deutsch').click();
    await phone.app.button('Abmelden').waitFor();
    await phone.stayOffline();
    await phone.stopClock();
  });
  const morning = await once.stored();

  let controls: string[] = [];
  async function compareAfter(step: string, act: (phone: TouchPhone) => Promise<void>) {
    await both(act);
    await expect(async () => {
      const [single, double] = await both((phone) => phone.look());
      expect(double, step).toEqual(single);
      // In English, every control would count as new.
      controls = step.endsWith('English') ? [] : single.controls;
    }).toPass({ timeout: 5000 });
  }
  const restart = () => compareAfter('restart', (phone) => phone.restartWith(morning));
  function tap(control: string, isNew: boolean) {
    const touches = isNew && !STEPPER.test(control) ? 2 : 1;
    return compareAfter(control, (phone) => phone.tap(control, phone === twice ? touches : 1));
  }

  await restart();
  const tapped = await explore({ controls: () => controls, tap, restart }, MAIN_WAY);
  expect(tapped).toEqual(expect.arrayContaining(MAIN_WAY));
  expect(tapped.length).toBeGreaterThan(120);
});

test('a double tap on Take over waits for its confirmation', async ({ anna, office }) => {
  const phone = new TouchPhone(anna);
  const takeOver = anna.button(/^Take over.*Hans/);
  const question = anna.page.getByRole('alertdialog');
  await anna.tap('Take over');
  const spot = await centreOf(takeOver);
  await takeOver.click();
  const yes = await centreOf(question.getByRole('button', { name: 'Take over' }));
  await anna.tap('Cancel');
  // At this height, the question's button appears right under the finger.
  await anna.page.setViewportSize({ width: 320, height: Math.round(640 + 2 * (spot.y - yes.y)) });
  await phone.stopClock();

  await phone.touch(spot, 2);
  await expect(question).toBeVisible();
  expect(await office.feed('takeover')).toEqual([]);

  await phone.touch(spot, 2);
  await expect.poll(() => office.feed('takeover')).toHaveLength(1);
});

test('a stepper, the next row and the keyboard take taps without any pause', async ({ anna }) => {
  const phone = new TouchPhone(anna);
  const touchAtOnce = async (control: Locator) => {
    const { x, y } = await centreOf(control);
    await anna.page.touchscreen.tap(x, y);
  };
  const wash = anna.control('checkbox', /^Partial wash/);
  await anna.page.setViewportSize({ width: 390, height: 844 });
  await anna.tap('Start');
  await phone.stopClock();

  await touchAtOnce(wash);
  await touchAtOnce(anna.control('checkbox', /^Insulin/));
  for (const quantity of ['2', '3']) {
    await touchAtOnce(anna.button('More: Insulin injection'));
    await expect(anna.text(quantity)).toBeVisible();
  }
  for (const checked of [true, false, true]) {
    await expect(wash).toBeChecked({ checked });
    await wash.press('Enter');
  }
});

async function centreOf(control: Locator) {
  const { x, y, width, height } = (await control.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}
