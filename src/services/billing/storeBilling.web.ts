/** A browser has no app store. Pro bought on a phone follows the account there. */
export const createStoreBilling = undefined;
