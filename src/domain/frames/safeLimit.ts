import { kindOf, needsOf, type DescribedMove } from '../moveNeeds';
import type { NotationStyle } from '../records/games';
import { inputKey } from './moveKey';

const SLOWEST_JAB = 20;
/** One button and no motion, as `inputKey` spells it: `1`, `5LP`, `cr.LK`, `Standing Light Punch`. */
const ONE_BUTTON =
  /^([ns]?[1-4]|([25cfn]|st?|cr|(stand|crouch)(ing)?|立ち?|しゃがみ|屈)?(([lmh弱中強]|light|medium|heavy)?([pk]|punch|kick)|[a-dlmhs]|jab))$/;

function jabOf(moves: readonly DescribedMove[], notation: NotationStyle): number | null {
  const jab = moves
    .filter(({ startup }) => !!startup && startup <= SLOWEST_JAB)
    .sort((a, b) => Number(a.startup) - Number(b.startup))
    .find(
      (move) =>
        ONE_BUTTON.test(inputKey(move.input)) &&
        needsOf(move, notation) === 'nothing' &&
        kindOf(move) === 'strike',
    );
  return jab?.startup ?? null;
}

/** The startup that most of these characters' fastest plain attacks have; of a tie, the faster. */
export function usualJab(
  tables: readonly (readonly DescribedMove[])[],
  notation: NotationStyle,
): number | null {
  const counts = new Map<number, number>();
  for (const jab of tables.flatMap((moves) => jabOf(moves, notation) ?? [])) {
    counts.set(jab, (counts.get(jab) ?? 0) + 1);
  }
  return [...counts].sort((a, b) => b[1] - a[1] || a[0] - b[0])[0]?.[0] ?? null;
}

/** A move is safe when it recovers a frame before the jab would land. */
export const safeLimitFor = (jab: number): number => 1 - jab;
