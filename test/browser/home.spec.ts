import { button, expect, field, openWithGame, shown, test } from '../support/browser';
import { openWithSample } from '../support/sample';

const card = (page, name) => page.getByRole('button', { name });

test('each card shows its part and opens its screen', async ({ page }) => {
  await openWithSample(page);
  for (const [name, address] of [
    [/Kazuya.*Fujin.*151,200.*\+4,800/, /\/progress$/],
    [/^Stop pressing after plus frames/, /\/focus$/],
    [/Electrics, left side/, /\/training\/drills/],
    [/Street Fighter 6.*Diamond 1/, /\/progress$/],
  ]) {
    await card(page, name).click();
    await expect(page).toHaveURL(address);
    await page.goBack();
  }
  await expect(card(page, /Ryu.*Diamond 1/)).toBeVisible();
  await page.getByRole('radio', { name: 'Tekken 8' }).click();
  await card(page, /Weekly finals, my loss/).click();
  await expect(page).toHaveURL(/\/study\/./);
});

test('a new game is shown where to start, and Home follows what is saved', async ({ page }) => {
  const { add, gameId } = await openWithGame(page);
  await expect(shown(page, 'Log your rank')).toBeVisible();
  await expect(shown(page, 'Add a rival')).toBeVisible();
  await add('playerProfiles', { gameId, handle: 'Deathfist99' });
  await add('rankEntries', { gameId, date: '2026-06-15', rankLabel: 'Fujin' });
  await expect(shown(page, 'Fujin')).toBeVisible();
  await expect(shown(page, 'Add a rival')).toBeHidden();
  await button(page, 'Hide these steps').click();
  await expect(shown(page, 'Import frame data')).toBeHidden();

  await button(page, 'Add game').click();
  await field(page, 'Game name').fill('Guilty Gear');
  await button(page, 'Save').click();
  await expect(page.getByRole('radio', { name: 'Guilty Gear' })).toBeChecked();
  await expect(card(page, /Tekken 8.*Fujin/)).toBeVisible();
  await expect(shown(page, 'Import frame data')).toBeVisible();
});
