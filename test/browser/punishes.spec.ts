import {
  button,
  dialog,
  expect,
  field,
  openWithGame,
  seed,
  shown,
  tab,
  test,
} from '../support/browser';
import { addTables, TABLES } from '../support/moveTables';
import { countTaps } from '../support/taps';

const answers = (page, name) => page.getByRole('checkbox', { name });
const sheetRows = (page) => page.getByRole('button', { name: 'is punished by' });

async function openWithFrames(page, gameFields) {
  const app = await openWithGame(page, '/frames', { safeLimit: -9, ...gameFields });
  return { ...app, ...(await seed(page, addTables, { gameId: app.gameId, tables: TABLES })) };
}

for (const [who, mainCharacter, expected] of [
  ['a main', 'Kazuya', 2],
  ['no main', null, 3],
]) {
  test(`with ${who}, punishes are ${expected} taps from Frame Data`, async ({ page }) => {
    const { gameId } = await openWithFrames(page);
    await seed(page, (tx, [id, changes]) => tx.update('games', id, changes), [
      gameId,
      { mainCharacter },
    ]);
    const taps = await countTaps(page, async () => {
      await page.getByRole('button', { name: /^Paul/ }).click();
      await page.getByRole('button', { name: /^uf\+4/ }).click();
      if (!mainCharacter) await page.getByRole('radio', { name: 'Kazuya' }).click();
      await expect(answers(page)).toHaveText([/^db\+1,2/, /^1\+2/, /^1,1,2/, /^1,2/, /^1Jab/]);
    });
    expect(taps).toBe(expected);
    await expect(page.getByText(/Range and pushback are not checked/)).toBeVisible();
    await expect(shown(page, '1 move with an unknown startup is left out.')).toBeVisible();
    await button(page, 'Needs a stance 1').click();
    await expect(answers(page, /^BT\.1/)).toBeVisible();
  });
}

test('starred moves and tech make the matchup’s sheet, which follows the frames', async ({
  page,
}) => {
  const { add, gameId, Paul } = await openWithFrames(page);
  await add('techs', { gameId, name: 'Electric combo' });
  await page.goto(`/moves/${Paul.moves['uf+4'].id}`);
  await answers(page, /^db\+1,2/).dblclick();
  await button(page, 'Star a tech').click();
  await answers(dialog(page), 'Electric combo').click();
  await button(page, 'Done').click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  expect(await seed(page, (tx) => tx.count('punishStars'))).toBe(2);

  await page.goto(`/matchups/${Paul.id}`);
  await tab(page, 'Punishes').click();
  await expect(sheetRows(page)).toHaveText([/uf\+4.*-13.*db\+1,2i13/, /Electric combo/]);
  await sheetRows(page).first().click();
  await answers(page, 'Electric combo').click();
  await expect(answers(page, 'Electric combo')).toBeHidden();
  await button(page, 'Undo').click();
  await button(page, 'Edit move').click();
  await field(page, 'On block').fill('-12');
  await field(page, 'My notes').fill('Crushes lows');
  await button(page, 'Save').click();
  await expect(dialog(page)).toBeHidden();
  await expect(shown(page, 'Crushes lows')).toBeVisible();
  await button(page, 'Back').click();
  await expect(sheetRows(page)).toHaveText([/-12.*db\+1,2Too slow now/, /Electric combo/]);
});

test('a safe move and one with unknown frames offer no punish', async ({ page }) => {
  const { Paul } = await openWithFrames(page);
  for (const [input, says] of [
    ['df+2', /safe on block/],
    ['b+1+2', /unknown, so no punish is offered/],
  ]) {
    await page.goto(`/moves/${Paul.moves[input].id}`);
    await expect(page.getByText(says)).toBeVisible();
    await expect(answers(page)).toHaveCount(0);
  }
});

test('moves in a note are chips that open by keyboard, and the move’s page leads back', async ({
  page,
}) => {
  const { add, gameId, Paul } = await openWithFrames(page);
  const note = await add('matchupNotes', {
    gameId,
    opponentCharacterId: Paul.id,
    body: 'Lost 1,2 rounds and 2 bars. Duck `1,2`, and punish qcf2 with df+2.',
  });
  await add('techs', { gameId, characterId: Paul.id, name: 'Ender', description: 'Use qcf+2' });
  await page.goto(`/matchups/${Paul.id}`);
  await expect(page.getByRole('link')).toHaveText(['1,2 −3', 'qcf2 −17', 'df+2 −12']);

  await page.getByRole('link', { name: /^qcf2/ }).press('Enter');
  await expect(page).toHaveURL(`/moves/${Paul.moves['qcf+2'].id}`);
  await page.getByRole('button', { name: /Ender/ }).click();
  await expect(page.getByRole('link')).toHaveText(['qcf+2 −17']);
  await button(page, 'Back').click();
  await page.getByRole('button', { name: /punish qcf2/ }).click();
  await expect(page).toHaveURL(`/matchups/${Paul.id}?noteId=${note.id}`);
});
