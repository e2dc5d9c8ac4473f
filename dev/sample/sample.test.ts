import { RECORD_TYPES } from '../../src/domain/records';
import { openTestStore, storeWithGame } from '../../test/support/database';
import { addSample } from '.';

it('holds every record type, and is added only once', async () => {
  const store = await openTestStore();
  await store.write(addSample);
  const entries = await store.entries('1');
  expect(new Set(entries.map(({ type }) => type))).toEqual(new Set(RECORD_TYPES));
  await store.write(addSample);
  expect(await store.entries('1')).toHaveLength(entries.length);
});

it('fills a game that already has its name', async () => {
  const { store, game } = await storeWithGame();
  expect(await store.write(addSample)).toMatchObject({ gameId: game.id });
  expect(await store.count('games')).toBe(2);
});
