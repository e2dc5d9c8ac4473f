import { t } from 'i18next';
import { inputKey } from '../../domain/frames/moveKey';
import { otherSpellings } from '../../domain/liveNotation/spellings';
import { readTags, tagLabel } from '../../domain/quickTags';
import { wordsOf, type RecordType } from '../../domain/records';
import { excerptOf, type Part } from '../../domain/search/excerpt';
import { findMatches } from '../../domain/search/matches';
import { scopeOf, wordsIn, type Scope } from '../../domain/search/query';
import { rankMoves } from '../../domain/search/rankMoves';
import { fold } from '../../domain/text';
import { findCharacter, type Character } from '../characters';
import { AMONG } from '../database/among';
import type { Clause } from '../database/query';
import type { Reader } from '../database/reader';
import { recordOf, type Entry } from '../database/rows';
import type { Game } from '../games';
import { asHits, type Quoted } from '../hits';
import { allOf, anyOf, holds, inputIs, isAbout } from './clauses';
import { scan } from './scan';

/** What is searched, in the order that results are shown. */
export const SEARCHED = [
  'characters',
  'playerProfiles',
  'moveRows',
  'matchupNotes',
  'replayNotes',
  'techs',
  'notebookPages',
  'replays',
  'notebooks',
  'drills',
  'plans',
  'quizzes',
  'quizCards',
  'focusItems',
  'rankEntries',
] as const satisfies RecordType[];

type Searched = (typeof SEARCHED)[number];

export interface Search {
  query: string;
  /** The most results to give of each type. */
  limit: number;
  only?: Searched;
  /** Every game's characters. */
  roster: readonly Character[];
  /** Its moves come first, and its main's before those. */
  game?: Pick<Game, 'id' | 'mainCharacter'> | null;
}

export interface ResultGroup {
  id: Searched;
  hits: Quoted[];
  more: boolean;
}

type Named = Scope<Character> | null;

/** Every word is in the record's text, but it may be about a character without naming them. */
function wordsClause(query: string, scope: Named): Clause {
  const all = (words: readonly string[]): Clause => allOf(words.map(holds));
  const typed = scope
    ? allOf([
        all(scope.rest),
        anyOf([all(scope.naming), ...scope.characters.map(({ id }) => isAbout(id))]),
      ])
    : all(wordsIn(query));
  // A built-in tag is typed in the player's language and stored in English.
  const label = wordsIn(query).join(' ');
  const [tag = ''] = readTags(label, t);
  const isTranslated = tag !== label && fold(tagLabel(tag, t)) === label;
  return isTranslated ? anyOf([typed, holds(tag)]) : typed;
}

/** The named character's moves that the rest of the query finds, then those the scan found. */
async function orderMoves(
  db: Reader,
  { query, game, roster }: Search,
  scope: Named,
  scanned: Entry[],
): Promise<Entry[]> {
  const inGame = roster.filter(({ gameId }) => gameId === game?.id);
  const main = findCharacter(inGame, game?.mainCharacter ?? null);
  const order = [...(main ? [main] : []), ...inGame, ...roster].map(({ id }) => id);
  const rank = (entries: Entry[], text: string): string[] =>
    rankMoves(entries.map(recordOf<'moveRows'>), text, order).map(({ id }) => id);

  const theirs = scope
    ? await db.entries(`parent_id ${AMONG} AND +type = 'moveRows' AND NOT deleted`, [
        JSON.stringify(scope.characters.map(({ id }) => id)),
      ])
    : [];
  const byId = new Map([...theirs, ...scanned].map((entry) => [entry.id, entry]));
  const ids = new Set([...rank(theirs, scope?.rest.join(' ') ?? ''), ...rank(scanned, query)]);
  return [...ids].flatMap((id) => byId.get(id) ?? []);
}

function quote(entry: Entry, query: string): Part[] {
  if (entry.type === 'moveRows') {
    // A move's result shows its input and name anyway.
    const { myNotes } = recordOf<'moveRows'>(entry);
    const spans = findMatches(myNotes, query);
    return spans.length > 0 ? excerptOf(myNotes, spans) : [];
  }
  const { tags = [], ...fields }: { tags?: string[] } = entry.fields ?? {};
  const labels = tags.map((tag) => `#${entry.type === 'replayNotes' ? tagLabel(tag, t) : tag}`);
  const text = [wordsOf(entry.type, fields).join(' · '), ...labels].join(' ').trim();
  return excerptOf(text, findMatches(text, query));
}

/** Searches every game's records, and groups what it finds by type. */
export async function searchEverything(db: Reader, search: Search): Promise<ResultGroup[]> {
  const { query, limit, only, roster } = search;
  if (!fold(query)) return [];
  const types = only ? [only] : SEARCHED;
  const scope = scopeOf(wordsIn(query), roster);
  const withMoves = types.includes('moveRows');
  const inputs = withMoves ? [inputKey(query), ...otherSpellings(query)] : [];
  const entries = await scan(db, {
    types,
    most: limit + 1,
    words: wordsClause(query, scope),
    input: anyOf(inputs.map(inputIs)),
  });

  const scanned = entries.filter(({ type }) => type === 'moveRows');
  const moves = withMoves ? await orderMoves(db, search, scope, scanned) : [];
  const found = (id: Searched): Entry[] =>
    id === 'moveRows' ? moves : entries.filter(({ type }) => type === id);
  const shown = types.flatMap((id) => found(id).slice(0, limit));
  const all = await asHits(
    db,
    shown.map((entry) => ({ entry, excerpt: quote(entry, query) })),
  );
  const groups = types.map((id) => ({
    id,
    hits: all.filter(({ type }) => type === id),
    more: found(id).length > limit,
  }));
  // Plain words are likelier the player's own than part of a move's name.
  const trails = ({ id }: ResultGroup): boolean =>
    id === 'moveRows' && !scope && !/[\d.+]/.test(fold(query));
  return groups
    .filter(({ hits }) => hits.length > 0)
    .sort((a, b) => Number(trails(a)) - Number(trails(b)));
}
