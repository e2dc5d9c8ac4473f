import { button, DESKTOP, dialog, expect, field, shown, test } from '../support/browser';
import { DAY_SECONDS, heading, openTraining, setClock, TIME_ZONE } from '../support/training';

test.use({ timezoneId: TIME_ZONE });
test.beforeEach(({ page }) => setClock(page, 0));

/** Starts a plan of two 1-minute steps from Home. */
async function startWarmUp(page) {
  const { add } = await openTraining(page, '/');
  const plan = await add('plans', { name: 'Warm-up' });
  for (const [order, name] of ['Electrics', 'Throw breaks'].entries()) {
    const drill = await add('drills', { name, targetReps: 30 });
    await add('planSteps', { planId: plan.id, drillId: drill.id, minutes: 1, order });
  }
  await button(page, 'Start Warm-up').click();
  await expect(page.getByRole('timer')).toHaveText('1:00');
}

test('a drill counts reps and successes, and its log can be corrected', async ({ page }) => {
  await openTraining(page, '/training');
  await button(page, 'Add drill').first().click();
  await field(page, 'Name').fill('Electrics');
  await field(page, 'Target reps a day').fill('25');
  await button(page, 'Save').click();
  await button(page, '+10 reps: Electrics').click();
  await button(page, 'Electrics: 10/25 today').click();

  await button(page, '+1').dblclick();
  for (const name of ['Landed', 'Landed', 'Dropped', '+10']) await button(page, name).click();
  await expect(shown(page, 'Target met')).toBeVisible();
  await button(page, 'Take back the last tap').click();
  await expect(shown(page, '10 reps to go')).toBeVisible();
  await expect(page.getByRole('img', { name: /last 14 days.*: 15$/ })).toBeVisible();

  await page.getByRole('button', { name: '2 of 3 landed (67%)' }).click();
  await field(page, 'Landed (optional)').fill('4');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Use 3 or less.');
  await field(page, 'Reps').fill('5');
  await button(page, 'Save').click();
  await expect(shown(page, '8 reps to go')).toBeVisible();

  await button(page, 'Delete Electrics').click();
  await button(page, 'Undo').click();
  await expect(button(page, 'Electrics: 17/25 today')).toBeVisible();
});

test('a plan is built beside its list, and Home shows it on its weekdays', async ({ page }) => {
  await page.setViewportSize(DESKTOP);
  await openTraining(page, '/training/plans');
  await button(page, 'Add plan').first().click();
  await field(page, 'Name').fill('Warm-up');
  await page.getByRole('checkbox', { name: 'Fri' }).click();
  await button(page, 'Save').click();
  for (const name of ['Electrics', 'Throw breaks']) {
    await button(page, 'Add step').click();
    await field(page, 'Drill').fill(name);
    await field(page, 'Minutes').fill('4');
    await button(page, 'Save').click();
    await expect(dialog(page)).toBeHidden();
    await expect(button(page, `Reorder ${name}`)).toBeVisible();
  }
  await expect(shown(page, '8 min')).toBeVisible();
  await button(page, 'Reorder Throw breaks').press('ArrowUp');
  await button(page, 'Delete Warm-up').click();
  await button(page, 'Undo').click();
  await expect(button(page, 'Start Warm-up')).toBeVisible();

  await button(page, 'Home').click();
  await expect(shown(page, 'No plan for today')).toBeVisible();
  await setClock(page, 3 * DAY_SECONDS);
  await page.reload();
  await expect(heading(page, 'Today: Warm-up')).toBeVisible();
  await expect(page.getByRole('button', { name: '0/20 today' })).toContainText([
    'Throw breaks',
    'Electrics',
  ]);
});

test('90 s into two 1-minute steps the runner has 30 s of step two left, also after a reload', async ({
  page,
}) => {
  await startWarmUp(page);
  await setClock(page, 90);
  await expect(heading(page, 'Throw breaks')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText('0:30');
  await page.reload();
  await expect(shown(page, 'Step 2 of 2')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText('0:30');
});

test('the runner pauses, skips, chimes at each step and logs reps at the end', async ({ page }) => {
  await page.addInitScript(() => {
    const { play } = HTMLAudioElement.prototype;
    globalThis.chimes = 0;
    HTMLAudioElement.prototype.play = function () {
      return play.call(this).then(() => globalThis.chimes++);
    };
  });
  const chimes = () => expect.poll(() => page.evaluate('chimes'));
  await startWarmUp(page);
  await chimes().toBe(1);
  await button(page, '+10 reps: Electrics').click();
  await setClock(page, 20);
  await button(page, 'Pause').click();
  await expect(shown(page, 'Paused on step 1 of 2')).toBeVisible();
  await setClock(page, 500);
  await page.keyboard.press('ArrowUp');
  await expect(shown(page, '11 reps')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText('0:40');
  await button(page, 'Resume').click();
  await button(page, 'Skip step').click();
  await chimes().toBe(2);
  await setClock(page, 560);
  await chimes().toBe(3);

  const breaks = page.getByRole('group', { name: 'Throw breaks' });
  await expect(field(page, 'Reps').first()).toHaveValue('11');
  await field(breaks, 'Reps').fill('six');
  await button(page, 'Log reps').click();
  await expect(breaks.getByRole('alert')).toHaveText('Enter a whole number.');
  await field(breaks, 'Reps').fill('6');
  await button(page, 'Log reps').click();
  await expect(button(page, 'Electrics: 11/30 today')).toBeVisible();
  await expect(button(page, 'Throw breaks: 6/30 today')).toBeVisible();
  await expect(button(page, 'Start Warm-up')).toBeVisible();
});
