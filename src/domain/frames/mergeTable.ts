import { FRAME_COLUMNS, frameText, type Move } from './move';
import { inputKey, moveKeys, numbered, type Named } from './moveKey';
import type { SheetFields } from './sheets/readMoves';

export interface MoveChange {
  before: Move;
  after: Move;
}

/** What importing does to one character's table. */
export interface TableMerge {
  added: (SheetFields & { order: number })[];
  changed: MoveChange[];
  /** Moves that make room for the added ones. */
  shifted: { id: string; order: number }[];
  /** How many of the table's moves the import does not have. They stay. */
  absent: number;
}

interface Pass {
  keys: (moves: readonly Named[]) => string[];
  allows?: (a: Named, b: Named) => boolean;
}

/** From the surest match to the loosest. `UF+4` and `uf+4` differ, so the spelling is tried first. */
const PASSES: readonly Pass[] = [
  { keys: (moves) => numbered(moves.map(({ input, name }) => `${input}\n${name}`)) },
  { keys: moveKeys },
  {
    keys: (moves) => numbered(moves.map(({ input }) => inputKey(input))),
    allows: (a, b) => !a.name || !b.name,
  },
];

/** The moves that share their key with no other. */
function loners<M extends Named>(
  moves: readonly M[],
  keyOf: (input: string) => string,
): Map<string, M> {
  const byKey = new Map<string, M>();
  const repeated: string[] = [];
  for (const move of moves) {
    const key = keyOf(move.input);
    if (byKey.has(key)) repeated.push(key);
    byKey.set(key, move);
  }
  for (const key of repeated) byKey.delete(key);
  return byKey;
}

/** An input that each side has just once is one move, whatever each side calls it. */
function pairRenamed(
  table: readonly Move[],
  incoming: readonly SheetFields[],
  pairs: Map<SheetFields, Move>,
): void {
  for (const keyOf of [(input: string): string => input, inputKey]) {
    if (pairs.size === Math.min(table.length, incoming.length)) return;
    const taken = new Set(pairs.values());
    const known = loners(table, keyOf);
    for (const [key, fields] of loners(incoming, keyOf)) {
      const move = known.get(key);
      if (move && !taken.has(move) && !pairs.has(fields)) pairs.set(fields, move);
    }
  }
}

function pairUp(table: readonly Move[], incoming: readonly SheetFields[]): Map<SheetFields, Move> {
  const pairs = new Map<SheetFields, Move>();
  for (const { keys, allows = () => true } of PASSES) {
    const taken = new Set(pairs.values());
    const free = table.filter((move) => !taken.has(move));
    if (free.length === 0) break;
    const waiting = incoming.filter((fields) => !pairs.has(fields));
    const byKey = new Map(keys(free).map((key, at) => [key, free[at]]));
    keys(waiting).forEach((key, at) => {
      const [fields, move] = [waiting[at], byKey.get(key)];
      if (fields && move && allows(fields, move)) pairs.set(fields, move);
    });
  }
  pairRenamed(table, incoming, pairs);
  return pairs;
}

const WORDS = ['input', 'name', 'damage', 'hitLevel', 'notes', 'myNotes'] as const;

export interface Difference {
  column: (typeof FRAME_COLUMNS)[number] | (typeof WORDS)[number];
  from: string;
  to: string;
}

/** The cells that differ, frames first. */
export function differences({ before, after }: MoveChange): Difference[] {
  return [
    ...FRAME_COLUMNS.map((column) => ({
      column,
      from: frameText(before, column),
      to: frameText(after, column),
    })),
    ...WORDS.map((column) => ({ column, from: before[column], to: after[column] })),
  ].filter(({ from, to }) => from.trim() !== to.trim());
}

/** Lays imported moves over a table. A new move goes after the one that it follows in its sheet. */
export function mergeTable(table: readonly Move[], incoming: readonly SheetFields[]): TableMerge {
  const pairs = pairUp(table, incoming);
  const merge: TableMerge = {
    added: [],
    changed: [],
    shifted: [],
    absent: table.length - pairs.size,
  };
  const followers = new Map<Move | undefined, SheetFields[]>();
  let leader = pairs.size > 0 ? undefined : table.at(-1);

  for (const fields of incoming) {
    const before = pairs.get(fields);
    if (before) {
      const name = fields.name || before.name;
      const myNotes = before.myNotes || (fields.myNotes ?? '');
      const change = { before, after: { ...before, ...fields, name, myNotes } };
      if (differences(change).length > 0) merge.changed.push(change);
      leader = before;
    } else if (!followers.get(leader)?.push(fields)) {
      followers.set(leader, [fields]);
    }
  }

  let order = 0;
  for (const move of [undefined, ...table]) {
    if (move && move.order < order) merge.shifted.push({ id: move.id, order });
    if (move) order = Math.max(order, move.order) + 1;
    for (const fields of followers.get(move) ?? []) merge.added.push({ ...fields, order: order++ });
  }
  return merge;
}
