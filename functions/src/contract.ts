// What the app and the server agree on. The app bundles this file, so it imports nothing.

/** The bundle identifier on iOS and the package name on Android. */
export const APP_ID = 'app.hitstop.notebook';

/** The monthly subscription's product id in both stores. */
export const PRO_PRODUCT_ID = 'hitstop_pro_monthly';

export const STORE_NAMES = ['apple', 'google'] as const;
export type StoreName = (typeof STORE_NAMES)[number];

/** Proof of a purchase: Apple's signed transaction or Google's purchase token. */
export interface Receipt {
  store: StoreName;
  token: string;
}

export interface Entitlement {
  pro: boolean;
  /** When Pro ends or ended, in milliseconds. Null for an account that never had it. */
  proUntil: number | null;
  renews: boolean;
  store: StoreName | null;
  /** The server's time of this answer. */
  checkedAt: number;
  /** Names this account to the stores without revealing it. It is attached to each purchase. */
  accountToken: string;
}

export interface AppVersions {
  minimum: string;
  latest: string;
}
