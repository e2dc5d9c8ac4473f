import type { Move } from './frames/move';
import { safetyOf } from './frames/safety';
import { kindOf, needsOf } from './moveNeeds';
import type { Fields } from './records';

export const SHORT_QUIZ_MOVES = 12;

/** `count` items from all over a list, since tables are sorted by direction. */
function spread<T>(items: readonly T[], count: number): T[] {
  const step = Math.max(1, items.length / count);
  return Array.from({ length: count }).flatMap((_, at) => items[Math.floor(at * step)] ?? []);
}

/** The attacks that "safe or not?" has a known answer for. */
export const askable = (moves: readonly Move[]): Move[] =>
  moves.filter((move) => move.onBlock !== null && kindOf(move) === 'strike');

/**
 * The moves of a short quiz: all that the player has starred or written about, topped up with
 * everyday ones. About half are safe, so that guessing does not pay.
 */
export function shortQuizMoves(
  moves: readonly Move[],
  notedIds: ReadonlySet<string>,
  { safeLimit, notation }: Pick<Fields<'games'>, 'safeLimit' | 'notation'>,
): Move[] {
  const isSafe = (move: Move): boolean => safetyOf(move.onBlock, safeLimit) === 'safe';
  const noted = moves.filter((move) => move.onBlock !== null && notedIds.has(move.id));
  const everyday = askable(moves).filter(
    (move) => !notedIds.has(move.id) && /nothing|crouch|motion/.test(needsOf(move, notation)),
  );
  const safe = everyday.filter(isSafe);
  const room = Math.max(0, SHORT_QUIZ_MOVES - noted.length);
  const toHalf = SHORT_QUIZ_MOVES / 2 - noted.filter((move) => !isSafe(move)).length;
  const unsafe = spread(
    everyday.filter((move) => !isSafe(move)),
    Math.min(room, Math.max(0, toHalf, room - safe.length)),
  );
  const chosen = new Set([...noted, ...unsafe, ...spread(safe, room - unsafe.length)]);
  return moves.filter((move) => chosen.has(move));
}
