import type { FrameColumn, Move } from './move';

export interface Sorting {
  column: FrameColumn | 'input';
  descending: boolean;
}

/** Each tap on a heading steps from rising to falling, then back to the table's own order. */
export function nextSorting(current: Sorting | null, column: Sorting['column']): Sorting | null {
  if (current?.column !== column) return { column, descending: false };
  return current.descending ? null : { column, descending: true };
}

/** Unknown frames come last, whichever way the column runs. */
export function sortMoves<M extends Pick<Move, Sorting['column']>>(
  moves: readonly M[],
  { column, descending }: Sorting,
): M[] {
  const way = descending ? -1 : 1;
  if (column === 'input') {
    const { compare } = new Intl.Collator('en');
    return [...moves].sort((a, b) => way * compare(a.input, b.input));
  }
  return [...moves].sort(({ [column]: a }, { [column]: b }) =>
    a === null || b === null ? Number(a === null) - Number(b === null) : way * (a - b),
  );
}
