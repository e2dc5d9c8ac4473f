import { distinctNames, fold, splitList } from './text';

/** Reads pasted names, without the bullets or numbers of the list they were copied from. */
export function readRoster(pasted: string): string[] {
  return distinctNames(
    splitList(pasted).map((name) => name.replace(/^([-*]\s|\d+[.)]\s|[•・])/, '')),
  );
}

export interface Monogram {
  letters: string;
  /** The same for a name on every device, to choose its colour and pattern by. */
  seed: number;
}

/** `Devil Jin` is DJ, `Kazuya` is KA and `一八` is 一. */
export function monogramOf(name: string): Monogram {
  const [first = [...name], ...others] = (name.normalize().match(/[\p{L}\p{N}]+/gu) ?? []).map(
    (word) => [...word],
  );
  const [initial = ''] = first;
  const isNarrow = /[\p{Lu}\p{Ll}\d]/u.test(initial);
  const second = others.at(-1)?.[0] ?? first[1] ?? '';
  return {
    letters: (isNarrow ? initial + second : initial).toUpperCase(),
    seed: [...fold(name)].reduce((sum, letter) => (sum * 31 + letter.charCodeAt(0)) % 65_521, 7),
  };
}
