import { randomUUID } from 'node:crypto';
import { setSubscription } from '../../dev/server/standInStore';
import { button, dialog, download, expect, openApp, openWithGame, shown } from '../support/browser';
import { openConsent, signIn, test, uniqueEmail } from '../support/cloudBrowser';

/** An emulated function's first call starts a process. */
const FROM_SERVER = { timeout: 90_000 };
const buy = (page) => button(page, 'Start free trial');
const restore = (page) => button(page, 'Restore Purchases');
const says = (page, text) => expect(shown(page, text)).toBeVisible(FROM_SERVER);

/** Gives the device's pretend store an account of its own, unless told which. */
async function withStore(page, settings = {}) {
  await page.addInitScript(
    (state) => location.host && (localStorage['hitstop.dev.store'] ??= JSON.stringify({ state })),
    { storeAccount: randomUUID(), ...settings },
  );
  return page;
}

async function chooseInDevMenu(page, name) {
  await button(page, 'Dev menu').click();
  await page.getByRole('radio', { name, exact: true }).click();
  await button(dialog(page), 'Close').click();
}

async function openPaywallSignedIn(page, settings) {
  await openApp(await withStore(page, settings), '/settings');
  await signIn(page, uniqueEmail('free'));
  await button(page, 'Buy Pro').click();
}

async function subscribe(page) {
  const buyer = { email: uniqueEmail('free'), storeAccount: randomUUID() };
  await openWithGame(await withStore(page, { storeAccount: buyer.storeAccount }), '/pro');
  await signIn(page, buyer.email, buy(page));
  await says(page, 'Pro is active');
  return buyer;
}

/** The toast is watched for from the start, since it may be gone by the time sign-in has settled. */
const restoreAs = (page, email, toast) =>
  Promise.all([says(page, toast), signIn(page, email, restore(page))]);

async function expectStillFree(page) {
  await button(page, 'Back').click();
  await says(page, 'Free plan');
}

test('a monthly price reads as one in a language with no singular', async ({ page }) => {
  await openApp(page, '/pro', { language: 'ja' });
  await says(page, '月額$3.99');
});

test('the paywall states the offer and its terms, and opens Terms and Privacy', async ({
  page,
}) => {
  await openApp(page, '/pro');
  await says(page, '$3.99 a month');
  await says(page, 'Free for the first 7 days');
  await says(page, /charged \$3\.99 when the trial ends/);
  await says(page, /^Every study tool is free/);
  await button(page, 'Terms of Use').click();
  await says(page, 'Cancelling and refunds');
  await button(page, 'Back').click();
  await button(page, 'Privacy Policy').click();
  await says(page, 'If you sync');
});

test('check 12: on a new device with the same store account, Restore Purchases makes Pro active', async ({
  page,
  newDevice,
}) => {
  const { email, storeAccount } = await subscribe(page);
  const other = await withStore(await newDevice(), { storeAccount });
  await openApp(other, '/settings');
  await says(other, 'Free plan');
  await restoreAs(other, email, 'Pro is restored.');
  await says(other, 'Pro is active');
});

test('buying while signed out signs in, carries on and starts to sync', async ({ page }) => {
  await subscribe(page);
  await button(page, 'Back').click();
  await says(page, 'Up to date');
  await page.reload();
  await says(page, /^Renews on /);
  await expect(button(page, 'Manage in Google Play')).toBeVisible();
});

test('a lapse and a renewal in the store are seen at the next launch', async ({ page }) => {
  const { storeAccount } = await subscribe(page);
  await setSubscription(storeAccount, Date.now() - 1000);
  await page.goto('/settings');
  await says(page, 'Pro has ended');
  await setSubscription(storeAccount, Date.now() + 86_400_000);
  await page.reload();
  await says(page, 'Pro is active');
});

test('refusing to sign in buys nothing', async ({ page }) => {
  await openApp(page, '/pro');
  await button(await openConsent(page, buy(page)), 'Refuse').click({ noWaitAfter: true });
  await says(page, /^Sign-in cancelled/);
  await expect(buy(page)).toBeEnabled();
  await expectStillFree(page);
});

test('a second account can restore only once the first is deleted', async ({ page, newDevice }) => {
  const { storeAccount } = await subscribe(page);
  const other = await withStore(await newDevice(), { storeAccount });
  await openApp(other, '/settings');
  await restoreAs(other, uniqueEmail('free'), /belongs to another Hitstop account/);
  await says(other, 'Free plan');

  await button(page, 'Back').click();
  await button(page, 'Delete account').click();
  await button(dialog(page), 'Delete account').click();
  await expect(button(page, 'Sign in with Google')).toBeVisible(FROM_SERVER);
  await restore(other).click();
  await says(other, 'Pro is active');
});

test('a refused, cancelled or pending purchase leaves Pro unchanged, with a toast', async ({
  page,
}) => {
  await openPaywallSignedIn(page);
  for (const [mode, toast] of [
    ['refusal', /^The store did not complete the purchase/],
    ['cancelled', 'Cancelled. You were not charged.'],
    ['pending', /^Your payment is waiting for approval/],
  ]) {
    await chooseInDevMenu(page, mode);
    await buy(page).click();
    await says(page, toast);
  }
  await expectStillFree(page);
});

test('a slow store shows progress, sells once, and delivers after the paywall is left', async ({
  page,
}) => {
  const receipts = [];
  page.on(
    'request',
    (request) => request.postData()?.includes('"token"') && receipts.push(request),
  );
  await openPaywallSignedIn(page, { mode: 'slow', slowMs: 3_600_000 });
  await says(page, 'Asking the store for the price…');
  await chooseInDevMenu(page, 'working');
  await expect(buy(page)).toBeVisible();
  await chooseInDevMenu(page, 'slow');
  await buy(page).dblclick();
  await expect(buy(page)).toHaveAttribute('aria-busy', 'true');
  await button(page, 'Back').click();
  await expect(restore(page)).toBeDisabled();
  await chooseInDevMenu(page, 'working');
  await says(page, 'Pro is active');
  expect(receipts).toHaveLength(1);
});

test('offline, nothing can be bought or restored until the connection is back', async ({
  page,
  context,
}) => {
  await openPaywallSignedIn(page, { mode: 'offline' });
  await says(page, /^The store could not be reached/);
  await chooseInDevMenu(page, 'working');
  await button(page, 'Try again').click();
  await expect(buy(page)).toBeVisible();

  await context.setOffline(true);
  await expect(buy(page)).toBeHidden();
  await expectStillFree(page);
  await restore(page).click();
  await says(page, 'You are offline. Buying and restoring need a connection.');

  await button(page, 'Buy Pro').click();
  await context.setOffline(false);
  await buy(page).click();
  await says(page, 'Pro is active');
});

test('below the latest version the prompt can be dismissed, and updating reloads', async ({
  page,
}) => {
  const scripts = [];
  page.on(
    'request',
    (request) => request.resourceType() === 'script' && scripts.push(request.url()),
  );
  await openApp(await withStore(page, { version: '0.10.0' }));
  await says(page, 'Update available');
  await Promise.all([page.waitForEvent('load'), button(page, 'Update now').click()]);
  await button(page, 'Not now').click();
  await expect(dialog(page)).toBeHidden();
  await expect(page.getByRole('navigation')).toBeVisible();
  for (const url of scripts) {
    const code = await (await page.request.get(url)).text();
    expect(code.includes('@firebase/'), `${url} holds Firebase`).toBe(false);
  }
});

test('below the minimum version the app is blocked, and a backup can be exported', async ({
  page,
}) => {
  await openWithGame(page);
  await chooseInDevMenu(page, 'unsupported');
  await page.reload();
  await says(page, 'Update required');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('navigation')).toBeHidden();
  expect(await download(page, 'Export backup')).toContain('Tekken 8');
  await Promise.all([page.waitForEvent('load'), button(page, 'Update now').click()]);
});

for (const [kind, answer] of Object.entries({
  missing: () => undefined,
  failed: (route) => route.abort(),
  malformed: (route) => route.fulfill({ json: { result: { minimum: '9.0.0', latest: 'soon' } } }),
})) {
  test(`a ${kind} answer about versions blocks nobody`, async ({ page }) => {
    await page.route('**/appVersions', answer);
    await withStore(page, { version: '0.9.0' });
    await Promise.all([page.waitForRequest('**/appVersions'), openApp(page, '/settings')]);
    await says(page, 'Version 0.9.0');
    await button(page, 'Privacy Policy').click();
    await says(page, 'If you sync');
  });
}

test.describe('the release web app', () => {
  test.use({ build: 'release' });

  test('says to subscribe on the phone, and sells nothing', async ({ page }) => {
    await openApp(page, '/pro');
    await says(page, 'Subscribe on your phone');
    await says(page, /It follows your account/);
    await expect(buy(page)).toBeHidden();
  });
});
