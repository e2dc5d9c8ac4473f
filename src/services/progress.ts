import { addDays } from 'date-fns/addDays';
import { dateOf, dayOf } from '../domain/days';
import { netChange, stepsOf, type RankEntry, type RankStep } from '../domain/ranks';
import type { Fields } from '../domain/records';
import { fold } from '../domain/text';
import { characterNamed } from './characters';
import { currentRank, type Ladder } from './currentRank';
import { columnOf, sourceOf } from './database/query';
import type { Reader } from './database/reader';
import type { Transaction } from './database/transaction';

export interface RankSummary {
  current: RankEntry;
  peak: RankEntry | null;
  /** For the current entry's character. */
  monthChange: number | null;
}

const CHARACTER = columnOf('rankEntries', 'character');
const POINTS = columnOf('rankEntries', 'points');
const RECENCY = `sort_key || printf('%016d', created_at) || id`;

/** The entry with the greatest `measure`; with a `GROUP BY` in `rest`, one for each group. */
async function topEntries(
  db: Reader,
  ladder: Ladder,
  measure: string,
  rest = '',
): Promise<RankEntry[]> {
  const { sql, params } = sourceOf('rankEntries', { where: ladder });
  const tops = await db.sql<{ id: string }>(
    `SELECT id FROM (SELECT id, max(${measure}) AS top ${sql} ${rest}) WHERE top IS NOT NULL`,
    params,
  );
  return db.list('rankEntries', { where: { id: tops.map(({ id }) => id) }, descending: true });
}

/** Each character's latest entry, newest first, and the entry that was saved last. */
export interface Standings {
  latest: RankEntry[];
  lastLogged?: RankEntry;
}

export async function standingsOf(db: Reader, gameId: string): Promise<Standings> {
  const [latest, [lastLogged]] = await Promise.all([
    topEntries(db, { gameId }, RECENCY, `GROUP BY ${CHARACTER}`),
    topEntries(db, { gameId }, 'created_at'),
  ]);
  return { latest, lastLogged };
}

/** The label that a new entry starts with: this character's current one, or else the last used. */
export function usualLabel({ latest, lastLogged }: Standings, character: string): string {
  const own = latest.find((entry) => fold(entry.character ?? '') === fold(character));
  return (own ?? lastLogged)?.rankLabel ?? '';
}

/** For each of these entries' characters, its last entry with points from before them all. */
async function entriesBefore(db: Reader, entries: readonly RankEntry[]): Promise<RankEntry[]> {
  const [first] = entries;
  if (!first) return [];
  const { sql, params } = sourceOf('rankEntries', {
    where: { gameId: first.gameId },
    to: first.date,
  });
  const characters = [...new Set(entries.map(({ character }) => character && fold(character)))];
  const rows = await db.sql<{ earlier: string | null }>(
    `SELECT (
       SELECT records.id ${sql} AND (sort_key, created_at, records.id) < (?, ?, ?)
         AND ${CHARACTER} IS wanted.value AND ${POINTS} IS NOT NULL
       ORDER BY sort_key DESC, created_at DESC, records.id DESC LIMIT 1
     ) AS earlier FROM json_each(?) AS wanted`,
    [...params, first.date, first.createdAt, first.id, JSON.stringify(characters)],
  );
  return db.list('rankEntries', { where: { id: rows.flatMap(({ earlier }) => earlier ?? []) } });
}

/** The latest `limit` entries, or those `from` a day on. */
export interface Span {
  from?: string;
  limit?: number;
}

/** The span of the last `days` days, today included. */
export function lastDays(days: number, today: string): Span {
  return { from: dayOf(addDays(dateOf(today), 1 - days)) };
}

/** A span's entries, oldest first. The first ones are compared with what came before it. */
export async function listSteps(db: Reader, ladder: Ladder, span: Span): Promise<RankStep[]> {
  const entries = await db.list('rankEntries', { where: ladder, ...span, descending: true });
  entries.reverse();
  const earlier = await entriesBefore(db, entries);
  return stepsOf([...earlier, ...entries]).slice(earlier.length);
}

export async function summarise(
  db: Reader,
  ladder: Ladder,
  today: string,
): Promise<RankSummary | null> {
  const current = await currentRank(db, ladder);
  if (!current) return null;
  const [[peak = null], month] = await Promise.all([
    topEntries(db, ladder, POINTS),
    listSteps(db, { ...ladder, character: current.character }, lastDays(30, today)),
  ]);
  return { current, peak, monthChange: netChange(month) };
}

/** Adds an entry or, given its id, edits it. The character takes the roster's spelling. */
export async function saveRankEntry(
  tx: Transaction,
  id: string | undefined,
  input: Fields<'rankEntries'> & { character: string },
): Promise<RankEntry> {
  const character = await characterNamed(tx, input.gameId, input.character);
  return tx.save('rankEntries', id, { ...input, character: character?.name ?? null });
}
