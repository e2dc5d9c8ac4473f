import {
  button,
  DESKTOP,
  dialog,
  expect,
  field,
  openApp,
  shown,
  tab,
  test,
} from '../support/browser';

test.use({ build: 'release' });

async function addGame(page, name) {
  await button(page, 'Add game').click();
  await field(page, 'Game name').fill(name);
  await button(page, 'Save').click();
  await expect(dialog(page)).toBeHidden();
}

test('check 1: a fresh install that skips sign-in asks for a first game', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Continue').click();
  await button(page, 'Skip').click();
  await button(page, 'Skip sign-in').click();
  await expect(button(page, 'Add your first game')).toBeVisible();
  await page.goto('/games');
  await expect(button(page, 'Add your first game')).toBeVisible();
});

test('a game is renamed, deleted after a question, and brought back', async ({ page }) => {
  await openApp(page, '/games');
  await addGame(page, 'Tekken 7');
  await button(page, 'Edit Tekken 7').click();
  await field(page, 'Game name').fill('Tekken 8');
  await field(page, 'Game name').press('Enter');
  await button(page, 'Delete Tekken 8').click();
  await button(dialog(page), 'Delete').click();
  await expect(button(page, 'Add your first game')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(shown(page, 'Tekken 8')).toBeVisible();
});

test('a refused save says why, and the text outlives closing the form and a reload', async ({
  page,
}) => {
  const long = 'x'.repeat(61);
  await openApp(page, '/games');
  await button(page, 'Add game').click();
  await expect(field(page, 'Game name')).toBeFocused();
  await field(page, 'Game name').fill(long);
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Too long: 61 characters, and the limit is 60.');
  await page.keyboard.press('Escape');
  await expect(button(page, 'Add game')).toBeFocused();
  await page.reload();
  await button(page, 'Add game').click();
  await expect(field(page, 'Game name')).toHaveValue(long);
  await button(page, 'Discard').click();
  await expect(field(page, 'Game name')).toHaveValue('');
});

test('a second tab waits, then takes over with the same data', async ({ page, context }) => {
  await openApp(page, '/games');
  await addGame(page, 'Tekken 8');
  const second = await context.newPage();
  await second.goto('/games');
  await expect(shown(second, 'Hitstop is open elsewhere')).toBeVisible();
  await page.close();
  await expect(shown(second, 'Tekken 8')).toBeVisible();
});

test('Back and Forward retrace tabs and sections', async ({ page }) => {
  await openApp(page);
  const trail = [
    ['Notes', '/matchups'],
    ['Tech Library', '/tech'],
    ['Me', '/progress'],
    ['Games', '/games'],
  ];
  for (const [name, path] of trail) {
    await tab(page, name).click();
    await expect(page).toHaveURL(path);
  }
  for (const [name, path] of trail.slice(0, -1).reverse()) {
    await page.goBack();
    await expect(page).toHaveURL(path);
    await expect(tab(page, name)).toHaveAttribute('aria-selected', 'true');
  }
  await page.goForward();
  await expect(tab(page, 'Tech Library')).toHaveAttribute('aria-selected', 'true');
});

test('a wide window has the sidebar in place of tabs', async ({ page }) => {
  await page.setViewportSize(DESKTOP);
  await openApp(page);
  const sidebar = page.getByRole('navigation');
  await button(sidebar, 'Frame Data').click();
  await expect(page).toHaveURL('/frames');
  await button(sidebar, 'Games').click();
  await expect(page).toHaveURL('/games');
  await page.goBack();
  await expect(button(sidebar, 'Frame Data')).toHaveAttribute('aria-current', 'page');
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('a first-time visitor can read the Privacy page before onboarding', async ({ page }) => {
  await page.goto('/privacy');
  await expect(page.getByRole('heading', { level: 1 })).toContainText('Privacy');
  await button(page, 'Back').click();
  await expect(shown(page, 'Welcome to Hitstop')).toBeVisible();
});
