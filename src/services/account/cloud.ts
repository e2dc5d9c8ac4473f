import type { Entitlement, Receipt } from '../../domain/entitlement';
import type { Remote } from '../sync/remote';

export interface AccountUser {
  uid: string;
  name: string | null;
  email: string | null;
}

/** Everything the app asks of Firebase. */
export interface Cloud {
  /** Reports who is signed in, once the saved session is read and whenever it changes. */
  watchUser(listener: (user: AccountUser | null) => void): void;
  signIn(googleIdToken: string): Promise<AccountUser>;
  signOut(): Promise<void>;
  /** Has the server check a receipt, or the known subscription, and then refreshes the token. */
  verifyPurchase(receipt?: Receipt): Promise<{ entitlement: Entitlement; clockOffset: number }>;
  deleteAccount(): Promise<void>;
  remote(uid: string): Remote;
}

export interface GoogleClient {
  clientId: string;
  authorizationEndpoint: string;
  tokenEndpoint: string;
}

/** What an entry point provides for accounts. */
export interface AccountServices {
  /** Loads Firebase. The app calls it only when someone signs in or is signed in. */
  loadCloud(): Promise<Cloud>;
  google: GoogleClient;
}
