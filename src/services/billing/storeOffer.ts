import {
  fetchProducts,
  isEligibleForIntroOfferIOS,
  type PricingPhaseAndroid,
  type ProductSubscriptionAndroid,
  type ProductSubscriptionIOS,
  type SubscriptionOffer,
} from 'expo-iap';
import { PRO_PRODUCT_ID } from '../../domain/entitlement';
import { Refusal } from '../../domain/refusal';
import type { Offer, Period } from './billing';

export interface StoreOffer extends Offer {
  /** Tells Google Play which of a product's offers is being bought. */
  offerToken?: string;
}

const UNITS = ['day', 'week', 'month', 'year'] as const;
const RENEWS_FOREVER = 1;

function periodOf(name: string | null | undefined, count: number): Period | null {
  const unit = UNITS.find((known) => known === name);
  return unit && count > 0 ? { unit, count } : null;
}

async function appleTrial(product: ProductSubscriptionIOS): Promise<Period | null> {
  const group = product.subscriptionGroupIdIOS;
  const trial = product.subscriptionOffers?.find(
    ({ type, paymentMode }) => type === 'introductory' && paymentMode === 'free-trial',
  );
  // Apple lists the trial even for someone who has had it.
  if (!trial?.period || !group || !(await isEligibleForIntroOfferIOS(group))) return null;
  return periodOf(trial.period.unit, trial.period.value * (trial.periodCount ?? 1));
}

async function appleOffer(product: ProductSubscriptionIOS): Promise<StoreOffer | null> {
  const count = Number(product.subscriptionPeriodNumberIOS);
  const period = periodOf(product.subscriptionPeriodUnitIOS, count);
  return period && { price: product.displayPrice, period, trial: await appleTrial(product) };
}

/** Play writes a period as `P1M` or `P7D`. */
function playPeriod({ billingPeriod, billingCycleCount }: PricingPhaseAndroid): Period | null {
  const [, count, letter] = /^p(\d+)([dwmy])$/.exec(billingPeriod.toLowerCase()) ?? [];
  const unit = UNITS.find((known) => known[0] === letter);
  return periodOf(unit, Number(count) * Math.max(billingCycleCount, 1));
}

/** Null for terms that the paywall could not state in full, such as a discounted first month. */
function playTerms(offer: SubscriptionOffer): StoreOffer | null {
  const phases = [...(offer.pricingPhasesAndroid?.pricingPhaseList ?? [])];
  const [regular, opening, ...earlier] = phases.reverse();
  if (regular?.recurrenceMode !== RENEWS_FOREVER || !offer.offerTokenAndroid) return null;
  const period = playPeriod(regular);
  const trial = opening?.priceAmountMicros === '0' ? playPeriod(opening) : null;
  if (!period || earlier.length > 0 || (opening && !trial)) return null;
  return { price: regular.formattedPrice, period, trial, offerToken: offer.offerTokenAndroid };
}

/** Play lists only the offers that this account may take. */
function playOffer({ subscriptionOffers }: ProductSubscriptionAndroid): StoreOffer | null {
  const offers = subscriptionOffers.map(playTerms).filter((offer) => offer !== null);
  return offers.find((offer) => offer.trial) ?? offers[0] ?? null;
}

export async function fetchOffer(): Promise<StoreOffer> {
  const [product] = (await fetchProducts({ skus: [PRO_PRODUCT_ID], type: 'subs' })) ?? [];
  if (product?.type === 'subs') {
    const offer = product.platform === 'ios' ? await appleOffer(product) : playOffer(product);
    if (offer) return offer;
  }
  throw new Refusal('pro.failures.notSold');
}
