import { button, DESKTOP, expect, openWithGame, seed, shown, test } from '../support/browser';
import { createEveryRecord } from '../support/everyRecord';
import { addTables, TABLES } from '../support/moveTables';
import { countTaps } from '../support/taps';

const box = (page) => page.getByRole('searchbox', { name: 'Search everything' });
const results = (page, name) =>
  page.getByRole('group', { name, exact: true }).getByRole('button', { name: /^(?!See all)/ });

test('from launch, a move’s on-block takes one tap and typing', async ({ page }) => {
  const { gameId } = await openWithGame(page, '/', { safeLimit: -9 });
  await seed(page, addTables, { gameId, tables: TABLES });
  await page.reload();
  const taps = await countTaps(page, async () => {
    await button(page, 'Search').click();
    await expect(box(page)).toBeFocused();
    await page.keyboard.type('kazuya df2');
    await expect(results(page, 'Moves').first()).toHaveAccessibleName(
      /^Kazuya df\+2 .*i14 .*-12 on block, unsafe/,
    );
  });
  expect(taps).toBe(1);

  await box(page).fill('devil jin 1,2');
  await expect(results(page, 'Moves')).toHaveText([/^Devil Jin1,2/]);
  await box(page).fill('df1');
  await expect(results(page, 'Moves')).toHaveText([/^Kazuyad\/f\+1/]);
  await box(page).fill('%');
  await expect(shown(page, 'Nothing matches “%”.')).toBeVisible();
  await box(page).fill('x'.repeat(201));
  await expect(page.getByRole('alert')).toContainText('the limit is 200');
});

test('each kind of result opens in place, and Back returns to the search', async ({ page }) => {
  await openWithGame(page, '/search');
  const made = await seed(page, createEveryRecord, 'Another game');
  await seed(
    page,
    (tx, id) => tx.update('replays', id, { source: 'localFile', uri: 'set.mp4' }),
    made.replays.id,
  );
  for (const [query, group, address] of [
    ['意識', 'Matchup notes', `/matchups/${made.characters.id}`],
    ['ＷÁＬＬ', 'Pages', `/notebooks/${made.notebooks.id}/${made.notebookPages.id}`],
    ['electric', 'Tech', `/tech/${made.techs.id}`],
    ['rival', 'Players', `/players/${made.playerProfiles.id}`],
    ['breaks', 'Drills', `/training/drills/${made.drills.id}`],
    ['jabbed', 'Replay notes', `/study/${made.replays.id}\\?t=83`],
    ['uf4', 'Quiz cards', `/training/quizzes/${made.quizzes.id}`],
  ]) {
    await box(page).fill(query);
    await results(page, group).click();
    await expect(page).toHaveURL(new RegExp(address));
    await page.goBack();
    await expect(box(page)).toHaveValue(query);
  }
  await page.reload();
  await expect(results(page, 'Quiz cards')).toBeVisible();
});

test('Ctrl+K searches from anywhere, a long group unfolds, and Enter opens the first result', async ({
  page,
}) => {
  await page.setViewportSize(DESKTOP);
  const { add, gameId } = await openWithGame(page, '/progress');
  for (const name of 'ABCDEFG') await add('techs', { gameId, name: `Wall combo ${name}` });
  await expect(async () => {
    await page.keyboard.press('Control+k');
    await expect(box(page)).toBeFocused({ timeout: 2000 });
  }).toPass();
  await page.keyboard.type('wall');
  await expect(results(page, 'Tech')).toHaveCount(5);
  await button(page, 'See all: Tech').click();
  await expect(page.getByRole('button', { name: /^Wall combo/ })).toHaveCount(7);

  await box(page).fill('combo g');
  await expect(results(page, 'Tech')).toHaveCount(1);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Wall combo G' })).toBeVisible();
});
