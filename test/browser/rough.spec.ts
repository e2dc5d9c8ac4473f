import { button, dialog, expect, field, openWithGame, seed, shown, tab } from '../support/browser';
import { openReplay, stored, test } from '../support/replays';
import { openWithSample } from '../support/sample';
import { doubleTap, tapTwiceAtOnce } from '../support/taps';

const GONE = 'This was deleted, or is not on this device.';

/** Changes a record from outside the screen, as a sync does. */
const elsewhere = (page, how, type, id) =>
  seed(page, (tx, [verb, ...record]) => tx[verb](...record), [how, type, id]);

/** Goes to an address without loading the app again. */
const goTo = (page, path) =>
  page.evaluate((address) => {
    history.pushState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);

test('the second half of a double tap never presses what the first revealed', async ({ page }) => {
  await page.goto('/');
  await doubleTap(button(page, 'Continue'));
  await expect(page.getByRole('alert')).toHaveCount(0);
  await field(page, 'Game name').fill('Tekken 8');
  await doubleTap(button(page, 'Add game'));
  await doubleTap(button(page, 'Skip sign-in'));
  await expect(shown(page, 'Back to the lab')).toBeVisible();

  await test.step('the tab bar under a sheet', async () => {
    await goTo(page, '/focus');
    await doubleTap(button(page, 'Add Focus item'));
    await field(page, 'Goal').fill('Block low');
    await doubleTap(button(page, 'Save'));
    await expect(shown(page, 'Block low')).toHaveCount(1);
    await expect(page).toHaveURL('/focus');
  });

  await test.step('the next row’s Delete and Restore', async () => {
    const quizId = await seed(page, async (tx) => {
      const [{ id: gameId }] = await tx.list('games');
      const { id } = await tx.create('quizzes', { gameId, title: 'Paul' });
      const within = { gameId, quizId: id };
      await tx.create('quizCards', { ...within, question: 'Deathfist?', answer: 'Unsafe' });
      for (const finishedAt of [1, 2, 3])
        await tx.create('quizRuns', { ...within, correct: 1, total: 1, finishedAt });
      return id;
    });
    await goTo(page, `/training/quizzes/${quizId}`);
    const deletes = page.getByRole('button', { name: /^Delete the run/ });
    for (const left of [2, 1]) {
      await doubleTap(deletes.first());
      expect(await stored(page, 'quizRuns')).toHaveLength(left);
      await expect(deletes).toHaveCount(left);
    }
    await goTo(page, '/deleted');
    await doubleTap(button(page, 'Restore').first());
    expect(await stored(page, 'quizRuns')).toHaveLength(2);
  });
});

test('two taps at once act once, unless they are on a counter', async ({ page }) => {
  await openWithGame(page, '/tech');
  await tapTwiceAtOnce(button(page, 'Add tech').first());
  await field(page, 'Name').fill('Electric');
  await tapTwiceAtOnce(button(page, 'Save'));
  await tapTwiceAtOnce(button(page, 'Add to Focus'));
  await tapTwiceAtOnce(button(page, 'Make a drill'));
  await tapTwiceAtOnce(button(page, 'Save'));
  await expect(shown(page, 'Drill added')).toBeVisible();
  await tapTwiceAtOnce(button(page, 'Open'));
  await tapTwiceAtOnce(button(page, '+1'));
  await doubleTap(button(page, '+10'));
  expect(await stored(page, 'drillLogs')).toMatchObject([{ reps: 22 }]);
  for (const type of ['techs', 'focusItems', 'drills'])
    expect(await stored(page, type)).toHaveLength(1);

  await tapTwiceAtOnce(button(page, 'Delete Electric'));
  await expect(shown(page, 'Deleted: Drill')).toBeVisible();
  await tapTwiceAtOnce(button(page, 'Undo'));
  expect(await stored(page, 'drillLogs')).toHaveLength(1);
  await expect(button(page, 'Delete tech')).toBeVisible();
});

test('text with emoji and Arabic is kept whole at each limit, and refused past it', async ({
  page,
}) => {
  const { paulId, replayId } = await openWithSample(page);
  const [quiz] = await stored(page, 'quizzes');
  const forms = [
    ['/tech', 'Add tech', 'techs', { Name: 120, Inputs: 1000, Description: 5000, Tags: 40 }],
    [`/matchups/${paulId}`, 'Add note', 'matchupNotes', { Note: 5000, Tags: 40 }],
    ['/notebooks', 'Add notebook', 'notebooks', { Title: 80 }],
    [`/study/${replayId}`, /^Add note/, 'replayNotes', { Note: 2000 }],
    [`/frames/${paulId}`, 'Add move', 'moveRows', { Input: 200, Damage: 1000, 'My notes': 5000 }],
    ['/focus', 'Add Focus item', 'focusItems', { Goal: 2000 }],
    ['/training/drills', 'Add drill', 'drills', { Name: 120, 'Description (optional)': 7000 }],
    ['/training/plans', 'Add plan', 'plans', { Name: 120 }],
    ['/training/quizzes', 'Add quiz', 'quizzes', { Title: 120 }],
    [`/training/quizzes/${quiz.id}`, 'Add card', 'quizCards', { Question: 2000, Answer: 2000 }],
    ['/players', 'Add player', 'playerProfiles', { Handle: 40, 'Habits and notes': 5000 }],
    ['/games', 'Add game', 'games', { 'Game name': 60, 'Main character (optional)': 40 }],
  ];
  const textOf = (length) => '🥊<b>{{name}}$t(common.add)%_'.padEnd(length - 1, ' ضربة') + '!';

  for (const [path, opener, type, limits] of forms) {
    await test.step(type, async () => {
      const save = async (extra) => {
        for (const [label, limit] of Object.entries(limits))
          await field(page, label).fill(textOf(limit + extra));
        await button(page, 'Save').click();
      };
      await goTo(page, path);
      await button(page, opener).first().click();
      await save(1);
      await expect(page.getByRole('alert').filter({ hasText: 'Too long' })).toContainText(
        Object.values(limits).map((limit) => `the limit is ${limit.toLocaleString('en')}.`),
      );
      await save(0);
      await expect(button(page, 'Save')).toBeHidden();
      const kept = (await stored(page, type)).flatMap(Object.values).flat();
      expect(kept).toEqual(expect.arrayContaining(Object.values(limits).map(textOf)));
      expect(await page.evaluate('document.documentElement.scrollWidth - innerWidth')).toBe(0);
    });
  }
  await expect(button(page, `Delete ${textOf(60)}`)).toBeVisible();
  await goTo(page, `/search?q=${encodeURIComponent('🥊 ضربة')}`);
  await expect(page.getByRole('group', { name: 'Matchup notes' })).toContainText('🥊<b>{{name}}');
});

test('every screen outlives its record and its game, and comes back with them', async ({
  page,
}) => {
  const { gameId, paulId, rivalId, replayId } = await openWithSample(page);
  const first = async (type) => (await stored(page, type)).find((it) => it.gameId === gameId).id;
  const screens = [
    ['characters', paulId, '/matchups', 'Add note'],
    ['characters', paulId, '/frames', 'Add move'],
    ['playerProfiles', rivalId, '/players', 'Log a set'],
    ['replays', replayId, '/study', /^Add note/],
    ['techs', await first('techs'), '/tech', 'Edit tech'],
    ['moveRows', await first('moveRows'), '/moves', 'Edit move'],
    ['notebooks', await first('notebooks'), '/notebooks', 'More'],
    ['drills', await first('drills'), '/training/drills', 'Log reps'],
    ['plans', await first('plans'), '/run/plan', /^(Start |Pause)/],
    ['quizzes', await first('quizzes'), '/run/quiz', 'Reveal'],
  ];
  for (const [type, id, path, control] of screens) {
    await test.step(path, async () => {
      await goTo(page, `${path}/${id}`);
      for (const record of [
        [type, id],
        ['games', gameId],
      ]) {
        await button(page, control).first().click();
        await elsewhere(page, 'remove', ...record);
        await expect(shown(page, GONE)).toBeVisible();
        await expect(dialog(page)).toHaveCount(0);
        await elsewhere(page, 'restore', ...record);
        await expect(shown(page, GONE)).toBeHidden();
      }
    });
  }
});

test('a form whose record is deleted keeps its text, and says why it cannot save', async ({
  page,
}) => {
  const { gameId, main, add } = await openWithGame(page);
  const rank = await add('rankEntries', { gameId, date: '2025-06-15', rankLabel: 'Fujin' });
  const note = await add('matchupNotes', { gameId, opponentCharacterId: main.id, body: 'Duck' });
  const forms = [
    ['/progress', /^Fujin/, 'Rank', 'rankEntries', rank.id],
    [`/matchups/${main.id}`, 'Edit note', 'Note', 'matchupNotes', note.id],
    ['/games', 'Edit Tekken 8', 'Game name', 'games', gameId],
  ];
  for (const [path, opener, label, type, id] of forms) {
    await goTo(page, path);
    await button(page, opener).click();
    await field(dialog(page), label).fill('Reworded');
    await elsewhere(page, 'remove', type, id);
    await button(dialog(page), 'Save').click();
    await expect(dialog(page).getByRole('alert')).toContainText('This was deleted.');
    await expect(field(dialog(page), label)).toHaveValue('Reworded');
    expect(await stored(page, type)).toEqual([]);
    await button(page, 'Close').click();
  }
});

test('a delete that fails says why, above its question', async ({ page }) => {
  await openWithGame(page, '/games');
  await seed(
    page,
    (tx, trigger) => tx.sql(trigger),
    `CREATE TRIGGER full BEFORE UPDATE ON records BEGIN SELECT RAISE(FAIL, 'disk is full'); END`,
  );
  await button(page, 'Delete Tekken 8').click();
  await button(page, 'Delete').click();
  await expect(dialog(page).getByRole('alert')).toContainText('Free some space');
  await button(page, 'Cancel').click();
  await expect(shown(page, 'Tekken 8')).toBeVisible();
});

test('the mini player closes with its game, and its unsaved note returns with it', async ({
  page,
  videos,
}) => {
  const { gameId, replay } = await openReplay(page, `${videos}/set.webm`);
  await button(page, 'Minimize').click();
  await button(page, 'Notes').click();
  await button(page, /^Add note/).click();
  await field(page, 'Note').fill('Half a thought');
  await elsewhere(page, 'remove', 'games', gameId);
  await expect(button(page, 'Add your first game')).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);
  await elsewhere(page, 'restore', 'games', gameId);
  await goTo(page, `/study/${replay.id}`);
  await button(page, /^Add note/).click();
  await expect(field(page, 'Note')).toHaveValue('Half a thought');
});

test('an address with an unknown id or odd parameters opens a working screen', async ({ page }) => {
  const { paulId, replayId } = await openWithSample(page);
  const addresses = [
    ['/search?q=paul&q=king', page.getByRole('searchbox')],
    ['/tech?id=a&id=b', button(page, 'Add tech')],
    [`/matchups/${paulId}?noteId=a&noteId=b`, button(page, 'Add note')],
    ['/brief?profileId&characterId=', shown(page, 'Who are you playing?')],
    ['/import?characterId=nobody', button(page, 'Choose files')],
    ['/training/constructor', button(page, 'Add drill')],
    [`/study/${replayId}?t=-1e9`, button(page, /^Add note/)],
    ['/settings?screen=Nowhere&state=x&params=y', button(page, 'Export backup')],
    ['/no/such/screen', shown(page, 'Back to the lab')],
    ['/search?q', page.getByRole('searchbox')],
    ['/tech/100%', button(page, 'Go back').or(shown(page, 'Back to the lab'))],
  ];
  for (const [path, landmark] of addresses) {
    await goTo(page, path);
    await expect(landmark, path).toBeVisible();
  }
  const sections = 'matchups notebooks tech study frames moves players training/plans'.split(' ');
  const unknown = [...sections, 'run/plan', 'run/quiz'].map((section) => `/${section}/'🥊`);
  for (const path of [...unknown, '/brief?profileId=0', '/brief?characterId=0']) {
    await goTo(page, path);
    await expect(shown(page, GONE), path).toBeVisible();
    await button(page, 'Go back').click();
    await expect(shown(page, GONE), path).toBeHidden();
  }
});

test('Back takes a sheet away with its screen, and keeps what was typed', async ({ page }) => {
  await openWithGame(page);
  await tab(page, 'Train').click();
  await button(page, 'Add Focus item').click();
  await field(page, 'Goal').fill('Block low');
  await page.goBack();
  await expect(page).toHaveURL('/');
  await expect(dialog(page)).toHaveCount(0);
  await page.goForward();
  await button(page, 'Add Focus item').click();
  await expect(field(page, 'Goal')).toHaveValue('Block low');
  await button(page, 'Save').click();

  await tab(page, 'Notes').click();
  await tab(page, 'Notebooks').click();
  await button(page, 'Add notebook').first().click();
  await field(page, 'Title').fill('Lab');
  await button(page, 'Save').click();
  await field(page, 'Page text').fill('Wall combos');
  await page.goBack();
  await expect(button(page, /^1 Wall combos/)).toBeVisible();
  await button(page, 'More').click();
  for (const path of ['/notebooks', '/matchups', '/focus', '/']) {
    await page.goBack();
    await expect(page).toHaveURL(path);
    await expect(dialog(page)).toHaveCount(0);
  }
});
