import { button, dialog, expect, field, openWithGame, seed, shown, test } from '../support/browser';
import { choose, compose, exportMarkdown } from '../support/notes';

const notes = (page) => page.getByRole('article');
const chip = (page, name) => page.getByRole('checkbox', { name, exact: true });

async function withPaul(page) {
  const app = await openWithGame(page, '/matchups');
  const { gameId, add } = app;
  const paul = await add('characters', { gameId, name: 'Paul' });
  const note = (fields) => add('matchupNotes', { gameId, opponentCharacterId: paul.id, ...fields });
  return { ...app, paul, note };
}

test('a pasted roster fills the grid, which counts each note', async ({ page }) => {
  await openWithGame(page, '/matchups');
  await button(page, 'Paste a roster').click();
  await field(page, 'Character names').fill('1. Paul\n2. KAZUYA\n3. Devil Jin');
  await button(page, 'Add').click();
  await expect(shown(page, 'Added 2 characters')).toBeVisible();

  await button(page, 'Paul, 0 notes').click();
  await button(page, 'Add note').click();
  await field(page, 'Note').fill('Step right');
  await button(page, 'Save').dblclick();
  await button(page, 'Edit note').click();
  await field(page, 'Note').fill('Step left');
  await button(page, 'Save').click();
  await expect(notes(page)).toHaveText([/Step left/]);

  await button(page, 'Edit note').click();
  await button(page, 'Delete').click();
  await expect(notes(page)).toHaveCount(0);
  await button(page, 'Undo').click();
  await expect(notes(page)).toHaveCount(1);
  await page.goBack();
  await expect(button(page, 'Paul, 1 note')).toBeVisible();
});

test('notes are filtered by tag and by my character', async ({ page }) => {
  const { gameId, main, add, note } = await withPaul(page);
  const king = await add('characters', { gameId, name: 'King' });
  await note({ body: 'For anyone', tags: ['oki'] });
  await note({ body: 'For King', tags: ['punish'], myCharacterId: king.id });
  await note({ body: 'For my main', tags: ['punish'], myCharacterId: main.id });
  await button(page, 'Paul, 3 notes').click();

  await chip(page, 'Playing as King').click();
  await expect(notes(page)).toHaveText([/For King/, /For anyone/]);
  await chip(page, '#punish').click();
  await expect(notes(page)).toHaveText([/For King/]);

  await button(page, 'Add note').click();
  await expect(field(page, 'My character')).toHaveValue('King');
  await field(page, 'Note').fill('Newest');
  await field(page, 'Tags').fill('#OKI');
  await button(page, 'Save').click();
  await expect(notes(page)).toHaveCount(4);
  await chip(page, '#oki').click();
  await expect(notes(page)).toHaveText([/Newest/, /For anyone/]);
});

test('Enter that confirms a Japanese word submits nothing', async ({ page }) => {
  await withPaul(page);
  await button(page, 'Paul, 0 notes').click();
  await button(page, 'Add note').click();
  for (const [label, word] of [
    ['Note', '対空を意識する'],
    ['Tags', '対空'],
  ]) {
    await field(page, label).focus();
    const keyboard = await compose(page, word);
    await keyboard.send('Input.dispatchKeyEvent', {
      type: 'rawKeyDown',
      key: 'Enter',
      windowsVirtualKeyCode: 229,
    });
    await keyboard.send('Input.insertText', { text: word });
    await expect(field(page, label)).toHaveValue(word);
  }
  expect(await seed(page, (tx) => tx.count('matchupNotes'))).toBe(0);
  await expect(dialog(page)).toBeVisible();

  await page.keyboard.press('Enter');
  await expect(notes(page)).toHaveText([/対空を意識する.*#対空/]);
});

test('an address opens the matchup at its note, however old', async ({ page }) => {
  const { paul, note } = await withPaul(page);
  const oldest = await note({ body: 'The oldest' });
  await seed(page, (tx, fields) => tx.createMany('matchupNotes', Array(200).fill(fields)), {
    gameId: paul.gameId,
    opponentCharacterId: paul.id,
    body: 'A later one',
  });
  await page.goto(`/matchups/${paul.id}?noteId=${oldest.id}`);
  await expect(shown(page, 'The oldest')).toBeInViewport();
});

test('a note shows its moves as chips, and the replay that it came from', async ({ page }) => {
  const { gameId, paul, add, note } = await withPaul(page);
  await add('moveRows', { gameId, characterId: paul.id, input: 'uf+4', onBlock: -13 });
  const replay = await add('replays', { gameId, title: 'Finals', source: 'localFile', uri: 'a' });
  await note({ body: 'Blocked uf+4', origin: { replayId: replay.id, timeSec: 83 } });
  await button(page, 'Paul, 1 note').click();
  await expect(notes(page).getByRole('link')).toHaveText(/uf\+4\s−13/);
  await expect(notes(page).getByRole('button', { name: /1:23/ })).toBeVisible();
});

test('the main follows a rename, a delete and its undoing', async ({ page }) => {
  await withPaul(page);
  await button(page, 'Kazuya, your main, 0 notes').click();
  await choose(page, 'Rename character');
  await field(page, 'Name').fill('paul');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(/already has a character/);
  await field(page, 'Name').fill('Kaz');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Kaz', exact: true })).toBeVisible();

  await choose(page, 'Delete character');
  await button(page, 'Delete').click();
  await expect(button(page, 'Paul, 0 notes')).toBeVisible();
  await expect(shown(page, 'Kaz')).toBeHidden();
  await button(page, 'Undo').click();
  await expect(button(page, 'Kaz, your main, 0 notes')).toBeVisible();
});

test('a matchup leads to the Focus List, its brief and its frame data', async ({ page }) => {
  const { paul } = await withPaul(page);
  await button(page, 'Paul, 0 notes').click();
  await button(page, 'Add to Focus').dblclick();
  await expect(shown(page, 'Added to Focus List')).toBeVisible();
  expect(await seed(page, (tx) => tx.list('focusItems'))).toMatchObject([{ refId: paul.id }]);
  await button(page, 'Set brief').click();
  await expect(page).toHaveURL(`/brief?characterId=${paul.id}`);
  await page.goBack();
  await button(page, 'Frame Data').click();
  await expect(page).toHaveURL(`/frames/${paul.id}`);
});

test('a matchup is exported as Markdown, with its punishes', async ({ page }) => {
  const { gameId, main, paul, add, note } = await withPaul(page);
  await note({ body: 'Watch for 4~3\nat the wall', tags: ['oki'] });
  const move = await add('moveRows', { gameId, characterId: paul.id, input: 'uf+4', onBlock: -13 });
  const answer = await add('moveRows', { gameId, characterId: main.id, input: 'db+1,2' });
  await add('punishStars', {
    gameId,
    opponentCharacterId: paul.id,
    myCharacterId: main.id,
    moveId: move.id,
    answerType: 'move',
    answerId: answer.id,
  });
  await button(page, 'Paul, 1 note').click();
  expect((await exportMarkdown(page)).split('\n\n')).toEqual([
    '# Paul matchup (Tekken 8)',
    '## My notes',
    '- Watch for 4\\~3  \n  at the wall  \n  \\#oki',
    '## Punishes',
    '### Playing as Kazuya',
    '- uf+4 (-13) → db+1,2\n',
  ]);
});
