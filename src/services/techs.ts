import type { Origin, Saved } from '../domain/records';
import type { Reader } from './database/reader';
import type { Transaction } from './database/transaction';
import { chosenCharacterId } from './roster';
import { readTags } from './tags';

export type Tech = Saved<'techs'>;

/** A tech as its form holds it: the character by name, tags with commas. */
export interface TechInput {
  name: string;
  character: string;
  inputs: string;
  description: string;
  tags: string;
}

/** Adds a tech or, given one, edits it. The character that it names joins the roster. */
export async function saveTech(
  tx: Transaction,
  { gameId, tech, origin }: { gameId: string; tech?: Tech; origin?: Origin | null },
  { character, tags, ...words }: TechInput,
): Promise<Tech> {
  return tx.save('techs', tech?.id, {
    ...words,
    gameId,
    origin,
    characterId: await chosenCharacterId(tx, gameId, character, {
      field: 'character',
      previousId: tech?.characterId,
    }),
    tags: await readTags(tx, 'techs', gameId, tags),
  });
}

/** A game's tech by name. A tag is found with or without the `#` that it is shown with. */
export function findTechs(
  db: Reader,
  gameId: string,
  { search, characterId, limit }: { search: string; characterId?: string; limit?: number },
): Promise<Tech[]> {
  const matching = search.replace(/(^|\s)[#＃]/g, ' ');
  return db.list('techs', { where: { gameId, characterId }, matching, limit });
}
