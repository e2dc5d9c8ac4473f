import type { NotationStyle } from '../records/games';
import { DIRECTION_LETTERS, type Direction, type Sign } from './signs';

export type DrawnStyle = Exclude<NotationStyle, 'plain'>;

export interface Rule {
  /** The letter that stands for it in a shape: state, motion, button or join. */
  part: 's' | 'm' | 'b' | 'j';
  pattern: RegExp;
  signsOf: (text: string) => Sign[];
}

export interface Grammar {
  /** Tried in order at each place in a word. */
  rules: readonly Rule[];
  /** The orders of parts that make a move. It keeps `DASH` and `12f` from being drawn. */
  shape: RegExp;
}

const MOTIONS: Record<string, string> = {
  ...Object.fromEntries(Object.entries(DIRECTION_LETTERS).map(([digit, name]) => [name, digit])),
  qcf: '236',
  qcb: '214',
  hcf: '41236',
  hcb: '63214',
  dp: '623',
  rdp: '421',
  ff: '66',
  fff: '666',
  bb: '44',
};

const bare = (text: string): string => text.replace(/[[\]/*]/g, '');
const isBracketed = (text: string): boolean => text.startsWith('[');
const isCapital = (text: string): boolean => /[UDFB]/.test(text);

function arrows(digits: string, held: boolean): Sign[] {
  return [...digits].map((digit) => ({
    kind: 'direction',
    direction: Number(digit) as Direction,
    held,
  }));
}

const motion = (pattern: RegExp, isHeld = isBracketed): Rule => ({
  part: 'm',
  pattern,
  signsOf: (text) => arrows(MOTIONS[bare(text).toLowerCase()] ?? bare(text), isHeld(text)),
});

const button = (pattern: RegExp): Rule => ({
  part: 'b',
  pattern,
  signsOf: (text) => [
    { kind: 'button', label: bare(text).toUpperCase(), held: bare(text) !== text },
  ],
});

const state = (pattern: RegExp): Rule => ({
  part: 's',
  pattern,
  signsOf: (label) => [{ kind: 'state', label }],
});

const join: Rule = { part: 'j', pattern: /[+/]/y, signsOf: (label) => [{ kind: 'join', label }] };
const crouching: Rule = { part: 'm', pattern: /cr\./iy, signsOf: () => arrows('2', false) };
const circles: Rule = {
  part: 'm',
  pattern: /(?<!\d)(?:360|720|1080)(?!\d)/y,
  signsOf: (degrees) => Array.from({ length: Number(degrees) / 360 }, () => ({ kind: 'circle' })),
};
const namedMotion = motion(/[qh]c[fb]|r?dp/iy);
const dash = motion(/fff?|bb/y);

const DIGITS_ARE_BUTTONS = /^(s+|s*(m|(m+j?)?b(j?b)*)|s+jb(j?b)*)$/;

export const GRAMMARS: Record<DrawnStyle, Grammar> = {
  numpad: {
    rules: [
      crouching,
      state(/[a-z]{1,3}\.(?=.)|j(?=[\d[A-Z])|[A-Z][A-Za-z]?\.(?=.)/y),
      circles,
      motion(/[1-9]|\[[1-9]\]/y),
      namedMotion,
      // Small letters before a plus are a direction; `B` and `D` are buttons.
      motion(/^(?:[ud]\/?[fb]|[udfb])(?=\+)/y),
      button(/(?:[LMH][PK]){1,2}|HS|PPP?|KKK?|[PKSHDLMABCEU]|\[(?:[LMH][PK]|HS|[PKSHDLMABCEU])\]/y),
      // A small letter on its own is a word: "a".
      button(/[lmh][pk]|(?!^)(?:hs|ppp?|kkk?|[pkshdlmabceu])/y),
      join,
    ],
    shape: /^s*(m+|(m+j?b{1,3}|b)(jb)*)$/,
  },
  tekken: {
    rules: [
      state(/[a-z][a-z\d]{0,5}\.(?=.)|i?w[sr]|fc|ss[lr]?|bt|ch/iy),
      namedMotion,
      dash,
      motion(/[ud]\/?[fb]|[udfbn]/iy, isCapital),
      button(/[1-4]\*{0,2}/y),
      join,
    ],
    shape: DIGITS_ARE_BUTTONS,
  },
  nrs: {
    rules: [
      state(/(?:ji|nj|j)\.?(?=.)/iy),
      button(/[1-4]|BL|EX|MB|AMP|K/y),
      motion(/ff|bb/iy),
      motion(/[ud]\/[fb]|[udfb]/iy),
      join,
    ],
    shape: DIGITS_ARE_BUTTONS,
  },
};
