import { fold } from '../text';

export const QUERY_LIMIT = 200;

const SHORTEST_NICKNAME = 3;

/** A query's folded words. Tags are shown with a `#`, and stored without. */
export const wordsIn = (query: string): string[] =>
  fold(query)
    .split(' ')
    .filter(Boolean)
    .map((word) => word.replace(/^#(?=[\p{L}\d])/u, ''));

/** A folded word as it may stand in a note: `df2` is also `df+2` and `d/f+2`. */
export function variantsOf(word: string): string[] {
  const [, letters, buttons] =
    /^([ud]\/?[fb]|[udfb]|ff|qc[fb]|w[sr]|ss|fc|bt)[+.]?([1-4](?:[,+][1-4])*)$/.exec(word) ?? [];
  if (!letters || !buttons) return [word];
  const direction = letters.replace('/', '');
  const slashed = direction.replace(/^([ud])([fb])$/, '$1/$2');
  const marks = /^(w.|ss|fc|bt)$/.test(direction) ? ['', '.', '+'] : ['+', ''];
  const spelt = [direction, slashed].flatMap((start) =>
    marks.map((mark) => start + mark + buttons),
  );
  return [...new Set([...spelt, word])];
}

const lettersOf = (text: string): string =>
  fold(text)
    .replace(/['’]s$/, '')
    .replace(/[^\p{L}\d]/gu, '');

export interface Scope<C> {
  /** Several where games share a name, or a nickname fits more than one. */
  characters: C[];
  /** The words that named them, and the others. */
  naming: string[];
  rest: string[];
}

/**
 * The character that a query begins or ends with. The longest whole name wins, so `devil jin` is not
 * Jin and `jin` is not Jinpachi; failing one, the start of a name will do.
 */
export function scopeOf<C extends { name: string }>(
  words: readonly string[],
  roster: readonly C[],
): Scope<C> | null {
  const names = roster.map((character) => ({ character, letters: lettersOf(character.name) }));
  const splits = words.flatMap((_, left) => [
    { naming: words.slice(0, words.length - left), rest: words.slice(words.length - left) },
    { naming: words.slice(left), rest: words.slice(0, left) },
  ]);
  const tests = [
    (name: string, typed: string): boolean => name === typed,
    (name: string, typed: string): boolean =>
      typed.length >= SHORTEST_NICKNAME && name.startsWith(typed),
  ];
  for (const fits of tests) {
    for (const split of splits) {
      if (!split.naming.every(lettersOf)) continue;
      const typed = lettersOf(split.naming.join(' '));
      const characters = names.flatMap(({ character, letters }) =>
        fits(letters, typed) ? [character] : [],
      );
      if (characters.length > 0) return split.rest.length > 0 ? { characters, ...split } : null;
    }
  }
  return null;
}
