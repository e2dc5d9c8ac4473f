import { isTekkenInput, kindOf, needsOf } from './moveNeeds';
import type { Fields } from './records';
import type { NotationStyle } from './records/games';

type Move = Fields<'moveRows'>;

/** Why a move that is fast enough cannot simply be pressed after blocking, likeliest first. */
const SET_APART = [
  'motion',
  'meter',
  'standing',
  'crouch',
  'throw',
  'looseString',
  'earlierHit',
  'stance',
  'jump',
  'situation',
] as const;

export type SetApart = (typeof SET_APART)[number];

export interface Punishes<M> {
  /** Blocking the move leaves the defender crouching, with other moves at hand. */
  crouching: boolean;
  /** Available straight after blocking, the most rewarding first. */
  ready: M[];
  apart: { reason: SetApart; moves: M[] }[];
  /** How many attacks were left out because their startup is unknown. */
  unknown: number;
}

/** Whether a move lands before the blocked one has recovered. Null if either figure is unknown. */
export function isFastEnough(startup: number | null, onBlock: number | null): boolean | null {
  return startup === null || onBlock === null ? null : startup > 0 && startup <= -onBlock;
}

/** In Tekken a low is blocked crouching, and a `c` after the figure forces a crouch. */
function leavesCrouching({ hitLevel, onBlockText }: Move): boolean {
  const hits = hitLevel.split(', ').at(-1)?.split(',') ?? [];
  // A move that ends in a throw only gets that far when its first hit lands.
  const blocked = hits.at(/^t/i.test(hits.at(-1) ?? '') ? 0 : -1) ?? '';
  return /^(l|low)\b|^下/i.test(blocked.trim()) || /^\D*\d+c/.test(onBlockText);
}

/** Whether a string's later hits follow from its first, where the table's notes say so. */
function combos({ notes }: Move): boolean | null {
  if (/^[* ]*combos? from (1st|any)( or 2nd)? hit(?! CH)/im.test(notes)) return true;
  return /^[* ]*combos? (from|on) \d/im.test(notes) ? false : null;
}

/** The damage that can be counted on: a string's first hit, unless the rest is known to follow. */
function sureDamage(move: Move): number {
  const cell = move.damage.replace(/\([^()]*\)/g, '').replace(/(\d),(\d{3})\b/g, '$1$2');
  const [sure = ''] = combos(move) ? [cell] : cell.split(', ');
  return sure.split(',').reduce((sum, hit) => sum + Number(/\d+/.exec(hit)?.[0] ?? 0), 0);
}

/** Launchers come first, and moves that leave the punisher behind come last. */
function tierOf({ onHit, onHitText }: Move): number {
  if (onHit === null) return 0;
  if (onHit >= 25 && /\da/.test(onHitText)) return 1;
  return onHit < -2 ? -1 : 0;
}

const byReward = (a: Move, b: Move): number =>
  tierOf(b) - tierOf(a) || sureDamage(b) - sureDamage(a) || (b.startup ?? 0) - (a.startup ?? 0);

/** What is known of the moment after the block, and of the defender's table. */
interface Setting {
  notation: NotationStyle;
  tekken: boolean;
  crouching: boolean;
  startups: Map<string, number | null>;
  /** The table says which strings combo, so its silence about a long one counts against it. */
  notesCombos: boolean;
}

function obstacleOf(move: Move, setting: Setting): SetApart | null {
  const need = needsOf(move, setting.notation);
  if (need !== 'nothing' && need !== 'crouch' && need !== 'motion') return need;
  if (/^(anti-)?air /i.test(move.hitLevel)) return 'situation';
  // Tekken's throws can be broken even while recovering.
  if (setting.tekken && kindOf(move) === 'throw') return 'throw';

  const presses = move.input.replace(/([1-4]\**),/g, '$1\n').split('\n');
  // A string listed as faster than its own first hit gives the startup of a later one.
  const opener = presses.length > 1 ? setting.startups.get(presses[0] ?? '') : null;
  if ((opener ?? 0) > (move.startup ?? 0)) return 'earlierHit';
  if (!(combos(move) ?? !(setting.notesCombos && presses.length > 2))) return 'looseString';

  if (need === 'motion') return need;
  if (need === 'crouch') return setting.crouching ? null : need;
  // An up direction cancels a crouch at no cost.
  return setting.crouching && !/^u/i.test(move.input) ? 'standing' : null;
}

/** Sorts a character's moves into the answers to a blocked move. Only frames count, never range. */
export function findPunishes<M extends Move>(
  blocked: Move,
  mine: readonly M[],
  notation: NotationStyle,
): Punishes<M> {
  const tekken = isTekkenInput(blocked.input, notation);
  const crouching = tekken && leavesCrouching(blocked);
  const startups = new Map(mine.map(({ input, startup }) => [input, startup]));
  const setting = { notation, tekken, crouching, startups, notesCombos: mine.some(combos) };
  const attacks = mine.filter((move) => kindOf(move) !== 'other');
  const judged = attacks
    .filter((move) => isFastEnough(move.startup, blocked.onBlock))
    .sort(byReward)
    .map((move) => ({
      move,
      obstacle: obstacleOf(move, setting),
    }));
  const movesWith = (wanted: SetApart | null): M[] =>
    judged.filter(({ obstacle }) => obstacle === wanted).map(({ move }) => move);
  return {
    crouching,
    ready: movesWith(null),
    apart: SET_APART.map((reason) => ({ reason, moves: movesWith(reason) })).filter(
      ({ moves }) => moves.length > 0,
    ),
    unknown: attacks.filter((move) => move.startup === null).length,
  };
}
