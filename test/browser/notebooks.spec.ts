import {
  button,
  DESKTOP,
  expect,
  field,
  openWithGame,
  seed,
  shown,
  test,
} from '../support/browser';
import { choose, compose, exportMarkdown } from '../support/notes';

const editor = (page) => field(page, 'Page text');
const stored = (page) =>
  expect.poll(() =>
    seed(page, async (tx) => (await tx.list('notebookPages')).map((one) => one.body)),
  );

/** Opens the first page of a notebook that holds these texts. */
async function openPages(page, ...bodies) {
  const { gameId, add } = await openWithGame(page, '/notebooks');
  const { id: notebookId } = await add('notebooks', { gameId, title: 'Lab notes' });
  const [first] = await Promise.all(
    bodies.map((body, order) => add('notebookPages', { notebookId, order, body })),
  );
  await page.goto(`/notebooks/${notebookId}/${first.id}`);
  return first;
}

/** Writes a page as a download from another device does. */
const receive = (page, id, body) =>
  seed(
    page,
    async (tx, theirs) => {
      const mine = (await tx.entriesById([theirs.id])).get(theirs.id);
      const fields = { ...mine.fields, body: theirs.body };
      await tx.put([{ ...mine, fields, updatedAt: mine.updatedAt + 1 }]);
    },
    { id, body },
  );

test('a page is saved as it is typed, and the caret stays put', async ({ page }) => {
  await openWithGame(page, '/notebooks');
  await button(page, 'Add notebook').last().click();
  await field(page, 'Title').fill('Lab notes');
  await button(page, 'Save').click();
  await expect(editor(page)).toBeFocused();
  await page.keyboard.type('game');
  await page.keyboard.press('Home');
  await page.keyboard.type('Wa');
  await stored(page).toEqual(['Wagame']);
  await page.keyboard.type('ll ');
  await button(page, 'Heading').click();
  await page.keyboard.press('Enter');
  await button(page, 'Bold').click();
  await page.keyboard.type('Block');
  await stored(page).toEqual(['## Wall game\n**Block**']);

  await page.reload();
  await expect(page.getByRole('heading', { name: 'Wall game' })).toBeVisible();
  await button(page, 'Write').click();
  await expect(editor(page)).toBeFocused();
  await page.keyboard.type(' lows');
  await button(page, 'Back').click();
  await stored(page).toEqual(['## Wall game\n**Block** lows']);
});

test('a save does not interrupt a Japanese word being composed', async ({ page }) => {
  await openPages(page, '');
  await expect(editor(page)).toBeFocused();
  const keyboard = await compose(page, 'たいくう');
  await stored(page).toEqual(['たいくう']);
  await expect(shown(page, 'Saved')).toBeVisible();
  await keyboard.send('Input.insertText', { text: '対空' });
  await stored(page).toEqual(['対空']);
});

test('boxes can be ticked, HTML stays text and only web links open', async ({ page }) => {
  const rest =
    '\n\n<img src=x onerror=alert(1)> [run](javascript:alert(1)) [guide](https://a.test)';
  await openPages(page, `- [ ] Stretch\n- [ ] Warm up${rest}`);
  await page.getByRole('checkbox', { name: 'Warm up' }).check();
  await stored(page).toEqual([`- [ ] Stretch\n- [x] Warm up${rest}`]);
  await expect(page.getByText('<img src=x onerror=alert(1)>')).toBeVisible();
  await expect(page.getByRole('link')).toHaveAttribute('href', 'https://a.test');
});

test('text over the limit outlives a reload, and is split with nothing cut', async ({ page }) => {
  const long = `${'Sidestep left and launch. '.repeat(100)}\n\n`.repeat(9);
  await openPages(page, '');
  await editor(page).fill(long);
  await expect(page.getByRole('alert')).toHaveText(/A page holds 20,000 characters/);
  await stored(page).toEqual(['']);
  await page.reload();
  await expect(editor(page)).toHaveValue(long);

  await button(page, 'Split into pages').click();
  const cut = (long.length / 9) * 7;
  await stored(page).toEqual([long.slice(0, cut), long.slice(cut)]);
  await expect(editor(page)).toHaveValue(long.slice(0, cut));
});

test('a download never replaces text being typed, and is kept too', async ({ page }) => {
  const { id } = await openPages(page, '');
  await editor(page).fill('Mine');
  await stored(page).toEqual(['Mine']);
  await receive(page, id, 'Theirs');
  await expect(page.getByText(/changed on another device/)).toBeVisible();
  await page.keyboard.type(' goes on');
  await expect(editor(page)).toHaveValue('Mine goes on');
  await stored(page).toEqual(['Mine goes on', 'Theirs']);

  await button(page, 'Done').click();
  await receive(page, id, 'Read later');
  await expect(shown(page, 'Read later')).toBeVisible();
});

test('pages are reordered, deleted, brought back and exported', async ({ page }) => {
  await page.setViewportSize(DESKTOP);
  await openPages(page, 'One', 'Two');
  await button(page, 'Reorder One').press('ArrowDown');
  await stored(page).toEqual(['Two', 'One']);
  await expect(shown(page, '2 of 2')).toBeVisible();

  await choose(page, 'Delete page');
  await expect(shown(page, '1 of 1')).toBeVisible();
  await button(page, 'Undo').click();
  await stored(page).toEqual(['Two', 'One']);

  expect(await exportMarkdown(page)).toBe('# Lab notes\n\nTwo\n\n---\n\nOne\n');
});
