import { generateKeyPairSync, randomInt } from 'node:crypto';
import { AppStoreServerAPIClient, Status } from '@apple/app-store-server-library';
import { APP_ID, PRO_PRODUCT_ID } from '../../functions/src/contract';
import { appleStore } from '../../functions/src/stores/apple';
import { certificateChain } from './certificates';
import { loopback } from './loopback';
import { inDays } from './players';

/** How the App Store describes each state: a status, and fields of the transaction and renewal. */
const STATES = {
  active: () => [Status.ACTIVE],
  trial: () => [Status.ACTIVE, { offerType: 1, offerDiscountType: 'FREE_TRIAL', price: 0 }],
  cancelled: () => [Status.ACTIVE, {}, { autoRenewStatus: 0 }],
  grace: (until) => [
    Status.BILLING_GRACE_PERIOD,
    { expiresDate: inDays(-1) },
    { gracePeriodExpiresDate: until, isInBillingRetryPeriod: true },
  ],
  unpaid: () => [Status.BILLING_RETRY, {}, { isInBillingRetryPeriod: true }],
  expired: () => [Status.EXPIRED, {}, { autoRenewStatus: 0 }],
  refunded: () => [Status.REVOKED, { revocationDate: inDays(-1), revocationReason: 0 }],
};

/** The real verifier, trusting a test root and talking to an App Store Server API on loopback. */
export async function mockAppStore() {
  const chain = certificateChain();
  const sold = new Map();

  function signed(id, { state, until, product, app, environment, boughtFor }) {
    const [status, transaction, renewal] = STATES[state](until);
    const common = { originalTransactionId: id, productId: product, environment };
    return {
      status,
      originalTransactionId: id,
      signedRenewalInfo: chain.sign({ ...common, autoRenewStatus: 1, ...renewal }),
      signedTransactionInfo: chain.sign({
        ...common,
        bundleId: app,
        expiresDate: until,
        appAccountToken: boughtFor,
        ...transaction,
      }),
    };
  }

  const server = await loopback(({ url }) => {
    const [, environment, id] = /^\/(\w+)\/inApps\/v1\/subscriptions\/(\d+)$/.exec(url);
    if (sold.get(id)?.environment !== environment) return [404, { errorCode: 4040010 }];
    return [200, { environment, data: [{ lastTransactions: [signed(id, sold.get(id))] }] }];
  });

  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const key = privateKey.export({ type: 'pkcs8', format: 'pem' });
  function api(environment) {
    class LoopbackClient extends AppStoreServerAPIClient {
      makeFetchRequest(path, _query, method, body, headers) {
        return fetch(`${server.url}/${environment}${path}`, { method, body, headers });
      }
    }
    return new LoopbackClient(key, 'KEY', 'issuer', APP_ID, environment);
  }

  return {
    server,
    verifier: appleStore({ ...chain, appAppleId: 1, onlineChecks: false, api }),
    /** The receipt is signed at the sale, so it knows nothing of later changes. */
    sell(terms = {}) {
      const id = String(randomInt(2 ** 47));
      const sale = {
        state: 'active',
        until: inDays(30),
        product: PRO_PRODUCT_ID,
        app: APP_ID,
        environment: 'Production',
        ...terms,
      };
      sold.set(id, sale);
      return {
        receipt: { store: 'apple', token: signed(id, sale).signedTransactionInfo },
        change: (changes) => Object.assign(sale, changes),
      };
    },
  };
}
