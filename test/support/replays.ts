import { serve } from '../../scripts/serve';
import { test as base, button, expect, field, openWithGame } from './browser';

/** The length of `fixtures/set.webm`, and of the YouTube double's video. */
const SET_SECONDS = 218;

export const test = base.extend({
  /** The address of a server that holds the fixture videos. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  videos: async ({}, provide) => {
    const site = await serve('test/fixtures');
    await provide(site.url);
    site.stop();
  },
  /** Opens a new replay of a fixture video, as `openReplay` does. */
  openVideo: ({ page, videos }, provide) =>
    provide(({ file = 'set.webm', ...fields } = {}) =>
      openReplay(page, `${videos}/${file}`, fields),
    ),
});

export const queueRow = (page, title) =>
  page.getByRole('button', { name: new RegExp(`^(Queued|Watching|Done).*${title}`) });

/** Opens a new replay of a link, and returns `note(timeSec, body)` to add to it. */
export async function openReplay(page, uri, fields = {}) {
  const app = await openWithGame(page, '/study');
  const { gameId, add } = app;
  const replay = await add('replays', {
    gameId,
    title: 'Grand finals',
    source: 'link',
    uri,
    ...fields,
  });
  await queueRow(page, replay.title).click();
  const note = (timeSec, body, tags = []) =>
    add('replayNotes', { gameId, replayId: replay.id, timeSec, body, tags });
  return { ...app, replay, note };
}

export const videoState = (page) =>
  page.locator('video').evaluate((video) => ({
    time: video.currentTime,
    playing: !video.paused,
    rate: video.playbackRate,
  }));

/** Taps the timeline, within a second of the time given. */
export async function scrubTo(page, seconds) {
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuemax', String(SET_SECONDS));
  const { x, y, width, height } = await page.getByRole('slider').boundingBox();
  await page.mouse.click(Math.round(x + ((seconds + 0.5) / SET_SECONDS) * width), y + height / 2);
}

export async function writeNote(page, text, opener = /^Add note/) {
  await page.getByRole('button', { name: opener }).click();
  await field(page, 'Note').fill(text);
  await button(page, 'Save').click();
  await expect(field(page, 'Note')).toBeHidden();
}

export const stored = (page, type) =>
  page.evaluate((kind) => globalThis.hitstop.store.list(kind), type);
