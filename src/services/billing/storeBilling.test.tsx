import { waitFor } from '@testing-library/react-native';
import {
  nativeStore,
  purchaseOf,
  resetNativeStore,
  STORE,
  storeError,
} from '../../../test/support/nativeStore';
import { PRO_PRODUCT_ID as sku } from '../../domain/entitlement';
import { withRefusals } from './failures';
import { createStoreBilling } from './storeBilling';

const ACCOUNT = '0f8fad5b-d9cb-869f-8165-70867728950e';
const RECEIPT = { store: STORE, token: purchaseOf().purchaseToken };
const refusal = (name) => ({ key: `pro.failures.${name}` });

let server;
let billing;

async function verify(receipt) {
  if (server.down) throw storeError('functions/internal');
  if (receipt) {
    server.receipts.push(receipt);
    if (server.refuses) throw storeError(`functions/${server.refuses}`);
    server.pro = receipt.token !== 'expired';
  }
  return { pro: server.pro, accountToken: ACCOUNT };
}

beforeEach(() => {
  resetNativeStore();
  server = { pro: false, receipts: [] };
  billing = createStoreBilling(withRefusals(verify));
});

describe('the offer', () => {
  test("has the store's renewal price, period and trial", async () => {
    expect(await billing.getOffer()).toMatchObject({
      price: '¥600',
      period: { unit: 'month', count: 1 },
      trial: { unit: 'week', count: 2 },
    });
  });

  test('has no trial for someone who has had it', async () => {
    nativeStore.hadTrial = true;
    expect(await billing.getOffer()).toMatchObject({ price: '¥600', trial: null });
  });

  test('is refused where the store does not list Pro', async () => {
    nativeStore.fetchProducts.mockResolvedValue([]);
    await expect(billing.getOffer()).rejects.toMatchObject(refusal('notSold'));
  });

  test('can be asked for again after a failed connection', async () => {
    nativeStore.initConnection.mockRejectedValueOnce(storeError('init-connection'));
    await expect(billing.getOffer()).rejects.toMatchObject(refusal('storeUnreachable'));
    expect(await billing.getOffer()).toMatchObject({ price: '¥600' });
  });
});

describe('a purchase', () => {
  test('names the account and the offer, and is verified once and then finished', async () => {
    expect(await billing.purchase()).toMatchObject({ pro: true });
    expect(nativeStore.requestPurchase.mock.lastCall[0]).toMatchObject(
      {
        apple: { type: 'subs', request: { apple: { sku, appAccountToken: ACCOUNT } } },
        google: {
          obfuscatedAccountId: ACCOUNT,
          subscriptionOffers: [{ sku, offerToken: 'trial' }],
        },
      }[STORE],
    );
    expect(server.receipts).toEqual([RECEIPT]);
    expect(nativeStore.finished).toEqual([RECEIPT.token]);
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['network-error', 'storeUnreachable'],
    ['billing-unavailable', 'refused'],
    ['already-owned', 'alreadyOwned'],
  ])('that ends in %s, as an event or a rejection, grants nothing', async (code, message) => {
    nativeStore.requestPurchase
      .mockImplementationOnce(async () => void nativeStore.fail(code))
      .mockRejectedValueOnce(storeError(code));
    await expect(billing.purchase()).rejects.toMatchObject(refusal(message));
    await expect(billing.purchase()).rejects.toMatchObject(refusal(message));
    expect(server.receipts).toEqual([]);
    expect(await billing.purchase()).toMatchObject({ pro: true });
  });

  test('that is pending grants nothing, is not sold twice, and counts once approved', async () => {
    const pending = purchaseOf({ purchaseState: 'pending' });
    nativeStore.requestPurchase.mockImplementation(async () => nativeStore.deliver(pending));
    await expect(billing.purchase()).rejects.toMatchObject(refusal('pending'));
    await expect(billing.purchase()).rejects.toMatchObject(refusal('pending'));
    expect(await billing.entitlement()).toMatchObject({ pro: false });
    expect(nativeStore.requestPurchase).toHaveBeenCalledTimes(1);
    expect([server.receipts, nativeStore.finished]).toEqual([[], []]);

    nativeStore.deliver(purchaseOf());
    await waitFor(() => expect(nativeStore.finished).toEqual([RECEIPT.token]));
    expect(server.pro).toBe(true);
  });

  test('that loses signal after paying stays unfinished until the next launch', async () => {
    server.refuses = 'unavailable';
    await expect(billing.purchase()).rejects.toMatchObject(refusal('unconfirmed'));
    await expect(billing.entitlement()).rejects.toMatchObject(refusal('unconfirmed'));
    expect(nativeStore.finished).toEqual([]);

    server.refuses = null;
    const relaunched = createStoreBilling(withRefusals(verify));
    expect(await relaunched.entitlement()).toMatchObject({ pro: true });
    expect(nativeStore.finished).toEqual([RECEIPT.token]);
  });

  test('that the server rejects is not finished', async () => {
    server.refuses = 'invalid-argument';
    await expect(billing.purchase()).rejects.toMatchObject(refusal('badReceipt'));
    expect(await billing.entitlement()).toMatchObject({ pro: false });
    expect(nativeStore.finished).toEqual([]);
  });

  test('is not started while the server is down, or for an account that has Pro', async () => {
    server.down = true;
    await expect(billing.purchase()).rejects.toMatchObject(refusal('serverUnreachable'));
    server = { pro: true };
    expect(await billing.purchase()).toMatchObject({ pro: true });
    expect(nativeStore.requestPurchase).not.toHaveBeenCalled();
  });

  test('first clears an expired transaction that was never finished', async () => {
    nativeStore.owned = [purchaseOf({ purchaseToken: 'expired' })];
    expect(await billing.purchase()).toMatchObject({ pro: true });
    expect(new Set(nativeStore.finished)).toEqual(new Set(['expired', RECEIPT.token]));
  });

  test("is not settled by another product's event", async () => {
    nativeStore.requestPurchase.mockImplementation(async () => {
      nativeStore.deliver(purchaseOf({ productId: 'coins' }));
      nativeStore.fail('user-cancelled');
    });
    await expect(billing.purchase()).rejects.toMatchObject(refusal('cancelled'));
    expect(server.receipts).toEqual([]);
  });
});

describe('a subscription bought on another device', () => {
  beforeEach(() =>
    Object.assign(nativeStore, { owned: [purchaseOf()], finished: [RECEIPT.token] }),
  );

  test('is claimed by restoring, and not just by signing in', async () => {
    expect(await billing.entitlement()).toMatchObject({ pro: false });
    expect(await billing.restore()).toMatchObject({ pro: true });
    expect(server.receipts).toEqual([RECEIPT]);
    expect(nativeStore.syncIOS).toHaveBeenCalledTimes(STORE === 'apple' ? 1 : 0);
  });

  test('by another account is neither restored nor sold again', async () => {
    server.refuses = 'already-exists';
    await expect(billing.restore()).rejects.toMatchObject(refusal('otherAccount'));
    await expect(billing.purchase()).rejects.toMatchObject(refusal('otherAccount'));
    expect(nativeStore.requestPurchase).not.toHaveBeenCalled();
  });

  test('in the other store is restored from the server', async () => {
    nativeStore.owned = [];
    expect(await billing.restore()).toMatchObject({ pro: false });
    server.pro = true;
    expect(await billing.restore()).toMatchObject({ pro: true });
  });
});
