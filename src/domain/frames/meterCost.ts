const HEADING =
  /^((super( art)?|sa|tension) ?)?((meter|gauge)( ?cost)?|cost)$|^(sa)?(ゲージ消費|消費ゲージ)$/i;
const LOSS = /^[-−][1-9]/;
const BARS = /^[1-9]( ?(bars?|本))?$/i;

/**
 * Makes the function that words a row's cost as a line of its notes, such as `Meter: -100%`.
 * A meter column can hold gains instead, so a plain figure is a cost only where most moves have none.
 */
export function costNoter(
  header: readonly string[],
  rows: readonly { cells: readonly string[] }[],
): (cells: readonly string[]) => string {
  const at = header.findIndex((heading) => HEADING.test(heading));
  if (at < 0) return () => '';
  const figures = rows.map(({ cells }) => cells[at] ?? '').filter((cell) => /[1-9]/.test(cell));
  const countsBars = figures.length * 2 <= rows.length && !figures.some((cell) => LOSS.test(cell));
  const cost = countsBars ? BARS : LOSS;
  return (cells) => (cost.test(cells[at] ?? '') ? `${header[at]}: ${cells[at]}` : '');
}

export function isCostNote(line: string): boolean {
  const [heading = '', cost = ''] = line.split(': ');
  return HEADING.test(heading) && (LOSS.test(cost) || BARS.test(cost));
}
