import { fold } from '../text';

export interface Fighter {
  id: string;
  name: string;
  /** The name as `spaced` writes it. */
  words: string;
}

/** A game's characters, and which of them the player mains. */
export interface Cast {
  fighters: Fighter[];
  mainId: string | null;
}

/** A character that a note is about. */
export interface Subject extends Fighter {
  mine: boolean;
}

/** Folded words between single spaces, so that `Devil Jin's` holds `devil-jin` as whole words. */
export const spaced = (text: string): string =>
  ` ${(fold(text).match(/[a-z\d]+|\p{L}/gu) ?? []).join(' ')} `;

export function castOf(roster: readonly { id: string; name: string }[], mainId?: string): Cast {
  const fighters = roster
    .map(({ id, name }) => ({ id, name, words: spaced(name) }))
    .sort((a, b) => b.words.length - a.words.length);
  return { fighters, mainId: mainId ?? null };
}

/**
 * Whose moves a note's inputs may be, likeliest first: the opponent's, the player's, then those of
 * anyone that its text names. `characterIds` holds the opponent, the player's character (null for
 * their main) and any others that the opponent plays.
 */
export function subjectsOf(
  text: string,
  characterIds: readonly (string | null | undefined)[],
  { fighters, mainId }: Cast,
): Subject[] {
  const [firstId, secondId, ...otherIds] = characterIds;
  const myId = secondId ?? (firstId && characterIds.length > 1 ? mainId : null);
  // Longer names come first and are struck out, so that `Devil Jin` does not name Jin.
  let rest = spaced(text);
  const named = fighters.filter(({ words }) => {
    const found = rest.includes(words);
    if (found) rest = rest.replaceAll(words, ' | ');
    return found;
  });
  const ids = new Set([firstId, ...otherIds, myId, ...named.map(({ id }) => id)]);
  return [...ids].flatMap((id) => {
    const fighter = fighters.find((each) => each.id === id);
    return fighter ? [{ ...fighter, mine: id === myId }] : [];
  });
}
