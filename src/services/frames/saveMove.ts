import type { FrameColumn, Move } from '../../domain/frames/move';
import { readFrames } from '../../domain/frames/readCell';
import { InvalidFields } from '../../domain/refusal';
import { characterNamed } from '../characters';
import type { Transaction } from '../database/transaction';

export type MoveValues = { character: string } & Pick<
  Move,
  'input' | 'name' | `${FrameColumn}Text` | 'damage' | 'hitLevel' | 'notes' | 'myNotes'
>;

interface Place {
  gameId: string;
  /** Without one, the move goes to the character that was typed. */
  characterId?: string;
  id?: string;
}

/** Saves a move typed by hand. A new one goes to the foot of its character's table. */
export async function saveMove(
  tx: Transaction,
  { gameId, id, ...place }: Place,
  { character, ...values }: MoveValues,
): Promise<Move> {
  const characterId = place.characterId ?? (await characterNamed(tx, gameId, character))?.id;
  if (!characterId) throw new InvalidFields({ character: { key: 'invalid.required' } });
  return tx.save('moveRows', id, {
    ...values,
    ...readFrames({
      startup: values.startupText,
      onBlock: values.onBlockText,
      onHit: values.onHitText,
    }),
    gameId,
    characterId,
    order: id ? undefined : await tx.nextPosition('moveRows', { characterId }),
  });
}
