import { openApp } from './browser';

/** Opens the dev entry on the sample workspace, and returns the ids of its main records. */
export async function openWithSample(page, path = '/', preferences = {}) {
  await openApp(page, path, preferences);
  await page.waitForFunction('globalThis.hitstop');
  return page.evaluate('hitstop.loadSample()');
}
