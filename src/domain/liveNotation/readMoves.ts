import { inputKey } from '../frames/moveKey';
import { fold } from '../text';
import type { MoveIndex } from './moveIndex';
import { isFragment, readsAsNotation } from './prose';
import { unmarked } from './spellings';
import { spaced, type Subject } from './subjects';

/** A stretch of a note that is a move. */
export interface WrittenMove<M> {
  start: number;
  end: number;
  /** As the player typed it, without backticks. */
  written: string;
  move: M;
  /** The name of the character whose move it is. */
  character: string;
}

/** Backticked text, a web address, a Latin or katakana word, or any other single character. */
const PIECE =
  /`[^`\n]{1,200}`|https?:\/\/\S+|[\dA-Za-zÀ-ÖØ-öø-ɏ０-９Ａ-Ｚａ-ｚ]+|[ァ-ヺーｦ-ﾟ]+|[^]/gu;
const MOST_PIECES = 40;
const CONTEXT = 80;

const MINE_BEFORE =
  /(\b(my|I( (can|should|could|must))?( use| did| do| press)?)|\b(punish|launch|interrupt)\w*\b[^.!?\n]*\b(with|by|using)|→|->) ?$/i;
const MINE_AFTER = /^ ?(で(確反|確定|反撃)|으?로 딜캐)/;

/** Where several characters have the input, the words around it say whose it is. */
function ownerOf<S extends Subject>(owners: S[], before: string, after: string): S | undefined {
  if (owners.length < 2) return owners[0];
  const lastWords = spaced(before).replace(/ (s|の|의|的) $/, ' ');
  const [named] = owners
    .filter(({ words }) => lastWords.endsWith(words))
    .sort((a, b) => b.words.length - a.words.length);
  const doneToMe = /\b(me|got|get|gets|was)\b[^.!?\n,]*\b(with|by) $/i.test(before);
  const mine = (MINE_BEFORE.test(before) && !doneToMe) || MINE_AFTER.test(after);
  return named ?? owners.find((owner) => mine && owner.mine) ?? owners[0];
}

/** Finds the moves written in a note, longest first at each place. Backticks force a match. */
export function readMoves<M>(
  text: string,
  about: readonly Subject[],
  indexes: ReadonlyMap<string, MoveIndex<M>>,
): WrittenMove<M>[] {
  const subjects = about.flatMap((subject) => {
    const index = indexes.get(subject.id);
    return index?.moves.size ? [{ ...subject, ...index }] : [];
  });
  if (subjects.length === 0) return [];
  const pieces = [...text.matchAll(PIECE)].map(({ 0: piece, index }) => ({
    start: index,
    end: index + piece.length,
    bare: piece === '\n' ? piece : unmarked(fold(piece)),
  }));

  const moveAt = (start: number, end: number, forced: boolean): WrittenMove<M> | undefined => {
    const written = forced ? text.slice(start + 1, end - 1) : text.slice(start, end);
    const key = inputKey(written);
    const owners = subjects.filter(({ moves }) => moves.has(key));
    if (owners.length === 0) return undefined;
    const before = text.slice(Math.max(0, start - CONTEXT), start);
    const after = text.slice(end, end + CONTEXT);
    if (!forced && (isFragment(before, after) || !readsAsNotation(written, after))) {
      return undefined;
    }
    const owner = ownerOf(owners, before, after);
    const move = owner?.moves.get(key);
    return owner && move ? { start, end, written, move, character: owner.name } : undefined;
  };

  const found: WrittenMove<M>[] = [];
  for (const [at, first] of pieces.entries()) {
    if (!first.bare || first.start < (found.at(-1)?.end ?? 0)) continue;
    let longest = /^`.+`$/.test(first.bare) ? moveAt(first.start, first.end, true) : undefined;
    let bare = '';
    for (const last of pieces.slice(at, at + MOST_PIECES)) {
      if (!last.bare) continue;
      bare += last.bare;
      if (!subjects.some(({ beginnings }) => beginnings.has(bare))) break;
      longest = moveAt(first.start, last.end, false) ?? longest;
    }
    if (longest) found.push(longest);
  }
  return found;
}
