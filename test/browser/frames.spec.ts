import {
  button,
  DESKTOP,
  dialog,
  download,
  expect,
  field,
  openWithGame,
  pick,
  seed,
  shown,
  test,
} from '../support/browser';

const HEADER = 'input,startup,onBlock,onHit,notes';
const CAST_HEADER = 'Character id;Command;Start up frame;Block frame;Hit frame';

const csv = (name, ...lines) => ({
  name,
  mimeType: 'text/csv',
  buffer: Buffer.from(lines.join('\n')),
});
const rows = (page) => page.getByRole('button', { name: /: startup / });
const radio = (page, name) => page.getByRole('radio', { name, exact: true });

async function choose(page, ...files) {
  await button(page, 'Import frame data').click();
  await pick(page, 'Choose files', files);
}

test('check 8: three valid rows are imported and a short one is skipped', async ({ page }) => {
  await openWithGame(page, '/frames');
  await page.getByRole('button', { name: /^Kazuya/ }).click();
  await choose(
    page,
    csv(
      'moves.csv',
      `\uFEFF${HEADER}`,
      '1,10,1,8,Jab',
      'df+2,14,-12,5,',
      'b+4,17',
      '1+3,12,n/a,KD,',
    ),
  );
  await expect(shown(page, '3 imported, 1 skipped')).toBeVisible();
  await expect(rows(page)).toHaveCount(3);

  await page.reload();
  await expect(rows(page)).toHaveCount(3);
  await button(page, 'Show').click();
  await expect(dialog(page)).toContainText('moves.csv, line 4Too few columns');
});

test('several foreign files bring their characters and a safe limit, to search, filter and sort', async ({
  page,
}) => {
  await openWithGame(page, '/frames');
  await choose(
    page,
    csv(
      'a.csv',
      CAST_HEADER,
      'kazuya;1;i10;+1;+8',
      'kazuya;1+3;;;',
      'kazuya;d/f+1;i15~16;-7;+9',
      'kazuya;df+2;i14;-12;+5',
      'kazuya;BT.1;i8;-3;+8',
    ),
    csv('b.csv', CAST_HEADER, 'devil-jin;1;i10;+1;+8', 'devil-jin;df+1;i13;-6;+5'),
  );
  await button(page, 'Import 7 moves').click();
  await button(page, 'Use −9').click();
  await page.getByRole('button', { name: /^Kazuya/ }).click();

  await radio(page, 'Safe (≥ −9)').click();
  await expect(rows(page)).toHaveText([/^1i10/, /^d\/f\+1/, /^BT\.1/]);
  await radio(page, 'Unsafe').click();
  await expect(rows(page)).toHaveText([/^df\+2/]);
  await radio(page, 'Unknown').click();
  await expect(rows(page)).toHaveText([/^1\+3/]);
  await radio(page, 'All').click();
  await button(page, 'Sort by Startup').click();
  await expect(rows(page)).toHaveText([/i8/, /i10/, /i14/, /i15/, /^1\+3/]);

  await page.getByRole('searchbox').fill('df1');
  await expect(rows(page)).toHaveText([/^d\/f\+1i15~16/]);
  await button(page, 'Kazuya').click();
  await radio(page, 'Devil Jin').click();
  await expect(rows(page)).toHaveText([/^df\+1i13/]);
  await rows(page).click();
  await expect(page).toHaveURL(/\/moves\//);
});

test('pasted cells are matched by hand, a stray row is unticked, and the import is undone', async ({
  page,
}) => {
  await openWithGame(page, '/import');
  await field(page, 'Paste cells from a spreadsheet').fill(
    '1\t5\t10\t+1\t+8\ndf+2\t13\t15\t-8\t+30\nhealth\t180\t\t\t',
  );
  await button(page, 'Read pasted cells').click();
  await field(page, 'Character for “Pasted cells”').fill('Paul');
  await button(page, 'Startup: Column 2').click();
  await dialog(page)
    .getByRole('button', { name: /^Column 3/ })
    .click();
  await page.getByRole('checkbox', { name: /^health/ }).click();
  await button(page, 'Import 2 moves').click();
  await expect(button(page, 'Paul')).toBeVisible();
  await expect(rows(page)).toHaveText([/^110/, /^df\+215/]);
  await button(page, 'Undo').click();
  await expect(shown(page, 'Import undone')).toBeVisible();
  await expect(page).toHaveURL('/frames');
  expect(await seed(page, (tx) => tx.count('moveRows'))).toBe(0);
});

test('a dropped file imports, and one that is not text is refused by name', async ({ page }) => {
  await page.setViewportSize(DESKTOP);
  await openWithGame(page, '/frames');
  await expect(shown(page, 'Kazuya has no moves yet.')).toBeVisible();
  const dataTransfer = await page.evaluateHandle((text) => {
    const transfer = new DataTransfer();
    transfer.items.add(new File([text], 'moves.csv', { type: 'text/csv' }));
    return transfer;
  }, `${HEADER}\ndf+2,14,-12,5,`);
  await page.dispatchEvent('body', 'drop', { dataTransfer });
  await expect(rows(page)).toHaveCount(1);

  await choose(page, { ...csv('frames.xlsx'), buffer: Buffer.from([0x50, 0x4b, 3, 4, 0xff]) });
  await expect(page.getByRole('alert')).toContainText('frames.xlsx: This is not UTF-8 text.');
});

test('patch day shows what changed first, and keeps my notes and stars', async ({ page }) => {
  const { gameId, main, add } = await openWithGame(page, '/frames', { safeLimit: -9 });
  const paul = await add('characters', { gameId, name: 'Paul' });
  const move = (owner, input, startup, onBlock, myNotes = '') =>
    add('moveRows', { gameId, characterId: owner.id, input, startup, onBlock, myNotes });
  const hopkick = await move(paul, 'uf+4', 15, -13, 'His panic button');
  await move(paul, 'df+2', 15, -8);
  const answer = await move(main, 'db+1,2', 13, -19);
  const against = { gameId, opponentCharacterId: paul.id };
  await add('punishStars', {
    ...against,
    moveId: hopkick.id,
    answerType: 'move',
    answerId: answer.id,
  });
  await add('matchupNotes', { ...against, body: 'Do not press after df+2' });

  await choose(page, csv('paul.csv', HEADER, 'uf+4,15,-12,,', 'df+2,15,-14,,'));
  await expect(shown(page, '-8 → -14')).toBeVisible();
  await expect(shown(page, 'now unsafe')).toBeVisible();
  await expect(shown(page, 'db+1,2 against Paul’s uf+4')).toBeVisible();
  await expect(shown(page, 'Takes 13 frames, and the move is −12 on block.')).toBeVisible();
  await expect(page.getByRole('button', { name: /Do not press after/ })).toBeVisible();
  expect(await seed(page, (tx, id) => tx.get('moveRows', id), hopkick.id)).toMatchObject({
    onBlock: -13,
  });

  await button(page, 'Apply changes').click();
  await expect(rows(page).filter({ hasText: 'uf+4' })).toHaveText(/-12.*His panic button/);
  await expect(rows(page)).toHaveCount(2);
  expect(await seed(page, (tx) => tx.count('punishStars'))).toBe(1);
});

test('an exported table comes back after its moves are deleted', async ({ page }) => {
  await openWithGame(page, '/frames');
  await button(page, 'Add move').click();
  await radio(page, 'Kazuya').click();
  await field(page, 'Input').fill('f+4');
  await field(page, 'On block').fill('+4c');
  await field(page, 'My notes').fill('=1+1');
  await button(page, 'Save').click();
  await expect(rows(page)).toHaveCount(1);
  await button(page, 'More').click();
  const file = await download(page, 'Export as CSV');
  expect(file).toContain("f+4,,'+4c,,,Kazuya,,,,'=1+1");

  await button(page, 'More').click();
  await button(page, 'Delete all moves').click();
  await expect(shown(page, 'Kazuya has no moves yet.')).toBeVisible();
  await choose(page, csv('Kazuya.csv', file));
  await expect(rows(page)).toHaveText([/^f\+4.?\+4c=1\+1$/u]);
});
