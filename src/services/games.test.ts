import { openTestStore } from '../../test/support/database';
import { saveGame } from './games';

it('adds a newly named main to the roster, but does not bring back a deleted one', async () => {
  const store = await openTestStore();
  const save = (game, name, mainCharacter) =>
    store.write((tx) => saveGame(tx, game, { name, mainCharacter }));
  const game = await save(undefined, 'Tekken', 'Kazuya');
  const [kazuya] = await store.list('characters');
  await store.write((tx) => tx.remove('characters', kazuya.id));

  const renamed = await save(game, 'Tekken 8', 'Kazuya');
  expect(await store.list('characters')).toEqual([]);
  await save(renamed, 'Tekken 8', 'Jin');
  expect(await store.list('characters')).toMatchObject([{ name: 'Jin' }]);
});
