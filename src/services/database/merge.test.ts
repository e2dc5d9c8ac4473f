import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { openTestStore, storeWithGame } from '../../../test/support/database';
import { RECORD_TYPES } from '../../domain/records';
import { bringBackLostText, listLostTexts } from './lostTexts';
import { mergeBackup, mergeDownload, previewBackup, readEntry } from './merge';

const entry = (type, fields, envelope) =>
  readEntry({
    type,
    id: randomUUID(),
    createdAt: 1,
    updatedAt: 1,
    deleted: false,
    fields,
    ...envelope,
  });
const contents = (store) => store.entries('1 ORDER BY id');

it('reads any value as a sound entry or as none', () => {
  const nearlySound = fc.record({
    type: fc.constantFrom(...RECORD_TYPES, 'constructor'),
    id: fc.uuid(),
    createdAt: fc.nat(),
    updatedAt: fc.oneof(fc.nat(), fc.jsonValue()),
    deleted: fc.boolean(),
    fields: fc.oneof(fc.jsonValue(), fc.record({ name: fc.jsonValue() })),
  });
  fc.assert(
    fc.property(fc.oneof(fc.anything(), nearlySound), (candidate) => {
      const read = readEntry(candidate);
      expect(readEntry(read)).toEqual(read);
      if (read && !read.deleted) expect(read.fields).not.toBeNull();
    }),
    { seed: 4, numRuns: 1000 },
  );
});

it('ends on the latest versions in whatever order and pages they come', async () => {
  const ids = [randomUUID(), randomUUID()];
  const versions = [1, 2, 3, 4, 5, 6].map((updatedAt) =>
    entry(
      'games',
      { name: `v${updatedAt}` },
      { id: ids[updatedAt % 2], updatedAt, deleted: updatedAt % 3 === 0 },
    ),
  );
  const shuffled = fc.shuffledSubarray(versions, { minLength: versions.length });
  await fc.assert(
    fc.asyncProperty(shuffled, fc.nat(6), async (arriving, split) => {
      const store = await openTestStore();
      await store.write((tx) => mergeDownload(tx, arriving.slice(0, split)));
      await store.write((tx) => mergeBackup(tx, arriving.slice(split)));
      expect(await store.list('games')).toMatchObject([{ name: 'v5' }]);
    }),
    { seed: 4, numRuns: 40 },
  );
});

it('lets the cloud win a tie, but not a backup', async () => {
  const { store, game } = await storeWithGame();
  const tied = [entry('games', { name: 'Tied' }, { id: game.id, updatedAt: game.updatedAt })];
  await store.write((tx) => mergeBackup(tx, tied));
  expect(await contents(store)).toMatchObject([{ fields: { name: 'Tekken 8' }, pending: true }]);
  await store.write((tx) => mergeDownload(tx, tied));
  expect(await contents(store)).toMatchObject([{ fields: { name: 'Tied' }, pending: false }]);
});

it('never turns a record into one of another type', async () => {
  const { store, game } = await storeWithGame();
  const other = [
    entry('notebooks', { title: 'Lab' }, { id: game.id, updatedAt: game.updatedAt + 1 }),
  ];
  expect(await previewBackup(store, other)).toMatchObject({ added: 0, updated: 0 });
  await store.write((tx) => mergeBackup(tx, other));
  expect(await store.get('games', game.id)).toEqual(game);
});

it('finishes when characters name each other as namesakes', async () => {
  const { store, game } = await storeWithGame();
  const ids = [randomUUID(), randomUUID()];
  const circle = ids.map((id, at) =>
    entry('characters', { gameId: game.id, name: 'Ryu', sameAs: ids[1 - at] }, { id }),
  );
  await store.write((tx) => mergeBackup(tx, circle));
  expect(await store.count('characters')).toBe(2);
});

it('keeps lost text while its game is deleted, and brings it back afterwards', async () => {
  const { store, game, add } = await storeWithGame();
  const { id, updatedAt } = await add('techs', { name: 'Mine' });
  const theirs = entry(
    'techs',
    { gameId: game.id, name: 'Theirs' },
    { id, updatedAt, deleted: true },
  );
  await store.write((tx) => mergeDownload(tx, [theirs]));
  await store.write((tx) => tx.remove('games', game.id));
  const [lost] = await listLostTexts(store);
  const bringBack = () => store.write((tx) => bringBackLostText(tx, lost.id));
  await expect(bringBack()).rejects.toMatchObject({ key: 'errors.gone' });
  await store.write((tx) => tx.restore('games', game.id));
  await bringBack();
  expect(await store.get('techs', id)).toMatchObject({ name: 'Mine' });
});
