import {
  button,
  DESKTOP,
  dialog,
  expect,
  field,
  openWithGame,
  shown,
  test,
} from '../support/browser';

const record = (page) => page.getByRole('img', { name: /^Wins:/ });

async function saveScore(page, mine, theirs) {
  await field(page, 'My score').fill(mine);
  await field(page, 'Their score').fill(theirs);
  await button(page, 'Save').click();
  await expect(dialog(page)).toBeHidden();
}

async function openPlayer(page, fields) {
  const { add, gameId } = await openWithGame(page, '/players');
  await add('playerProfiles', { gameId, handle: 'Deathfist99', ...fields });
  await page.getByRole('button', { name: 'Deathfist99' }).click();
}

test('check 6: a set of 3–1 takes a 2–1 record to 3–1', async ({ page }) => {
  await openWithGame(page, '/players');
  await button(page, 'Add player').click();
  await field(page, 'Handle').fill('Deathfist99');
  await field(page, 'Earlier wins').fill('2');
  await field(page, 'Earlier losses').fill('1');
  await button(page, 'Save').click();
  await expect(record(page)).toHaveText('2–1');
  await button(page, 'Log a set').click();
  await saveScore(page, '3', '1');
  await expect(record(page)).toHaveText('3–1');
  await expect(shown(page, 'W 3–1')).toBeVisible();
  await page.reload();
  await expect(record(page)).toHaveText('3–1');
});

test('+W and +L count, a tie does not, and corrections reach the record', async ({ page }) => {
  await openPlayer(page, { isRival: true });
  await button(page, '+W: add a win').click();
  await button(page, '+L: add a loss').click();
  await expect(record(page)).toHaveText('1–1');
  await button(page, 'Undo').click();
  await expect(record(page)).toHaveText('1–0');

  await button(page, 'Log a set').click();
  await saveScore(page, '2', '2');
  await expect(shown(page, 'T 2–2')).toBeVisible();
  await expect(record(page)).toHaveText('1–0');

  await page.getByRole('button', { name: /^Tie/ }).click();
  await saveScore(page, '2', '3');
  await expect(record(page)).toHaveText('1–1');
  await page.getByRole('button', { name: /^Loss/ }).click();
  await button(page, 'Delete').click();
  await expect(record(page)).toHaveText('1–0');
});

test('beside the list, a player is made a rival, deleted and brought back', async ({ page }) => {
  await page.setViewportSize(DESKTOP);
  await openPlayer(page);
  await button(page, 'Mark as rival').click();
  await button(page, '+W: add a win').click();
  const listed = page.getByRole('button', { name: /Deathfist99.*1–0/ });
  await expect(listed).toBeVisible();
  await button(page, 'Edit player').click();
  await button(page, 'Delete').click();
  await expect(page).toHaveURL('/players');
  await expect(listed).toBeHidden();
  await button(page, 'Undo').click();
  await expect(listed).toBeVisible();
});
