import { repeatedGames } from '../../src/domain/sameGames';
import { listCharacters } from '../../src/services/characters';
import { listDeletions } from '../../src/services/recentlyDeleted';
import { mergeGames } from '../../src/services/sync/mergeGames';
import { syncInTurn, twoDevices } from './devices';

const noteOn = (device, { id, gameId }, body) =>
  device.add('matchupNotes', { gameId, opponentCharacterId: id, body });

async function addRyu(device, gameId, moves = [], name = 'Ryu') {
  const ryu = await device.add('characters', { gameId, name });
  const rows = moves.map((move, order) => ({ gameId, characterId: ryu.id, order, ...move }));
  return { ...ryu, moves: await device.store.write((tx) => tx.createMany('moveRows', rows)) };
}

const star = (device, move, tech) =>
  device.add('punishStars', {
    gameId: move.gameId,
    opponentCharacterId: move.characterId,
    moveId: move.id,
    answerType: 'tech',
    answerId: tech.id,
  });

it('treats same-named characters as one, for late notes too', async () => {
  const { a, b, gameId } = await twoDevices();
  const older = await addRyu(a, gameId);
  const newer = await addRyu(b, gameId, [], 'ＲＹＵ');
  await noteOn(a, older, 'From A');
  await noteOn(b, newer, 'From B');
  await syncInTurn(b, a);
  await noteOn(b, newer, 'Late');
  await syncInTurn(b, a);
  expect(await listCharacters(b.store, gameId)).toMatchObject([{ id: older.id }]);
  const where = { opponentCharacterId: older.id };
  expect(await b.store.count('matchupNotes', { where })).toBe(3);
  expect(await b.contents()).toEqual(await a.contents());
});

it('joins their moves, with the later frames and all of the player’s notes and stars', async () => {
  const { a, b, gameId, tech } = await twoDevices();
  const ours = await addRyu(a, gameId, [
    { input: 'd/f+1', onBlock: -12, myNotes: 'Duck it' },
    { input: '2' },
  ]);
  const theirs = await addRyu(b, gameId, [
    { input: 'df1', onBlock: -14, myNotes: 'Launch it' },
    { input: '2' },
    { input: '2', startup: 20 },
  ]);
  await star(a, ours.moves[0], tech);
  await star(b, theirs.moves[0], tech);
  await syncInTurn(b, a);
  await star(b, theirs.moves[1], tech);
  await b.edit('moveRows', theirs.moves[1], { myNotes: 'Late' });
  await syncInTurn(b, a);

  expect(await a.store.list('moveRows')).toMatchObject([
    { id: ours.moves[0].id, onBlock: -14, myNotes: 'Duck it\n\nLaunch it' },
    { id: ours.moves[1].id, myNotes: 'Late' },
    { characterId: ours.id, startup: 20 },
  ]);
  expect(await a.store.list('punishStars')).toMatchObject(
    ours.moves.map(({ id }) => ({ moveId: id, opponentCharacterId: ours.id })),
  );
  expect(await listDeletions(a.store)).toEqual([]);
  expect(await b.contents()).toEqual(await a.contents());
});

it('keeps both moves when their notes would not fit in one', async () => {
  const { a, b, gameId } = await twoDevices();
  const notes = ['a', 'b'].map((letter) => ({ input: '1', myNotes: letter.repeat(3000) }));
  await addRyu(a, gameId, [notes[0]]);
  await addRyu(b, gameId, [notes[1]]);
  await syncInTurn(a, b, a);
  expect(await a.store.list('moveRows')).toMatchObject(notes);
});

it('keeps same-named games apart until they are merged, and then forwards late notes', async () => {
  const { a, b } = await twoDevices();
  const older = await a.add('games', { name: 'Street Fighter 6' });
  const newer = await b.add('games', { name: 'street fighter 6', mainCharacter: 'Ryu' });
  const ryu = await addRyu(a, older.id, [{ input: '5LP' }]);
  const namesake = await addRyu(b, newer.id, [{ input: '5LP' }]);
  await noteOn(b, namesake, 'From B');
  await syncInTurn(a, b, a);
  expect(repeatedGames(await a.store.list('games'))).toMatchObject([{ id: older.id }]);

  await a.store.write((tx) => mergeGames(tx, older.name));
  await noteOn(b, namesake, 'Late');
  await syncInTurn(a, b, a);
  expect(await b.names('games')).toEqual(['Tekken 8', 'Street Fighter 6']);
  expect(await b.get('games', older)).toMatchObject({ mainCharacter: 'Ryu' });
  const place = { gameId: older.id, opponentCharacterId: ryu.id };
  expect(await b.store.list('matchupNotes')).toMatchObject([place, place]);
  expect(await b.names('moveRows')).toEqual(['5LP']);
  expect(await b.contents()).toEqual(await a.contents());
});
