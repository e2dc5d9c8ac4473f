import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase/app';
import { getAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';
import type { FirebaseClients } from '../../src/services/account/firebaseCloud';
import { connect } from './connect';
import { FIREBASE_OPTIONS } from './project';

/** The address of a test player that no one else uses. */
export const uniqueEmail = (kind: 'free' | 'pro' | 'lapsed'): string =>
  `${kind}-${randomUUID().slice(0, 8)}@example.com`;

/** One device's Firebase clients in Node, for a command that `exec.ts` runs. */
export function emulatedClients(): FirebaseClients {
  const gateway = process.env.EMULATOR_GATEWAY;
  if (!gateway) throw new Error('Run this through dev/emulators/exec.ts');
  const app = initializeApp(FIREBASE_OPTIONS, randomUUID());
  return connect(
    { auth: getAuth(app), firestore: getFirestore(app), functions: getFunctions(app) },
    gateway,
  );
}
