import type { Origin, Saved } from '../domain/records';
import { InvalidFields } from '../domain/refusal';
import { characterNamed } from './characters';
import type { Reader } from './database/reader';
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
  { gameId, note, origin }: { gameId: string; note?: MatchupNote; origin?: Origin | null },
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

export interface NoteFilter {
  tag?: string;
  /** Notes for any character apply to this one too. */
  myCharacterId?: string;
}

/** A matchup's notes, newest first. The one named `firstId` leads, however old it is. */
export async function listMatchupNotes(
  db: Reader,
  opponentCharacterId: string,
  { tag, myCharacterId, firstId, limit }: NoteFilter & { firstId?: string; limit?: number } = {},
): Promise<MatchupNote[]> {
  const where = {
    opponentCharacterId,
    myCharacterId: myCharacterId ? [myCharacterId, null] : undefined,
  };
  const query = { where, has: { tags: tag }, descending: true, limit };
  const [first, rest] = await Promise.all([
    firstId ? db.list('matchupNotes', { ...query, where: { ...where, id: firstId } }) : [],
    db.list('matchupNotes', query),
  ]);
  return [...first, ...rest.filter((note) => note.id !== firstId)];
}
