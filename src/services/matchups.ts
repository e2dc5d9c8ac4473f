import type { Origin, Saved } from '../domain/records';
import { InvalidFields } from '../domain/refusal';
import { characterNamed } from './characters';
import type { Transaction } from './database/transaction';
import { chosenCharacterId } from './roster';
import { readTags } from './tags';

export type MatchupNote = Saved<'matchupNotes'>;

/** A note as its form holds it: characters by name, tags with commas. */
export interface MatchupNoteInput {
  opponent: string;
  myCharacter: string;
  body: string;
  tags: string;
}

/** Adds a note or, given one, edits it. Characters that it names join the roster. */
export async function saveMatchupNote(
  tx: Transaction,
  { gameId, note, origin }: { gameId: string; note?: MatchupNote; origin?: Origin },
  input: MatchupNoteInput,
): Promise<MatchupNote> {
  const opponent = await characterNamed(tx, gameId, input.opponent, 'opponent');
  if (!opponent) throw new InvalidFields({ opponent: { key: 'invalid.required' } });
  return tx.save('matchupNotes', note?.id, {
    gameId,
    origin,
    opponentCharacterId: opponent.id,
    myCharacterId: await chosenCharacterId(tx, gameId, input.myCharacter, {
      field: 'myCharacter',
      previousId: note?.myCharacterId,
    }),
    body: input.body,
    tags: await readTags(tx, 'matchupNotes', gameId, input.tags),
  });
}
