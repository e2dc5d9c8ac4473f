import type { Origin } from '../../src/domain/records';
import type { IdOf, Setting } from './setting';

/** Adds the queue, and returns the noted second that other sample records were made from. */
export async function addReplays(
  { tx, gameId, character }: Setting,
  profile: IdOf,
  videoUrl?: string,
): Promise<Origin> {
  const video = {
    gameId,
    source: videoUrl ? 'link' : 'localFile',
    uri: videoUrl ?? 'replay.mp4',
    myCharacterId: character('Kazuya'),
  } as const;
  const against = (handle: string, opponent: string): object => ({
    players: [handle],
    profileIds: [profile(handle)],
    opponentCharacterId: character(opponent),
  });
  const finals = await tx.create('replays', {
    ...video,
    ...against('Deathfist99', 'Paul'),
    title: 'Weekly finals, my loss',
    status: 'watching',
    lastPositionSec: 83,
  });
  await tx.create('replays', {
    ...video,
    ...against('JustFrame', 'Dragunov'),
    title: 'Grand finals',
  });
  const pools = await tx.create('replays', {
    ...video,
    ...against('GiantSwing', 'King'),
    title: 'Pools, round two',
    status: 'done',
  });

  const notes: [replayId: string, timeSec: number, body: string, tags: string[]][] = [
    [finals.id, 41, 'Blocked uf+4 and only jabbed.', ['missed punish']],
    [finals.id, 83, 'Third qcf+2 at round start. Wait for it.', ['habit']],
    [finals.id, 127, 'Dropped the wall carry on the right side.', ['drop']],
    [pools.id, 58, 'Always rolls back after a knockdown.', ['habit']],
    [pools.id, 150, 'Dash up and block to bait the power crush.', ['steal this']],
  ];
  await tx.createMany(
    'replayNotes',
    notes.map(([replayId, timeSec, body, tags]) => ({ gameId, replayId, timeSec, body, tags })),
  );
  return { replayId: finals.id, timeSec: 41 };
}
