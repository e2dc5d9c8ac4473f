import {
  GoogleAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signOut,
  type Auth,
  type User,
} from 'firebase/auth';
import type { Firestore } from 'firebase/firestore/lite';
import { httpsCallable, type Functions, type FunctionsError } from 'firebase/functions';
import { clockOffset } from '../../domain/clockOffset';
import type { Entitlement } from '../../domain/entitlement';
import { firestoreRemote } from '../sync/firestoreRemote';
import type { AccountUser, Cloud } from './cloud';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

/** As long as the server gives itself to erase a large workspace. */
const DELETE_TIMEOUT_MS = 540_000;

const userOf = ({ uid, displayName, email }: User): AccountUser => ({
  uid,
  name: displayName,
  email,
});

export function firebaseCloud(
  { auth, firestore, functions }: FirebaseClients,
  now = (): number => Date.now(),
): Cloud {
  const verify = httpsCallable<object, Entitlement>(functions, 'verifyPurchase');
  const erase = httpsCallable(functions, 'deleteAccount', { timeout: DELETE_TIMEOUT_MS });

  /** The token of an account that was deleted on another device would last for up to an hour. */
  async function leaveIfDeleted(error: FunctionsError): Promise<never> {
    if (error.code === 'functions/unauthenticated') await auth.currentUser?.reload();
    throw error;
  }

  return {
    watchUser: (listener) => onAuthStateChanged(auth, (user) => listener(user && userOf(user))),
    async signIn(googleIdToken) {
      const credential = GoogleAuthProvider.credential(googleIdToken);
      return userOf((await signInWithCredential(auth, credential)).user);
    },
    signOut: () => signOut(auth),
    async verifyPurchase(receipt) {
      const sentAt = now();
      const { data: entitlement } = await verify({ receipt }).catch(leaveIfDeleted);
      const offset = clockOffset(sentAt, entitlement.checkedAt, now());
      await auth.currentUser?.getIdToken(true);
      return { entitlement, clockOffset: offset };
    },
    async deleteAccount() {
      await erase();
    },
    remote: (uid) => firestoreRemote(firestore, uid),
  };
}
