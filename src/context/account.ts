import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import { useCallback, useSyncExternalStore } from 'react';
import type { Entitlement, Receipt } from '../domain/entitlement';
import { Refusal } from '../domain/refusal';
import type { AccountUser } from '../services/account/cloud';
import type { AppServices } from '../services/appServices';
import { checkEntitlement, cloudOf, setUser, useSession } from './session';
import { restartSync } from './sync';
import { showError, showToast } from './toasts';
import { useServices } from './workspace';

interface Account {
  /** False in a build without Firebase settings. */
  available: boolean;
  online: boolean;
  user: AccountUser | null;
  entitlement: Entitlement | null;
  /** Call it straight from a tap. Null, after a toast, if it is cancelled or fails. */
  signIn(): Promise<AccountUser | null>;
  /** Has the server check a receipt, or the known subscription, and syncs if Pro changed. */
  verifyPurchase(receipt?: Receipt): Promise<Entitlement>;
}

const loadGoogle = (): Promise<typeof import('../services/account/google')> =>
  import('../services/account/google');

/** Fetches the sign-in code ahead of the tap, since a browser blocks a popup that opens late. */
export function prepareSignIn(): void {
  loadGoogle().catch(() => undefined);
}

async function signInWithGoogle(services: AppServices): Promise<AccountUser | null> {
  try {
    if (!services.account) throw new Refusal('account.notSetUp');
    if (!onlineManager.isOnline()) throw new Refusal('account.signInOffline');
    const idToken = await (await loadGoogle()).askGoogle(services.account.google);
    if (!idToken) {
      showToast(t('account.signInCancelled'));
      return null;
    }
    const user = await (await cloudOf(services)).signIn(idToken);
    setUser(user);
    return user;
  } catch (error) {
    const blocked = (error as { code?: string } | null)?.code === 'ERR_WEB_BROWSER_BLOCKED';
    const reason = t(blocked ? 'account.popupBlocked' : 'account.signInFailed');
    showError(error instanceof Refusal ? error : reason);
    return null;
  }
}

export const useOnline = (): boolean =>
  useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());

export function useAccount(): Account {
  const services = useServices();
  const client = useQueryClient();
  return {
    available: !!services.account,
    online: useOnline(),
    user: useSession((session) => (services.account ? session.user : null)),
    entitlement: useSession((session) => (services.account ? session.entitlement : null)),
    signIn: useCallback(() => signInWithGoogle(services), [services]),
    verifyPurchase: useCallback(
      async (receipt) => {
        const before = useSession.getState().entitlement;
        const entitlement = await checkEntitlement(services, receipt);
        if (receipt || (before && before.pro !== entitlement.pro)) void restartSync(client);
        return entitlement;
      },
      [services, client],
    ),
  };
}
