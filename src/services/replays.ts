import type { Fields, Saved } from '../domain/records';
import { InvalidFields, Refusal } from '../domain/refusal';
import { linkOf, readVideoLink, videoKey, type VideoLink } from '../domain/replays/videoLink';
import { fold, splitList } from '../domain/text';
import { requireTimecode } from '../domain/timecode';
import { characterNamed } from './characters';
import type { Reader } from './database/reader';
import type { Transaction } from './database/transaction';
import { replaysWhere, type Replay } from './studyQueue';

export type VideoAddress = Pick<Replay, 'source' | 'uri'>;

/** A saved replay, or the video that a new one is made of. */
export type ReplayStart = VideoAddress & Pick<Replay, 'gameId' | 'startSec'> & Partial<Replay>;

/** A replay as its form holds it. */
interface ReplayInput {
  title: string;
  uri: string;
  startSec: string;
  players: string;
  myCharacter: string;
  opponentCharacter: string;
}

/** The link typed in a form's `uri` field. */
function requireLink(text: string): VideoLink {
  try {
    return readVideoLink(text);
  } catch (error) {
    throw error instanceof Refusal ? new InvalidFields({ uri: error }) : error;
  }
}

/** A game's replays of one video. Local files are told apart by name alone. */
export async function replaysOfVideo(
  db: Reader,
  gameId: string,
  video: VideoAddress,
): Promise<Replay[]> {
  const keyOf = (address: VideoAddress): string => {
    const link = linkOf(address);
    return link ? videoKey(link) : address.uri;
  };
  const link = linkOf(video);
  const telltale = link ? link.id || new URL(link.url).pathname : video.uri;
  const likely = await replaysWhere(db, gameId, [
    { sql: `instr(json_extract(fields, '$.uri'), ?)`, params: [telltale] },
  ]);
  return likely.filter((replay) => keyOf(replay) === keyOf(video));
}

async function profilesNamed(db: Reader, gameId: string, handles: string[]): Promise<string[]> {
  const where = { gameId: [gameId, null] };
  const found = await Promise.all(
    handles
      .map(fold)
      .map((handle) => db.list('playerProfiles', { where, from: handle, to: handle, limit: 1 })),
  );
  return found.flat().map(({ id }) => id);
}

/** Adds a replay or, given a saved one, edits it. Players are linked to their namesake profiles. */
export async function saveReplay(
  tx: Transaction,
  before: ReplayStart,
  input: ReplayInput,
): Promise<Replay> {
  const { id, gameId, source } = before;
  const uri = source === 'link' ? requireLink(input.uri).url : input.uri;
  const startSec = requireTimecode(input.startSec.trim() || '0', 'startSec');
  const moved = !id || startSec !== before.startSec;
  if (source === 'link' && (moved || uri !== before.uri)) {
    const others = await replaysOfVideo(tx, gameId, { source, uri });
    if (others.some((other) => other.id !== id && other.startSec === startSec)) {
      throw new Refusal('queue.sameStart');
    }
  }
  const character = async (field: 'myCharacter' | 'opponentCharacter'): Promise<string | null> =>
    (await characterNamed(tx, gameId, input[field], field))?.id ?? null;
  const players = splitList(input.players);
  // A profile renamed since stays linked while nobody is taken off the replay.
  const stillLinked = before.players?.every((name) => players.includes(name)) && before.profileIds;
  return tx.save('replays', id, {
    gameId,
    source,
    uri,
    startSec,
    players,
    title: input.title,
    profileIds: [
      ...new Set([...(stillLinked || []), ...(await profilesNamed(tx, gameId, players))]),
    ],
    myCharacterId: await character('myCharacter'),
    opponentCharacterId: await character('opponentCharacter'),
    lastPositionSec: moved ? startSec : undefined,
  });
}

export interface Progress {
  positionSec?: number;
  reached?: 'watching' | 'done';
}

/** Records how far a replay has been watched. It never moves one back, nor beats a real edit. */
export async function keepProgress(
  tx: Transaction,
  replayId: string,
  { positionSec, reached }: Progress,
): Promise<void> {
  const replay = await tx.get('replays', replayId);
  if (!replay) return;
  const status = replay.status === 'done' ? undefined : reached;
  const changes = { status, lastPositionSec: positionSec };
  await tx.update('replays', replayId, changes, { housekeeping: true });
}

export type ReplayNote = Saved<'replayNotes'>;

/** Adds a note or, given an id, edits it. A note needs words or a tag. */
export async function saveReplayNote(
  tx: Transaction,
  id: string | undefined,
  note: Fields<'replayNotes'>,
): Promise<ReplayNote> {
  const body = note.body.trim();
  if (!body && note.tags.length === 0)
    throw new InvalidFields({ body: { key: 'replay.emptyNote' } });
  if (!(await tx.get('replays', note.replayId))) throw new Refusal('errors.gone');
  if (!id) await keepProgress(tx, note.replayId, { reached: 'watching' });
  return tx.save('replayNotes', id, { ...note, body });
}
