import { gatewayAddress } from '../../dev/emulators/player';
import { button, expect, field, seed, shown, test as base } from './browser';

export { uniqueEmail } from '../../dev/emulators/player';

/** Tells the dev entry in this browser profile where the emulators are. */
export async function withEmulators(context) {
  const gateway = gatewayAddress();
  await context.addInitScript((address) => (globalThis.hitstopGateway = address), gateway);
}

/** For tests that sign in: `page` and every `newDevice` know the emulators. */
export const test = base.extend({
  context: async ({ context }, provide) => {
    await withEmulators(context);
    await provide(context);
  },
  newDevice: ({ newDevice }, provide) =>
    provide(async (options) => {
      const page = await newDevice(options);
      await withEmulators(page.context());
      return page;
    }),
});

/** Taps a control that starts sign-in, and returns the consent page's popup. */
export async function openConsent(page, trigger = button(page, 'Sign in with Google')) {
  const [popup] = await Promise.all([page.waitForEvent('popup'), trigger.click()]);
  return popup;
}

/** Signs in through the consent page, and waits until the server has said whether there is Pro. */
export async function signIn(page, email, trigger) {
  const popup = await openConsent(page, trigger);
  await field(popup, 'Another address').fill(email);
  await button(popup, 'Continue').click({ noWaitAfter: true });
  const session = () => page.evaluate(() => JSON.parse(localStorage['hitstop.session'] ?? '{}'));
  await expect
    .poll(session, { timeout: 90_000 })
    .toMatchObject({ state: { user: { email }, entitlement: { pro: expect.any(Boolean) } } });
}

export const syncSays = (page, status) =>
  expect(shown(page, status)).toBeVisible({ timeout: 60_000 });

/** Taps Sync now in Settings, and waits for the run to end. */
export async function syncNow(page, status = 'Up to date') {
  const lastSync = () => seed(page, async (tx) => (await tx.local('sync')).lastSyncAt);
  const before = await lastSync();
  await button(page, 'Sync now').click();
  await expect.poll(lastSync, { timeout: 60_000 }).not.toBe(before);
  await syncSays(page, status);
}
