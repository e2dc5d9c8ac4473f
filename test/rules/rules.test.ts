import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  increment,
  serverTimestamp,
  setDoc,
  Timestamp,
  writeBatch,
} from 'firebase/firestore/lite';
import { firestoreAs } from '../../dev/emulators/player';
import { RECORD_TYPES } from '../../src/domain/records';
import { openTestStore } from '../support/database';
import { createEveryRecord } from '../support/everyRecord';
import { DAY, inCloud, server } from '../sync/devices';

const TOMORROW = Date.now() + DAY;
const SAVED = { id: randomUUID(), createdAt: 1, updatedAt: 10, deleted: false, name: 'Electric' };
const EDIT = { ...SAVED, updatedAt: 11, name: 'EWGF' };

const refused = (request) => expect(request).rejects.toMatchObject({ code: 'permission-denied' });

let uid;
let owner;
const at = (client, ...path) => doc(client, 'users', uid, ...path);

/** Writes a record as sync does. A null `head` leaves the head out of the batch. */
function upload(client, record = EDIT, { type = 'techs', head = {} } = {}) {
  const now = serverTimestamp();
  const batch = writeBatch(client).set(at(client, type, SAVED.id), { syncedAt: now, ...record });
  if (head)
    batch.set(
      at(client, 'sync', 'head'),
      { at: now, batches: increment(1), [type]: now, ...head },
      { merge: true },
    );
  return batch.commit();
}

beforeEach(async () => {
  uid = randomUUID();
  owner = firestoreAs({ sub: uid, pro: true });
  await setDoc(at(server), { pro: true, proUntil: TOMORROW });
  await upload(owner, SAVED);
});

it('names exactly the declared record types', () => {
  const [, list] = /function collections\(\) \{([^}]*)\}/.exec(
    readFileSync('firestore.rules', 'utf8'),
  );
  const names = [...list.matchAll(/'(\w+)'/g)].map(([, name]) => name);
  expect(names.sort()).toEqual([...RECORD_TYPES].sort());
});

it('lets a Pro owner write and read every type of record', async () => {
  const made = await (await openTestStore()).write((tx) => createEveryRecord(tx));
  for (const type of RECORD_TYPES) {
    const record = { ...made[type], id: SAVED.id };
    await upload(owner, record, { type });
    expect((await getDoc(at(owner, type, SAVED.id))).data()).toMatchObject(record);
  }
});

it('takes a tombstone that is only an envelope', async () => {
  await upload(owner, { id: SAVED.id, createdAt: 1, updatedAt: 11, deleted: true });
  expect(await inCloud({ uid }, 'techs', SAVED.id)).not.toHaveProperty('name');
});

it.each([
  ['a stranger with Pro', { sub: 'stranger', pro: true }],
  ['someone signed out', undefined],
])('lets %s neither read nor write', async (_, token) => {
  await setDoc(doc(server, 'users', 'stranger'), { pro: true, proUntil: TOMORROW });
  const client = firestoreAs(token);
  await refused(upload(client));
  await refused(getDocs(collection(at(client), 'techs')));
  for (const path of [[], ['techs', SAVED.id], ['sync', 'head']]) {
    await refused(getDoc(at(client, ...path)));
  }
});

it.each([
  ['is free', {}, null],
  ['lacks the claim', { pro: false }, { pro: true, proUntil: TOMORROW }],
  ['has lapsed but holds an old token', { pro: true }, { pro: true, proUntil: Date.now() - 1 }],
  ['was deleted but holds an old token', { pro: true }, null],
])('lets an owner who %s read but not write', async (_, claims, user) => {
  await (user ? setDoc(at(server), user) : deleteDoc(at(server)));
  const client = firestoreAs({ sub: uid, ...claims });
  await refused(upload(client));
  const next = { at: serverTimestamp(), batches: 2 };
  await refused(setDoc(at(client, 'sync', 'head'), next, { merge: true }));
  await refused(setDoc(at(client), { pro: true, proUntil: TOMORROW }));
  expect((await getDocs(collection(at(client), 'techs'))).size).toBe(1);
});

it.each([{ pro: true }, { proUntil: TOMORROW + DAY }, { role: 'admin' }])(
  'lets no client write %j to its account',
  (grant) => refused(setDoc(at(owner), grant, { merge: true })),
);

it.each([
  ['an older version', { updatedAt: 9 }],
  ['a tie', { updatedAt: 10 }],
  ['another id', { id: randomUUID() }],
  ['a fractional time', { updatedAt: 11.5 }],
  ['a time as text', { createdAt: 'today' }],
  ['no deleted flag', { deleted: null }],
  ['a client’s own syncedAt', { syncedAt: Timestamp.fromMillis(1) }],
])('refuses %s', (_, fault) => refused(upload(owner, { ...EDIT, ...fault })));

it.each([
  ['is left out', null],
  ['has a client’s own time', { at: Timestamp.fromMillis(TOMORROW) }],
  ['does not move for the collection', { techs: Timestamp.fromMillis(1) }],
  ['has missed a batch', { batches: 1 }],
  ['skips a count', { batches: 3 }],
  ['has a field of another kind', { pro: true }],
])('refuses a batch whose head %s', (_, head) => refused(upload(owner, EDIT, { head })));

it('refuses a batch that would move the head back', async () => {
  await setDoc(at(server, 'sync', 'head'), { at: Timestamp.fromMillis(TOMORROW), batches: 1 });
  await refused(upload(owner));
});

it('refuses unknown collections and paths', async () => {
  for (const type of ['roles', 'sync', 'at', 'batches'])
    await refused(upload(owner, EDIT, { type }));
  await refused(getDocs(collection(at(owner), 'roles')));
  await refused(setDoc(at(owner, 'techs', SAVED.id, 'techs', SAVED.id), EDIT));
  await refused(setDoc(doc(owner, 'techs', SAVED.id), EDIT));
});

it.each([true, false])('refuses a head dressed as a record, with Pro %s', async (pro) => {
  await deleteDoc(at(server, 'sync', 'head'));
  const now = serverTimestamp();
  const head = { ...SAVED, id: 'head', syncedAt: now, at: now, sync: now };
  await refused(setDoc(at(firestoreAs({ sub: uid, pro }), 'sync', 'head'), head));
});

it('refuses every hard delete', async () => {
  for (const path of [[], ['techs', SAVED.id], ['sync', 'head']]) {
    await refused(deleteDoc(at(owner, ...path)));
  }
});

it('lists neither users nor records across users', async () => {
  await refused(getDocs(collection(owner, 'users')));
  await refused(getDocs(collectionGroup(owner, 'techs')));
});

it('keeps subscriptions to the server', async () => {
  await refused(getDoc(doc(owner, 'subscriptions', uid)));
  await refused(setDoc(doc(owner, 'subscriptions', uid), { uid }));
});
