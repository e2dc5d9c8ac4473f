import { characterNamed } from './characters';
import type { Transaction } from './database/transaction';

/**
 * The id for an optional character field. A deleted character shows as an empty field, so its id
 * is kept: restoring the character then brings the link back.
 */
export async function chosenCharacterId(
  tx: Transaction,
  gameId: string,
  name: string,
  { field, previousId }: { field: string; previousId?: string | null },
): Promise<string | null> {
  const character = await characterNamed(tx, gameId, name, field);
  if (character) return character.id;
  return previousId && !(await tx.get('characters', previousId)) ? previousId : null;
}
