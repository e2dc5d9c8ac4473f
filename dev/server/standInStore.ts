import { getApps, initializeApp } from 'firebase-admin/app';
import { getFirestore, type DocumentReference } from 'firebase-admin/firestore';
import type { Store } from '../../functions/src/stores/store';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

if (getApps().length === 0) initializeApp();

const ledgerEntry = (storeAccount: string): DocumentReference =>
  getFirestore().collection('standInStore').doc(storeAccount);

/** Renews or ends a store account's subscription. The app learns of it at its next check. */
export async function setSubscription(storeAccount: string, expiresAt: number): Promise<void> {
  await ledgerEntry(storeAccount).set({ expiresAt });
}

/**
 * A store whose receipts are the names of store accounts. Until told otherwise it says that a name
 * starting with "lapsed" ran out a week ago, and that any other has a week left.
 */
export const standInStore: Store = {
  identify: async (storeAccount) => storeAccount,
  async lookUp(storeAccount) {
    const now = Date.now();
    const usual = now + (storeAccount.startsWith('lapsed') ? -WEEK_MS : WEEK_MS);
    const expiresAt: number = (await ledgerEntry(storeAccount).get()).get('expiresAt') ?? usual;
    return { expiresAt, renews: expiresAt > now };
  },
};
