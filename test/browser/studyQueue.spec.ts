import { resolve } from 'node:path';
import { button, dialog, expect, field, openApp, openWithGame, shown } from '../support/browser';
import { queueRow, scrubTo, stored, test, videoState, writeNote } from '../support/replays';
import { pickerGives, YOUTUBE_LINK } from '../support/videoSources';
import { serveYouTube } from '../support/youTube';

async function paste(page, link) {
  await field(page, 'Video link').fill(link);
  await button(page, 'Add link').click();
}

test('a link is refused with its reason, or queued with its players and characters', async ({
  page,
}) => {
  const { add, gameId, main } = await openWithGame(page, '/study');
  const rival = await add('playerProfiles', { gameId, handle: 'Rival' });
  await add('replays', { gameId, title: 'Pools', source: 'localFile', uri: 'pools.mp4' });
  await paste(page, 'ftp://example.com/final.mp4');
  await expect(page.getByRole('alert')).toHaveText(/starts with http/);
  await paste(page, `${YOUTUBE_LINK}?t=20`);
  await field(page, 'Title').fill('Grand finals');
  await page.getByRole('checkbox', { name: 'Rival' }).click();
  await field(page, 'Character to study').fill('kazuya');
  await field(page, 'Opponent’s character').fill('Paul');
  await button(page, 'Save').click();
  await expect(queueRow(page, 'Grand finals')).toContainText('Rival · Kazuya vs Paul');
  expect((await stored(page, 'replays'))[1]).toMatchObject({
    profileIds: [rival.id],
    myCharacterId: main.id,
    lastPositionSec: 20,
  });

  for (const [filter, name] of [
    ['Player', 'Rival'],
    ['Character', 'Paul'],
  ]) {
    await button(page, filter).click();
    await button(dialog(page), name).click();
    await expect(queueRow(page, '')).toHaveText([/Grand finals/]);
    await page.getByRole('checkbox', { name }).click();
  }
  await button(page, 'More for Pools').click();
  await button(page, 'Mark as done').click();
  await expect(queueRow(page, '')).toHaveText([/Grand finals/, /Pools/]);
  await page.getByRole('radio', { name: 'Done' }).click();
  await expect(queueRow(page, '')).toHaveText([/Pools/]);
});

test('a video added twice offers the replay it has, and another set in it can be added', async ({
  page,
}) => {
  await serveYouTube(page);
  await openWithGame(page, '/study');
  await paste(page, `${YOUTUBE_LINK}?si=share123`);
  await field(page, 'Title').fill('Winners final');
  await button(page, 'Save').click();
  await expect(dialog(page)).toBeHidden();
  await paste(page, 'https://www.youtube.com/watch?utm_source=chat&v=aB3dE6gH9jK');
  await expect(dialog(page)).toContainText('You already have this video as “Winners final”.');
  await field(page, 'Title').fill('Grand finals');
  await button(page, 'Add as another set').click();
  await expect(page.getByRole('alert')).toHaveText(/already starts there/);
  await field(page, 'Set starts at').fill('2:00');
  await button(page, 'Add as another set').click();
  await expect(queueRow(page, '')).toHaveCount(2);
  await paste(page, `${YOUTUBE_LINK}?t=125`);
  await expect(dialog(page)).toContainText('You already have this video as “Grand finals”.');
  await button(dialog(page), 'Open').click();
  await expect(page.getByRole('heading', { name: 'Grand finals' })).toBeVisible();
  await expect(button(page, 'Add note at 2:05')).toBeVisible();
});

test.describe('local files on the release build', () => {
  test.use({ build: 'release' });
  test.beforeEach(async ({ page }) => {
    await openApp(page, '/study');
    await button(page, 'Add your first game').click();
    await field(page, 'Game name').fill('Tekken 8');
    await button(page, 'Save').click();
    await expect(button(page, 'Choose a file')).toBeVisible();
  });

  async function saveAndOpen(page, title) {
    await expect(field(page, 'Title')).toHaveValue(title);
    await button(page, 'Save').click();
    await queueRow(page, title).click();
    await expect(button(page, 'Play')).toBeEnabled();
  }

  async function noteLocalVideo(page) {
    await pickerGives(page, 'Weekly_finals.webm');
    await button(page, 'Choose a file').click();
    await saveAndOpen(page, 'Weekly finals');
    await scrubTo(page, 83);
    await writeNote(page, 'Only jabbed', /^Add note at 1:23/);
  }

  async function expectNoteToSeek(page) {
    await scrubTo(page, 10);
    await button(page, 'Go to 1:23').click();
    await expect.poll(() => videoState(page)).toMatchObject({ time: 83 });
  }

  test('a local video noted at 1:23 is all there after a reload', async ({ page }) => {
    await noteLocalVideo(page);
    await page.reload();
    await expect(button(page, 'Add note at 1:23')).toBeVisible();
    await expectNoteToSeek(page);
  });

  test('a file that has moved is found again, with its notes intact', async ({ page }) => {
    await noteLocalVideo(page);
    await page.evaluate(async () =>
      (await navigator.storage.getDirectory()).removeEntry('Weekly_finals.webm'),
    );
    await page.reload();
    await expect(page.getByText('Weekly_finals.webm has moved')).toBeVisible();
    await expect(shown(page, 'Only jabbed')).toBeVisible();
    await pickerGives(page, 'moved.webm');
    await button(page, 'Find the file again').click();
    await expectNoteToSeek(page);
  });

  test('on a later visit the browser is asked again, and a refusal is explained', async ({
    page,
  }) => {
    await noteLocalVideo(page);
    await page.addInitScript(() => {
      const answer = async () => window.permission ?? 'prompt';
      Object.assign(FileSystemHandle.prototype, {
        queryPermission: answer,
        requestPermission: answer,
      });
    });
    await page.reload();
    await expect(button(page, 'Allow access')).toBeVisible();
    await page.evaluate(() => (window.permission = 'denied'));
    await button(page, 'Allow access').click();
    await expect(page.getByText(/Allow file access in your/)).toBeVisible();
    await page.evaluate(() => (window.permission = 'granted'));
    await button(page, 'Retry').click();
    await expectNoteToSeek(page);
  });

  test('a refused picker is explained, and can be tried again', async ({ page }) => {
    await page.evaluate(() => {
      window.showOpenFilePicker = () => Promise.reject(new DOMException('', 'NotAllowedError'));
    });
    await button(page, 'Choose a file').click();
    await expect(dialog(page)).toContainText('File access refused');
    await pickerGives(page, 'set.webm');
    await button(page, 'Try again').click();
    await saveAndOpen(page, 'set');
  });

  test('a browser without file handles plays the file now, and asks for it after a reload', async ({
    page,
  }) => {
    await page.evaluate(() => delete window.showOpenFilePicker);
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Choose a file').click();
    await (await chooser).setFiles('test/fixtures/set.webm');
    await saveAndOpen(page, 'set');
    await page.reload();
    await expect(button(page, 'Find the file again')).toBeVisible();
  });

  test('a video dropped on the window is queued and plays', async ({ page }) => {
    await openApp(page, '/');
    const input = await page.context().newCDPSession(page);
    const files = [resolve('test/fixtures/set.webm')];
    for (const type of ['dragEnter', 'dragOver', 'drop']) {
      await input.send('Input.dispatchDragEvent', {
        type,
        x: 200,
        y: 400,
        data: { items: [], files, dragOperationsMask: 1 },
      });
    }
    await saveAndOpen(page, 'set');
  });
});
