import { MOVE_LIMITS } from '../records/frames';
import type { FrameColumn, Frames } from './move';

/** The number that counts always leads the cell, so no more than this is read. */
const LEAD = 60;

/** A fraction, a percentage, an ordinal, or a range that a spreadsheet turned into a date. */
const NOT_FRAMES = /^[+-]?\d+(\.\d*[1-9]|(\.0+)? ?%|(st|nd|rd|th)\b|-[a-z]{3}|月|e[+-]?\d)/;
const DATE = /^(\d{4}[-/]\d\d?[-/]\d\d?|\d\d?[-/]\d\d?[-/]\d{4})/;
const STARTUP = /^i? ?(\d+f?(?: ?\+ ?\d+f?)*)/;
const KNOCKDOWN = /^(?:(?:soft|hard|sliding) )?(?:[sh]?kn?d|knockdown|crumple|ダウン|다운)[ :(]*/;
const ADVANTAGE = /^([+-]?\d+)[a-z]{0,3}(?:(?: ?(?:~|to|\.\.) ?| - |-)([+-]?\d+))?/;

function plain(cell: string): string {
  return cell
    .trim()
    .slice(0, LEAD)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[−‐‒–—ー]/g, '-')
    .replaceAll('〜', '~')
    .replace(/\s+/g, ' ')
    .replace(/^['=]+ ?/, '')
    .replace(/^(±|\+\/?-) ?(?=0)/, '')
    .replace(/^([+-]) /, '$1')
    .replace(/^[+-]?\d(\.\d+)?e[+-]?\d+$/, (scientific) => String(Number(scientific)));
}

/** The first active frame. `12 + 3` is the frames before and after a super's flash. */
function readStartup(text: string): number | undefined {
  const parts = STARTUP.exec(text)?.[1]?.split('+');
  return parts?.reduce((sum, part) => sum + parseInt(part, 10), 0);
}

/** The leading value or, of a range, its worse end. */
function readAdvantage(text: string): number | undefined {
  const [, first, last = first] = ADVANTAGE.exec(text.replace(/^(\d+)-$/, '-$1')) ?? [];
  return first === undefined ? undefined : Math.min(Number(first), Number(last));
}

/** The number in a frame cell as players write it, or null where it has no single honest one. */
export function readCell(column: FrameColumn, cell: string): number | null {
  const simple = (column === 'startup' ? /^i?(\d{1,3})$/ : /^([+-]?\d{1,3})[a-d]?$/).exec(cell);
  if (simple) return Number(simple[1]) || 0;
  if (cell === '') return null;
  const text = column === 'startup' ? plain(cell) : plain(cell).replace(KNOCKDOWN, '');
  if (NOT_FRAMES.test(text) || DATE.test(text)) return null;
  const frames = column === 'startup' ? readStartup(text) : readAdvantage(text);
  return frames === undefined || Math.abs(frames) > MOVE_LIMITS.frames ? null : frames || 0;
}

/** A move's three frame cells, each with its number. */
export function readFrames(cells: Record<FrameColumn, string>): Frames {
  return {
    startup: readCell('startup', cells.startup),
    onBlock: readCell('onBlock', cells.onBlock),
    onHit: readCell('onHit', cells.onHit),
    startupText: cells.startup.trim(),
    onBlockText: cells.onBlock.trim(),
    onHitText: cells.onHit.trim(),
  };
}
