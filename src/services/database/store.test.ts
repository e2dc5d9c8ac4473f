import { openTestStore, sqliteDriver, storeWithGame } from '../../../test/support/database';
import { createEveryRecord } from '../../../test/support/everyRecord';
import { RECORD_TYPES } from '../../domain/records';
import { migrate, MIGRATIONS } from './migrations';

const counts = (store) => Promise.all(RECORD_TYPES.map((type) => store.count(type)));
const each = (total) => RECORD_TYPES.map(() => total);

describe('writing', () => {
  it('refuses a field over its limit and names it', async () => {
    const { add } = await storeWithGame();
    await expect(add('characters', { name: 'x'.repeat(41) })).rejects.toMatchObject({
      fields: { name: { key: 'invalid.tooLong', values: { limit: 40, length: 41 } } },
    });
  });

  it('rolls back a failed transaction, which no read or listener ever sees', async () => {
    const store = await openTestStore();
    const listener = jest.fn();
    store.subscribe(listener);
    let readMeanwhile;
    const failing = store.write(async (tx) => {
      await tx.create('games', { name: 'First' });
      readMeanwhile = store.count('games');
      await tx.create('games', { name: '' });
    });
    await expect(failing).rejects.toThrow('Invalid name');
    expect(await readMeanwhile).toBe(0);
    expect(listener).not.toHaveBeenCalled();
  });

  it('runs overlapping writes one after another, in order', async () => {
    const { store, game, add } = await storeWithGame({}, { now: () => 5000 });
    const titles = Array.from({ length: 20 }, (_, at) => `Quiz ${at}`);
    await Promise.all(titles.map((title) => add('quizzes', { title })));
    const saved = await store.list('quizzes', { where: { gameId: game.id } });
    expect(saved.map((quiz) => quiz.title)).toEqual(titles);
  });

  it('stamps edits forward on a slow clock, housekeeping by one, and no-ops not at all', async () => {
    let now = 50_000;
    const { store, game } = await storeWithGame({}, { now: () => now });
    const stampAfter = async (changes, options) =>
      (await store.write((tx) => tx.update('games', game.id, changes, options))).updatedAt;
    now = 10_000;
    expect(await stampAfter({ name: 'T8' })).toBe(50_001);
    now = 90_000;
    expect(await stampAfter({ name: 'T8' })).toBe(50_001);
    expect(await stampAfter({ sortIndex: 4 }, { housekeeping: true })).toBe(50_002);
    now = 95_000;
    expect(await stampAfter({ name: 'Tekken' })).toBe(95_000);
  });

  it('keeps fields from a newer app through an edit', async () => {
    const { store, game } = await storeWithGame({ season: 3 });
    await store.write((tx) => tx.update('games', game.id, { name: 'T8' }));
    expect(await store.get('games', game.id)).toMatchObject({ name: 'T8', season: 3 });
  });
});

describe('deleting', () => {
  it('removes every kind of child with its game, and no other game’s; undo restores them', async () => {
    const store = await openTestStore();
    const { games } = await store.write((tx) => createEveryRecord(tx));
    await store.write((tx) => createEveryRecord(tx, 'Other'));
    await store.write((tx) => tx.remove('games', games.id));
    expect(await counts(store)).toEqual(each(1));
    await store.write((tx) => tx.restore('games', games.id));
    expect(await counts(store)).toEqual(each(2));
  });

  it('leaves deleted what was deleted on its own, or still has a deleted parent', async () => {
    const store = await openTestStore();
    const { games, drills, plans, planSteps } = await store.write((tx) => createEveryRecord(tx));
    await store.write(async (tx) => {
      await tx.remove('drills', drills.id);
      await tx.remove('games', games.id);
      await tx.restore('games', games.id);
    });
    expect(await store.get('plans', plans.id)).not.toBeNull();
    expect(await store.get('drills', drills.id)).toBeNull();
    expect(await store.get('planSteps', planSteps.id)).toBeNull();
  });

  it('keeps a notebook that is for all games', async () => {
    const { store, game, add } = await storeWithGame();
    const notebook = await add('notebooks', { gameId: null, title: 'Mindset' });
    await add('notebookPages', { notebookId: notebook.id, body: 'Breathe' });
    await store.write((tx) => tx.remove('games', game.id));
    expect(await store.count('notebookPages')).toBe(1);
  });
});

describe('reading', () => {
  it('filters by field, tag and folded words, with % and _ as plain text', async () => {
    const { store, game, add } = await storeWithGame();
    await add('techs', { name: 'Élan 50%', tags: ['oki'] });
    await add('techs', { name: '対空を意識する' });
    const names = async (query) => (await store.list('techs', query)).map((tech) => tech.name);
    expect(await names({ matching: 'ＥＬＡＮ' })).toEqual(['Élan 50%']);
    expect(await names({ matching: '意識' })).toEqual(['対空を意識する']);
    expect(await names({ matching: '%' })).toEqual(['Élan 50%']);
    expect(await names({ matching: '_' })).toEqual([]);
    expect(await names({ has: { tags: 'oki' } })).toEqual(['Élan 50%']);
    expect(await names({ where: { gameId: [game.id, null], characterId: null } })).toHaveLength(2);
  });

  it('finds records by id or either parent, and totals them', async () => {
    const store = await openTestStore();
    const { drills, plans, planSteps } = await store.write((tx) => createEveryRecord(tx));
    for (const where of [
      { id: [planSteps.id] },
      { planId: [plans.id] },
      { drillId: [drills.id] },
      { drillId: drills.id },
    ]) {
      expect(await store.list('planSteps', { where })).toEqual([planSteps]);
    }
    expect(await store.totalsBy('drillLogs', 'drillId', { sum: 'reps' })).toEqual({
      [drills.id]: 6,
    });
  });
});

describe('migrating', () => {
  it('refuses a newer database and leaves it whole', async () => {
    const driver = sqliteDriver();
    await storeWithGame({}, { driver });
    await driver.exec('PRAGMA user_version = 999');
    await expect(openTestStore({ driver })).rejects.toThrow('startup.newerDatabase');
    expect(await driver.query('SELECT id FROM records')).toHaveLength(1);
  });

  it('undoes a migration that fails half way', async () => {
    const driver = sqliteDriver();
    await storeWithGame({}, { driver });
    const broken = [...MIGRATIONS, 'DELETE FROM records; NOT SQL;'];
    await expect(migrate(driver, broken)).rejects.toMatchObject({ code: 'SQLITE_ERROR' });
    expect(await (await openTestStore({ driver })).count('games')).toBe(1);
  });
});
