import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { deleteAccount } from '../../functions/src/deleteAccount';
import { verifyPurchase } from '../../functions/src/verifyPurchase';
import { RECORD_TYPES } from '../../src/domain/records';
import { newPlayer } from './players';
import { mockPlayStore } from './playStore';

const db = getFirestore();
let play;
beforeAll(async () => (play = await mockPlayStore()));
afterAll(() => play.server.close());
afterEach(() => jest.restoreAllMocks());

const verify = (uid, receipt) => verifyPurchase({ google: () => play.verifier }, uid, { receipt });

async function proPlayer(moves = 1) {
  const uid = await newPlayer();
  const { receipt } = play.sell();
  await verify(uid, receipt);
  const batch = db.batch().set(db.doc(`users/${uid}/sync/head`), { at: 1 });
  for (const type of RECORD_TYPES) batch.set(db.doc(`users/${uid}/${type}/first`), { id: 'first' });
  for (let id = 0; id < moves; id++) batch.set(db.doc(`users/${uid}/moveRows/${id}`), { id });
  await batch.commit();
  return { uid, receipt };
}

async function tracesOf(uid) {
  const user = db.doc(`users/${uid}`);
  return {
    account: (await getAuth().getUsers([{ uid }])).users.length > 0,
    document: (await user.get()).exists,
    collections: (await user.listCollections()).length,
    subscriptions: (await db.collection('subscriptions').where('uid', '==', uid).get()).size,
  };
}

const NONE = { account: false, document: false, collections: 0, subscriptions: 0 };
const ALL = {
  account: true,
  document: true,
  collections: RECORD_TYPES.length + 1,
  subscriptions: 1,
};

test("erases every record, the subscription and the account, and nobody else's", async () => {
  const [leaving, staying] = [await proPlayer(600), await proPlayer()];
  expect(await tracesOf(leaving.uid)).toEqual(ALL);
  await deleteAccount(leaving.uid);
  expect(await tracesOf(leaving.uid)).toEqual(NONE);
  expect(await tracesOf(staying.uid)).toEqual(ALL);
});

test('releases the subscription to another account, and not to the deleted one', async () => {
  const { uid, receipt } = await proPlayer();
  await deleteAccount(uid);
  await expect(verify(uid, receipt)).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(await tracesOf(uid)).toEqual(NONE);
  expect(await verify(await newPlayer(), receipt)).toMatchObject({ pro: true });
});

test.each([
  ['erasing the records', db, 'recursiveDelete'],
  ['deleting the account', getAuth(), 'deleteUser'],
])(
  'after a failure in %s uploads stay off, and a second call finishes',
  async (_, service, step) => {
    const { uid } = await proPlayer();
    jest.spyOn(service, step).mockRejectedValueOnce(new Error('Interrupted'));
    await expect(deleteAccount(uid)).rejects.toThrow('Interrupted');
    expect(await verify(uid)).toMatchObject({ pro: false });
    expect(await tracesOf(uid)).toMatchObject({ account: true, document: false });
    await deleteAccount(uid);
    expect(await tracesOf(uid)).toEqual(NONE);
  },
);

test('succeeds again when its answer was lost', async () => {
  const { uid } = await proPlayer();
  await deleteAccount(uid);
  await expect(deleteAccount(uid)).resolves.toBeUndefined();
});

test('leaves nothing when another device restores and uploads meanwhile', async () => {
  const { uid, receipt } = await proPlayer();
  jest.spyOn(getAuth(), 'deleteUser').mockImplementationOnce(async () => {
    await verify(uid, receipt);
    await db.doc(`users/${uid}/techs/late`).set({ id: 'late' });
    await getAuth().deleteUser(uid);
  });
  await deleteAccount(uid);
  expect(await tracesOf(uid)).toEqual(NONE);
});
