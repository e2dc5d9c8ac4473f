import { bringBackLostText, listLostTexts } from '../../src/services/database/lostTexts';
import { Draft } from '../../src/services/draft';
import { syncInTurn, twoDevices } from './devices';

const HOUSEKEEPING = { housekeeping: true };

it.each(['earlier', 'later'])('lets the later edit win if the %s syncs first', async (first) => {
  const { a, b, tech } = await twoDevices();
  await a.edit('techs', tech, { name: 'Earlier' });
  await b.edit('techs', tech, { name: 'Later' });
  await (first === 'earlier' ? syncInTurn(a, b, a) : syncInTurn(b, a, b));
  expect([await a.names('techs'), await b.names('techs')]).toEqual([['Later'], ['Later']]);
  expect([await a.lostWords(), await b.lostWords()]).toEqual([['Earlier'], []]);
});

it('brings losing text back on both devices, and keeps the text that it replaces', async () => {
  const { a, b, tech } = await twoDevices();
  await b.edit('techs', tech, { name: 'EWGF' });
  await syncInTurn(b, a);
  const [lost] = await listLostTexts(a.store);
  await a.store.write((tx) => bringBackLostText(tx, lost.id));
  await syncInTurn(a, b);
  expect(await b.names('techs')).toEqual(['Electric']);
  expect(await a.lostWords()).toEqual(['EWGF']);
});

it('gives a tie to the cloud', async () => {
  const { a, b, game } = await twoDevices();
  await a.edit('games', game, { sortIndex: 1 }, HOUSEKEEPING);
  await b.edit('games', game, { sortIndex: 2 }, HOUSEKEEPING);
  await syncInTurn(a, b, a);
  expect(await b.get('games', game)).toMatchObject({ sortIndex: 1 });
  expect(await b.contents()).toEqual(await a.contents());
});

it('does not bring a cleared field back', async () => {
  const { a, b, game } = await twoDevices();
  await a.edit('games', game, { mainCharacter: 'Kazuya' });
  await syncInTurn(a, b);
  await b.edit('games', game, { mainCharacter: null });
  await syncInTurn(b, a);
  expect(await a.get('games', game)).toMatchObject({ mainCharacter: null });
});

it('counts a win from each of two offline devices', async () => {
  const { a, b } = await twoDevices();
  const rival = await a.add('playerProfiles', { handle: 'Rival', isRival: true });
  await syncInTurn(a, b);
  const win = { profileId: rival.id, date: '2027-01-05', myScore: 1, theirScore: 0, quick: true };
  for (const device of [a, b]) await device.add('rivalSets', win);
  await syncInTurn(a, b, a);
  for (const device of [a, b]) expect(await device.store.count('rivalSets')).toBe(2);
});

it('keeps an offline edit when the other device only opens and saves the record', async () => {
  const { a, b, tech } = await twoDevices();
  await a.edit('techs', tech, { name: 'Written offline' });
  const { name, tags, origin } = await b.get('techs', tech);
  await b.edit('techs', tech, { name, tags, origin });
  await syncInTurn(b, a, b);
  expect(await b.names('techs')).toEqual(['Written offline']);
});

it('never lets a playback position or a reorder beat an edit or a delete', async () => {
  const { a, b, gameId } = await twoDevices();
  const replay = await a.add('replays', {
    gameId,
    title: 'Pools',
    source: 'localFile',
    uri: 'a.mp4',
  });
  const item = await a.add('focusItems', { gameId, refType: 'text', text: 'Duck', order: 3 });
  await syncInTurn(a, b);
  await a.edit('replays', replay, { title: 'Grand finals' });
  await a.remove('focusItems', item);
  await b.edit('replays', replay, { lastPositionSec: 83 }, HOUSEKEEPING);
  await b.store.write((tx) => tx.reorder('focusItems', [item.id]));
  await syncInTurn(b, a, b);
  expect([await b.names('replays'), await b.names('focusItems')]).toEqual([['Grand finals'], []]);
});

it('leaves text that is being typed alone, and saves it over the download', async () => {
  const { a, b, tech } = await twoDevices();
  const draft = new Draft(b.store, `tech:${tech.id}`);
  draft.change({ description: 'Half typed' });
  await a.edit('techs', tech, { name: 'EWGF', description: 'From the phone' });
  await syncInTurn(a, b);
  await draft.commit((tx, typed) => tx.update('techs', tech.id, typed));
  await syncInTurn(b, a);
  expect(await a.get('techs', tech)).toMatchObject({ name: 'EWGF', description: 'Half typed' });
  expect(await a.lostWords()).toContain('From the phone');
});
