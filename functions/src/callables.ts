import { onCall, type CallableFunction, type CallableOptions } from 'firebase-functions/https';
import { callerOf } from './caller';
import type { AppVersions, Entitlement } from './contract';
import { deleteAccount } from './deleteAccount';
import type { Stores } from './stores/store';
import { verifyPurchase } from './verifyPurchase';

/** What an entry point hands to the server. */
interface ServerServices {
  stores: Stores;
  /** The keys that the stores need. Only `verifyPurchase` can read them. */
  secrets: CallableOptions['secrets'];
  versions(): AppVersions;
}

interface Callables {
  verifyPurchase: CallableFunction<unknown, Promise<Entitlement>>;
  deleteAccount: CallableFunction<unknown, Promise<void>>;
  appVersions: CallableFunction<unknown, Promise<AppVersions>>;
}

export function createCallables({ stores, secrets, versions }: ServerServices): Callables {
  return {
    verifyPurchase: onCall({ secrets }, async (request) =>
      verifyPurchase(stores, callerOf(request), request.data),
    ),
    deleteAccount: onCall({ timeoutSeconds: 540, memory: '512MiB' }, async (request) =>
      deleteAccount(callerOf(request)),
    ),
    appVersions: onCall(async () => versions()),
  };
}
