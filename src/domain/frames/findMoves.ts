import { fold } from '../text';
import { inputKey, type Named } from './moveKey';

/** Strings are often typed without their commas: `112`, `ff2`. */
const withoutCommas = (key: string): string => key.replaceAll(',', '');

/** The moves that a search finds: exact inputs, then inputs that start so, then any text. */
export function findMoves<M extends Named & { notes?: string; myNotes?: string }>(
  moves: readonly M[],
  query: string,
): M[] {
  const words = fold(query).split(' ').filter(Boolean);
  if (words.length === 0) return [...moves];
  const wanted = inputKey(query);
  const holdsWords = (text: string): boolean => words.every((word) => text.includes(word));
  // Notes are full of figures and other moves' inputs, so only words are looked for there.
  const searchesNotes = !/\d/.test(wanted);

  const rankOf = (move: M): number => {
    const key = inputKey(move.input);
    if (move.input === query.trim()) return 0;
    if (key === wanted) return 1;
    if (withoutCommas(key) === wanted) return 2;
    if (key.startsWith(wanted)) return 3;
    if (withoutCommas(key).startsWith(wanted)) return 4;
    if (key.includes(wanted) || holdsWords(`${key} ${fold(move.name)}`)) return 5;
    return searchesNotes && holdsWords(fold(`${move.myNotes ?? ''} ${move.notes ?? ''}`)) ? 6 : -1;
  };

  return moves
    .map((move) => ({ move, rank: rankOf(move) }))
    .filter(({ rank }) => rank >= 0)
    .sort((a, b) => a.rank - b.rank)
    .map(({ move }) => move);
}
