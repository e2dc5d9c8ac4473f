import { fold } from '../text';

export interface Named {
  input: string;
  name: string;
}

/**
 * An input without the marks that players write or leave out as they please: `df1` is `d/f+1` and
 * `jH` is `j.H`. Between digits a mark has meaning, so `1,2`, `1+2` and `12` stay apart.
 */
export function inputKey(input: string): string {
  const tight = fold(input).replaceAll(' ', '');
  return tight.replace(/(\d[+/.](?=\d))|[+/.]/g, '$1') || tight;
}

/** Tells equal keys apart by their occurrence. */
export function numbered(keys: readonly string[]): string[] {
  const seen = new Map<string, number>();
  return keys.map((key) => {
    const occurrence = seen.get(key) ?? 0;
    seen.set(key, occurrence + 1);
    return `${key}\n${occurrence}`;
  });
}

/** The identity of each of one character's moves, in table order: input, name and occurrence. */
export function moveKeys(moves: readonly Named[]): string[] {
  return numbered(moves.map(({ input, name }) => `${inputKey(input)}\n${fold(name)}`));
}
