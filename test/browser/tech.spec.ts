import { button, expect, field, openWithGame, seed, shown, test } from '../support/browser';

async function press(page, ...keys) {
  for (const key of keys) await button(page, key).click();
}

test('the keypad types at the caret, with the buttons of the game', async ({ page }) => {
  await openWithGame(page, '/tech', { name: 'Guilty Gear Strive', notation: 'numpad' });
  await button(page, 'Add tech').last().click();
  await field(page, 'Name').fill('Gun Flame');
  await press(page, 'Down', 'Down-forward', 'Forward', 'Button K', 'Erase the last input');
  await press(page, 'Button P');
  const inputs = field(page, 'Inputs');
  await expect(inputs).toHaveValue('236P');

  await inputs.press('Home');
  await inputs.pressSequentially(' xx ');
  await inputs.press('Home');
  await press(page, "Switch to another game's buttons", 'Down', 'Button A');
  await expect(inputs).toHaveValue('2A xx 236P');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Gun Flame' })).toBeVisible();
  await expect(page.getByRole('img', { name: '2A xx 236P' }).locator('svg')).toHaveCount(4);
});

test('tech is found by name or tag, and filtered by character', async ({ page }) => {
  const { gameId, main, add } = await openWithGame(page, '/tech');
  await add('techs', { gameId, name: 'Electric', characterId: main.id, tags: ['punish'] });
  await add('techs', { gameId, name: 'Backdash', tags: ['movement'] });
  const listed = page.getByRole('button', { name: /Electric|Backdash/ });
  const search = page.getByRole('searchbox');

  await search.fill('ELEC');
  await expect(listed).toHaveText([/Electric/]);
  await search.fill('#movement');
  await expect(listed).toHaveText([/Backdash/]);
  await page.getByRole('radio', { name: 'Kazuya' }).click();
  await expect(shown(page, 'No tech matches this search.')).toBeVisible();
  await button(page, 'Show all tech').click();
  await expect(listed).toHaveCount(2);
});

test('a tech makes a drill, respects the Focus limit, and is deleted with Undo', async ({
  page,
}) => {
  const { gameId, add } = await openWithGame(page, '/tech');
  await add('techs', { gameId, name: 'Electric', inputs: 'f,n,d,df+2' });
  for (const text of 'abcde') await add('focusItems', { gameId, refType: 'text', text });
  await shown(page, 'Electric').click();

  await button(page, 'Add to Focus').click();
  await expect(shown(page, 'Focus List holds 5 items')).toBeVisible();
  await press(page, 'Make a drill', 'Save');
  await expect(shown(page, 'Drill added')).toBeVisible();
  expect(await seed(page, (tx) => tx.list('drills'))).toMatchObject([
    { name: 'Electric', description: 'f,n,d,df+2' },
  ]);

  await button(page, 'Delete tech').click();
  await expect(page).toHaveURL('/tech');
  await button(page, 'Undo').click();
  await expect(shown(page, 'Electric')).toBeVisible();
});
