import type { Entitlement, Receipt } from '../../domain/entitlement';

export interface Period {
  unit: 'day' | 'week' | 'month' | 'year';
  count: number;
}

export interface Offer {
  /** What each period costs, as the store writes it. */
  price: string;
  period: Period;
  /** The free trial, if this store account can still have one. */
  trial: Period | null;
}

/** Calls `verifyPurchase` and puts its answer into effect. Nothing else changes Pro. */
export type Verify = (receipt?: Receipt) => Promise<Entitlement>;

/** A call that is cancelled, pending, refused or offline rejects with a `Refusal`. */
export interface Billing {
  getOffer(): Promise<Offer>;
  purchase(): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  /** The account's Pro state, once anything paid for but not yet verified has been redeemed. */
  entitlement(): Promise<Entitlement>;
}
