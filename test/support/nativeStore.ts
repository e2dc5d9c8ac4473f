import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';
import { PRO_PRODUCT_ID } from '../../src/domain/entitlement';

export const STORE = Platform.OS === 'ios' ? 'apple' : 'google';

const MONTHLY = { billingPeriod: 'P1M', billingCycleCount: 0, recurrenceMode: 1 };
const REGULAR = { ...MONTHLY, formattedPrice: '¥600', priceAmountMicros: '600000000' };
const OPENING = { billingPeriod: 'P2W', billingCycleCount: 1, recurrenceMode: 2 };
const playOffer = (offerTokenAndroid, ...pricingPhaseList) => ({
  offerTokenAndroid,
  pricingPhasesAndroid: { pricingPhaseList },
});

const PRODUCTS = {
  apple: () => ({
    displayPrice: '¥600',
    subscriptionGroupIdIOS: '21000000',
    subscriptionPeriodUnitIOS: 'month',
    subscriptionPeriodNumberIOS: '1',
    subscriptionOffers: [
      { type: 'promotional', paymentMode: 'free-trial', period: { unit: 'year', value: 1 } },
      { type: 'introductory', paymentMode: 'free-trial', period: { unit: 'week', value: 2 } },
    ],
  }),
  google: (hadTrial) => ({
    displayPrice: 'Free',
    subscriptionOffers: [
      playOffer('discount', { ...OPENING, priceAmountMicros: '100000000' }, REGULAR),
      playOffer('base', REGULAR),
      ...(hadTrial ? [] : [playOffer('trial', { ...OPENING, priceAmountMicros: '0' }, REGULAR)]),
    ],
  }),
};

export const purchaseOf = (fields = {}) => ({
  id: '2000001',
  transactionId: '2000001',
  productId: PRO_PRODUCT_ID,
  purchaseState: 'purchased',
  purchaseToken: 'signed-by-the-store',
  store: STORE,
  quantity: 1,
  isAutoRenewing: true,
  transactionDate: 1,
  ...fields,
});

export const storeError = (code) => Object.assign(new Error(code), { code });

/** Stands in for the native half of expo-iap, so that the library's own JavaScript runs. */
export const nativeStore = {};

export function resetNativeStore() {
  const events = new EventEmitter();
  const isFinished = ({ purchaseToken }) => nativeStore.finished.includes(purchaseToken);
  Object.assign(nativeStore, {
    owned: [],
    finished: [],
    hadTrial: false,
    deliver(purchase) {
      nativeStore.owned = [purchase];
      events.emit('purchase-updated', purchase);
    },
    fail: (code) => events.emit('purchase-error', { code, message: code }),

    addListener(name, listener) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
    initConnection: jest.fn(async () => true),
    fetchProducts: jest.fn(async () => [
      {
        id: PRO_PRODUCT_ID,
        type: 'subs',
        platform: Platform.OS,
        ...PRODUCTS[STORE](nativeStore.hadTrial),
      },
    ]),
    isEligibleForIntroOfferIOS: async () => !nativeStore.hadTrial,
    requestPurchase: jest.fn(async () => void setTimeout(() => nativeStore.deliver(purchaseOf()))),
    syncIOS: jest.fn(async () => true),
    getAvailableItems: async () =>
      nativeStore.owned.map((each) => ({ ...each, isAcknowledgedAndroid: isFinished(each) })),
    getPendingTransactionsIOS: async () => nativeStore.owned.filter((each) => !isFinished(each)),
    finishTransaction: async ({ purchaseToken }) => nativeStore.finished.push(purchaseToken),
    acknowledgePurchaseAndroid: async (token) => nativeStore.finished.push(token),
  });
}

// The library looks its module up once, so each method defers to the current test's.
resetNativeStore();
globalThis.expo.modules.ExpoIap = Object.fromEntries(
  Object.keys(nativeStore).map((name) => [name, (...given) => nativeStore[name](...given)]),
);
