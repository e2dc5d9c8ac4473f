import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { darkTheme } from '../src/styles/theme';
import { launchOptions } from './chromium';

/** `mark` is the share of the picture that the spark takes; masked icons need a wide margin. */
const ICONS = [
  { path: 'assets/icon.png', size: 1024, mark: 76, ground: darkTheme.page, corner: 0 },
  { path: 'assets/mark.png', size: 1024, mark: 58, ground: 'none', corner: 0 },
  { path: 'assets/logo.png', size: 264, mark: 80, ground: darkTheme.page, corner: 24 },
  { path: 'public/icon-192.png', size: 192, mark: 80, ground: darkTheme.page, corner: 24 },
  { path: 'public/icon-512.png', size: 512, mark: 80, ground: darkTheme.page, corner: 24 },
  { path: 'public/icon-maskable.png', size: 512, mark: 68, ground: darkTheme.page, corner: 0 },
];

/** Draws every icon and the splash picture from `assets/mark.svg`. */
async function main(): Promise<void> {
  const svg = readFileSync('assets/mark.svg', 'utf8');
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage();
  for (const { path, size, mark, ground, corner } of ICONS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<style>body { margin: 0 } svg { width: ${mark}% }</style>
       <div style="display: grid; place-items: center; height: 100vh;
         background: ${ground}; border-radius: ${corner}%">${svg}</div>`,
    );
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void main();
