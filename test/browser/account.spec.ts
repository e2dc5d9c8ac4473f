import { button, dialog, expect, openApp, openWithGame, seed, shown } from '../support/browser';
import { openConsent, signIn, syncSays, test, uniqueEmail } from '../support/cloudBrowser';

/** An emulated function's first call starts a process. */
const FROM_SERVER = { timeout: 90_000 };
const games = (page) => seed(page, (tx) => tx.count('games'));

async function synced(page) {
  await openWithGame(page, '/settings');
  const email = uniqueEmail('pro');
  await signIn(page, email);
  await syncSays(page, 'Up to date');
  return email;
}

for (const [way, leave] of Object.entries({
  refused: (popup) => button(popup, 'Refuse').click({ noWaitAfter: true }),
  closed: (popup) => popup.close(),
})) {
  test(`stays local, without loading Firebase, when consent is ${way}`, async ({ page }) => {
    const requests = [];
    page.on('request', (request) => requests.push(request.url()));
    await openApp(page, '/settings');
    await leave(await openConsent(page));
    await expect(
      shown(page, 'Sign-in cancelled. Your notebook stays on this device.'),
    ).toBeVisible();
    await expect(button(page, 'Sign in with Google')).toBeEnabled();
    expect(requests.join()).not.toMatch(/emulatedCloud|googleapis/);
  });
}

test('keeps the notebook on sign-out, and asks before another account gets it', async ({
  page,
}) => {
  const first = await synced(page);
  await button(page, 'Sign out').click();
  await expect(shown(page, 'Signed out. Your notebook stays on this device.')).toBeVisible();

  const second = uniqueEmail('pro');
  await signIn(page, second);
  await expect(dialog(page)).toContainText(first);
  await button(page, 'Cancel and sign out').click();
  await signIn(page, second);
  await button(page, 'Merge into this account').click();
  await syncSays(page, 'Up to date');
  expect(await games(page)).toBe(1);

  await button(page, 'Sign out').click();
  await signIn(page, uniqueEmail('pro'));
  await button(page, 'Erase this device').click();
  await page.getByRole('checkbox').click();
  await button(page, 'Erase this device').click();
  await syncSays(page, 'Up to date');
  expect(await games(page)).toBe(0);
});

test('deletes the account at a second try, and keeps the notebook', async ({ page, newDevice }) => {
  const email = await synced(page);
  await page.route(/deleteAccount/, (route) => route.fetch(FROM_SERVER).then(() => route.abort()), {
    times: 1,
  });
  await button(page, 'Delete account').click();
  await expect(dialog(page)).toContainText('Cancel it in the store');
  await button(dialog(page), 'Delete account').click();
  await expect(dialog(page)).toContainText('The deletion did not finish', FROM_SERVER);
  await button(dialog(page), 'Delete account').click();
  await expect(shown(page, 'Account deleted. Your notebook stays on this device.')).toBeVisible(
    FROM_SERVER,
  );
  expect(await games(page)).toBe(1);

  const other = await newDevice();
  await openApp(other, '/settings');
  await signIn(other, email);
  await syncSays(other, 'Up to date');
  expect(await games(other)).toBe(0);
});

test.describe('a release build without Firebase settings', () => {
  test.use({ build: 'release' });

  test('says that accounts are not set up, whatever the page is told', async ({ page }) => {
    await openApp(page, '/settings');
    await expect(page.getByText('Accounts are not set up in this build').first()).toBeVisible();
  });
});
