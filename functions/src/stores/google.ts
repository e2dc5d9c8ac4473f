import type { androidpublisher_v3 as play } from '@googleapis/androidpublisher';
import * as v from 'valibot';
import { APP_ID, PRO_PRODUCT_ID } from '../contract';
import { ended, InvalidReceipt, type Store } from './store';

/** A cancelled subscription still runs to the end of what was paid for. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

/**
 * Play's answers for a token that is malformed or another app's, unknown, or long expired. The HTTP
 * status alone will not do: a refused service account key is a 400 too.
 */
const Rejection = v.object({ error: v.object({ code: v.picklist([400, 404, 410]) }) });
const RejectedToken = v.object({ message: v.string(), response: v.object({ data: Rejection }) });

export function googleStore({ purchases }: play.Androidpublisher): Store {
  async function fetchPurchase(token: string): Promise<play.Schema$SubscriptionPurchaseV2> {
    try {
      return (await purchases.subscriptionsv2.get({ packageName: APP_ID, token })).data;
    } catch (error) {
      throw v.is(RejectedToken, error) ? new InvalidReceipt(error.message) : error;
    }
  }

  return {
    // A purchase token carries nothing to check, and lasts across renewals.
    identify: async (token) => token,

    async lookUp(token) {
      const purchase = await fetchPurchase(token);
      const item = purchase.lineItems?.find(({ productId }) => productId === PRO_PRODUCT_ID);
      if (!item) throw new InvalidReceipt('Another product');
      if (!item.expiryTime) return { expiresAt: null, renews: false };

      const expiresAt = Date.parse(item.expiryTime);
      if (!ENTITLED_STATES.includes(purchase.subscriptionState ?? '')) return ended(expiresAt);

      const acknowledge = (): Promise<unknown> =>
        purchases.subscriptions.acknowledge({
          packageName: APP_ID,
          subscriptionId: PRO_PRODUCT_ID,
          token,
        });
      return {
        expiresAt,
        renews: item.autoRenewingPlan?.autoRenewEnabled ?? false,
        boughtFor: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? undefined,
        replaces: purchase.linkedPurchaseToken ?? undefined,
        ...(purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING' && { acknowledge }),
      };
    },
  };
}
