import type { Entitlement } from '../../functions/src/contract';

export { APP_ID, PRO_PRODUCT_ID, STORE_NAMES } from '../../functions/src/contract';
export type { Entitlement, Receipt, StoreName } from '../../functions/src/contract';

export function planOf(entitlement: Entitlement | null): 'free' | 'renewing' | 'ending' | 'lapsed' {
  if (!entitlement || entitlement.proUntil === null) return 'free';
  if (!entitlement.pro) return 'lapsed';
  return entitlement.renews ? 'renewing' : 'ending';
}
