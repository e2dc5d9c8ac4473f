import { button, dialog, expect, field, openWithGame, shown, test } from '../support/browser';
import { openWithSample } from '../support/sample';
import { countTaps } from '../support/taps';

const part = (page, name) => page.getByRole('group', { name });
const parts = (page) => page.getByRole('heading', { level: 2 });
const record = (page) => page.getByRole('img', { name: /^Wins:/ });

/** Goes from Home to an opponent's brief, and returns how many taps the page received. */
const tapsToBrief = (page, opponent) =>
  countTaps(page, async () => {
    await page.getByRole('button', { name: 'Set brief' }).click();
    await page.getByRole('button', { name: opponent }).click();
    await expect(button(page, 'Log this set')).toBeVisible();
  });

test('a rival’s brief is two taps from Home, and logs the set offline', async ({
  page,
  context,
}) => {
  await openWithSample(page);
  expect(await tapsToBrief(page, /^Deathfist99/)).toBe(2);
  await expect(record(page)).toHaveText('7–9');
  await expect(part(page, 'Recent form')).toHaveText(/L 1–3W 3–2L 2–3$/);
  await expect(parts(page)).toHaveText([
    'Their habits',
    'Punish',
    'Matchup notes',
    'From your replays',
    'Your focus',
  ]);
  await expect(part(page, 'Their habits')).toHaveText(/qcf\+2.*1:23.*Never ducks when ahead/);
  await expect(shown(page, 'ws1,2')).toBeVisible();

  await context.setOffline(true);
  await button(page, 'Log this set').click();
  await page.getByRole('radio', { name: '3–0' }).click();
  await button(page, 'Save').dblclick();
  await expect(shown(page, 'W 3–0')).toHaveCount(1);
  await expect(record(page)).toHaveText('8–9');
});

test('a habit leads back to its second, and the notes follow the chosen characters', async ({
  page,
}) => {
  await openWithSample(page);
  await tapsToBrief(page, /^GiantSwing/);
  await expect(part(page, 'Matchup notes')).toContainText('Watch the hands');
  await page.getByRole('radio', { name: 'Dragunov' }).click();
  await expect(part(page, 'Matchup notes')).toContainText('Step the running punch');
  await button(page, 'You Kazuya').click();
  await dialog(page).getByRole('radio', { name: 'Reina' }).click();
  await expect(part(page, 'Matchup notes')).toBeHidden();
  await page.getByRole('button', { name: '0:58' }).click();
  await expect(page).toHaveURL(/\/study\/.*t=58/);
});

test('a character’s brief leaves out empty parts, and asks who the set was against', async ({
  page,
}) => {
  const { add, gameId } = await openWithGame(page);
  const paul = await add('characters', { gameId, name: 'Paul' });
  await add('matchupNotes', { gameId, opponentCharacterId: paul.id, body: 'Step right' });
  expect(await tapsToBrief(page, /^Paul$/)).toBe(2);
  await expect(parts(page)).toHaveText(['Matchup notes']);
  await add('quizzes', { gameId, opponentCharacterId: paul.id, title: 'Paul’s frames' });
  await expect(shown(page, 'Paul’s frames')).toBeVisible();

  await button(page, 'Log this set').click();
  await field(page, 'Opponent’s handle').fill('PoolsPaul');
  await page.getByRole('radio', { name: '1–2' }).click();
  await button(page, 'Save').click();
  await expect(dialog(page)).toBeHidden();
  await button(page, 'Back').click();
  await expect(page.getByRole('button', { name: /PoolsPaul.*Paul.*0–1/ })).toBeVisible();
});
