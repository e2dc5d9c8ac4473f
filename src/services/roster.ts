import { InvalidFields } from '../domain/refusal';
import { readRoster } from '../domain/roster';
import { distinctNames, fold } from '../domain/text';
import {
  addCharacters,
  characterNamed,
  findCharacter,
  listCharacters,
  type Character,
} from './characters';
import type { Transaction } from './database/transaction';

const MOST_PASTED = 500;

/** A name that follows a rename is no edit of the player's, and must not beat one. */
const FOLLOWING = { housekeeping: true };

const names = ({ name }: Character, other: string | null): boolean =>
  fold(other ?? '') === fold(name);

/** Adds the pasted names that the roster lacks. */
export async function pasteRoster(
  tx: Transaction,
  gameId: string,
  pasted: string,
): Promise<Character[]> {
  const listed = readRoster(pasted);
  if (listed.length === 0) throw new InvalidFields({ names: { key: 'invalid.required' } });
  if (listed.length > MOST_PASTED) {
    throw new InvalidFields({ names: { key: 'invalid.tooMany', values: { limit: MOST_PASTED } } });
  }
  try {
    return (await addCharacters(tx, gameId, listed, 'names')).added;
  } catch (error) {
    const values = error instanceof InvalidFields && error.fields.names?.values;
    const name = values && listed.find(({ length }) => length === values.length);
    if (!name) throw error;
    throw new InvalidFields({
      names: { key: 'roster.nameTooLong', values: { ...values, start: name.slice(0, 20) } },
    });
  }
}

async function renameInProfiles(tx: Transaction, old: Character, name: string): Promise<void> {
  const namesakes = await tx.list('characters', { matching: old.name });
  const inAnotherGame = namesakes.some((one) => one.gameId !== old.gameId && names(old, one.name));
  const profiles = await tx.list('playerProfiles', {
    where: { gameId: [old.gameId, null] },
    matching: old.name,
  });
  const edits = profiles.map(({ id, gameId, mains }) => {
    // A profile for all games may mean the other game's character, so it keeps both names.
    const kept = inAnotherGame && !gameId ? mains : [];
    const renamed = mains.map((main) => (names(old, main) ? name : main));
    return { id, changes: { mains: distinctNames([...renamed, ...kept]) } };
  });
  await tx.updateMany('playerProfiles', edits, FOLLOWING);
}

/** Renames a character wherever it is written by name: the game's main, ranks and players. */
export async function renameCharacter(
  tx: Transaction,
  old: Character,
  typed: string,
): Promise<void> {
  const { id, gameId } = old;
  const holder = findCharacter(await listCharacters(tx, gameId), typed);
  if (holder && holder.id !== id) throw new InvalidFields({ name: { key: 'roster.nameTaken' } });
  const { name } = await tx.update('characters', id, { name: typed });

  const main = (await tx.get('games', gameId))?.mainCharacter ?? null;
  if (names(old, main)) await tx.update('games', gameId, { mainCharacter: name }, FOLLOWING);
  const ranks = await tx.list('rankEntries', { where: { gameId } });
  await tx.updateMany(
    'rankEntries',
    ranks
      .filter((rank) => names(old, rank.character))
      .map((rank) => ({ id: rank.id, changes: { character: name } })),
    FOLLOWING,
  );
  await renameInProfiles(tx, old, name);
}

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
