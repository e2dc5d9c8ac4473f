import { appendFileSync, cpSync } from 'node:fs';
import { serve } from '../../scripts/serve';
import { button, DESKTOP, dialog, expect, field, openApp, shown, test } from '../support/browser';

test.use({ build: 'release', viewport: DESKTOP, serviceWorkers: 'allow' });

const installed = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

async function addGame(page) {
  await button(page, 'Add your first game').click();
  await field(page, 'Game name').fill('Tekken 8');
  await button(page, 'Save').click();
  await expect(dialog(page)).toBeHidden();
}

async function drop(page, name, text) {
  const dataTransfer = await page.evaluateHandle(
    (file) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([file.text], file.name));
      return transfer;
    },
    { name, text },
  );
  await page.dispatchEvent('body', 'dragover', { dataTransfer });
  await expect(shown(page, 'Drop frame data, a video or a backup')).toBeVisible();
  await page.dispatchEvent('body', 'drop', { dataTransfer });
}

test('starts from any address with the server stopped', async ({ page, site }) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => (window.askedToPersist = true);
  });
  await openApp(page);
  await addGame(page);
  await installed(page);
  expect(await page.evaluate('askedToPersist')).toBe(true);
  const { errors, data } = await (
    await page.context().newCDPSession(page)
  ).send('Page.getAppManifest');
  expect([errors, JSON.parse(data).display]).toEqual([[], 'standalone']);

  site.stop();
  await page.goto('/games');
  await expect(button(page, 'Edit Tekken 8')).toBeVisible();
  await page.goto('/training/quizzes');
  await expect(page.getByRole('heading', { name: 'Training' })).toBeVisible();
});

test('a new version is offered, and waits for the player', async ({ page }, testInfo) => {
  const folder = testInfo.outputPath('site');
  cpSync('dist', folder, { recursive: true });
  const first = await serve(folder);
  await openApp(page, `${first.url}/settings`);
  await installed(page);
  await page.evaluate('window.sameVisit = true');

  first.stop();
  appendFileSync(`${folder}/sw.js`, '\n// The next version.');
  const second = await serve(folder, Number(new URL(first.url).port));
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  const reload = button(page.getByRole('main'), 'Reload');
  await expect(reload).toBeVisible();
  expect(await page.evaluate('window.sameVisit')).toBe(true);
  await Promise.all([page.waitForEvent('load'), reload.click()]);
  expect(await page.evaluate(async () => (await navigator.serviceWorker.ready).waiting)).toBeNull();
  second.stop();
});

test('shortcuts move around the app, and rest while typing', async ({ page }) => {
  await openApp(page);
  await addGame(page);
  await page.keyboard.type('gm');
  await expect(page).toHaveURL('/matchups');
  await page.keyboard.press('Shift+?');
  await expect(dialog(page)).toContainText('Keyboard shortcuts');
  await page.keyboard.press('Escape');
  await expect(dialog(page)).toBeHidden();
  await page.keyboard.press('ControlOrMeta+k');
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('gm?');
  await expect(page.getByRole('searchbox')).toHaveValue('gm?');
});

test('a dropped CSV opens the import, and another kind of file is refused', async ({ page }) => {
  await openApp(page);
  await addGame(page);
  await drop(page, 'poster.pdf', '');
  await expect(page.getByRole('alert')).toContainText('Drop CSV files, one video or one backup.');
  await drop(page, 'paul.csv', 'Character;Command;Block frame\nPaul;uf+4;-13');
  await expect(page).toHaveURL('/import');
  await expect(shown(page, 'uf+4').first()).toBeVisible();
});
