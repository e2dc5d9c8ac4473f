import { randomUUID } from 'node:crypto';
import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { APP_ID, PRO_PRODUCT_ID } from '../../functions/src/contract';
import { googleStore } from '../../functions/src/stores/google';
import { loopback } from './loopback';
import { inDays } from './players';

const STATES = {
  active: 'ACTIVE',
  trial: 'ACTIVE',
  cancelled: 'CANCELED',
  grace: 'IN_GRACE_PERIOD',
  unpaid: 'ON_HOLD',
  paused: 'PAUSED',
  pending: 'PENDING',
  expired: 'EXPIRED',
  refunded: 'EXPIRED',
};

const describeSale = ({ state, until, product, boughtFor, replaces, acknowledged }) => ({
  subscriptionState: `SUBSCRIPTION_STATE_${STATES[state]}`,
  acknowledgementState: `ACKNOWLEDGEMENT_STATE_${acknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
  externalAccountIdentifiers: { obfuscatedExternalAccountId: boughtFor },
  linkedPurchaseToken: replaces,
  lineItems: [
    {
      productId: product,
      expiryTime: state === 'pending' ? undefined : new Date(until).toISOString(),
      autoRenewingPlan: state === 'cancelled' ? {} : { autoRenewEnabled: true },
      offerPhase: state === 'trial' ? { freeTrial: {} } : { basePrice: {} },
    },
  ],
});

/** The real verifier, talking to a Play Developer API on loopback. */
export async function mockPlayStore() {
  const sold = new Map();
  const server = await loopback(({ url }) => {
    const [, app, token, action] = /applications\/([^/]+)\/.*\/tokens\/([^:]+):?(.*)$/.exec(url);
    const sale = sold.get(token);
    if (sale?.app !== app) return [400, { error: { code: 400, message: 'Invalid Value' } }];
    if (sale.state === 'forgotten') return [410, { error: { code: 410, message: 'Gone' } }];
    if (action !== 'acknowledge') return [200, describeSale(sale)];
    if (sale.refusesAcknowledgement) return [403, {}];
    sale.acknowledged = true;
    return [200, {}];
  });

  const client = new auth.OAuth2({ transporterOptions: { fetchImplementation: fetch } });
  client.setCredentials({ access_token: 'test' });

  return {
    server,
    verifier: googleStore(
      androidpublisher({ version: 'v3', rootUrl: server.url, auth: client, retry: false }),
    ),
    sell(terms = {}) {
      const token = randomUUID();
      const sale = {
        state: 'active',
        until: inDays(30),
        product: PRO_PRODUCT_ID,
        app: APP_ID,
        ...terms,
      };
      sold.set(token, sale);
      return {
        sale,
        receipt: { store: 'google', token },
        change: (changes) => Object.assign(sale, changes),
      };
    },
  };
}
