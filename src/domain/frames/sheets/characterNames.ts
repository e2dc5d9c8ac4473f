import { fold } from '../../text';

const wordsOf = (name: string): string[] =>
  fold(name)
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);

/** `devil-jin`, `DEVIL_JIN` and `Devil Jin` are one character. */
const characterKey = (name: string): string => wordsOf(name).join('') || fold(name);

/** An id such as `devil-jin` or `ANNIE`, as a player would write it. Initials stay initials. */
export function playerName(written: string): string {
  const id = written.normalize('NFKC');
  const isSlug = id === id.toLowerCase();
  if (!isSlug && id !== id.toUpperCase()) return id;
  if (/^\w{1,2}$/.test(id) && !/^[aeiou]|[aeiou]$/i.test(id)) return id.toUpperCase();
  return id
    .replace(isSlug ? /_|-(?=[a-z])/g : /_/g, ' ')
    .toLowerCase()
    .replace(/(^|[\s.(-])\p{L}/gu, (start) => start.toUpperCase())
    .trim();
}

/** Makes the function that gives each name one spelling: the roster's, or else the first it met. */
export function meetCharacter(roster: readonly { name: string }[]): (name: string) => string {
  const bySpelling = new Map(roster.map(({ name }) => [name, name]));
  const byKey = new Map(roster.map(({ name }) => [characterKey(name), name]));
  return (written) => {
    const known = bySpelling.get(written);
    if (known !== undefined) return known;
    const name = byKey.get(characterKey(written)) ?? written;
    byKey.set(characterKey(written), name);
    bySpelling.set(written, name);
    return name;
  };
}

/** The member of a roster that a file is named after. `devil-jin.csv` is not Jin's. */
export function namedInFile<C extends { name: string }>(
  roster: readonly C[],
  fileName: string,
): C | undefined {
  const spaced = (name: string): string => ` ${wordsOf(name).join(' ')} `;
  const words = spaced(fileName);
  return roster
    .filter(({ name }) => words.includes(spaced(name)))
    .sort((a, b) => b.name.length - a.name.length)[0];
}
