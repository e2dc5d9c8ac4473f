import { act, screen } from '@testing-library/react-native';
import { addTables, TABLES } from '../support/moveTables';
import { launchWithGame, open, tap, type } from '../support/phone';

async function launchWithFrames() {
  const app = await launchWithGame();
  const cast = await act(() =>
    app.store.write((tx) => addTables(tx, { gameId: app.gameId, tables: TABLES })),
  );
  return { ...app, ...cast };
}

it('searches for a move, stars its punish and makes the matchup’s quiz', async () => {
  const { store, Paul } = await launchWithFrames();
  await open('Search');
  await type('Search everything', 'paul uf4');
  await tap('-13 on block, unsafe');
  await tap(/^db\+1,2/, 'checkbox');
  expect(await screen.findByRole('checkbox', { checked: true })).toHaveTextContent(/db\+1,2/);

  await open('Matchups', { id: Paul.id });
  await tap('Punishes', 'tab');
  expect(await screen.findByText('by frames; check range')).toBeOnTheScreen();
  await tap('Make a frame quiz');
  await screen.findByRole('button', { name: 'Start Paul: frame quiz' });
  expect(await store.count('quizCards', { matching: 'pick db+1,2' })).toBe(1);
});

it('reads the frames once for a thousand notes, whose chips open the move', async () => {
  const { store, gameId, Paul } = await launchWithFrames();
  const note = { gameId, opponentCharacterId: Paul.id };
  const notes = Array.from({ length: 1000 }, (_, at) => ({ ...note, body: `Set ${at}: uf+4` }));
  await act(() => store.write((tx) => tx.createMany('matchupNotes', notes)));
  const list = jest.spyOn(store, 'list');
  await open('Matchups', { id: Paul.id });
  await screen.findAllByRole('link');
  expect(list.mock.calls.filter(([kind]) => kind === 'moveRows')).toHaveLength(1);

  await tap('uf+4 −13 on block, unsafe (Paul)', 'link');
  expect(await screen.findByText('Hopkick')).toBeOnTheScreen();
  expect(await screen.findByText('Show more')).toBeOnTheScreen();
});

it('reads a profile’s notes as about their mains, and a punish as my main’s', async () => {
  const { add, gameId } = await launchWithFrames();
  const { id } = await add('playerProfiles', {
    gameId,
    handle: 'Rook',
    mains: ['Jin', 'Paul'],
    notes: 'Loves uf+4. Punish it with df+2',
  });
  await open('Players', { id });
  expect(await screen.findByRole('link', { name: /^uf\+4 .*\(Paul\)$/ })).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: /^df\+2 .*\(Kazuya\)$/ })).toBeOnTheScreen();
});

it('reads a replay note in a brief as about the character of that replay', async () => {
  const { add, gameId, Jin } = await launchWithFrames();
  const player = await add('playerProfiles', { gameId, handle: 'Rook', mains: ['Paul', 'Jin'] });
  const replay = await add('replays', {
    gameId,
    title: 'Pools',
    source: 'localFile',
    uri: 'set.mp4',
    players: ['Rook'],
    opponentCharacterId: Jin.id,
  });
  await add('replayNotes', { gameId, replayId: replay.id, timeSec: 5, body: 'Duck `1,2`' });
  await open('Brief', { profileId: player.id });
  expect(await screen.findByRole('link', { name: /^1,2 −4 .*\(Jin\)$/ })).toBeOnTheScreen();
});
