export { APP_ID, PRO_PRODUCT_ID, STORE_NAMES } from '../../functions/src/contract';
export type { Entitlement, Receipt, StoreName } from '../../functions/src/contract';
