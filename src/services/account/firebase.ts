import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';
import { authPersistence } from '../../platform/authPersistence';
import type { FirebaseClients } from './firebaseCloud';

export { firebaseCloud } from './firebaseCloud';

/** Reach this module through one `import()` only, so that the SDK stays out of the first load. */
export function openFirebase(options: FirebaseOptions): FirebaseClients {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence: authPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}
