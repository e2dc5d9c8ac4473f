import { randomUUID } from 'node:crypto';
import { doc, getDoc, setDoc, setLogLevel } from 'firebase/firestore/lite';
import i18next from 'i18next';
import { firestoreAs } from '../../dev/emulators/player';
import { wordsOf } from '../../src/domain/records';
import { loadStrings } from '../../src/locales';
import { listLostTexts } from '../../src/services/database/lostTexts';
import { Store } from '../../src/services/database/store';
import { eraseForever } from '../../src/services/recentlyDeleted';
import { firestoreRemote } from '../../src/services/sync/firestoreRemote';
import { readSyncSummary } from '../../src/services/sync/summary';
import { syncOnce } from '../../src/services/sync/syncOnce';
import { sqliteDriver } from '../support/database';

export const DAY = 86_400_000;

setLogLevel('silent');
beforeAll(async () =>
  i18next.init({ lng: 'en', resources: { en: { translation: await loadStrings('en') } } }),
);

export const server = firestoreAs('owner');

export const inCloud = async ({ uid }, ...path) =>
  (await getDoc(doc(server, 'users', uid, ...path))).data();

/** A Pro account under the real rules. `setPro` does what the server would. */
export async function proAccount() {
  const user = { uid: randomUUID(), name: null, email: 'player@example.com' };
  let pro;
  const setPro = (active) => {
    pro = active;
    return setDoc(doc(server, 'users', user.uid), {
      pro,
      proUntil: Date.now() + (pro ? DAY : -DAY),
    });
  };
  await setPro(true);
  return {
    user,
    setPro,
    remote: firestoreRemote(firestoreAs({ sub: user.uid, pro: true }), user.uid),
    hasPro: async () => true,
    recheckPro: jest.fn(async () => pro),
  };
}

/** A clock on which each reading is two seconds later, so steps happen in the order written. */
export function steppingClock() {
  let time = Date.UTC(2027, 0, 1);
  return () => (time += 2000);
}

const sharedClock = steppingClock();

/** A device with real SQLite, signed in to an account. */
export async function deviceOf(account, { now = sharedClock, newId = randomUUID } = {}) {
  const store = await Store.open(sqliteDriver(), { now, newId });
  return {
    store,
    /** `remote` replaces some of the cloud's calls, to bring about a fault. */
    sync: ({ remote, ...others } = {}) =>
      syncOnce({ ...account, store, remote: { ...account.remote, ...remote }, ...others }),
    add: (type, fields) => store.write((tx) => tx.create(type, fields)),
    addTechs: (gameId, length) =>
      store.write((tx) =>
        tx.createMany(
          'techs',
          Array.from({ length }, (_, at) => ({ gameId, name: `Tech ${at}` })),
        ),
      ),
    edit: (type, { id }, changes, options) =>
      store.write((tx) => tx.update(type, id, changes, options)),
    remove: (type, { id }) => store.write((tx) => tx.remove(type, id)),
    restore: (type, { id }) => store.write((tx) => tx.restore(type, id)),
    erase: ({ id }) => store.write((tx) => eraseForever(tx, [id])),
    get: (type, { id }) => store.get(type, id),
    names: async (type) => (await store.list(type)).map((record) => wordsOf(type, record)[0]),
    lostWords: async () =>
      (await listLostTexts(store)).flatMap(({ type, fields }) => wordsOf(type, fields)),
    summary: () => readSyncSummary(store),
    contents: async () =>
      (await store.entries('1 ORDER BY id')).map(({ authored, ...shared }) => shared),
  };
}

export async function syncInTurn(...devices) {
  for (const device of devices) expect(await device.sync()).toBe('synced');
}

/** Two devices of one Pro player that already share a game and a tech. */
export async function twoDevices() {
  const account = await proAccount();
  const [a, b] = [await deviceOf(account), await deviceOf(account)];
  const game = await a.add('games', { name: 'Tekken 8' });
  const tech = await a.add('techs', { gameId: game.id, name: 'Electric' });
  await syncInTurn(a, b);
  return { account, a, b, game, gameId: game.id, tech };
}

/** Uploads entries as they are, outside any sync. */
export const commitNow = async ({ remote }, entries) =>
  expect(await remote.commit(entries, (await remote.readHead()).batches)).toBe(true);

export const cut = () => Promise.reject(new Error('The network was cut'));
