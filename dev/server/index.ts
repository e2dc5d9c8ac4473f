import { onCall } from 'firebase-functions/https';
import { createCallables } from '../../functions/src/callables';
import type { Receipt } from '../../functions/src/contract';
import { standInStore } from './standInStore';
import { PUBLISHED_VERSIONS } from './versions';

const callables = createCallables({
  stores: { apple: () => standInStore, google: () => standInStore },
  secrets: [],
  versions: () => PUBLISHED_VERSIONS,
});

export const { deleteAccount, appVersions } = callables;

/** Test players whose address starts with "pro" or "lapsed" come with a subscription. */
export const verifyPurchase = onCall(async (request) => {
  const email = request.auth?.token.email ?? '';
  if (/^(pro|lapsed)/.test(email)) {
    const receipt: Receipt = { store: 'google', token: email };
    await callables.verifyPurchase.run({ ...request, data: { receipt } });
  }
  return callables.verifyPurchase.run(request);
});
