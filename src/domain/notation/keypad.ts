import { fold } from '../text';
import type { DrawnStyle } from './grammars';
import { readNotation } from './readNotation';
import { DIRECTION_LETTERS, type Direction, type Sign } from './signs';

export type Key =
  | { kind: 'direction'; direction: Direction }
  /** A `lead` starts a move, as `j.` and `360` do. A `mark` goes between moves or buttons. */
  | { kind: 'button' | 'lead' | 'mark'; text: string }
  | { kind: 'hold' }
  | { kind: 'erase' };

/** Numpad games agree on directions, but not on buttons. */
export const NUMPAD_BUTTONS = [
  { games: /street fighter|skullgirls|^u?sf|スト/, labels: ['LP', 'MP', 'HP', 'LK', 'MK', 'HK'] },
  { games: /guilty|strive|^gg|ギルティ/, labels: ['P', 'K', 'S', 'H', 'D'] },
  {
    games: /blazblue|king of f|kof|melty|under night|^uni|fatal fury|samurai/,
    labels: ['A', 'B', 'C', 'D'],
  },
  { games: /dragon ball|dbfz|granblue|^gbvs|2xko|marvel/, labels: ['L', 'M', 'H', 'S', 'U'] },
];

export const DIGIT_BUTTONS = ['1', '2', '3', '4'];

const keys = (kind: 'lead' | 'mark', ...texts: string[]): Key[] =>
  texts.map((text) => ({ kind, text }));

export const EXTRA_KEYS: Record<DrawnStyle, Key[]> = {
  numpad: [{ kind: 'hold' }, ...keys('lead', 'j.', 'c.', '360'), ...keys('mark', ' xx ', ', ')],
  tekken: [{ kind: 'hold' }, ...keys('lead', 'WS', 'FC.', 'H.'), ...keys('mark', '~', ' > ')],
  nrs: [...keys('lead', 'J'), ...keys('mark', 'EX', ' xx ', ' > ', '~', ', ')],
};

/** The place in `NUMPAD_BUTTONS` of a game's buttons, going by its name. */
export function usualButtons(gameName: string): number {
  const name = fold(gameName);
  return Math.max(
    0,
    NUMPAD_BUTTONS.findIndex(({ games }) => games.test(name)),
  );
}

type Glue = Partial<Record<Sign['kind'], Partial<Record<Key['kind'], string>>>>;

/** What players write between the last sign and the next key. */
const GLUE: Record<DrawnStyle, Glue> = {
  numpad: { button: { direction: ' > ', button: ' > ', lead: ' > ' }, direction: { lead: ' > ' } },
  tekken: {
    button: { direction: ' > ', button: ',', lead: ' > ' },
    direction: { direction: ',', button: '+', lead: ' > ' },
  },
  nrs: { button: { direction: ', ', lead: ', ' }, direction: { lead: ', ' } },
};

function spell(direction: Direction, style: DrawnStyle): string {
  const letters = DIRECTION_LETTERS[direction];
  if (style === 'nrs') return [...letters.toUpperCase()].join('/');
  return style === 'tekken' ? letters : String(direction);
}

function hold(text: string, style: DrawnStyle): string {
  return style === 'tekken'
    ? text.replace(/([ud]\/?)?[fb]$|[ud]$/, (last) => last.toUpperCase()).replace(/[1-4]$/, '$&*')
    : text.replace(/([LMH][PK]|[1-9A-Z])$/, '[$&]');
}

/** Takes back the last key, with what was put before it. */
function erase(text: string, style: DrawnStyle): string {
  const shorter = text.replace(
    /( > |, | xx |\[\w+\]|360|WS|EX|(FC|H|j|c)\.|[LMH][PK]|[ud][fb]|[UD]\/[FB]|[^])$/u,
    '',
  );
  const glue = style === 'tekken' ? /( > |[,+])$/ : /( > |, )$/;
  return shorter.replace(glue, '');
}

/** The text before the caret, after a key of the keypad is pressed. */
export function pressKey(text: string, key: Key, style: DrawnStyle): string {
  if (key.kind === 'hold') return hold(text, style);
  if (key.kind === 'erase') return erase(text, style);
  const last = readNotation(text, style).at(-1)?.signs.at(-1);
  const glue = (last && GLUE[style][last.kind]?.[key.kind]) ?? '';
  return text + glue + ('text' in key ? key.text : spell(key.direction, style));
}
