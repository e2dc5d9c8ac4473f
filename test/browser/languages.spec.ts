import de from '../../src/locales/de.json';
import ja from '../../src/locales/ja.json';
import { expect, openApp, shown, tab, test } from '../support/browser';
import { openWithSample } from '../support/sample';

test.use({ locale: 'ja-JP' });

test('follows the device, and loads that language alone', async ({ page }) => {
  const loaded = [];
  page.on('request', (request) =>
    loaded.push(request.url().match(/\/(\w\w(?:-[A-Z]\w+)?)-\w{32}\.js/)?.[1]),
  );
  await openApp(page);
  await expect(tab(page, ja.tabs.HomeTab)).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'ja');
  expect(loaded.filter(Boolean)).toEqual(['ja']);
});

test('a chosen language lasts, and numbers follow it', async ({ page }) => {
  await openWithSample(page, '/settings');
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(tab(page, de.tabs.HomeTab)).toBeVisible();
  await page.goto('/');
  await expect(shown(page, '151.200')).toBeVisible();
});
