import { inputKey, type Named } from '../frames/moveKey';
import { otherSpellings, unmarked } from './spellings';

export interface Indexable extends Named {
  onBlock: number | null;
}

/** One character's moves, by every key they can be written under. */
export interface MoveIndex<M> {
  moves: Map<string, M>;
  /** How the unmarked keys begin, so that a reader gives up on ordinary words at once. */
  beginnings: Set<string>;
}

/** The table's own inputs win over other spellings and names, and of repeats the first wins. */
export function indexMoves<M extends Indexable>(table: readonly M[]): MoveIndex<M> {
  const moves = new Map<string, M>();
  const add = (key: string, move: M): void => {
    if (key && !moves.has(key)) moves.set(key, move);
  };
  for (const move of table) add(inputKey(move.input), move);
  for (const move of table) for (const key of otherSpellings(move.input)) add(key, move);

  // A name shared by versions with different frames has no one value to show.
  const named = new Map<string, M | null>();
  for (const move of table) {
    const key = inputKey(move.name);
    if (!named.has(key)) named.set(key, move);
    else if (named.get(key)?.onBlock !== move.onBlock) named.set(key, null);
  }
  for (const [key, move] of named) if (move) add(key, move);

  const beginnings = new Set<string>();
  for (const key of [...moves.keys()].map(unmarked)) {
    for (let end = 1; end <= key.length; end++) beginnings.add(key.slice(0, end));
  }
  return { moves, beginnings };
}
