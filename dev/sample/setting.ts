import { subDays } from 'date-fns/subDays';
import { dayOf } from '../../src/domain/days';
import type { Fields } from '../../src/domain/records';
import { addCharacters } from '../../src/services/characters';
import type { Transaction } from '../../src/services/database/transaction';
import { saveGame } from '../../src/services/games';

/** Finds the id of a sample record by the name that the sample calls it. */
export type IdOf = (name: string) => string;

/** One of the sample's games, to which each part adds its records. */
export interface Setting {
  tx: Transaction;
  gameId: string;
  character: IdOf;
}

export const momentAgo = (days: number): number => subDays(Date.now(), days).getTime();
export const dayAgo = (days: number): string => dayOf(momentAgo(days));

export function idsBy<Item extends { id: string }>(
  records: readonly Item[],
  nameOf: (record: Item) => string,
): IdOf {
  return (name) => {
    const found = records.find((record) => nameOf(record).toLowerCase() === name.toLowerCase());
    if (!found) throw new Error(`The sample has no ${name}`);
    return found.id;
  };
}

/** Adds a game with its roster, or takes over the one that already has its name. */
export async function setUpGame(
  tx: Transaction,
  fields: Partial<Fields<'games'>> & { name: string; mainCharacter: string },
  opponents: readonly string[],
): Promise<Setting> {
  const [existing] = await tx.list('games', { matching: fields.name });
  const { id: gameId } = await saveGame(tx, existing, fields);
  const { roster } = await addCharacters(tx, gameId, opponents);
  return { tx, gameId, character: idsBy(roster, ({ name }) => name) };
}
