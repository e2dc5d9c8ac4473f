import { randomUUID } from 'node:crypto';
import { firebaseCloud } from '../../src/services/account/firebaseCloud';
import { Store } from '../../src/services/database/store';
import { firestoreRemote } from '../../src/services/sync/firestoreRemote';
import { sqliteDriver } from '../sqliteDriver';
import { emulatedClients, firestoreAs } from './player';
import { idTokenFor } from './project';

/** Gives the consent page's lapsed player a few records from when they had Pro. */
export async function seedLapsedPlayer(): Promise<void> {
  const token = idTokenFor('lapsed@example.com', 'Lapsed player');
  const { uid } = await firebaseCloud(emulatedClients()).signIn(token);
  const remote = firestoreRemote(firestoreAs('owner'), uid);
  if ((await remote.readHead()).batches > 0) return;

  const store = await Store.open(sqliteDriver(), { newId: randomUUID, now: Date.now });
  await store.write(async (tx) => {
    const game = await tx.create('games', { name: 'Guilty Gear Strive' });
    await tx.create('techs', { gameId: game.id, name: 'Anti-air route', inputs: 'c.S > 2H' });
  });
  await remote.commit(await store.entries('pending'), 0);
}
