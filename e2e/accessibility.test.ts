import AxeBuilder from '@axe-core/playwright';
import { CarerApp } from './support/carerApp';
import { walkEveryScreen } from './support/everyScreen';
import { expect, test } from './support/test';

const VARIANTS = [
  { language: 'en', colorScheme: 'dark', width: 390, height: 844 },
  { language: 'de', colorScheme: 'light', width: 320, height: 640 },
] as const;

for (const { language, colorScheme, ...viewport } of VARIANTS) {
  test.describe(`${language}, ${colorScheme}, ${viewport.width} wide`, () => {
    test.use({
      locale: language,
      colorScheme,
      viewport,
      contextOptions: { reducedMotion: 'reduce' },
    });

    test('axe finds nothing serious on any screen', async ({ page, office }, info) => {
      test.slow();
      await walkEveryScreen(new CarerApp(page), office, language, async (name) => {
        // Sheets and toasts fade in, and half-way there their contrast is not what it will be.
        await page.waitForTimeout(400);
        await page.screenshot({ path: info.outputPath(`${name}.png`) });
        const { violations } = await new AxeBuilder({ page }).analyze();
        const findings = violations
          .filter(({ impact }) => impact === 'serious' || impact === 'critical')
          .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
        expect.soft(findings, name).toEqual([]);
      });
    });
  });
}
