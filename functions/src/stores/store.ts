import type { StoreName } from '../contract';

/** What a store says about a subscription right now. */
export interface Standing {
  /** When access ends or ended. Null while the first payment is pending. */
  expiresAt: number | null;
  renews: boolean;
  /** The account token attached to the latest purchase. */
  boughtFor?: string;
  /** The reference of an earlier subscription that this one takes the place of. */
  replaces?: string;
  /** Present while the store still waits to hear that Pro was delivered. */
  acknowledge?(): Promise<unknown>;
}

/** Both calls throw `InvalidReceipt` for the store's definite no. Any other error is an outage. */
export interface Store {
  /** Checks a receipt, and returns the lasting reference of its subscription. */
  identify(token: string): Promise<string>;
  lookUp(reference: string): Promise<Standing>;
}

/** Each store is built on use, so one that is not set up yet does not break the other. */
export type Stores = Record<StoreName, () => Store>;

export class InvalidReceipt extends Error {}

/** A subscription that gives no access, even where its paid period has yet to run out. */
export function ended(at: number): Standing {
  return { expiresAt: Math.min(at, Date.now()), renews: false };
}
