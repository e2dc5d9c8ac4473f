import { storeWithGame } from '../../test/support/database';
import { correctSet, listPlayers, logResult, logSet, playerNamed, saveProfile } from './players';

const date = '2027-01-05';

async function rivalry() {
  const { store, game, add } = await storeWithGame();
  const { id } = await add('playerProfiles', {
    handle: 'Deathfist99',
    isRival: true,
    wins: 2,
    losses: 1,
  });
  const list = (matching = '') => listPlayers(store, game.id, matching, 30);
  const record = async () => (await list())[0].record;
  const log = (myScore, theirScore, profileId = id) =>
    store.write((tx) => logSet(tx, profileId, { date, myScore, theirScore }));
  return { store, gameId: game.id, add, id, list, record, log };
}

it('adds wins and losses to the starting record, and ties to neither side', async () => {
  const { log, record } = await rivalry();
  for (const score of [
    [3, 1],
    [3, 1],
    [2, 2],
    [9, 10],
  ])
    await log(...score);
  expect(await record()).toEqual({ wins: 4, losses: 2 });
});

it('corrects the record when a set is edited, deleted or restored', async () => {
  const { store, log, record } = await rivalry();
  const set = await log(3, 1);
  await store.write((tx) => correctSet(tx, set, { date, myScore: 1, theirScore: 3 }));
  expect(await record()).toEqual({ wins: 2, losses: 2 });
  await store.write((tx) => tx.remove('rivalSets', set.id));
  expect(await record()).toEqual({ wins: 2, losses: 1 });
  await store.write((tx) => tx.restore('rivalSets', set.id));
  expect(await record()).toEqual({ wins: 2, losses: 2 });
});

it('counts +W and +L without editing the profile, so that no device’s result replaces another’s', async () => {
  const { store, id, record } = await rivalry();
  const before = await store.get('playerProfiles', id);
  for (const won of [true, true, false]) await store.write((tx) => logResult(tx, id, won, date));
  expect(await record()).toEqual({ wins: 4, losses: 2 });
  expect(await store.get('playerProfiles', id)).toEqual(before);
});

it('turns a +W into a set once it is given a score', async () => {
  const { store, id } = await rivalry();
  const tap = await store.write((tx) => logResult(tx, id, true, date));
  const correct = (myScore, theirScore) =>
    store.write((tx) => correctSet(tx, tap, { date, myScore, theirScore }));
  expect((await correct(0, 1)).quick).toBe(true);
  expect((await correct(3, 2)).quick).toBe(false);
});

it('lists this game’s and all games’ players, with recently played rivals first', async () => {
  const { add, list, log } = await rivalry();
  const other = await add('games', { name: 'Street Fighter 6' });
  await add('playerProfiles', { gameId: other.id, handle: 'Elsewhere' });
  await add('playerProfiles', { handle: 'Aaa', mains: ['King'] });
  await log(2, 0, (await add('playerProfiles', { gameId: null, handle: 'wakeupDP' })).id);
  expect((await list()).map(({ handle }) => handle)).toEqual(['wakeupDP', 'Deathfist99', 'Aaa']);
  expect(await list('king')).toMatchObject([{ handle: 'Aaa' }]);
});

it('knows a handle whatever its case, and refuses a second profile for it', async () => {
  const { store, gameId, id } = await rivalry();
  expect(await store.write((tx) => playerNamed(tx, gameId, ' DEATHFIST99'))).toMatchObject({ id });
  await expect(
    store.write((tx) => saveProfile(tx, gameId, undefined, { handle: 'deathfist99', mains: [] })),
  ).rejects.toMatchObject({ fields: { handle: { key: 'players.handleTaken' } } });
});

it('adds mains to the roster, unless the player is for all games and so outlives this one', async () => {
  const { store, gameId } = await rivalry();
  const save = (input) => store.write((tx) => saveProfile(tx, gameId, undefined, input));
  await save({ handle: 'GiantSwing', mains: ['King'] });
  await save({ handle: 'wakeupDP', mains: ['Ken', 'king'], allGames: true });
  expect(await store.list('characters')).toMatchObject([{ name: 'King' }]);
  await store.write((tx) => tx.remove('games', gameId));
  expect(await store.list('playerProfiles')).toMatchObject([{ mains: ['Ken', 'King'] }]);
});
