import { storeWithGame } from '../../test/support/database';
import { habitsIn } from '../domain/scouting';
import { scoutedNotes } from './scouting';

async function scouted() {
  const { store, game, add } = await storeWithGame();
  const paul = await add('characters', { name: 'Paul' });
  const player = await add('playerProfiles', { handle: 'Fist' });
  const replay = async (fields, notes) => {
    const { id: replayId } = await add('replays', {
      title: 'Set',
      source: 'localFile',
      uri: 'a.mp4',
      ...fields,
    });
    for (const [body, tags] of notes)
      await add('replayNotes', { replayId, timeSec: 1, body, tags });
  };
  await replay({ profileIds: [player.id] }, [
    ['by profile', ['habit']],
    ['my drop', ['drop']],
    ['untagged', []],
  ]);
  await replay({ players: ['FIST'] }, [
    ['by handle', ['oki', 'habit']],
    ['', ['habit']],
  ]);
  await replay({ players: ['Fistful'], title: 'Fist' }, [['a namesake', ['habit']]]);
  await replay({ opponentCharacterId: paul.id }, [['an unnamed Paul', ['habit']]]);
  await replay({ opponentCharacterId: paul.id, players: ['Other'] }, [['another Paul', ['habit']]]);
  const bodies = async (opponent, kind) =>
    (await scoutedNotes(store, game.id, opponent, kind, 10)).map(({ body }) => body);
  return { bodies, player, characterId: paul.id };
}

it('keeps a rival’s habits apart from my mistakes and from other players of their character', async () => {
  const { bodies, ...rival } = await scouted();
  expect(await bodies(rival, 'habits')).toEqual(['an unnamed Paul', 'by handle', 'by profile', '']);
  expect(await bodies(rival, 'others')).toEqual(['another Paul', 'my drop', 'untagged']);
});

it('gathers a character’s habits from everyone who played it', async () => {
  const { bodies, characterId } = await scouted();
  expect(await bodies({ characterId }, 'habits')).toEqual(['another Paul', 'an unnamed Paul']);
});

it('reads only a player’s own replays while their character is unknown', async () => {
  const { bodies, player } = await scouted();
  expect(await bodies({ player }, 'habits')).toEqual(['by handle', 'by profile', '']);
});

it('reads a profile’s notes as a habit a line, keeping a leading minus', () => {
  expect(habitsIn('- Mashes\r\n\n-12 means nothing to them\n・暴れる\n*')).toEqual([
    'Mashes',
    '-12 means nothing to them',
    '暴れる',
  ]);
});
