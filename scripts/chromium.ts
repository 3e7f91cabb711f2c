import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from '@playwright/test';
import { runTool } from './run';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome', 'chrome.exe'];

/** The path of a Chromium: the one in CHROMIUM_PATH, one on PATH, or else Playwright's own. */
export async function provideChromium(): Promise<string> {
  const chosen = process.env.CHROMIUM_PATH;
  if (chosen && !existsSync(chosen)) throw new Error(`CHROMIUM_PATH: there is no file ${chosen}.`);
  if (chosen) return chosen;

  const folders = (process.env.PATH ?? '').split(delimiter);
  const onPath = NAMES.flatMap((name) => folders.map((folder) => join(folder, name)));
  const found = [...onPath, chromium.executablePath()].find((path) => existsSync(path));
  if (found) return found;

  console.log("No Chromium on PATH or in CHROMIUM_PATH. Installing Playwright's…");
  await runTool('@playwright/test/cli', ['install', '--no-shell', 'chromium']);
  return chromium.executablePath();
}
