import { installedVersion } from '../../platform/appVersion';
import type { Billing, Verify } from './billing';
import { createStoreBilling } from './storeBilling';

export interface ProServices {
  /** The running app's version. */
  version: string;
  /** Absent where there is no store to buy from. */
  createBilling?(verify: Verify): Billing;
}

export const releasePro: ProServices = {
  version: installedVersion,
  createBilling: createStoreBilling,
};
