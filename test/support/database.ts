import { randomUUID } from 'node:crypto';
import { sqliteDriver } from '../../dev/sqliteDriver';
import { declarationOf } from '../../src/domain/records';
import { Store } from '../../src/services/database/store';

export { sqliteDriver };

export function openTestStore({ now = () => Date.now(), driver = sqliteDriver() } = {}) {
  return Store.open(driver, { newId: randomUUID, now });
}

/** A store that holds one game, and `add(type, fields)` to create records in that game. */
export async function storeWithGame(gameFields = {}, options = {}) {
  const store = await openTestStore(options);
  const game = await store.write((tx) => tx.create('games', { name: 'Tekken 8', ...gameFields }));
  const add = (type, fields) => {
    const inGame = 'gameId' in declarationOf(type).schema.entries ? { gameId: game.id } : {};
    return store.write((tx) => tx.create(type, { ...inGame, ...fields }));
  };
  return { store, game, add };
}
