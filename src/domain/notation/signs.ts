/** A direction by its place on a number pad, facing right: 2 is down, 6 forward, 5 neutral. */
export type Direction = 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9;

/** One drawn part of a move. */
export type Sign =
  | { kind: 'direction'; direction: Direction; held: boolean }
  | { kind: 'circle' }
  | { kind: 'button'; label: string; held: boolean }
  /** What the move starts from: `j.`, `WS`, a stance. */
  | { kind: 'state'; label: string }
  /** `+` for together, `/` for either, `,` for one after the other. */
  | { kind: 'join'; label: string };

/** A stretch of the typed text: a move or, with no signs, whatever stands between moves. */
export interface Step {
  text: string;
  signs: Sign[];
}

export const DIRECTION_LETTERS = {
  1: 'db',
  2: 'd',
  3: 'df',
  4: 'b',
  5: 'n',
  6: 'f',
  7: 'ub',
  8: 'u',
  9: 'uf',
} as const satisfies Record<Direction, string>;
