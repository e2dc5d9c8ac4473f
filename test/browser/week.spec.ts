import { button, dialog, download, expect, field, pick, shown, tab } from '../support/browser';
import { startWithFiles, visit } from '../support/journey';
import { scrubTo, test, writeNote } from '../support/replays';

test.use({ build: 'release', timezoneId: 'UTC' });

const FRAMES = `Character,Command,Hit level,Startup,On block
Kazuya,"1,1,2","h,h,m",i10,-17
Kazuya,df+2,m,i14,-12
Paul,1,h,i10,+1
Paul,uf+4,m,i15,-13`;
const WEEK = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

const file = (name, text) => ({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
const choice = (page, name) => page.getByRole('radio', { name, exact: true });

/** Fills in a sheet's fields by their labels, and saves it. */
async function save(page, opener, fields) {
  await button(page, opener).first().click();
  for (const [label, text] of Object.entries(fields)) await field(dialog(page), label).fill(text);
  await button(dialog(page), 'Save').click();
  await expect(dialog(page)).toBeHidden();
}

async function openBrief(page) {
  await button(page, /Set brief/).click();
  await button(page, /^Nemesis/).click();
}

test('a player’s week, from onboarding to a second device', async ({ page, videos, newDevice }) => {
  test.slow();
  /** Each day starts the app afresh, on Home. */
  const on = (day, steps) =>
    test.step(day, async () => {
      await page.clock.setSystemTime(Date.UTC(2025, 5, 9 + WEEK.indexOf(day), 18));
      await page.goto('/');
      await steps();
    });

  await on('Monday', async () => {
    await startWithFiles(page, { game: 'Tekken 8', main: 'Kazuya' }, file('frames.csv', FRAMES));
    await button(page, 'Import 4 moves').click();
    await button(page, 'Use −9').click();
    await tab(page, 'Me').click();
    await field(page, 'Points').fill('25,000');
    await field(page, 'Rank').fill('Garyu');
    await button(page, 'Save').click();
    await tab(page, 'Rivals').click();
    await save(page, 'Add player', { Handle: 'Nemesis', 'Main characters': 'Paul' });
    await save(page, 'Log a set', { 'My score': '0', 'Their score': '3' });
    await visit(page, 'Study', 'Study Queue');
    await field(page, 'Video link').fill(`${videos}/set.webm`);
    await save(page, 'Add link', {
      Title: 'The loss',
      Players: 'Nemesis',
      'Opponent’s character': 'Paul',
    });
  });

  await on('Tuesday', async () => {
    await button(page, 'Next to study The loss').click();
    await scrubTo(page, 83);
    await writeNote(page, 'He ends rounds with uf+4');
    for (const offshoot of ['Make a matchup note', 'Add to the Focus List']) {
      await button(page, /^More for the note/).click();
      await save(page, offshoot, {});
    }
    await page.getByRole('link', { name: 'uf+4 −13 on block, unsafe' }).click();
    await page.getByRole('checkbox', { name: /^1,1,2/ }).click();
    await expect(page.getByRole('checkbox', { name: /^1,1,2/ })).toBeChecked();
  });

  await on('Wednesday', async () => {
    await button(page, /Plan your practice/).click();
    await button(page, 'Add plan').first().click();
    await field(page, 'Name').fill('Warm-up');
    await page.getByRole('checkbox', { name: 'Thu' }).click();
    await button(page, 'Save').click();
    await save(page, 'Add step', { Drill: 'Punish the hopkick', Minutes: '5' });
    await button(page, 'Back').click();
    await choice(page, 'Quizzes').click();
    await save(page, 'Add quiz', { Title: 'Paul' });
    await save(page, 'Add card', { Question: 'Hopkick on block?', Answer: '−13' });
    await tab(page, 'Home').click();
    await expect(shown(page, 'No plan for today')).toBeVisible();
  });

  await on('Thursday', async () => {
    await button(page, 'Start Warm-up').click();
    await button(page, '+10 reps: Punish the hopkick').click();
    await button(page, 'Finish now').click();
    await button(page, 'Log reps').click();
    await expect(button(page, /^Punish the hopkick: 10\//)).toBeVisible();
    await visit(page, 'Train', 'Training');
    await choice(page, 'Quizzes').click();
    await button(page, 'Start Paul').click();
    await button(page, 'Reveal').click();
    await button(page, 'Wrong').click();
    await button(page, 'Done').click();
    await expect(button(page, /Last score 0%/)).toBeVisible();
  });

  await on('Friday', async () => {
    await button(page, /1 card due today/).click();
    await button(page, 'Reveal').click();
    await button(page, 'Right').click();
    await button(page, 'Done').click();
    await expect(shown(page, 'No plan for today')).toBeVisible();
    await expect(button(page, /due today/)).toBeHidden();
  });

  await on('Saturday', async () => {
    await openBrief(page);
    await expect(page.getByRole('group', { name: 'Matchup notes' })).toContainText('ends rounds');
    await expect(button(page, /is punished by 1,1,2/)).toBeVisible();
    await save(page, 'Log this set', { 'My score': '3', 'Their score': '1' });
    await tab(page, 'Home').click();
    await page.getByRole('checkbox', { name: 'He ends rounds with uf+4' }).click();
    await button(page, /Garyu/).click();
    await field(page, 'Points').fill('29800');
    await button(page, 'Save').click();
    await expect(page.getByRole('group', { name: '30-day change' })).toContainText('+4,800');
  });

  await on('Sunday', async () => {
    await visit(page, 'Me', 'Settings');
    const backup = await download(page, 'Export backup');
    const laptop = await newDevice();
    await laptop.goto('/');
    for (const step of ['Continue', 'Skip', 'Skip sign-in']) await button(laptop, step).click();
    await visit(laptop, 'Me', 'Settings');
    await pick(laptop, 'Restore a backup', file('hitstop.json', backup));
    await button(laptop, 'Restore').click();
    await tab(laptop, 'Home').click();
    await expect(button(laptop, /Garyu 29,800/)).toBeVisible();
    await expect(button(laptop, 'Choose what to work on')).toBeVisible();
    await openBrief(laptop);
    await expect(laptop.getByRole('img', { name: 'Wins: 1. Losses: 1' })).toBeVisible();
    await expect(button(laptop, /^Watch The loss at 1:2/)).toBeVisible();
  });
});
