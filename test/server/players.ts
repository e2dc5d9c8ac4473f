import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

if (!process.env.FIRESTORE_EMULATOR_HOST || !process.env.FIREBASE_AUTH_EMULATOR_HOST) {
  throw new Error('These tests need the emulators. Run them with `npm run test:cloud`.');
}

const app = initializeApp();
afterAll(async () => {
  await getFirestore().terminate();
  await deleteApp(app);
});

const START = Date.now();
export const inDays = (days) => START + days * 24 * 60 * 60 * 1000;

export const newPlayer = async () => (await getAuth().createUser({})).uid;

/** The two things that the rules ask for before an upload. */
export async function grantsOf(uid) {
  const { customClaims } = await getAuth().getUser(uid);
  const user = await getFirestore().doc(`users/${uid}`).get();
  return { claim: customClaims?.pro ?? false, ...user.data() };
}

export const NOTHING_GRANTED = { claim: false };
export const proUntil = (until) => ({ claim: true, pro: true, proUntil: until });
