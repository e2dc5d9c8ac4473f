import { HABIT_TAG } from '../domain/quickTags';
import type { Saved } from '../domain/records';
import { bearingOf, type Opponent } from '../domain/scouting';
import { AMONG } from './database/among';
import { columnOf, sourceOf, type Query } from './database/query';
import type { Reader } from './database/reader';
import { entryOf, recordOf, ROW_COLUMNS, type Row } from './database/rows';

type Replay = Saved<'replays'>;
export type ScoutedNote = Saved<'replayNotes'> & { replayTitle: string };

/** `habits` are the notes tagged so where the opponent themselves played; `others` are the rest. */
export type NoteKind = 'habits' | 'others';

/** The replays that name an opponent's profile, handle or character, newest first. */
export async function replaysAbout(
  db: Reader,
  gameId: string,
  opponent: Opponent,
): Promise<Replay[]> {
  const { player, characterId } = opponent;
  const queries: Query<'replays'>[] = [];
  if (player) {
    queries.push({ where: { gameId }, has: { profileIds: player.id } });
    queries.push({ where: { gameId }, matching: player.handle });
  }
  if (characterId) queries.push({ where: { gameId, opponentCharacterId: characterId } });
  const found = await Promise.all(queries.map((query) => db.list('replays', query)));
  return [...new Map(found.flat().map((replay) => [replay.id, replay])).values()]
    .filter((replay) => bearingOf(replay, opponent))
    .sort((a, b) => b.createdAt - a.createdAt);
}

/** Notes from the replays about an opponent: written ones first, then tagged, then the newest. */
export async function scoutedNotes(
  db: Reader,
  gameId: string,
  opponent: Opponent,
  kind: NoteKind,
  limit: number,
): Promise<ScoutedNote[]> {
  const replays = await replaysAbout(db, gameId, opponent);
  const titles = new Map(replays.map(({ id, title }) => [id, title]));
  const theirs = replays.filter((replay) => bearingOf(replay, opponent) === 'them');
  const tags = columnOf('replayNotes', 'tags');
  const { sql, params } = sourceOf('replayNotes', { where: { replayId: [...titles.keys()] } });
  const rows = await db.sql<Row>(
    `SELECT ${ROW_COLUMNS} ${sql}
       AND ? = (parent_id ${AMONG}
                AND ? IN (SELECT value FROM json_each(${tags})))
     ORDER BY ${columnOf('replayNotes', 'body')} = '', json_array_length(${tags}) = 0,
       created_at DESC, sort_key
     LIMIT ?`,
    [
      ...params,
      Number(kind === 'habits'),
      JSON.stringify(theirs.map(({ id }) => id)),
      HABIT_TAG,
      limit,
    ],
  );
  return rows
    .map((row) => recordOf<'replayNotes'>(entryOf(row)))
    .map((note) => ({ ...note, replayTitle: titles.get(note.replayId) ?? '' }));
}
