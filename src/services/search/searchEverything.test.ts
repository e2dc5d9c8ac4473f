import fc from 'fast-check';
import i18next from 'i18next';
import { createEveryRecord } from '../../../test/support/everyRecord';
import { storeWithFrames } from '../../../test/support/matchup';
import { addTables, table } from '../../../test/support/moveTables';
import { wordsOf } from '../../domain/records';
import { SEARCHED, searchEverything } from './searchEverything';

let app;
beforeEach(async () => {
  app = await storeWithFrames();
});

const search = async (query, options) =>
  searchEverything(app.store, {
    query,
    limit: 5,
    game: app.game,
    roster: await app.store.list('characters'),
    ...options,
  });
const hitsOf = async (type, query) =>
  (await search(query)).find(({ id }) => id === type)?.hits ?? [];
const moves = async (query) =>
  (await hitsOf('moveRows', query)).map(({ place, record }) => `${place} ${record.input}`);
const notes = async (query) => (await hitsOf('matchupNotes', query)).map((hit) => hit.record.body);
const note = (body, opponent = app.Paul) =>
  app.add('matchupNotes', { opponentCharacterId: opponent.id, body });

it('finds every kind of record that has words, in any game, until it is deleted', async () => {
  const made = await app.store.write((tx) => createEveryRecord(tx, 'Another game'));
  const found = async (type) =>
    (await hitsOf(type, wordsOf(type, made[type])[0])).some(({ id }) => id === made[type].id);
  for (const type of SEARCHED) expect([type, await found(type)]).toEqual([type, true]);
  await app.store.write((tx) => tx.remove('games', made.games.id));
  for (const type of SEARCHED) expect([type, await found(type)]).toEqual([type, false]);
});

it.each([
  ['対空を意識する', '意識'],
  ['딜캐를 놓쳤다', '딜캐'],
  ['Écrase les boutons', 'BOUTONS ecrase'],
  ['ＥＷＧＦ ｶﾞｰﾄﾞ', 'ewgf ガード'],
  ['Step d/f+1,2 left', 'df1,2'],
  ['Punish with qcf.2', 'qcf.2'],
])('finds “%s” by “%s”', async (body, query) => {
  await note(body);
  await note('Something else');
  expect(await notes(query)).toEqual([body]);
});

it('takes %, _ and quotes as plain text', async () => {
  const bodies = ['50% lows', 'a_b', 'back\\slash', "it's*"];
  for (const body of [...bodies, '50 axb']) await note(body);
  for (const [at, query] of ['%', 'a_b', '\\', "'s*"].entries()) {
    expect(await notes(query)).toEqual([bodies[at]]);
  }
  expect([...(await moves('%')), ...(await moves('_'))]).toEqual([]);
});

it.each([
  ['kazuya df2', ['Kazuya df+2', 'Kazuya f,n,d,df+2']],
  ['df+2 paul', ['Paul df+2']],
  ["Paul's hopkick", ['Paul uf+4']],
  ['kaz 112', ['Kazuya 1,1,2']],
  ['devil jin 1,2', ['Devil Jin 1,2']],
  ['1,2 devil jin', ['Devil Jin 1,2']],
  ['jin 1,2', ['Jin 1,2']],
  ['df1', ['Kazuya d/f+1']],
  ['ff2', ['Paul f,F+2']],
  ['uf4', ['Kazuya uf+4', 'Paul uf+4']],
  ['1+2', ['Kazuya 1+2', 'Paul b+1+2']],
  ['twin pist', ['Kazuya 1+2']],
])('the moves for “%s”', async (query, expected) => {
  expect(await moves(query)).toEqual(expected);
});

it('puts exact inputs first, and keeps 1,2 apart from 1+2', async () => {
  const [{ hits }] = await search('1,2', { only: 'moveRows', limit: 50 });
  const inputs = hits.map(({ record }) => record.input);
  expect(inputs.slice(0, 4)).toEqual(['1,2', '1,2', '1,2', '1,2']);
  expect(inputs).not.toContain('1+2');
});

it('finds a normal however the table spells it', async () => {
  const tables = { Guile: table('Crouching Medium Kick | 8'), Ryu: table('2MK | 8') };
  await app.store.write((tx) => addTables(tx, { gameId: app.game.id, tables }));
  expect(await moves('cr.MK')).toEqual(['Guile Crouching Medium Kick', 'Ryu 2MK']);
  expect(await moves('guile 2mk')).toEqual(['Guile Crouching Medium Kick']);
});

it('finds notes about a character that do not name them', async () => {
  await note('Launch uf+4');
  await note('Duck uf+4', app.Jin);
  const replay = await app.addReplay({ opponentCharacterId: app.Paul.id });
  await app.add('replayNotes', { replayId: replay.id, timeSec: 83, body: 'Blocked uf+4' });
  expect(await notes('paul uf4')).toEqual(['Launch uf+4']);
  expect(await hitsOf('replayNotes', 'paul uf4')).toMatchObject([{ place: 'Grand finals' }]);
  expect(await hitsOf('replayNotes', 'jin uf4')).toEqual([]);
});

it.each([
  ['手癖', '手癖'],
  ['手癖', '#手癖'],
  ['hábito', 'habito'],
  ['habitude', 'habitude'],
])('finds a built-in tag that reads “%s” by “%s”', async (label, query) => {
  const replay = await app.addReplay();
  await app.add('replayNotes', { replayId: replay.id, timeSec: 1, tags: ['habit'] });
  i18next.addResource('en', 'translation', 'replayTags.habit', label);
  expect(await hitsOf('replayNotes', query)).toMatchObject([
    { excerpt: [{ text: '#' }, { text: label }] },
  ]);
});

it('finds a tag that begins with a digit, typed as it is shown', async () => {
  await app.add('techs', { name: 'Wall mix', tags: ['50/50'] });
  expect(await hitsOf('techs', '#50/50')).toMatchObject([{ record: { name: 'Wall mix' } }]);
});

it('finds a character once, though two devices each added them', async () => {
  await app.add('characters', { name: 'Paul', sameAs: app.Paul.id });
  expect(await hitsOf('characters', 'paul')).toMatchObject([{ id: app.Paul.id }]);
});

it('does not let a thousand matches of one kind hide the one of another', async () => {
  await app.add('drills', { name: 'Sidestep drill', targetReps: 10 });
  const fields = { gameId: app.game.id, opponentCharacterId: app.Paul.id };
  await app.store.write((tx) =>
    tx.createMany(
      'matchupNotes',
      Array.from({ length: 1000 }, (_, at) => ({ ...fields, body: `Sidestep ${at}` })),
    ),
  );
  const shape = ({ id, hits, more }) => [id, hits.length, more];
  expect((await search('sidestep')).map(shape)).toEqual([
    ['matchupNotes', 5, true],
    ['drills', 1, false],
  ]);
  expect((await search('sidestep', { only: 'matchupNotes', limit: 1000 })).map(shape)).toEqual([
    ['matchupNotes', 1000, false],
  ]);
});

it('finds a note by any stretch of its text', async () => {
  const letters = fc.array(fc.constantFrom(...`aÉdf12+,/%_\\'"[*? 意한ｶ😤`), { minLength: 1 });
  await fc.assert(
    fc.asyncProperty(letters, fc.nat(9), async (typed, from) => {
      const query = typed.slice(from % typed.length).join('');
      fc.pre(query.trim() !== '');
      const { id, body } = await note(typed.join(''));
      expect(await notes(query)).toEqual([body]);
      await app.store.write((tx) => tx.remove('matchupNotes', id));
    }),
    { seed: 7, numRuns: 200 },
  );
});
