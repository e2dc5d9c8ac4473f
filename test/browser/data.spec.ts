import { RECORD_TYPES } from '../../src/domain/records';
import { count, exportBackup, offerBackup } from '../support/backups';
import {
  button,
  dialog,
  expect,
  openApp,
  openWithGame,
  seed,
  shown,
  test,
} from '../support/browser';
import { createEveryRecord } from '../support/everyRecord';

test('a backup of every record type is restored whole on a fresh profile', async ({
  page,
  newDevice,
}) => {
  await openApp(page, '/settings');
  await seed(page, createEveryRecord, 'Tekken 8');
  const backup = await exportBackup(page);
  const { records } = JSON.parse(backup);
  expect(records.map(({ type }) => type).sort()).toEqual([...RECORD_TYPES].sort());

  const fresh = await newDevice();
  await openApp(fresh, '/settings');
  await offerBackup(fresh, backup.slice(0, -40));
  await expect(fresh.getByRole('alert')).toContainText('damaged or incomplete');
  await offerBackup(fresh, backup);
  await expect(dialog(fresh)).toContainText(`New records${RECORD_TYPES.length}`);
  await button(fresh, 'Restore').click();
  await expect(shown(fresh, 'Backup restored')).toBeVisible();
  await fresh.reload();
  expect(JSON.parse(await exportBackup(fresh)).records).toEqual(records);

  await offerBackup(fresh, backup);
  await expect(dialog(fresh)).toContainText('nothing newer');
  await expect(button(fresh, 'Restore')).toBeDisabled();
});

test('a game is restored from Recently deleted, erased, then brought back by a backup', async ({
  page,
}) => {
  const { gameId } = await openWithGame(page, '/settings');
  const deleteGame = () => seed(page, (tx, id) => tx.remove('games', id), gameId);
  const roster = () => count(page, 'characters');
  const nothingDeleted = shown(page, 'What you delete waits here for 30 days.');
  const backup = await exportBackup(page);
  await deleteGame();
  await page.getByRole('button', { name: 'Recently deleted' }).click();
  await button(page.getByRole('group', { name: 'Tekken 8' }), 'Restore').click();
  await expect.poll(roster).toBe(1);
  await expect(nothingDeleted).toBeVisible();

  await deleteGame();
  await button(page, 'Delete forever').click();
  await button(dialog(page), 'Delete forever').click();
  await expect(nothingDeleted).toBeVisible();
  await button(page, 'Back').click();
  expect(await exportBackup(page)).not.toContain('Kazuya');

  await offerBackup(page, backup);
  await page.getByRole('checkbox', { name: 'Also bring back 2 records deleted since' }).click();
  await button(page, 'Restore').click();
  await expect.poll(roster).toBe(1);
});

test('the crash screen still exports a backup', async ({ page }) => {
  await page.route('**/afterHome-*.js', (route) => route.abort());
  await openWithGame(page);
  await page.getByRole('tab', { name: 'Notes' }).click();
  await expect(shown(page, 'Something went wrong')).toBeVisible();
  expect(await exportBackup(page)).toContain('Tekken 8');
});
