import { button, dialog, expect, field, shown, tab, test } from '../support/browser';
import { openTraining } from '../support/training';

const circle = (page, name) => page.getByRole('checkbox', { name, exact: true });
const slots = (page) => page.getByRole('button', { name: /^Edit / });

async function openWithItems(page, texts) {
  const app = await openTraining(page, '/focus');
  for (const [order, text] of texts.entries()) {
    await app.add('focusItems', { refType: 'text', text, order });
  }
  await expect(slots(page)).toHaveText(texts);
  return app;
}

test('check 3: a sixth Focus item is refused, and so is reopening one', async ({ page }) => {
  await openWithItems(page, ['A', 'B', 'C', 'D', 'E']);
  await button(page, 'Add Focus item').click();
  await expect(page.getByRole('alert')).toContainText('Focus List holds 5 items');

  await circle(page, 'B').click();
  await page.getByRole('button', { name: 'Fill this slot' }).click();
  await field(page, 'Goal').fill('F');
  await button(page, 'Save').click();
  await expect(shown(page, 'Added to Focus List')).toBeVisible();
  await expect(slots(page)).toHaveText(['A', 'C', 'D', 'E', 'F', 'B']);
  await circle(page, 'B').click();
  await expect(page.getByRole('alert')).toContainText('Focus List holds 5 items');
  await expect(circle(page, 'B')).toBeChecked();
});

test('a form that loses the last slot to a sync is refused, and keeps its text', async ({
  page,
}) => {
  const { add } = await openWithItems(page, ['A', 'B', 'C', 'D']);
  await button(page, 'Add Focus item').click();
  await field(page, 'Goal').fill('Block lows');
  await add('focusItems', { refType: 'text', text: 'E' });
  await button(page, 'Save').click();
  await expect(dialog(page).getByRole('alert')).toContainText('Focus List holds 5 items');
  await expect(field(page, 'Goal')).toHaveValue('Block lows');
});

test('items reorder by drag, by key and by menu, and Home shows the top three', async ({
  page,
}) => {
  await openWithItems(page, ['A', 'B', 'C', 'D']);
  const to = await button(page, 'Reorder C').boundingBox();
  await button(page, 'Reorder A').hover();
  await page.mouse.down();
  await page.mouse.move(to.x + to.width / 2, to.y + to.height / 2, { steps: 20 });
  await page.mouse.up();
  await expect(slots(page)).toHaveText(['B', 'C', 'A', 'D']);
  await expect(dialog(page)).toBeHidden();

  await button(page, 'Reorder B').press('ArrowDown');
  await page.keyboard.press('ArrowDown');
  await expect(slots(page)).toHaveText(['C', 'A', 'B', 'D']);
  await expect(button(page, 'Reorder B')).toBeFocused();
  await expect(page.getByText('B is now 3 of 4')).toHaveRole('status');

  await button(page, 'Reorder A').click();
  await button(page, 'Move to bottom').click();
  await tab(page, 'Home').click();
  await expect(button(page, 'Focus List: 4 of 5')).toBeVisible();
  await expect(page.getByRole('button', { name: /^[A-D]$/ })).toContainText(['C', 'B', 'D']);
  await expect(circle(page, 'A')).toBeHidden();
});

test('an item links to a tech or a matchup, and outlives the tech', async ({ page }) => {
  const { add, remove } = await openWithItems(page, []);
  const tech = await add('techs', { name: 'Electric' });
  const choose = (name) => dialog(page).getByRole('radio', { name, exact: true }).click();
  await button(page, 'Add Focus item').click();
  await choose('Tech');
  await choose('Electric');
  await button(page, 'Save').click();
  await expect(dialog(page)).toBeHidden();
  await button(page, 'Add Focus item').click();
  await choose('Matchup');
  await field(page, 'Opponent').fill('Paul');
  await field(page, 'Goal (optional)').fill('stay out of range 2');
  await button(page, 'Save').click();
  await expect(button(page, 'Open Electric')).toBeVisible();

  await remove('techs', tech.id);
  await expect(slots(page)).toContainText(['ElectricDeleted tech', 'Paul: stay out of range 2']);
  await button(page, 'Open Paul').click();
  await expect(page).toHaveURL(/\/matchups\/.+/);
});
