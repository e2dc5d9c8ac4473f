import i18next from 'i18next';
import { openTestStore, storeWithGame } from '../../../test/support/database';
import { addTables, TABLES } from '../../../test/support/moveTables';
import { loadStrings } from '../../locales';
import { finishMerge, mergeBackup, mergeDownload } from '../database/merge';
import { eraseForever } from '../recentlyDeleted';
import { mergeGames } from './mergeGames';

beforeAll(async () =>
  i18next.init({ lng: 'en', resources: { en: { translation: await loadStrings('en') } } }),
);

async function download(from, to, condition = '1') {
  const entries = await from.entries(condition);
  await to.write((tx) => mergeDownload(tx, entries));
}

async function deviceWithPaul(time) {
  const { store, game } = await storeWithGame({}, { now: () => time });
  await store.write((tx) => addTables(tx, { gameId: game.id, tables: { Paul: TABLES.Paul } }));
  return store;
}

it.each([
  ['the cloud’s', 30_000],
  ['this device’s', 10_000],
])('doubles no move when games are merged into %s before the moves arrive', async (_, time) => {
  const cloud = await deviceWithPaul(20_000);
  const device = await deviceWithPaul(time);
  await download(cloud, device, `type != 'moveRows'`);
  await device.write((tx) => mergeGames(tx, 'Tekken 8'));
  const [game] = await device.list('games');
  const where = { gameId: game.id };
  expect(await device.count('moveRows', { where })).toBe(TABLES.Paul.length);

  await download(cloud, device, `type = 'moveRows'`);
  await device.write(finishMerge);
  expect(await device.count('characters', { where: { ...where, sameAs: null } })).toBe(1);
  expect(await device.count('moveRows', { where })).toBe(TABLES.Paul.length);
});

it('leaves a game erased when a backup is restored while its erasure arrives', async () => {
  const { store: cloud, game, add } = await storeWithGame();
  await add('techs', { name: 'Secret setup' });
  const device = await openTestStore();
  await download(cloud, device);
  await device.write(finishMerge);
  await cloud.write((tx) => tx.remove('games', game.id));
  await cloud.write((tx) => eraseForever(tx, [game.id]));

  await download(cloud, device, `type = 'games'`);
  const backup = await (await storeWithGame({ name: 'Guilty Gear' })).store.entries('1');
  await device.write((tx) => mergeBackup(tx, backup));
  await download(cloud, device, `type = 'techs'`);
  await device.write(finishMerge);
  expect(await device.list('techs')).toEqual([]);
  expect(await device.list('games')).toMatchObject([{ name: 'Guilty Gear' }]);
});
