import { button, dialog, expect, field, openWithGame, shown, tab, test } from '../support/browser';

const form = (page) => page.getByRole('form', { name: 'Log a rank' });
const chart = (page) => page.getByRole('slider', { name: 'Points over time' });
const dots = (page) => page.getByTestId('rank-point');
const stat = (page, name) => page.getByRole('group', { name });

test('check 2: two rank entries make a chart of two rising points', async ({ page }) => {
  await openWithGame(page, '/progress');
  await field(page, 'Points').fill('100');
  await field(page, 'Rank').fill('Garyu');
  await button(page, 'Save').click();
  await expect(stat(page, 'Current')).toContainText('100');
  await expect(shown(page, 'Log two entries with points to see your chart.')).toBeVisible();

  await field(page, 'Points').fill('150');
  await button(page, 'Save').click();
  await expect(dots(page)).toHaveCount(2);
  const [first, second] = await dots(page).evaluateAll((all) =>
    all.map((dot) => dot.getBoundingClientRect().toJSON()),
  );
  expect(second.x).toBeGreaterThan(first.x);
  expect(second.y).toBeLessThan(first.y);
  await expect(page.getByRole('button', { name: /Garyu.*Kazuya.*150.*\+50/ })).toBeVisible();
});

test('points are read as people type them, and anything else is refused and kept', async ({
  page,
}) => {
  await openWithGame(page, '/progress');
  await field(page, 'Rank').fill('Master');
  for (const [typed, read] of [
    ['25,000', '25,000'],
    ['２６０００', '26,000'],
  ]) {
    await field(page, 'Points').fill(typed);
    await field(page, 'Points').press('Enter');
    await expect(stat(page, 'Current')).toContainText(read);
  }
  await field(page, 'Points').fill('27k');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a whole number.');
  await expect(field(page, 'Points')).toHaveValue('27k');
});

for (const timezoneId of ['America/New_York', 'Asia/Tokyo']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('an entry for 15 June is still 15 June after it is saved again', async ({ page }) => {
      await openWithGame(page, '/progress');
      await field(page, 'Rank').fill('Garyu');
      await form(page).getByLabel('Date', { exact: true }).fill('2026-06-15');
      await button(page, 'Save').click();
      await page.getByRole('button', { name: /Garyu.*Jun 15, 2026/ }).click();
      await expect(dialog(page).getByLabel('Date')).toHaveValue('2026-06-15');
      await field(dialog(page), 'Rank').fill('Fujin');
      await button(dialog(page), 'Save').click();
      await expect(page.getByRole('button', { name: /Fujin.*Jun 15, 2026/ })).toBeVisible();
    });
  });
}

test('the chart is filtered, read by pointer and keys, and follows a delete and its undo', async ({
  page,
}) => {
  const { add, gameId } = await openWithGame(page, '/progress');
  for (const [date, rankLabel, points, character] of [
    ['2024-01-01', 'Garyu', 100, 'Kazuya'],
    ['2024-01-10', 'Warrior', 20, 'Reina'],
    ['2024-01-20', 'Fujin', 300, 'Kazuya'],
    ['2024-02-01', 'Fujin', 280, 'Kazuya'],
  ]) {
    await add('rankEntries', { gameId, date, rankLabel, points, character });
  }
  await expect(dots(page)).toHaveCount(4);
  await page.getByRole('radio', { name: 'Kazuya' }).first().click();
  await expect(dots(page)).toHaveCount(3);
  await expect(stat(page, 'Peak')).toContainText('300');

  await chart(page).hover({ position: { x: 5, y: 100 } });
  await expect(chart(page)).toHaveAttribute('aria-valuetext', 'Jan 1, 2024: Garyu, 100');
  await expect(shown(page, 'Promotion')).toHaveCount(1);
  await chart(page).press('ArrowRight');
  await expect(chart(page)).toHaveAttribute('aria-valuetext', 'Jan 20, 2024: Fujin, 300');
  await expect(shown(page, 'Promotion')).toHaveCount(2);

  await page.getByRole('button', { name: /Jan 20, 2024/ }).click();
  await button(dialog(page), 'Delete').click();
  await expect(stat(page, 'Peak')).toContainText('280');
  await button(page, 'Undo').click();
  await expect(stat(page, 'Peak')).toContainText('300');

  await tab(page, '30 days').click();
  await expect(shown(page, 'This range has fewer than two entries with points.')).toBeVisible();
});
