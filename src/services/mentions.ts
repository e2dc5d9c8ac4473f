import type { Move } from '../domain/frames/move';
import { inputKey } from '../domain/frames/moveKey';
import { readsAsNotation } from '../domain/liveNotation/prose';
import { readMoves } from '../domain/liveNotation/readMoves';
import { otherSpellings, unmarked } from '../domain/liveNotation/spellings';
import { subjectsOf } from '../domain/liveNotation/subjects';
import { excerptOf } from '../domain/search/excerpt';
import type { Reader } from './database/reader';
import { recordOf, type Entry } from './database/rows';
import type { Topic } from './database/transaction';
import { asHits, type Quoted } from './hits';
import { loadCast, loadIndexes } from './liveNotation';
import { anyOf, spells } from './search/clauses';

export interface Mention extends Quoted {
  moveIds: string[];
}

type Mentioned = Pick<Move, 'id' | 'gameId' | 'characterId' | 'input' | 'name'>;

export const MENTION_TOPICS: readonly Topic[] = [
  'games',
  'characters',
  'moveRows',
  'matchupNotes',
  'replays',
  'replayNotes',
  'techs',
];

/** Past this many spellings, reading every note costs less than sifting them in SQL. */
const MOST_NEEDLES = 40;

/** Text that any note which mentions the move holds, marks aside. */
function needlesOf({ input, name }: Mentioned): string[] {
  const key = inputKey(input);
  const forcedOnly = /^[\d,]+$/.test(key) && !readsAsNotation(key);
  return [forcedOnly ? `\`${key}\`` : key, ...otherSpellings(input), inputKey(name)]
    .map(unmarked)
    .filter(Boolean);
}

/** The text in which a record's moves become chips, and the characters on the record. */
async function readNotes(
  db: Reader,
  entries: readonly Entry[],
): Promise<{ entry: Entry; text: string; ids: (string | null | undefined)[] }[]> {
  const replayIds = entries.flatMap((entry) => recordOf<'replayNotes'>(entry).replayId ?? []);
  const replays = await db.list('replays', { where: { id: [...new Set(replayIds)] } });
  const replayOf = new Map(replays.map((replay) => [replay.id, replay]));
  return entries.map((entry) => {
    if (entry.type === 'techs') {
      const { name, inputs, description, characterId } = recordOf<'techs'>(entry);
      const text = [name, inputs, description].filter(Boolean).join(' · ');
      return { entry, text, ids: [characterId] };
    }
    const note = recordOf<'matchupNotes' | 'replayNotes'>(entry);
    const match = 'replayId' in note ? replayOf.get(note.replayId) : note;
    return { entry, text: note.body, ids: [match?.opponentCharacterId, match?.myCharacterId] };
  });
}

/** Every matchup note, replay note and tech that mentions one of a game's moves, newest first. */
export async function findMentions(db: Reader, moves: readonly Mentioned[]): Promise<Mention[]> {
  const gameId = moves[0]?.gameId;
  if (!gameId) return [];
  const needles = [...new Set(moves.flatMap(needlesOf))];
  const sieve =
    needles.length > MOST_NEEDLES ? { sql: '1', params: [] } : anyOf(needles.map(spells));
  const entries = await db.entries(
    `game_id = ? AND type IN ('matchupNotes', 'replayNotes', 'techs') AND deleted = 0
     AND ${sieve.sql} ORDER BY created_at DESC, sort_key`,
    [gameId, ...sieve.params],
  );
  if (entries.length === 0) return [];

  const cast = await loadCast(db, gameId);
  const owners = new Set(moves.map(({ characterId }) => characterId));
  const notes = (await readNotes(db, entries))
    .map((note) => ({ ...note, subjects: subjectsOf(note.text, note.ids, cast) }))
    .filter(({ subjects }) => subjects.some(({ id }) => owners.has(id)));
  const characterIds = new Set(notes.flatMap(({ subjects }) => subjects.map(({ id }) => id)));
  const indexes = await loadIndexes(db, [...characterIds]);
  const wanted = new Set(moves.map(({ id }) => id));
  const found = notes.flatMap(({ entry, text, subjects }) => {
    const spans = readMoves(text, subjects, indexes).filter(({ move }) => wanted.has(move.id));
    const moveIds = spans.map(({ move }) => move.id);
    return spans.length > 0 ? [{ entry, moveIds, excerpt: excerptOf(text, spans) }] : [];
  });
  return asHits(db, found);
}
