import { storeWithGame } from '../../test/support/database';
import { listCharacters } from './characters';
import { listDeletions, restoreDeletion } from './recentlyDeleted';
import { pasteRoster, renameCharacter } from './roster';
import { saveTech } from './techs';

async function withKazuya() {
  const { store, game, add } = await storeWithGame({ mainCharacter: 'kazuya' });
  const kazuya = await add('characters', { name: 'Kazuya' });
  const names = async () => (await listCharacters(store, game.id)).map(({ name }) => name);
  const main = async () => (await store.get('games', game.id)).mainCharacter;
  return { store, game, add, kazuya, names, main };
}

it('adds only the new names of a pasted roster', async () => {
  const { store, game, names } = await withKazuya();
  await store.write((tx) => pasteRoster(tx, game.id, 'Paul, ＫＡＺＵＹＡ\nKing\npaul'));
  expect(await names()).toEqual(['Kazuya', 'King', 'Paul']);
});

it.each([
  [' , \n', 'invalid.required'],
  [`Paul\n${'x'.repeat(41)}`, 'roster.nameTooLong'],
  [Array.from({ length: 501 }, (_, at) => at).join(), 'invalid.tooMany'],
])('refuses a bad roster whole (%#)', async (pasted, key) => {
  const { store, game, names } = await withKazuya();
  await expect(store.write((tx) => pasteRoster(tx, game.id, pasted))).rejects.toMatchObject({
    fields: { names: { key } },
  });
  expect(await names()).toEqual(['Kazuya']);
});

it('renames the main, ranks and players with the character', async () => {
  const { store, add, kazuya, main } = await withKazuya();
  await add('rankEntries', { date: '2027-01-01', rankLabel: 'Fujin', character: 'KAZUYA' });
  await add('rankEntries', { date: '2027-01-02', rankLabel: 'Garyu', character: 'Paul' });
  await add('playerProfiles', { handle: 'a', mains: ['Devil Kazuya', 'Kazuya'] });
  await add('playerProfiles', { handle: 'b', mains: ['Kazuya'], gameId: null });
  await store.write((tx) => renameCharacter(tx, kazuya, ' 一八 '));

  expect(await main()).toBe('一八');
  expect((await store.list('rankEntries')).map((rank) => rank.character)).toEqual(['一八', 'Paul']);
  expect((await store.list('playerProfiles')).map((player) => player.mains)).toEqual([
    ['Devil Kazuya', '一八'],
    ['一八'],
  ]);
});

it("leaves another game's character of the same name alone", async () => {
  const { store, add, kazuya } = await withKazuya();
  const { id: gameId } = await add('games', { name: 'Tekken 7', mainCharacter: 'Kazuya' });
  await add('characters', { gameId, name: 'Kazuya' });
  await add('playerProfiles', { handle: 'a', mains: ['Kazuya'], gameId });
  await add('playerProfiles', { handle: 'b', mains: ['Kazuya'], gameId: null });
  await store.write((tx) => renameCharacter(tx, kazuya, 'Kaz'));

  expect((await store.get('games', gameId)).mainCharacter).toBe('Kazuya');
  expect((await store.list('playerProfiles')).map((player) => player.mains)).toEqual([
    ['Kazuya'],
    ['Kaz', 'Kazuya'],
  ]);
});

it("refuses another character's name, but allows a change of case", async () => {
  const { store, add, kazuya, names } = await withKazuya();
  await add('characters', { name: 'Paul' });
  await expect(store.write((tx) => renameCharacter(tx, kazuya, 'paul'))).rejects.toMatchObject({
    fields: { name: { key: 'roster.nameTaken' } },
  });
  await store.write((tx) => renameCharacter(tx, kazuya, 'KAZUYA'));
  expect(await names()).toEqual(['KAZUYA', 'Paul']);
});

it('restores a character as the main, with their notes and the link from a tech edited meanwhile', async () => {
  const { store, game, add, kazuya, main } = await withKazuya();
  await add('matchupNotes', { opponentCharacterId: kazuya.id, body: 'Step left' });
  const tech = await add('techs', { name: 'Electric', characterId: kazuya.id });

  await store.write((tx) => tx.remove('characters', kazuya.id));
  expect(await store.count('matchupNotes')).toBe(0);
  const edited = { name: 'EWGF', character: '', inputs: '', description: '', tags: '' };
  await store.write((tx) => saveTech(tx, { gameId: game.id, tech }, edited));

  const [deletion] = await listDeletions(store);
  await store.write((tx) => restoreDeletion(tx, deletion));
  expect([await main(), await store.count('matchupNotes')]).toEqual(['kazuya', 1]);
  expect(await store.get('techs', tech.id)).toMatchObject({ name: 'EWGF', characterId: kazuya.id });
});

it('keeps one character, with the notes of both, when a delete is undone after adding them again', async () => {
  const { store, add, kazuya, names } = await withKazuya();
  await add('matchupNotes', { opponentCharacterId: kazuya.id, body: 'Step left' });
  await store.write((tx) => tx.remove('characters', kazuya.id));
  const again = await add('characters', { name: 'KAZUYA' });
  await add('matchupNotes', { opponentCharacterId: again.id, body: 'Duck' });
  await store.write((tx) => tx.restore('characters', kazuya.id));
  expect(await names()).toEqual(['Kazuya']);
  expect(await store.count('matchupNotes', { where: { opponentCharacterId: kazuya.id } })).toBe(2);
});
