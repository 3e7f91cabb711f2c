import { buildParts } from './build';
import { provideChromium } from './chromium';
import { runScript, runTool } from './run';

runScript(async () => {
  await runTool('jest/bin/jest', []);
  await buildParts();
  await runTool('@playwright/test/cli', ['test'], {
    env: { CHROMIUM_PATH: await provideChromium() },
  });
});
