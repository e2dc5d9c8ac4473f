import { moveKeys } from '../../../domain/frames/moveKey';
import type { Saved } from '../../../domain/records';
import { readEntry } from '../readEntry';
import { recordOf, type StoredEntry } from '../rows';
import type { Transaction } from '../transaction';
import { housekeep, withFields } from './unsettled';

const moveOf = (entry: StoredEntry): Saved<'moveRows'> => recordOf<'moveRows'>(entry);

/** A character's moves by key. Aliases count, so a join resumed midway numbers repeats alike. */
async function keyedMoves(
  tx: Transaction,
  characterId: string,
): Promise<Map<unknown, StoredEntry>> {
  const moves = await tx.entries(
    `parent_id = ? AND +type = 'moveRows' AND fields IS NOT NULL
     AND (NOT deleted OR deleted_with_parent OR fields ->> 'sameAs' IS NOT NULL)
     ORDER BY sort_key, created_at, id`,
    [characterId],
  );
  const keys = moveKeys(moves.map(moveOf));
  return new Map(moves.map((move, at) => [keys[at], move]));
}

function bothNotes(first: string, second: string): string {
  if (first.includes(second)) return first;
  return second.includes(first) ? second : `${first}\n\n${second}`;
}

/** One move with the later frame data and the player's notes from both; null if they do not fit. */
function joined(kept: StoredEntry, twin: StoredEntry): StoredEntry | null {
  const { gameId, characterId, order, input, name, myNotes } = moveOf(kept);
  const notes = bothNotes(myNotes, moveOf(twin).myNotes);
  const later = twin.updatedAt > kept.updatedAt ? twin : kept;
  const identity = { gameId, characterId, order, input, name, sameAs: kept.fields?.sameAs };
  const move = withFields(kept, { ...later.fields, ...identity, myNotes: notes });
  return readEntry(move) && { ...move, authored: kept.authored || notes !== myNotes };
}

/** Gives a namesake's moves to the character that stands for it. A move that both have stays once. */
export async function joinMoves(tx: Transaction, fromId: string, toId: string): Promise<void> {
  const table = await keyedMoves(tx, toId);
  let order = await tx.nextPosition('moveRows', { characterId: toId });
  const changed: StoredEntry[] = [];
  for (const [key, twin] of await keyedMoves(tx, fromId)) {
    if (twin.deleted) continue;
    const kept = table.get(key);
    const move = kept && !kept.fields?.sameAs && joined(kept, twin);
    if (!move) {
      changed.push(withFields(twin, { characterId: toId, order: order++, sameAs: null }));
      continue;
    }
    if (JSON.stringify(move.fields) !== JSON.stringify(kept.fields)) changed.push(move);
    changed.push({ ...withFields(twin, { sameAs: kept.id }), deleted: true });
  }
  await housekeep(tx, changed);
}

/** Keeps the oldest of the stars that now give the same answer to the same move. */
export async function dropRepeatedStars(tx: Transaction): Promise<void> {
  const repeats = await tx.entries(
    `type = 'punishStars' AND deleted = 0 AND EXISTS (
       SELECT 1 FROM records AS older
       WHERE older.parent_id = records.parent_id AND older.type = records.type AND older.deleted = 0
         AND +older.second_parent_id = records.second_parent_id
         AND older.fields ->> 'myCharacterId' IS records.fields ->> 'myCharacterId'
         AND (older.created_at, older.id) < (records.created_at, records.id))`,
  );
  await housekeep(
    tx,
    repeats.map((star) => ({ ...star, deleted: true, fields: null })),
  );
}
