import { findMoves } from '../frames/findMoves';
import type { Move } from '../frames/move';
import { inputKey } from '../frames/moveKey';
import { otherSpellings } from '../liveNotation/spellings';
import { fold } from '../text';
import { variantsOf, wordsIn } from './query';

/**
 * The moves of several characters that a query finds: its input, that input spelt another way, then
 * whatever else holds its words. Equals follow the order of `characterIds`.
 */
export function rankMoves(
  found: readonly Move[],
  query: string,
  characterIds: readonly string[],
): Move[] {
  const places = new Map([...new Set(characterIds)].map((id, at) => [id, at]));
  const placeOf = (move: Move): number => places.get(move.characterId) ?? places.size;
  const moves = [...found].sort((a, b) => placeOf(a) - placeOf(b) || a.order - b.order);

  const key = inputKey(query);
  const others = otherSpellings(query);
  const words = wordsIn(query).map(variantsOf);
  const holdsWords = ({ input, name, myNotes }: Move): boolean => {
    const text = fold(`${input} ${name} ${myNotes}`);
    return words.every((variants) => variants.some((word) => text.includes(word)));
  };
  const ranked = findMoves(moves, query);
  return [
    ...new Set([
      ...ranked.filter(({ input }) => inputKey(input) === key),
      ...moves.filter(({ input }) => others.includes(inputKey(input))),
      ...ranked,
      ...moves.filter(holdsWords),
    ]),
  ];
}
