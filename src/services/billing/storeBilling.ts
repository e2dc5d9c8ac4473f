import {
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
} from 'expo-iap';
import { Platform } from 'react-native';
import { PRO_PRODUCT_ID as sku, type Entitlement } from '../../domain/entitlement';
import { Refusal } from '../../domain/refusal';
import type { MessageKey } from '../../locales/keys';
import type { Billing, Verify } from './billing';
import { isUnconfirmed, refusalOf } from './failures';
import { fetchOffer } from './storeOffer';

const isPro = (purchase: Purchase): boolean => purchase.productId === sku;

async function unfinishedPurchases(): Promise<Purchase[]> {
  if (Platform.OS === 'ios') return getPendingTransactionsIOS();
  const owned = await getAvailablePurchases();
  return owned.filter((each) => !('isAcknowledgedAndroid' in each && each.isAcknowledgedAndroid));
}

/** Billing through the App Store or Google Play. */
export function createStoreBilling(verify: Verify): Billing {
  const redeeming = new Map<string, Promise<Entitlement>>();
  let checkout: { resolve(purchase: Purchase): void; reject(error: unknown): void } | undefined;
  let listening = false;

  /** The store keeps offering a purchase until it is finished, so that waits for the server. */
  async function verifyThenFinish(purchase: Purchase, token: string): Promise<Entitlement> {
    const entitlement = await verify({ store: Platform.OS === 'ios' ? 'apple' : 'google', token });
    // Pro is on by now. A purchase that fails to finish comes round again at the next launch.
    await finishTransaction({ purchase, isConsumable: false }).catch(() => undefined);
    return entitlement;
  }

  async function redeem(purchase: Purchase): Promise<Entitlement> {
    const token = purchase.purchaseToken;
    if (purchase.purchaseState !== 'purchased' || !token) throw new Refusal('pro.failures.pending');
    const result =
      redeeming.get(token) ??
      verifyThenFinish(purchase, token).finally(() => redeeming.delete(token));
    redeeming.set(token, result);
    return result;
  }

  function onPurchase(purchase: Purchase): void {
    if (!isPro(purchase)) return;
    checkout?.resolve(purchase);
    // Renewals and late approvals arrive unasked. One that fails here stays unfinished for later.
    redeem(purchase).catch(() => undefined);
  }

  /** Connecting is free when already connected, and mends a connection that Play has dropped. */
  async function connected<T>(work: () => Promise<T>, failure?: MessageKey): Promise<T> {
    try {
      if (!listening) {
        // With the library's own filter on, a checkout answered by a repeat would never end.
        purchaseUpdatedListener(onPurchase, { dedupeTransactionIOS: false });
        purchaseErrorListener((error) => checkout?.reject(error));
        listening = true;
      }
      await initConnection();
      return await work();
    } catch (error) {
      throw refusalOf(error, failure ?? 'pro.failures.storeUnreachable');
    }
  }

  async function entitlement(): Promise<Entitlement> {
    let latest: Entitlement | undefined;
    for (const purchase of (await unfinishedPurchases()).filter(isPro)) {
      try {
        latest = await redeem(purchase);
      } catch (error) {
        if (isUnconfirmed(error)) throw error;
      }
    }
    return latest ?? verify();
  }

  async function redeemOwned(): Promise<Entitlement | undefined> {
    const owned = (await getAvailablePurchases()).filter(isPro);
    const purchase = owned.find((each) => each.purchaseState === 'purchased') ?? owned[0];
    return purchase && redeem(purchase);
  }

  async function pay(accountToken: string): Promise<Purchase> {
    const { offerToken } = await fetchOffer();
    return new Promise<Purchase>((resolve, reject) => {
      checkout = { resolve, reject };
      requestPurchase({
        type: 'subs',
        request: {
          apple: { sku, appAccountToken: accountToken },
          google: {
            skus: [sku],
            obfuscatedAccountId: accountToken,
            subscriptionOffers: offerToken ? [{ sku, offerToken }] : [],
          },
        },
      }).catch(reject);
    });
  }

  /** Nobody is charged while the server is down, or for Pro that they already have. */
  async function purchase(): Promise<Entitlement> {
    let current = await entitlement();
    if (!current.pro) current = (await redeemOwned()) ?? current;
    return current.pro ? current : redeem(await pay(current.accountToken));
  }

  async function restore(): Promise<Entitlement> {
    await restorePurchases();
    return (await redeemOwned()) ?? verify();
  }

  return {
    getOffer: () => connected(fetchOffer),
    purchase: () => connected(purchase, 'pro.failures.refused'),
    restore: () => connected(restore),
    entitlement: () => connected(entitlement),
  };
}
