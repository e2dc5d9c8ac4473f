import { storeWithGame } from '../../test/support/database';
import { currentRanks, rankTrend } from './currentRank';
import { lastDays, listSteps, saveRankEntry, standingsOf, summarise, usualLabel } from './progress';

const TODAY = '2027-03-31';

async function logOf(rows) {
  const { store, game, add } = await storeWithGame();
  for (const [date, rankLabel, points, character = 'Kazuya'] of rows) {
    await add('rankEntries', { date, rankLabel, points, character });
  }
  return { store, add, gameId: game.id };
}

const CLIMB = [
  ['2027-01-10', 'Garyu', 100],
  ['2027-02-20', 'Fujin', 300],
  ['2027-02-25', 'Warrior', 10, 'Reina'],
  ['2027-03-01', 'Garyu', 180],
  ['2027-03-02', 'garyu', 190],
  ['2027-03-10', 'Assailant', 40, 'Reina'],
  ['2027-03-15', 'Fujin', null],
  ['2027-03-30', 'Fujin', 260],
];

it('compares each entry with its own character, and calls only a rise to a new label a promotion', async () => {
  const { store, gameId } = await logOf(CLIMB);
  const steps = await listSteps(store, { gameId }, {});
  expect(steps.map(({ change }) => change)).toEqual([null, 200, null, -120, 10, 30, null, 70]);
  expect(steps.filter(({ promoted }) => promoted).map(({ points }) => points)).toEqual([
    300, 40, 260,
  ]);
});

it('reads the same steps whichever span they are seen through', async () => {
  const { store, gameId } = await logOf([
    ...CLIMB,
    ['2027-03-30', 'Fujin', 250],
    ['2027-03-30', 'Gold', 5, null],
    ['2027-03-30', 'Gold', 7, null],
  ]);
  const all = await listSteps(store, { gameId }, {});
  for (let limit = 1; limit <= all.length; limit++) {
    expect(await listSteps(store, { gameId }, { limit })).toEqual(all.slice(-limit));
  }
  expect(await listSteps(store, { gameId }, lastDays(30, TODAY))).toEqual(all.slice(4));
});

it('gives the current rank, the peak and the change since 30 days ago', async () => {
  const { store, gameId } = await logOf(CLIMB);
  expect(await summarise(store, { gameId }, TODAY)).toMatchObject({
    current: { points: 260 },
    peak: { points: 300 },
    monthChange: 80,
  });
  expect(await summarise(store, { gameId, character: 'Reina' }, TODAY)).toMatchObject({
    current: { points: 40 },
    peak: { points: 40 },
    monthChange: 30,
  });
  expect(await summarise(store, { gameId, character: 'Paul' }, TODAY)).toBeNull();
});

it('invents no figures for ranks without points', async () => {
  const { store, gameId } = await logOf([[TODAY, 'Floor 10', null]]);
  expect(await summarise(store, { gameId }, TODAY)).toMatchObject({
    peak: null,
    monthChange: null,
  });
});

it('keeps the current rank and label when an older entry is filled in', async () => {
  const { store, gameId } = await logOf([...CLIMB, ['2026-12-01', 'Beginner', 0, 'Reina']]);
  const standings = await standingsOf(store, gameId);
  expect(standings.lastLogged.character).toBe('Reina');
  expect(usualLabel(standings, 'reina')).toBe('Assailant');
  expect(usualLabel(standings, 'Kazuya')).toBe('Fujin');
  expect((await rankTrend(store, gameId)).at(-1)).toMatchObject({ points: 260, change: 70 });
});

it('lists a current rank for each game that has one', async () => {
  const { store, add } = await logOf(CLIMB);
  await add('games', { name: 'Street Fighter 6' });
  expect(await currentRanks(store)).toMatchObject([{ gameName: 'Tekken 8', rankLabel: 'Fujin' }]);
});

it('files an entry under the roster’s spelling of its character', async () => {
  const { store, add, gameId } = await logOf([]);
  await add('characters', { name: 'Kazuya' });
  const save = (character) =>
    store.write((tx) =>
      saveRankEntry(tx, undefined, { gameId, date: TODAY, rankLabel: 'Fujin', character }),
    );
  expect((await save('ＫＡＺＵＹＡ')).character).toBe('Kazuya');
  expect((await save(' ')).character).toBeNull();
});

it('draws one line for a character that two devices spelt differently', async () => {
  const { store, gameId } = await logOf([
    ['2027-01-10', 'Fujin', 300, 'kazuya'],
    ['2027-03-10', 'Garyu', 100, 'ＫＡＺＵＹＡ'],
    ['2027-03-20', 'Garyu', 150, 'Kazuya'],
  ]);
  expect((await standingsOf(store, gameId)).latest).toMatchObject([{ points: 150 }]);
  const line = [null, -200, 50].map((change) => ({ change, character: 'Kazuya' }));
  expect(await listSteps(store, { gameId }, {})).toMatchObject(line);
  expect(await rankTrend(store, gameId)).toMatchObject(line);
  expect(await summarise(store, { gameId, character: 'Kazuya' }, TODAY)).toMatchObject({
    peak: { points: 300 },
    monthChange: -150,
  });
});
