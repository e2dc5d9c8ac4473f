import { once } from 'node:events';
import { createServer } from 'node:http';
import { initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';
import { FIREBASE_OPTIONS } from '../../dev/emulators/project';
import { firestoreRemote } from '../../src/services/sync/firestoreRemote';
import { syncInTurn, twoDevices } from './devices';

const UNREACHABLE = { key: 'sync.unreachable' };
let broken;

/** The real client, on a server that never answers. */
async function brokenRemote(onRequest) {
  broken = createServer(onRequest).listen(0, '127.0.0.1');
  await once(broken, 'listening');
  const { port } = broken.address();
  const firestore = getFirestore(initializeApp(FIREBASE_OPTIONS, `broken-${port}`));
  connectFirestoreEmulator(firestore, '127.0.0.1', port);
  return firestoreRemote(firestore, 'player');
}

afterEach(() => {
  jest.restoreAllMocks();
  broken.close().closeAllConnections();
});

it('fails on an unreachable cloud rather than finding no changes', async () => {
  const { a, b, tech } = await twoDevices();
  await a.edit('techs', tech, { name: 'Queued' });
  const before = await a.summary();
  const remote = await brokenRemote((request) => request.destroy());
  await expect(a.sync({ remote })).rejects.toMatchObject(UNREACHABLE);
  expect(await a.summary()).toEqual(before);
  await syncInTurn(a, b);
  expect(await b.names('techs')).toEqual(['Queued']);
});

it('gives up on a write after 15 seconds and keeps it queued', async () => {
  const { a, tech } = await twoDevices();
  await a.edit('techs', tech, { name: 'Queued' });
  const timers = jest.spyOn(globalThis, 'setTimeout');
  const { commit } = await brokenRemote(() => {
    const [expire] = timers.mock.calls.findLast(([, delay]) => delay === 15_000);
    expire();
  });
  await expect(a.sync({ remote: { commit } })).rejects.toMatchObject(UNREACHABLE);
  expect(await a.summary()).toMatchObject({ queued: 1 });
});
