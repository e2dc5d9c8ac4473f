import { writeSheet } from '../../domain/frames/sheets/writeSheet';
import type { Character } from '../characters';
import type { Reader } from '../database/reader';
import type { Transaction } from '../database/transaction';

/** These characters' tables as one CSV. */
export async function exportTables(db: Reader, characters: readonly Character[]): Promise<string> {
  const tables = await Promise.all(
    characters.map(async ({ id, name }) => {
      const moves = await db.list('moveRows', { where: { characterId: id } });
      return moves.map((move) => ({ ...move, character: name }));
    }),
  );
  return writeSheet(tables.flat());
}

/** Deletes all of a character's moves, and returns their ids for Undo. */
export async function clearTable(tx: Transaction, characterId: string): Promise<string[]> {
  const ids = (await tx.list('moveRows', { where: { characterId } })).map(({ id }) => id);
  await tx.removeMany('moveRows', ids);
  return ids;
}
