/** What a spreadsheet would run. Guards already present count, so that guarding can be undone. */
const FORMULA = /^'*[=+\-@＝＋－＠]/;
const WHOLE_NUMBER = /^[+-]\d+$/;

/** Puts an apostrophe before a cell that a spreadsheet would otherwise run as a formula. */
export function guard(cell: string): string {
  return FORMULA.test(cell) && !WHOLE_NUMBER.test(cell) ? `'${cell}` : cell;
}

export function unguard(cell: string): string {
  return cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
}
