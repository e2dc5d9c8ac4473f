import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { isUserGone, signInRequired } from './caller';
import type { Entitlement, StoreName } from './contract';
import type { Standing } from './stores/store';
import {
  accountTokenOf,
  entitlementOf,
  subscriptionDoc,
  subscriptionsOf,
  userDoc,
  type Subscription,
} from './subscriptions';

/** A subscription whose receipt the caller has shown. */
export interface Presented extends Standing {
  store: StoreName;
  reference: string;
}

/** What was learnt about the subscriptions that an account already has, by document id. */
type Findings = Map<string, Partial<Subscription>>;

function save(uid: string, findings: Findings, presented?: Presented): Promise<Entitlement> {
  return getFirestore().runTransaction(async (tx) => {
    const user = await tx.get(userDoc(uid));
    const { docs } = await tx.get(subscriptionsOf(uid));
    const owned = new Map(docs.map((doc) => [doc.id, { ...doc.data(), ...findings.get(doc.id) }]));

    if (presented) {
      const { store, reference, expiresAt, renews, boughtFor, replaces } = presented;
      const doc = subscriptionDoc(store, reference);
      const owner = (await tx.get(doc)).data()?.uid ?? uid;
      // Apple keeps one reference when someone subscribes again, so the account that paid wins.
      if (owner !== uid && boughtFor !== accountTokenOf(uid)) {
        throw new HttpsError('already-exists', 'This subscription belongs to another account.');
      }
      if (replaces) {
        const replaced = subscriptionDoc(store, replaces);
        owned.delete(replaced.id);
        tx.delete(replaced);
      }
      owned.set(doc.id, { uid, store, reference, expiresAt, renews, unconfirmed: false });
    }

    for (const each of owned.values()) tx.set(subscriptionDoc(each.store, each.reference), each);
    const entitlement = entitlementOf(uid, [...owned.values()], Date.now());
    const { pro, proUntil } = entitlement;
    if (proUntil !== null) tx.set(user.ref, { pro, proUntil });
    else if (user.exists) tx.delete(user.ref);

    // A deleted account's token stays valid for up to an hour. This throws for it, saving nothing.
    await getAuth().getUser(uid);
    return entitlement;
  });
}

/** A claim is outside any transaction, so it is checked again in case another call raced this one. */
async function matchClaimToDocument(uid: string): Promise<void> {
  const [{ customClaims }, user] = await Promise.all([getAuth().getUser(uid), userDoc(uid).get()]);
  const pro = user.get('pro') === true;
  if (pro === (customClaims?.pro === true)) return;
  await getAuth().setCustomUserClaims(uid, { ...customClaims, pro });
  await matchClaimToDocument(uid);
}

/** Saves what the stores said, and sets the account's `proUntil` and `pro` claim from it. */
export async function grant(
  uid: string,
  findings: Findings,
  presented?: Presented,
): Promise<Entitlement> {
  try {
    const entitlement = await save(uid, findings, presented);
    await matchClaimToDocument(uid);
    return entitlement;
  } catch (error) {
    throw isUserGone(error) ? signInRequired() : error;
  }
}
