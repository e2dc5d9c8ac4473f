import { fold } from '../text';
import type { Span } from './excerpt';
import { variantsOf, wordsIn } from './query';

const MOST_SPANS = 8;
/** Folded characters past the first match that an excerpt can still show. */
const REACH = 160;

/** The longest start of a text that folds to no more than `length` characters. */
function unfold(text: string, length: number): number {
  const fits = (end: number): boolean => fold(text.slice(0, end)).length <= length;
  // Most text folds letter for letter.
  let [low, high] = fits(length) && !fits(length + 2) ? [length, length + 1] : [0, text.length];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (fits(middle)) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Where a query's words first stand in a text as it was written, in order and without overlaps. */
export function findMatches(text: string, query: string): Span[] {
  const folded = fold(text);
  const found = wordsIn(query)
    .flatMap(variantsOf)
    .map((word) => ({ start: folded.indexOf(word), length: word.length }))
    .filter(({ start }) => start >= 0)
    .sort((a, b) => a.start - b.start);
  const spans: Span[] = [];
  for (const { start, length } of found) {
    const last = spans.at(-1);
    if (last && start <= last.end + 1) last.end = Math.max(last.end, start + length);
    else if (start - (spans[0]?.start ?? start) < REACH) spans.push({ start, end: start + length });
  }
  return spans.slice(0, MOST_SPANS).map(({ start, end }) => ({
    start: unfold(text, start),
    end: text.slice(0, unfold(text, end)).trimEnd().length,
  }));
}
