import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase/app';
import { getAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore, type Firestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';
import type { FirebaseClients } from '../../src/services/account/firebaseCloud';
import { connect } from './connect';
import { FIREBASE_OPTIONS } from './project';

/** The address of a test player that no one else uses. */
export const uniqueEmail = (kind: 'free' | 'pro' | 'lapsed'): string =>
  `${kind}-${randomUUID().slice(0, 8)}@example.com`;

function given(address: string | undefined): string {
  if (!address) throw new Error('Run this through dev/emulators/exec.ts');
  return address;
}

export const gatewayAddress = (): string => given(process.env.EMULATOR_GATEWAY);

/** One device's Firebase clients in Node, for a command that `exec.ts` runs. */
export function emulatedClients(): FirebaseClients {
  const app = initializeApp(FIREBASE_OPTIONS, randomUUID());
  return connect(
    { auth: getAuth(app), firestore: getFirestore(app), functions: getFunctions(app) },
    gatewayAddress(),
  );
}

/** A client with any claims, which the emulator takes at their word. "owner" is past the rules. */
export function firestoreAs(mockUserToken?: 'owner' | { sub: string; pro?: boolean }): Firestore {
  const [host = '', port] = given(process.env.FIRESTORE_EMULATOR_HOST).split(':');
  const firestore = getFirestore(initializeApp(FIREBASE_OPTIONS, randomUUID()));
  connectFirestoreEmulator(firestore, host, Number(port), { mockUserToken });
  return firestore;
}
