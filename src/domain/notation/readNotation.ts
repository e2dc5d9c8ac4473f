import type { NotationStyle } from '../records/games';
import { GRAMMARS, type Grammar, type Rule } from './grammars';
import type { Sign, Step } from './signs';

/** What a move can be written with, in either width. `(2)` counts hits, and is no move. */
const WORDS = /(\(\d\)|[\p{Script=Latin}\d０-９+＋./．／*＊[\]［］'’%-]+)/u;

/** Longer than any real move, and short enough to keep the shapes quick to match. */
const LONGEST_MOVE = 40;

function partAt(word: string, at: number, rules: readonly Rule[]): [Rule, string] | undefined {
  for (const rule of rules) {
    rule.pattern.lastIndex = at;
    const found = rule.pattern.exec(word);
    if (found) return [rule, found[0]];
  }
  return undefined;
}

/** A word is drawn only if all of it is understood. */
function signsOf(word: string, { rules, shape }: Grammar): Sign[] {
  if (word.length > LONGEST_MOVE) return [];
  const signs: Sign[] = [];
  let parts = '';
  for (let at = 0; at < word.length;) {
    const found = partAt(word, at, rules);
    if (!found) return [];
    const [rule, text] = found;
    signs.push(...rule.signsOf(text));
    parts += rule.part;
    at += text.length;
  }
  return shape.test(parts) ? signs : [];
}

/** Text runs on from text, and the parts of a string such as `f,n,d,df+2` make one move. */
function append(steps: Step[], { text, signs }: Step): void {
  const [earlier, last] = [steps.at(-2), steps.at(-1)];
  if (last?.signs.length === 0 && signs.length === 0) {
    last.text += text;
  } else if (earlier && last && /^[,~:]$/.test(last.text)) {
    steps.pop();
    earlier.text += last.text + text;
    earlier.signs.push({ kind: 'join', label: last.text }, ...signs);
  } else {
    steps.push({ text, signs });
  }
}

/** Reads inputs in a game's notation. The steps' texts, joined, are the text that was given. */
export function readNotation(inputs: string, style: NotationStyle): Step[] {
  const steps: Step[] = [];
  for (const text of inputs.split(WORDS).filter(Boolean)) {
    const signs = style === 'plain' ? [] : signsOf(text.normalize('NFKC'), GRAMMARS[style]);
    append(steps, { text, signs });
  }
  return steps;
}
