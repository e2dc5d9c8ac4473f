import { chromium } from '@playwright/test';
import { launchOptions } from '../../scripts/chromium';
import { guard } from './browser';

/** Starts a browser of its own on the test's profile, which is on disk and outlives a kill. */
export async function startBrowser({ baseURL, faults }, testInfo) {
  const profile = testInfo.outputPath('profile');
  const context = await chromium.launchPersistentContext(profile, { ...launchOptions, baseURL });
  await guard(context, faults);
  return context;
}

/** Kills every process of a browser from `startBrowser`, with no chance to finish anything. */
export async function killBrowser(context) {
  const devTools = await context.browser().newBrowserCDPSession();
  const { processInfo } = await devTools.send('SystemInfo.getProcessInfo');
  const closed = context.waitForEvent('close');
  // A helper process may be gone already.
  await Promise.allSettled(processInfo.map(async ({ id }) => process.kill(id, 'SIGKILL')));
  await closed;
}
