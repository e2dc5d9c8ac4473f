import { button, dialog, expect, field, pick, shown, tab } from './browser';
import { queueRow, scrubTo, writeNote } from './replays';

const literal = (text) => text.replace(/[+.()[\]]/g, '\\$&');

export async function visit(page, area, section) {
  await tab(page, area).click();
  await tab(page, section).click();
}

/** Onboards, and picks frame-data files. The import's preview is left open. */
export async function startWithFiles(page, { game, main }, files) {
  await page.goto('/');
  await button(page, 'Continue').click();
  await field(page, 'Game name').fill(game);
  await field(page, 'Main character (optional)').fill(main);
  await button(page, 'Add game').click();
  await button(page, 'Skip sign-in').click();
  await visit(page, 'Study', 'Frame Data');
  await button(page, 'Import frame data').click();
  await pick(page, 'Choose files', files);
}

/** From a note on a rival's replay, through its chip, a star and a quiz, to the rival's brief. */
export async function prepareForRival(page, video, { main, opponent, input, onBlock, answer }) {
  await visit(page, 'Me', 'Rivals');
  await button(page, 'Add player').click();
  await field(page, 'Handle').fill('Nemesis');
  await field(page, 'Main characters').fill(opponent);
  await button(page, 'Save').click();
  await expect(dialog(page)).toBeHidden();

  await page.goto('/study');
  await field(page, 'Video link').fill(video);
  await button(page, 'Add link').click();
  await field(page, 'Title').fill('Grand finals');
  await page.getByRole('checkbox', { name: 'Nemesis' }).click();
  await field(page, 'Character to study').fill(main);
  await field(page, 'Opponent’s character').fill(opponent);
  await button(page, 'Save').click();
  await queueRow(page, 'Grand finals').click();
  await scrubTo(page, 83);
  await writeNote(page, `Blocked ${input} and lost 1,2 rounds`);
  const chip = page.getByRole('link', { name: `${input} −${-onBlock} on block, unsafe` });
  await expect(page.getByRole('link')).toHaveText([`${input} −${-onBlock}`]);

  await chip.click();
  await expect(page.getByRole('button', { name: /^Grand finals Blocked.*1:2\d/ })).toBeVisible();
  const punish = page.getByRole('checkbox', { name: new RegExp(`^${literal(answer)} `) });
  await punish.click();
  await expect(punish).toBeChecked();

  await button(page, 'More').click();
  await button(page, `Matchup: ${opponent}`).click();
  await tab(page, 'Punishes').click();
  await button(page, 'Make a frame quiz').click();
  await button(dialog(page), 'Make a frame quiz').click();
  await expect(button(page, `Start ${opponent}: frame quiz`)).toBeEnabled();

  await page.goto('/search?q=your%20pick');
  await expect(page.getByRole('group', { name: 'Quiz cards' })).toContainText(
    `Your pick: ${answer}`,
  );
  await button(page, 'Back').click();
  await page.getByRole('button', { name: 'Set brief' }).click();
  await page.getByRole('button', { name: /^Nemesis/ }).click();
  await expect(chip).toBeVisible();
  await expect(
    page.getByRole('button', { name: `${onBlock} on block, unsafe is punished by ${answer}` }),
  ).toBeVisible();
  await expect(shown(page, `${opponent}: frame quiz`)).toBeVisible();
}
