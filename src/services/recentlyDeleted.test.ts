import { openTestStore, sqliteDriver } from '../../test/support/database';
import { createEveryRecord } from '../../test/support/everyRecord';
import { RECORD_TYPES } from '../domain/records';
import { skippedKey } from './frames/importReport';
import { runKey, startPlan } from './plans';
import { eraseExpired, eraseForever, listDeletions, restoreDeletion } from './recentlyDeleted';

const DAY = 86_400_000;

async function workspace() {
  const clock = { now: DAY };
  const driver = sqliteDriver();
  const store = await openTestStore({ driver, now: () => clock.now });
  const made = await store.write((tx) => createEveryRecord(tx));
  const remove = (type) => store.write((tx) => tx.remove(type, made[type].id));
  return { clock, driver, store, made, remove };
}

it('lists a deleted game once, and restores all of it', async () => {
  const { store, remove } = await workspace();
  await remove('games');
  const deletions = await listDeletions(store);
  expect(deletions).toMatchObject([{ type: 'games', fields: { name: 'Tekken 8' } }]);
  await store.write((tx) => restoreDeletion(tx, deletions[0]));
  expect(await store.entries('NOT deleted')).toHaveLength(RECORD_TYPES.length);
});

it('restores the deleted notebook and game that a page needs, and no other deletion', async () => {
  const { store, remove } = await workspace();
  for (const type of ['notebookPages', 'notebooks', 'drills', 'games']) await remove(type);
  const page = (await listDeletions(store)).at(-1);
  await store.write((tx) => restoreDeletion(tx, page));
  expect(await store.count('notebookPages')).toBe(1);
  expect(await listDeletions(store)).toMatchObject([{ type: 'drills' }]);
});

it('erases a game down to its tombstones, leaving no words in the file', async () => {
  const { store, driver, made, remove } = await workspace();
  await store.write((tx) => tx.setLocal(`draft:tech:${made.techs.id}`, { name: 'Half typed' }));
  await remove('techs');
  await remove('games');
  const before = await store.entries('1 ORDER BY id');
  await store.write((tx) => eraseForever(tx, [made.games.id]));
  expect(await store.entries('1 ORDER BY id')).toMatchObject(
    before.map(({ id, updatedAt }) => ({
      id,
      updatedAt: updatedAt + 1,
      deleted: true,
      pending: true,
      fields: null,
    })),
  );
  expect(driver.db.serialize().toString()).not.toMatch(/wall game|electric|tekken|half typed/i);
});

it('keeps a deleted plan’s timer, which names its drills, only until the plan is erased', async () => {
  const { store, made, remove } = await workspace();
  const { id } = made.plans;
  await store.write((tx) => startPlan(tx, id, 0));
  await remove('plans');
  expect(await store.local(runKey(id))).toMatchObject({ steps: [{ name: made.drills.name }] });
  await store.write((tx) => eraseForever(tx, [id]));
  expect(await store.local(runKey(id))).toBeNull();
});

it('erases the rows that an import skipped with their game', async () => {
  const { store, made, remove } = await workspace();
  const { id } = made.games;
  await store.write((tx) => tx.setLocal(skippedKey(id), [{ excerpt: 'my secret setup' }]));
  await remove('games');
  await store.write((tx) => eraseForever(tx, [id]));
  expect(await store.local(skippedKey(id))).toBeNull();
});

it('erases nothing of a record that has been restored meanwhile', async () => {
  const { store, made, remove } = await workspace();
  await remove('techs');
  await store.write((tx) => eraseForever(tx, [made.games.id]));
  expect(await store.entries('fields IS NULL')).toEqual([]);
});

it('counts 30 days from the deletion, however old the children are', async () => {
  const { store, clock, remove } = await workspace();
  clock.now += 100 * DAY;
  await remove('replays');
  clock.now += 29 * DAY;
  await store.write(eraseExpired);
  expect(await store.entries('fields IS NULL')).toEqual([]);
  clock.now += 2 * DAY;
  await store.write(eraseExpired);
  expect(await store.entries('fields IS NULL ORDER BY type')).toMatchObject([
    { type: 'replayNotes' },
    { type: 'replays' },
  ]);
});

it('joins a restored character with a namesake added since', async () => {
  const { store, made, remove } = await workspace();
  await remove('characters');
  await store.write((tx) => tx.create('characters', { gameId: made.games.id, name: 'PAUL' }));
  const [paul] = await listDeletions(store);
  await store.write((tx) => restoreDeletion(tx, paul));
  expect(await store.list('characters', { where: { sameAs: null } })).toMatchObject([
    { name: 'Paul' },
  ]);
  expect(await store.count('matchupNotes')).toBe(1);
});
