import type { Saved } from '../domain/records';
import { reportUnder } from '../domain/reportUnder';
import { distinctNames, fold } from '../domain/text';
import type { Reader } from './database/reader';
import type { Transaction } from './database/transaction';

export type Character = Saved<'characters'>;

/** A game's roster, by name. */
export function listCharacters(db: Reader, gameId: string): Promise<Character[]> {
  return db.list('characters', { where: { gameId, sameAs: null } });
}

export function findCharacter(
  roster: readonly Character[],
  name: string | null,
): Character | undefined {
  const wanted = fold(name ?? '');
  return roster.find((character) => fold(character.name) === wanted);
}

/**
 * Adds the names that the roster lacks, whatever their case or width.
 * A refused name is reported under `field`, the form field it was typed in.
 */
export async function addCharacters(
  tx: Transaction,
  gameId: string,
  names: readonly string[],
  field = 'character',
): Promise<{ roster: Character[]; added: Character[] }> {
  const known = await listCharacters(tx, gameId);
  const taken = new Set(known.map((character) => fold(character.name)));
  const fresh = distinctNames(names).filter((name) => !taken.has(fold(name)));
  const added = await tx
    .createMany(
      'characters',
      fresh.map((name) => ({ gameId, name })),
    )
    .catch(reportUnder({ name: field }));
  return { roster: [...known, ...added], added };
}

/** The character that a form names, created if it is new. An empty name is nobody. */
export async function characterNamed(
  tx: Transaction,
  gameId: string,
  name: string,
  field?: string,
): Promise<Character | null> {
  const { roster } = await addCharacters(tx, gameId, [name], field);
  return findCharacter(roster, name) ?? null;
}
