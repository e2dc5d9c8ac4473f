import { storeWithFrames } from '../../test/support/matchup';
import { findMentions } from './mentions';

const marked = (mentions) =>
  mentions.map(({ type, place, excerpt }) => [type, place, excerpt.find(({ span }) => span).text]);

it('lists the notes, timestamps and tech that mention a move, and no namesake’s', async () => {
  const { store, add, addReplay, Paul, Kazuya, Jin } = await storeWithFrames();
  const replay = await addReplay({ opponentCharacterId: Paul.id });
  await add('matchupNotes', { opponentCharacterId: Paul.id, body: 'Launch u/f+4' });
  await add('matchupNotes', { opponentCharacterId: Paul.id, body: 'My uf+4 loses' });
  await add('matchupNotes', { opponentCharacterId: Jin.id, body: 'Not like Paul’s UF4' });
  await add('replayNotes', { replayId: replay.id, timeSec: 83, body: 'Blocked uf+4' });
  await add('techs', { characterId: Paul.id, name: 'Combo', inputs: 'uf+4 > qcf+2' });

  expect(marked(await findMentions(store, [Paul.moves['uf+4']]))).toEqual([
    ['techs', 'Paul', 'uf+4'],
    ['replayNotes', 'Grand finals', 'uf+4'],
    ['matchupNotes', 'Jin', 'UF4'],
    ['matchupNotes', 'Paul', 'u/f+4'],
  ]);
  expect(await findMentions(store, [Kazuya.moves['uf+4']])).toMatchObject([
    { record: { body: 'My uf+4 loses' } },
  ]);
  expect(await findMentions(store, await store.list('moveRows'))).toHaveLength(5);
});

it('reads a tech for any character as the main’s, as its chips do', async () => {
  const { store, add, Kazuya } = await storeWithFrames();
  const { id } = await add('techs', { name: 'Whiff punish', inputs: 'df+2' });
  expect(await findMentions(store, [Kazuya.moves['df+2']])).toMatchObject([{ id }]);
});

it('counts bare digits only in backticks', async () => {
  const { store, add, Paul } = await storeWithFrames();
  await add('matchupNotes', { opponentCharacterId: Paul.id, body: 'lost 1,2 rounds' });
  await add('matchupNotes', { opponentCharacterId: Paul.id, body: 'duck `1,2`' });
  expect(await findMentions(store, [Paul.moves['1,2']])).toMatchObject([
    { record: { body: 'duck `1,2`' } },
  ]);
});

it('reaches a mention under thousands of later records, and stops at a limit', async () => {
  const { store, game, Paul } = await storeWithFrames();
  const bodies = ['Launch qcf+2', ...Array(6000).fill('Blocked uf+4')];
  const note = { gameId: game.id, opponentCharacterId: Paul.id };
  await store.write((tx) =>
    tx.createMany(
      'matchupNotes',
      bodies.map((body) => ({ ...note, body })),
    ),
  );
  expect(await findMentions(store, [Paul.moves['qcf+2']])).toHaveLength(1);
  expect(await findMentions(store, [Paul.moves['uf+4']])).toHaveLength(6000);
  expect(await findMentions(store, [Paul.moves['uf+4']], 9)).toHaveLength(9);
});
