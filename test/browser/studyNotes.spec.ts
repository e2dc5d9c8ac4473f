import { button, dialog, expect, field, seed, shown } from '../support/browser';
import { openReplay, scrubTo, stored, test, videoState, writeNote } from '../support/replays';
import { tapTwiceAtOnce } from '../support/taps';
import { catchOpenedLinks, YOUTUBE_LINK } from '../support/videoSources';
import { serveYouTube } from '../support/youTube';

test('a note at second 3,840 reads 1:04:00 and seeks there', async ({ page, openVideo }) => {
  await openVideo({ file: 'broadcast.webm', lastPositionSec: 3840 });
  await expect(button(page, 'Play')).toBeEnabled();
  await writeNote(page, 'Reset', /^Add note at 1:04:00/);
  await button(page, 'Back 5 seconds').click();
  expect(await videoState(page)).toMatchObject({ time: 3835 });
  await button(page, 'Go to 1:04:00').click();
  expect(await videoState(page)).toMatchObject({ time: 3840 });
});

test('a tag takes one tap, a double tap stamps once, and the tags can be changed', async ({
  page,
  openVideo,
}) => {
  await openVideo({ lastPositionSec: 41 });
  await button(page, 'missed punish').click();
  await expect(shown(page, '#missed punish')).toBeVisible();
  await button(page, 'Undo').click();
  await button(page, 'More').click();
  await button(page, 'Edit quick tags').click();
  await field(page, 'Tags').fill('habit, bad burst');
  await button(page, 'Save').click();
  await expect(button(page, 'drop')).toBeHidden();
  await tapTwiceAtOnce(button(page, 'bad burst'));
  await expect(shown(page, '#bad burst')).toBeVisible();
  expect(await stored(page, 'replayNotes')).toMatchObject([{ timeSec: 41, tags: ['bad burst'] }]);
});

test('an unsaved note keeps its words and its second through a reload', async ({
  page,
  openVideo,
}) => {
  await openVideo({ lastPositionSec: 83 });
  await button(page, 'Add note at 1:23').click();
  await expect(field(page, 'Note')).toBeFocused();
  const input = await page.context().newCDPSession(page);
  await input.send('Input.imeSetComposition', {
    text: 'たいくう',
    selectionStart: 4,
    selectionEnd: 4,
  });
  await input.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await input.send('Input.insertText', { text: '対空' });
  await expect(field(page, 'Note')).toHaveValue('対空');
  expect(await stored(page, 'replayNotes')).toEqual([]);

  await page.reload();
  await scrubTo(page, 150);
  await button(page, 'Add note at 2:30').click();
  await expect(field(page, 'Note')).toHaveValue('対空');
  await button(page, 'Save').click();
  await expect(button(page, 'Go to 1:23')).toBeVisible();
});

test('with the video unavailable, notes are still read, timed by hand, edited and deleted', async ({
  page,
  openVideo,
}) => {
  const { note } = await openVideo({ file: 'missing.webm' });
  await note(41, 'Only jabbed');
  await expect(shown(page, 'Video unavailable')).toBeVisible();
  await button(page, 'More for the note at 0:41').click();
  await button(page, 'Edit').click();
  await field(page, 'Note').fill('Launch it');
  await field(page, 'Time').fill('soon');
  await button(page, 'Save').click();
  await expect(shown(page, 'Write the time like 1:23 or 1:04:00.')).toBeVisible();
  await field(page, 'Time').fill('1:23');
  await button(page, 'Save').click();
  await button(page, 'More for the note at 1:23').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'Launch it')).toBeHidden();
  await button(page, 'Undo').click();
  await expect(shown(page, 'Launch it')).toBeVisible();
});

test('a Twitch replay takes typed times, and opens outside at each note', async ({ page }) => {
  await openReplay(page, 'https://www.twitch.tv/videos/1234567890');
  const opened = await catchOpenedLinks(page);
  await button(page, 'habit').click();
  await field(page, 'Time').fill('2:05:09');
  await button(page, 'Save').click();
  await button(page, 'Go to 2:05:09').click();
  expect(await opened()).toEqual(['https://www.twitch.tv/videos/1234567890?t=2h5m9s']);
  await expect(button(page, 'Play')).toBeHidden();
});

for (const [action, title, type, made, typed = {}] of [
  [
    'Make a matchup note',
    'Note on Kazuya',
    'matchupNotes',
    { body: 'Duck the high', tags: ['habit'] },
  ],
  ['Save as tech', 'Add tech', 'techs', { name: 'Duck the high' }],
  ['Make a drill', 'Add drill', 'drills', { name: 'Duck the high' }],
  [
    'Make a quiz card',
    'Add card',
    'quizCards',
    { question: 'Duck the high' },
    { Answer: 'Launch', Quiz: 'Paul' },
  ],
  ['Add to the Focus List', 'Add Focus item', 'focusItems', { text: 'Duck the high' }],
]) {
  test(`"${action}" turns a note into a record that remembers its second`, async ({
    page,
    openVideo,
  }) => {
    const { note, replay, main } = await openVideo();
    await seed(
      page,
      (tx, [id, opponentCharacterId]) => tx.update('replays', id, { opponentCharacterId }),
      [replay.id, main.id],
    );
    await note(83, 'Duck the high', ['habit']);
    await button(page, 'More for the note at 1:23').click();
    await button(page, action).click();
    await expect(shown(dialog(page), title)).toBeVisible();
    for (const [label, text] of Object.entries(typed)) await field(page, label).fill(text);
    await button(dialog(page), 'Save').click();
    await expect(dialog(page)).toBeHidden();
    expect(await stored(page, type)).toMatchObject([
      { ...made, origin: { replayId: replay.id, timeSec: 83 } },
    ]);
  });
}

test('a record made from a note leads back to that second', async ({ page, openVideo }) => {
  const { add, gameId, replay } = await openVideo();
  const tech = await add('techs', {
    gameId,
    name: 'Wall carry',
    origin: { replayId: replay.id, timeSec: 83 },
  });
  await page.goto(`/tech/${tech.id}`);
  await button(page, 'Watch Grand finals at 1:23').click();
  await expect.poll(() => videoState(page)).toMatchObject({ time: 83 });
});

test('notes are copied as text with timestamped links', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await serveYouTube(page);
  const { note } = await openReplay(page, YOUTUBE_LINK);
  await note(83, 'Wait for it', ['habit']);
  await button(page, 'More').click();
  await button(page, 'Copy notes').click();
  await expect(shown(page, 'Copied 1 note')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    `Grand finals\n\n1:23 Wait for it #habit\n${YOUTUBE_LINK}?t=83`,
  );
});

test('among 1,000 notes, the one at the opened second is brought into view', async ({
  page,
  openVideo,
}) => {
  const { replay, gameId } = await openVideo({ file: 'broadcast.webm' });
  const notes = Array.from({ length: 1000 }, (_, at) => ({
    gameId,
    replayId: replay.id,
    timeSec: at * 3,
    body: `Moment ${at}`,
  }));
  await seed(page, (tx, list) => tx.createMany('replayNotes', list).then(() => null), notes);
  await page.goto(`/study/${replay.id}?t=300`);
  await expect(shown(page, 'Moment 100')).toBeInViewport();
  expect(await page.getByRole('button', { name: /^Go to/ }).count()).toBeLessThan(100);
});
