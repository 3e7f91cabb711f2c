// Renders the icons from mark.svg: node app/assets/render.mjs [path to Chromium]
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';

const ORANGE = '#f97316';
const ICONS = [
  { name: 'icon', size: 1024, mark: '60%', ground: ORANGE, radius: '0' },
  // Android may crop all but the middle 61%.
  { name: 'adaptive-icon', size: 1024, mark: '42%', ground: 'none', radius: '0' },
  { name: 'splash', size: 512, mark: '58%', ground: ORANGE, radius: '27%' },
  { name: 'favicon', size: 96, mark: '72%', ground: ORANGE, radius: '24%' },
];

const beside = (file) => fileURLToPath(new URL(file, import.meta.url));
const svg = readFileSync(beside('mark.svg'), 'utf8');
const browser = await chromium.launch({ executablePath: process.argv[2] });

for (const { name, size, mark, ground, radius } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`
    <style>
      div { position: fixed; inset: 0; display: grid; place-items: center }
      div { background: ${ground}; border-radius: ${radius} }
      svg { width: ${mark} }
    </style>
    <div>${svg}</div>`);
  await page.screenshot({ path: beside(`${name}.png`), omitBackground: true });
}
await browser.close();
