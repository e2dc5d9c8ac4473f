import { button, dialog, expect, field, seed, shown, tab, test } from '../support/browser';
import { DAY_SECONDS, heading, openTraining, setClock, TIME_ZONE } from '../support/training';

test.use({ timezoneId: TIME_ZONE });

async function openWithQuiz(page, questions) {
  const { add, remove } = await openTraining(page, '/training/quizzes');
  const { id: quizId } = await add('quizzes', { title: 'Punishes' });
  const cards = [];
  for (const [order, question] of questions.entries()) {
    cards.push(await add('quizCards', { quizId, order, question, answer: `${question}!` }));
  }
  return { quizId, cards, remove };
}

/** Two taps a card. */
async function answer(page, question, mark) {
  await expect(shown(page, question)).toBeVisible();
  await expect(button(page, mark)).toBeDisabled();
  await expect(shown(page, `${question}!`)).toBeHidden();
  await button(page, 'Reveal').click();
  await expect(shown(page, `${question}!`)).toBeVisible();
  await button(page, mark).click();
}

test('check 7: three right of four is 75%, and the miss can be retried', async ({ page }) => {
  await openWithQuiz(page, ['A', 'B', 'C', 'D']);
  await page.getByRole('button', { name: '4 cards' }).click();
  await expect(heading(page, 'Punishes')).toBeVisible();
  await button(page, 'Start Punishes').click();
  for (const question of 'ABCD') await answer(page, question, question === 'B' ? 'Wrong' : 'Right');
  await expect(shown(page, '75%')).toBeVisible();

  await button(page, 'Retry the ones I missed').click();
  await expect(shown(page, 'Card 1 of 1')).toBeVisible();
  await answer(page, 'B', 'Right');
  await expect(shown(page, '100%')).toBeVisible();
  await button(page, 'Done').click();
  await expect(shown(page, 'Last score 75%')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Delete the run' })).toHaveCount(1);
});

test('a quiz cannot start until it has a card, and cards are typed one after another', async ({
  page,
}) => {
  await openWithQuiz(page, []);
  await expect(button(page, 'Start Punishes')).toBeDisabled();
  await page.getByRole('button', { name: '0 cards' }).click();
  await button(page, 'Add card').click();
  await page.getByRole('checkbox', { name: 'Add another after saving' }).click();
  for (const question of ['uf+4?', 'df+2?']) {
    await field(page, 'Question').fill(question);
    await field(page, 'Answer').fill('Unsafe');
    await button(page, 'Save').click();
    await expect(field(page, 'Question')).toHaveValue('');
    await expect(field(page, 'Question')).toBeFocused();
  }
  await button(page, 'Close').click();
  await button(page, 'Start Punishes').click();
  await expect(shown(page, 'Card 1 of 2')).toBeVisible();
});

test('a run survives double taps, a mark taken back and a card deleted under it', async ({
  page,
}) => {
  const { cards, remove } = await openWithQuiz(page, ['A', 'B']);
  await button(page, 'Start Punishes').click();
  await button(page, 'Reveal').dblclick();
  await button(page, 'Wrong').dblclick();
  await button(page, 'Take back the last mark').click();
  await expect(shown(page, 'A!')).toBeVisible();
  await page.keyboard.press('ArrowRight');
  await expect(shown(page, 'Card 2 of 2')).toBeVisible();
  await remove('quizCards', cards[1].id);
  await expect(shown(page, '1 of 1 right')).toBeVisible();
  expect(await seed(page, (tx) => tx.list('cardReviews'))).toMatchObject([{ correct: true }]);
});

test('Home offers a missed card today and a known one days later', async ({ page }) => {
  await setClock(page, 0);
  await openWithQuiz(page, ['A', 'B']);
  await button(page, 'Start Punishes').click();
  await answer(page, 'A', 'Right');
  await answer(page, 'B', 'Wrong');
  await expect(shown(page, '50%')).toBeVisible();
  await tab(page, 'Home').click();
  await page.getByRole('button', { name: '1 card due today' }).click();
  await answer(page, 'B', 'Right');
  await button(page, 'Done').click();
  await expect(shown(page, 'Plan your practice')).toBeVisible();
  await expect(page.getByRole('button', { name: 'due today' })).toBeHidden();

  const scripts = [];
  page.on('request', (request) => scripts.push(request.url()));
  await setClock(page, 7 * DAY_SECONDS);
  await page.reload();
  await expect(page.getByRole('button', { name: '2 cards due today' })).toBeVisible();
  expect(scripts.filter((url) => url.includes('/schedule-'))).toEqual([]);
});

test('an address opens one card, which can move to a new quiz', async ({ page }) => {
  const { quizId, cards } = await openWithQuiz(page, ['A', 'B']);
  await page.goto(`/training/quizzes/${quizId}?cardId=${cards[1].id}`);
  await expect(field(page, 'Question')).toHaveValue('B');
  await field(page, 'Quiz').fill('Lows');
  await button(page, 'Save').click();
  await expect(dialog(page)).toBeHidden();
  await button(page, 'Back').click();
  await expect(page.getByRole('button', { name: '1 card' })).toContainText(['Punishes', 'Lows']);
});
