import type { Move } from '../domain/frames/move';
import { inputKey } from '../domain/frames/moveKey';
import type { MoveIndex } from '../domain/liveNotation/moveIndex';
import { readsAsNotation } from '../domain/liveNotation/prose';
import { readMoves } from '../domain/liveNotation/readMoves';
import { otherSpellings, unmarked } from '../domain/liveNotation/spellings';
import { subjectsOf, type Cast } from '../domain/liveNotation/subjects';
import { excerptOf } from '../domain/search/excerpt';
import { contains, type Clause } from './database/query';
import type { Reader } from './database/reader';
import { entryOf, recordOf, ROW_COLUMNS, type Entry, type Row } from './database/rows';
import type { Topic } from './database/transaction';
import { asHits, type Quoted } from './hits';
import { loadCast, loadIndexes } from './liveNotation';
import { allOf, anyOf, isAbout, spells } from './search/clauses';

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
const NOTES_PER_READ = 100;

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
  mainId: string | null,
): Promise<{ entry: Entry; text: string; ids: (string | null | undefined)[] }[]> {
  const replayIds = entries.flatMap((entry) => recordOf<'replayNotes'>(entry).replayId ?? []);
  const replays = await db.list('replays', { where: { id: [...new Set(replayIds)] } });
  const replayOf = new Map(replays.map((replay) => [replay.id, replay]));
  return entries.map((entry) => {
    if (entry.type === 'techs') {
      const { name, inputs, description, characterId } = recordOf<'techs'>(entry);
      const text = [name, inputs, description].filter(Boolean).join(' · ');
      return { entry, text, ids: [characterId ?? mainId] };
    }
    const note = recordOf<'matchupNotes' | 'replayNotes'>(entry);
    const match = 'replayId' in note ? replayOf.get(note.replayId) : note;
    return { entry, text: note.body, ids: [match?.opponentCharacterId, match?.myCharacterId] };
  });
}

/** A condition that every note which mentions one of the moves meets, and few others. */
function sieveFor(moves: readonly Mentioned[], { fighters, mainId }: Cast): Clause {
  const needles = [...new Set(moves.flatMap(needlesOf))];
  if (needles.length > MOST_NEEDLES) return allOf([]);
  const owners = fighters.filter(({ id }) => moves.some(({ characterId }) => characterId === id));
  // Any note may be about the main.
  const concerns = owners.flatMap(({ id, words }) =>
    id === mainId ? allOf([]) : [isAbout(id), allOf(words.trim().split(' ').map(contains))],
  );
  return allOf([anyOf(concerns), anyOf(needles.map(spells))]);
}

/** A game's notes that pass a sieve, last written first, a few at a time. */
async function sift(
  db: Reader,
  gameId: string,
  sieve: Clause,
  wantsMore: (entries: Entry[]) => Promise<boolean>,
): Promise<void> {
  for (let before: number | undefined = Number.MAX_SAFE_INTEGER; before;) {
    const rows: (Row & { at: number })[] = await db.sql(
      `SELECT rowid AS at, ${ROW_COLUMNS} FROM records NOT INDEXED
       WHERE rowid < ? AND type IN ('matchupNotes', 'replayNotes', 'techs') AND game_id = ?
         AND NOT deleted AND ${sieve.sql} ORDER BY rowid DESC LIMIT ${NOTES_PER_READ}`,
      [before, gameId, ...sieve.params],
    );
    if (rows.length > 0 && !(await wantsMore(rows.map(entryOf)))) return;
    before = rows[NOTES_PER_READ - 1]?.at;
  }
}

/** The matchup notes, replay notes and tech that mention any of these moves of one game. */
export async function findMentions(
  db: Reader,
  moves: readonly Mentioned[],
  limit = Infinity,
): Promise<Mention[]> {
  const gameId = moves[0]?.gameId;
  if (!gameId) return [];
  const cast = await loadCast(db, gameId);
  const owners = new Set(moves.map(({ characterId }) => characterId));
  const wanted = new Set(moves.map(({ id }) => id));
  const indexes = new Map<string, MoveIndex<Move>>();
  const found: ({ entry: Entry } & Pick<Mention, 'moveIds' | 'excerpt'>)[] = [];

  await sift(db, gameId, sieveFor(moves, cast), async (entries) => {
    for (const { entry, text, ids } of await readNotes(db, entries, cast.mainId)) {
      const subjects = subjectsOf(text, ids, cast);
      if (!subjects.some(({ id }) => owners.has(id))) continue;
      const missing = subjects.map(({ id }) => id).filter((id) => !indexes.has(id));
      if (missing.length > 0) {
        for (const [id, index] of await loadIndexes(db, missing)) indexes.set(id, index);
      }
      const spans = readMoves(text, subjects, indexes).filter(({ move }) => wanted.has(move.id));
      if (spans.length === 0) continue;
      const moveIds = spans.map(({ move }) => move.id);
      if (found.push({ entry, moveIds, excerpt: excerptOf(text, spans) }) >= limit) return false;
    }
    return true;
  });
  return asHits(db, found);
}
