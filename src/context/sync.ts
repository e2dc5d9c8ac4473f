import { skipToken, useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { create } from 'zustand';
import type { Entitlement } from '../domain/entitlement';
import type { AccountUser } from '../services/account/cloud';
import type { SyncOutcome, SyncProgress, SyncRun } from '../services/sync/run';
import { checkEntitlement, cloudOf, useSession } from './session';
import { useWorkspace, type Workspace } from './workspace';

const SYNC = { queryKey: ['sync'] };
const INTERVAL_MS = 5 * 60_000;
const PRO_CHECK_INTERVAL_MS = 6 * 60 * 60_000;

interface SyncActivity {
  progress: SyncProgress | null;
  /** No sync starts while the account is being deleted. */
  suspended: boolean;
}

export const useSyncActivity = create<SyncActivity>(() => ({ progress: null, suspended: false }));

/** The entitlements that a sync has had from the server since launch. */
const confirmed = new WeakSet<Entitlement>();

/** Checks Pro at launch and sign-in, once it has run out, and every few hours besides. */
function proAccess({ store, services }: Workspace): Pick<SyncRun, 'hasPro' | 'recheckPro'> {
  const recheckPro = async (): Promise<boolean> => {
    const entitlement = await checkEntitlement(services);
    confirmed.add(entitlement);
    return entitlement.pro;
  };
  const known = useSession.getState().entitlement;
  const now = Date.now() + store.clockOffset;
  const isCurrent =
    known &&
    confirmed.has(known) &&
    Math.abs(now - known.checkedAt) < PRO_CHECK_INTERVAL_MS &&
    known.pro === (known.proUntil ?? 0) > now;
  const answer = isCurrent ? Promise.resolve(known.pro) : recheckPro();
  // A failed check holds up neither downloads nor the uploads of someone known to have Pro.
  answer.catch(() => undefined);
  return { hasPro: async () => known?.pro || answer, recheckPro };
}

async function runSync(
  workspace: Workspace,
  user: AccountUser,
  signal: AbortSignal,
): Promise<SyncOutcome> {
  const onProgress = (progress: SyncProgress | null): void => {
    if (!signal.aborted) useSyncActivity.setState({ progress });
  };
  onProgress(null);
  const [cloud, { syncOnce }] = await Promise.all([
    cloudOf(workspace.services),
    import('../services/sync/syncOnce'),
  ]);
  return syncOnce({
    ...proAccess(workspace),
    store: workspace.store,
    remote: cloud.remote(user.uid),
    user,
    signal,
    onProgress,
  }).finally(() => onProgress(null));
}

/** Sync as one shared query, so only one run goes on at a time. One caller has it `scheduled`. */
export function useSyncQuery({ scheduled = false } = {}): UseQueryResult<SyncOutcome> {
  const workspace = useWorkspace();
  const user = useSession((session) => workspace.services.account && session.user);
  const suspended = useSyncActivity((activity) => activity.suspended);
  return useQuery({
    queryKey: [...SYNC.queryKey, user?.uid],
    queryFn: user ? ({ signal }) => runSync(workspace, user, signal) : skipToken,
    enabled: scheduled && !suspended,
    staleTime: INTERVAL_MS,
    refetchInterval: INTERVAL_MS,
    refetchOnReconnect: 'always',
    gcTime: 0,
    retry: true,
    retryDelay: (failures) => Math.min(2000 * 2 ** failures, INTERVAL_MS),
  });
}

export const stopSync = (client: QueryClient): Promise<void> => client.cancelQueries(SYNC);

/** Starts a sync now, in place of one that is running or waiting to retry. */
export async function restartSync(client: QueryClient): Promise<void> {
  // Pro may have been bought on another device since it was last checked.
  const { entitlement } = useSession.getState();
  if (entitlement && !entitlement.pro) confirmed.delete(entitlement);
  await stopSync(client);
  await client.invalidateQueries(SYNC);
}
