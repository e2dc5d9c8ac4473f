import { storeWithGame } from '../../test/support/database';
import { keepProgress, replaysOfVideo, saveReplay, saveReplayNote } from './replays';
import { listQueue, nextReplay, playersInQueue } from './studyQueue';

async function queue() {
  const { store, game, add } = await storeWithGame();
  const fresh = { gameId: game.id, source: 'link', uri: '', startSec: 0 };
  const blank = { startSec: '', players: '', myCharacter: '', opponentCharacter: '' };
  const save = (title, input, before = fresh) =>
    store.write((tx) =>
      saveReplay(tx, before, {
        ...blank,
        title,
        uri: `https://example.com/${title}.mp4`,
        ...input,
      }),
    );
  const watch = ({ id }, progress) => store.write((tx) => keepProgress(tx, id, progress));
  return { store, gameId: game.id, add, save, watch };
}

it('offers what is being watched, then the oldest queued', async () => {
  const { store, gameId, save, watch } = await queue();
  const next = async () => (await nextReplay(store, gameId))?.title;
  const [first, second] = [await save('first'), await save('second')];
  expect(await next()).toBe('first');
  await watch(second, { reached: 'watching' });
  expect(await next()).toBe('second');
  for (const replay of [first, second]) await watch(replay, { reached: 'done' });
  await watch(second, { reached: 'watching' });
  expect(await next()).toBeUndefined();
});

it('filters by a player under any spelling, and by a character on either side', async () => {
  const { store, gameId, save } = await queue();
  const { myCharacterId } = await save('a', { players: 'Rival', myCharacter: 'Paul' });
  await save('b', { players: 'Me, RIVAL' });
  await save('c', { opponentCharacter: 'paul' });
  const titles = async (filter) => (await listQueue(store, gameId, filter, 9)).map((r) => r.title);
  const player = (await playersInQueue(store, gameId)).find(({ name }) => name !== 'Me');
  const character = { name: 'Paul', values: [myCharacterId] };
  expect(await titles({ player })).toEqual(['a', 'b']);
  expect(await titles({ character })).toEqual(['a', 'c']);
  expect(await titles({ player, character })).toEqual(['a']);
});

it('recognises a media link under other tracking parameters', async () => {
  const { store, gameId, save } = await queue();
  const replay = await save('a', { uri: 'https://example.com/決勝.mp4?utm_source=chat' });
  const again = { source: 'link', uri: 'https://example.com/決勝.mp4?fbclid=1' };
  expect(await replaysOfVideo(store, gameId, again)).toEqual([replay]);
  await expect(save('b', again)).rejects.toThrow('queue.sameStart');
});

it('keeps the position and a renamed player’s profile through an edit', async () => {
  const { store, add, save, watch } = await queue();
  const { id } = await add('playerProfiles', { handle: 'Rival' });
  const replay = await save('a', { players: 'rival' });
  await watch(replay, { positionSec: 83 });
  await store.write((tx) => tx.update('playerProfiles', id, { handle: 'Nemesis' }));
  expect(await save('a', { players: 'rival, Me' }, replay)).toMatchObject({
    profileIds: [id],
    lastPositionSec: 83,
  });
  expect(await save('a', { players: 'Me' }, replay)).toMatchObject({ profileIds: [] });
});

it('refuses an empty note, and one for a deleted replay', async () => {
  const { store, gameId, save } = await queue();
  const { id: replayId } = await save('a');
  const note = (body) =>
    store.write((tx) =>
      saveReplayNote(tx, undefined, { gameId, replayId, timeSec: 1, body, tags: [] }),
    );
  await expect(note(' ')).rejects.toThrow('Invalid body');
  await store.write((tx) => tx.remove('replays', replayId));
  await expect(note('Late')).rejects.toThrow('errors.gone');
});
