import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { FirebaseClients } from '../../src/services/account/firebaseCloud';

/** Points the SDK at the emulators behind a gateway's `host:port`. */
export function connect(clients: FirebaseClients, gateway: string): FirebaseClients {
  const { hostname, port } = new URL(`http://${gateway}`);
  connectAuthEmulator(clients.auth, `http://${gateway}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, hostname, Number(port));
  connectFunctionsEmulator(clients.functions, hostname, Number(port));
  return clients;
}
