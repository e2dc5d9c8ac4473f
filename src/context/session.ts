import AsyncStorage from '@react-native-async-storage/async-storage';
import { t } from 'i18next';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Entitlement, Receipt } from '../domain/entitlement';
import { Refusal } from '../domain/refusal';
import type { AccountServices, AccountUser, Cloud } from '../services/account/cloud';
import type { AppServices } from '../services/appServices';
import type { Store } from '../services/database/store';
import { showError, showToast } from './toasts';

interface Session {
  user: AccountUser | null;
  /** The server's last word on Pro. It only steers the screens: the rules decide what uploads. */
  entitlement: Entitlement | null;
  clockOffset: number;
  /** The `proUntil` of the lapse whose banner was dismissed on Home. */
  dismissedLapse: number | null;
}

const SIGNED_OUT: Session = { user: null, entitlement: null, clockOffset: 0, dismissedLapse: null };

/** Who is signed in, remembered so that the app knows it offline and without loading Firebase. */
export const useSession = create<Session>()(
  persist(() => SIGNED_OUT, {
    name: 'hitstop.session',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setUser(user: AccountUser | null): void {
  const previous = useSession.getState().user;
  useSession.setState(user && user.uid === previous?.uid ? { user } : { ...SIGNED_OUT, user });
  if (previous && !user) showToast(t('account.signedOut'));
}

const clouds = new WeakMap<AccountServices, Promise<Cloud>>();

/** Loads Firebase once, and from then on follows its session. A failed load can be tried again. */
export async function cloudOf({ account }: AppServices): Promise<Cloud> {
  if (!account) throw new Refusal('account.notSetUp');
  const known = clouds.get(account);
  if (known) return known;
  const loading = account.loadCloud();
  clouds.set(account, loading);
  loading.then(
    (cloud) => cloud.watchUser(setUser),
    () => clouds.delete(account),
  );
  return loading;
}

async function askServer(services: AppServices, receipt?: Receipt): Promise<Entitlement> {
  const asked = useSession.getState().user?.uid;
  const answer = await (await cloudOf(services)).verifyPurchase(receipt);
  const { user, entitlement } = useSession.getState();
  const isLatest = answer.entitlement.checkedAt >= (entitlement?.checkedAt ?? 0);
  if (user && user.uid === asked && isLatest) useSession.setState(answer);
  return answer.entitlement;
}

const checksUnderWay = new Map<string | undefined, Promise<Entitlement>>();

/** Asks the server about Pro and remembers its answer. Checks without a receipt share a request. */
export function checkEntitlement(services: AppServices, receipt?: Receipt): Promise<Entitlement> {
  if (receipt) return askServer(services, receipt);
  const uid = useSession.getState().user?.uid;
  const check =
    checksUnderWay.get(uid) ?? askServer(services).finally(() => checksUnderWay.delete(uid));
  checksUnderWay.set(uid, check);
  return check;
}

/** Signs out. The workspace stays on the device. */
export async function signOut(services: AppServices): Promise<void> {
  try {
    await (await cloudOf(services)).signOut();
  } catch (error) {
    showError(error);
  }
}

/** Has the store stamp edits by the server's clock, until the returned function is called. */
export function followServerClock(store: Store): () => void {
  const apply = ({ clockOffset }: Session): void => {
    store.clockOffset = clockOffset;
  };
  apply(useSession.getState());
  return useSession.subscribe(apply);
}
