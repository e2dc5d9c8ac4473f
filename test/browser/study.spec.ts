import { button, DESKTOP, dialog, expect, field, seed, shown, tab } from '../support/browser';
import {
  openReplay,
  queueRow,
  scrubTo,
  stored,
  test,
  videoState,
  writeNote,
} from '../support/replays';
import { catchOpenedLinks, YOUTUBE_LINK } from '../support/videoSources';
import { embedState, serveYouTube } from '../support/youTube';

const miniPlayer = (page) => page.getByRole('region', { name: 'Mini player' });

for (const [source, linkAt, stateOf] of [
  ['a media link', (videos) => `${videos}/set.webm`, videoState],
  ['a YouTube link', () => YOUTUBE_LINK, embedState],
]) {
  const poll = (page, name) => expect.poll(async () => (await stateOf(page))[name]);

  /** Starts the video and leaves it paused at a second. */
  async function pauseAt(page, seconds) {
    await button(page, 'Play').click();
    await button(page, 'Pause').click();
    await poll(page, 'playing').toBe(false);
    await scrubTo(page, seconds);
  }

  test.describe(source, () => {
    test.beforeEach(({ page }) => serveYouTube(page));

    test('check 4: a note added at 1:23 shows 1:23 and seeks to second 83', async ({
      page,
      videos,
    }) => {
      await openReplay(page, linkAt(videos), { lastPositionSec: 82 });
      await button(page, 'Speed: 1×').click();
      await page.getByRole('radio', { name: '0.25×' }).click();
      // The tap is made in the page, so that it lands within the second however slow the machine.
      const tapped = page.waitForFunction(() => {
        const add = [...document.querySelectorAll('button')].find((each) =>
          each.textContent.endsWith('Add note at 1:23'),
        );
        add?.click();
        return !!add;
      });
      await button(page, 'Play').click();
      await tapped;
      await poll(page, 'playing').toBe(false);
      await expect(field(page, 'Note')).toBeFocused();
      await page.keyboard.type('Only jabbed');
      await button(page, 'Save').click();
      await poll(page, 'playing').toBe(true);
      await poll(page, 'rate').toBe(0.25);
      await expect(button(page, 'Go to 1:23')).toHaveText('1:23');
      await expect(button(page, 'Go to 1:23')).toHaveAttribute('aria-current', 'time');

      await button(page, 'Pause').click();
      await scrubTo(page, 20);
      await poll(page, 'time').toBeLessThan(22);
      await expect(button(page, 'Go to 1:23')).not.toHaveAttribute('aria-current');
      await shown(page, 'Only jabbed').click();
      await poll(page, 'time').toBe(83);
    });

    test('check 5: a minimized replay plays on in Matchups, and Notes opens its notes', async ({
      page,
      videos,
    }) => {
      const { note } = await openReplay(page, linkAt(videos));
      await note(183, 'Only jabbed');
      await button(page, 'Play').click();
      await button(page, 'Minimize').click();
      await tab(page, 'Notes').click();
      await expect(page).toHaveURL('/matchups');
      await poll(page, 'time').toBeGreaterThan((await stateOf(page)).time + 0.5);
      await button(miniPlayer(page), 'Notes').click();
      await shown(dialog(page), 'Only jabbed').click();
      await poll(page, 'time').toBeGreaterThan(183.2);
      await button(page, 'Back to Grand finals').click();
      await expect(miniPlayer(page)).toBeHidden();
      await expect(dialog(page)).toBeHidden();
      await expect(button(page, 'Pause')).toBeVisible();
      expect((await stateOf(page)).time).toBeGreaterThan(183);
    });

    test('the position is kept through a reload, and the end marks it done', async ({
      page,
      videos,
    }) => {
      await openReplay(page, linkAt(videos));
      await pauseAt(page, 216);
      await expect
        .poll(() => stored(page, 'replays'))
        .toMatchObject([{ status: 'watching', lastPositionSec: 216 }]);
      await page.reload();
      await expect(button(page, 'Add note at 3:36')).toBeVisible();
      await button(page, 'Play').click();
      await expect.poll(() => stored(page, 'replays')).toMatchObject([{ status: 'done' }]);
    });

    test('a loop returns to its start', async ({ page, videos }) => {
      await openReplay(page, linkAt(videos));
      await pauseAt(page, 30);
      await button(page, 'Start a loop here').click();
      await scrubTo(page, 90);
      await button(page, 'End the loop here').click();
      await expect(shown(page, 'Loop 0:30–1:30')).toBeVisible();
      await poll(page, 'time').toBeGreaterThan(90);
      await button(page, 'Play').click();
      await poll(page, 'time').toBeLessThan(60);
      await button(page, 'Stop looping').click();
      await expect(button(page, 'Start a loop here')).toBeVisible();
    });
  });
}

test('keys play, skip, step single frames, tag and write', async ({ page, openVideo }) => {
  await page.setViewportSize(DESKTOP);
  await openVideo({ lastPositionSec: 60 });
  await expect(button(page, 'Next frame')).toBeVisible();
  for (const key of ['ArrowRight', 'ArrowRight', 'ArrowLeft', '.', '.', '.', ',', 'Shift+Comma']) {
    await page.keyboard.press(key);
  }
  const { time, rate } = await videoState(page);
  expect([Math.floor(time * 60), rate]).toEqual([65 * 60 + 2, 0.75]);
  await expect(button(page, 'Add note at 1:05')).toBeVisible();
  await page.keyboard.press('2');
  await page.keyboard.press('n');
  await field(page, 'Note').pressSequentially('Launch, now.');
  await page.keyboard.press('Control+Enter');
  await expect(field(page, 'Note')).toBeHidden();
  expect(await stored(page, 'replayNotes')).toMatchObject([
    { timeSec: 65, tags: ['habit'] },
    { timeSec: 65, body: 'Launch, now.' },
  ]);
  await page.keyboard.press('Space');
  await page.keyboard.press('m');
  await expect(button(miniPlayer(page), 'Pause')).toBeVisible();
});

test('opening B over a minimized A gives B the note, and A keeps its position', async ({
  page,
  openVideo,
  videos,
}) => {
  const { add, gameId, replay } = await openVideo();
  const other = await add('replays', {
    gameId,
    title: 'Pools',
    source: 'link',
    uri: `${videos}/broadcast.webm`,
  });
  await scrubTo(page, 83);
  await button(page, 'Minimize').click();
  await queueRow(page, 'Pools').click();
  await expect(page.locator('video')).toHaveAttribute('src', /broadcast/);
  await writeNote(page, 'For B');
  expect(await stored(page, 'replayNotes')).toMatchObject([{ replayId: other.id, timeSec: 0 }]);
  const kept = (await stored(page, 'replays')).find(({ id }) => id === replay.id);
  expect(kept).toMatchObject({ lastPositionSec: 83, updatedAt: replay.updatedAt + 1 });
});

for (const type of ['replays', 'games']) {
  test(`deleting from ${type} under the mini player closes it`, async ({ page, openVideo }) => {
    const { replay, gameId } = await openVideo();
    await button(page, 'Play').click();
    await button(page, 'Minimize').click();
    await button(miniPlayer(page), 'Notes').click();
    const record = [type, type === 'games' ? gameId : replay.id];
    await seed(page, (tx, [kind, id]) => tx.remove(kind, id), record);
    await expect(page.locator('video')).toHaveCount(0);
    await expect(dialog(page)).toBeHidden();
    expect(await stored(page, 'replays')).toEqual([]);
    await seed(page, (tx, [kind, id]) => tx.restore(kind, id), record);
    await queueRow(page, 'Grand finals').click();
    await expect(button(page, 'Play')).toBeEnabled();
  });
}

test('the mini player is swiped away, and a replay only glanced at leaves none', async ({
  page,
  openVideo,
}) => {
  const { replay } = await openVideo({ lastPositionSec: 9 });
  await expect(button(page, 'Play')).toBeEnabled();
  await button(page, 'Back').click();
  await expect(page.locator('video')).toHaveCount(0);
  expect(await stored(page, 'replays')).toEqual([replay]);

  await queueRow(page, 'Grand finals').click();
  await button(page, 'Minimize').click();
  const { x, y } = await button(page, 'Back to Grand finals').boundingBox();
  await page.mouse.move(x + 10, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 220, y + 20, { steps: 8 });
  await page.mouse.up();
  await expect(page.locator('video')).toHaveCount(0);
  await expect(page).toHaveURL('/study');
});

test.describe('YouTube’s rules', () => {
  for (const viewport of [{ width: 320, height: 568 }, { width: 844, height: 390 }, DESKTOP]) {
    test(`at ${viewport.width} wide it is never small or covered`, async ({ page }) => {
      const isClear = () =>
        page.locator('iframe').evaluate((frame) => {
          const { x, y, width, height } = frame.getBoundingClientRect();
          const shares = [0.04, 0.5, 0.96];
          const tops = shares.flatMap((across) =>
            shares.map((down) => document.elementFromPoint(x + width * across, y + height * down)),
          );
          return width >= 200 && height >= 200 && tops.every((top) => top === frame);
        });
      await page.setViewportSize(viewport);
      await serveYouTube(page);
      await openReplay(page, YOUTUBE_LINK);
      await button(page, 'Add note at 0:00').click();
      await expect.poll(isClear).toBe(true);
      await button(page, 'Minimize').click();
      await button(miniPlayer(page), 'Notes').click();
      await button(dialog(page), 'Add note at 0:00').click();
      await expect.poll(isClear).toBe(true);
    });
  }

  test('it is asked only once opened, with an origin, and pauses when it cannot be seen', async ({
    page,
    baseURL,
  }) => {
    const playing = expect.poll(async () => (await embedState(page)).playing);
    const requests = await serveYouTube(page);
    await openReplay(page, YOUTUBE_LINK);
    await button(page, 'Play').click();
    await expect(button(page, 'Pause')).toBeVisible();
    await expect(button(page, 'Next frame')).toBeHidden();
    expect((await embedState(page)).options).toMatchObject({
      videoId: 'aB3dE6gH9jK',
      playerVars: { origin: baseURL, playsinline: 1 },
    });

    await button(page, 'More').click();
    await playing.toBe(false);
    await button(dialog(page), 'Close').click();
    await playing.toBe(true);
    await page.evaluate(() => {
      Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
      document.dispatchEvent(new Event('visibilitychange'));
    });
    await playing.toBe(false);

    await page.goto('/study');
    await expect(queueRow(page, 'Grand finals')).toBeVisible();
    expect(requests.map((request) => request.headers().referer)).toEqual([`${baseURL}/`]);
  });

  test('the keys come back after a click on the video', async ({ page }) => {
    await serveYouTube(page);
    await openReplay(page, YOUTUBE_LINK);
    await expect(button(page, 'Play')).toBeEnabled();
    await page.locator('iframe').click();
    await button(page, 'Play').hover();
    await page.keyboard.press('n');
    await expect(field(page, 'Note')).toBeFocused();
  });

  test('a refusal gives its reason and the way out', async ({ page }) => {
    await serveYouTube(page);
    await openReplay(page, 'https://youtu.be/error000150', { lastPositionSec: 83 });
    await expect(shown(page, 'Video unavailable')).toBeVisible();
    await expect(shown(page, 'Its owner lets it play only on YouTube.')).toBeVisible();
    const opened = await catchOpenedLinks(page);
    await button(page, 'Open in browser').click();
    expect(await opened()).toEqual(['https://youtu.be/error000150?t=83']);
  });

  test('a player that never answers times out', async ({ page }) => {
    await page.clock.install();
    await serveYouTube(page);
    await openReplay(page, 'https://youtu.be/neverReady0');
    await expect(page.locator('iframe')).toBeVisible();
    await page.clock.fastForward(21_000);
    await expect(page.getByText('It took too long to load.')).toBeVisible();
  });

  test('Retry plays once the connection is back', async ({ page }) => {
    await page.route('https://www.youtube.com/iframe_api', (route) => route.abort());
    await openReplay(page, YOUTUBE_LINK);
    await expect(shown(page, 'Video unavailable')).toBeVisible();
    await serveYouTube(page);
    await button(page, 'Retry').click();
    await button(page, 'Play').click();
    await expect(button(page, 'Pause')).toBeVisible();
  });
});
