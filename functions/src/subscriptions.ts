import { createHash } from 'node:crypto';
import {
  getFirestore,
  type CollectionReference,
  type DocumentReference,
  type Query,
} from 'firebase-admin/firestore';
import type { Entitlement, StoreName } from './contract';

/** Which account a store subscription belongs to, and what the store last said about it. */
export interface Subscription {
  uid: string;
  store: StoreName;
  reference: string;
  expiresAt: number | null;
  renews: boolean;
  /** The store could not be reached at the last check. */
  unconfirmed: boolean;
}

/** How long a subscription that was due to renew is trusted while its store cannot be asked. */
const OUTAGE_ALLOWANCE_MS = 3 * 24 * 60 * 60 * 1000;

const digest = (text: string): string => createHash('sha256').update(text).digest('hex');

const subscriptions = (): CollectionReference<Subscription> =>
  getFirestore().collection('subscriptions') as CollectionReference<Subscription>;

export function subscriptionDoc(
  store: StoreName,
  reference: string,
): DocumentReference<Subscription> {
  return subscriptions().doc(digest(`${store}:${reference}`));
}

export function subscriptionsOf(uid: string): Query<Subscription> {
  return subscriptions().where('uid', '==', uid);
}

export function userDoc(uid: string): DocumentReference {
  return getFirestore().collection('users').doc(uid);
}

/** Shaped as a UUID, the only form that StoreKit takes. */
export function accountTokenOf(uid: string): string {
  return digest(`account:${uid}`).replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

function accessUntil({ expiresAt, renews, unconfirmed }: Subscription): number {
  return (expiresAt ?? 0) + (renews && unconfirmed ? OUTAGE_ALLOWANCE_MS : 0);
}

/** An account may have bought in both stores. The subscription that lasts longest counts. */
export function entitlementOf(uid: string, owned: Subscription[], now: number): Entitlement {
  const [best] = owned
    .filter(({ expiresAt }) => expiresAt !== null)
    .sort((a, b) => accessUntil(b) - accessUntil(a));
  const proUntil = best ? accessUntil(best) : null;
  return {
    pro: proUntil !== null && proUntil > now,
    proUntil,
    renews: best?.renews ?? false,
    store: best?.store ?? null,
    checkedAt: now,
    accountToken: accountTokenOf(uid),
  };
}
