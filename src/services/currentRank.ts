import { stepsOf, type RankEntry, type RankStep } from '../domain/ranks';
import type { Reader } from './database/reader';

const TREND_LENGTH = 7;

/** A game's entries, or one character's. Null is the entries that name no character. */
export interface Ladder {
  gameId: string;
  character?: string | null;
}

export async function currentRank(db: Reader, ladder: Ladder): Promise<RankEntry | null> {
  const [latest] = await db.list('rankEntries', { where: ladder, descending: true, limit: 1 });
  return latest ?? null;
}

/** The last few steps, oldest first, of the character that holds a game's current rank. */
export async function rankTrend(db: Reader, gameId: string): Promise<RankStep[]> {
  const current = await currentRank(db, { gameId });
  if (!current) return [];
  const where = { gameId, character: current.character };
  const entries = await db.list('rankEntries', { where, descending: true, limit: TREND_LENGTH });
  return stepsOf(entries.reverse());
}

export type GameRank = RankEntry & { gameName: string };

/** The current rank of each game that has one. */
export async function currentRanks(db: Reader): Promise<GameRank[]> {
  const ranks = (await db.list('games')).map(async ({ id, name }) => {
    const rank = await currentRank(db, { gameId: id });
    return rank ? [{ ...rank, gameName: name }] : [];
  });
  return (await Promise.all(ranks)).flat();
}
