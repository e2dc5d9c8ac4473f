import { RECORD_TYPES } from '../../src/domain/records';
import {
  button,
  dialog,
  download,
  expect,
  openApp,
  openWithGame,
  pick,
  seed,
  shown,
  test,
} from '../support/browser';
import { createEveryRecord } from '../support/everyRecord';

const offer = (page, text) =>
  pick(page, 'Restore a backup', {
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });

test('a backup of every record type is restored whole on a fresh profile', async ({
  page,
  newDevice,
}) => {
  await openApp(page, '/settings');
  await seed(page, createEveryRecord, 'Tekken 8');
  const backup = await download(page, 'Export backup');
  const { records } = JSON.parse(backup);
  expect(records.map(({ type }) => type).sort()).toEqual([...RECORD_TYPES].sort());

  const fresh = await newDevice();
  await openApp(fresh, '/settings');
  await offer(fresh, backup.slice(0, -40));
  await expect(fresh.getByRole('alert')).toContainText('damaged or incomplete');
  await offer(fresh, backup);
  await expect(dialog(fresh)).toContainText(`New records${RECORD_TYPES.length}`);
  await button(fresh, 'Restore').click();
  await expect(shown(fresh, 'Backup restored')).toBeVisible();
  await fresh.reload();
  expect(JSON.parse(await download(fresh, 'Export backup')).records).toEqual(records);

  await offer(fresh, backup);
  await expect(dialog(fresh)).toContainText('nothing newer');
  await expect(button(fresh, 'Restore')).toBeDisabled();
});

test('a game is restored from Recently deleted, erased, then brought back by a backup', async ({
  page,
}) => {
  const { gameId } = await openWithGame(page, '/settings');
  const deleteGame = () => seed(page, (tx, id) => tx.remove('games', id), gameId);
  const roster = () => seed(page, (tx) => tx.count('characters'));
  const backup = await download(page, 'Export backup');
  await deleteGame();
  await page.getByRole('button', { name: 'Recently deleted' }).click();
  await button(page.getByRole('group', { name: 'Tekken 8' }), 'Restore').click();
  await expect.poll(roster).toBe(1);

  await deleteGame();
  await button(page, 'Delete forever').click();
  await button(dialog(page), 'Delete forever').click();
  await expect(shown(page, 'What you delete waits here for 30 days.')).toBeVisible();
  await button(page, 'Back').click();
  expect(await download(page, 'Export backup')).not.toContain('Kazuya');

  await offer(page, backup);
  await page.getByRole('checkbox', { name: 'Also bring back 2 records deleted since' }).click();
  await button(page, 'Restore').click();
  await expect.poll(roster).toBe(1);
});

test('the crash screen still exports a backup', async ({ page }) => {
  await page.route('**/afterHome-*.js', (route) => route.abort());
  await openWithGame(page);
  await page.getByRole('tab', { name: 'Notes' }).click();
  await expect(shown(page, 'Something went wrong')).toBeVisible();
  expect(await download(page, 'Export backup')).toContain('Tekken 8');
});
