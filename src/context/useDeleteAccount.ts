import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { t } from 'i18next';
import { Refusal } from '../domain/refusal';
import { finishMerge } from '../services/database/merge';
import { eraseDevice } from '../services/sync/eraseDevice';
import { noteAccountDeleted } from '../services/sync/owner';
import { cloudOf, useSession } from './session';
import { stopSync, useSyncActivity } from './sync';
import { showToast } from './toasts';
import { useServices, useStore } from './workspace';

/** Deletes the account and its cloud data. After a failure it can simply be run again. */
export function useDeleteAccount(): UseMutationResult<void, Error, { alsoErase: boolean }> {
  const store = useStore();
  const services = useServices();
  const client = useQueryClient();
  return useMutation({
    networkMode: 'always',
    onMutate: () => useSyncActivity.setState({ suspended: true }),
    onSettled: () => useSyncActivity.setState({ suspended: false }),
    async mutationFn({ alsoErase }) {
      await stopSync(client);
      const cloud = await cloudOf(services);
      // Noted first, because the cloud copy may be gone even if no reply comes.
      await store.write(noteAccountDeleted);
      await cloud.deleteAccount().catch(() => {
        throw new Refusal('account.deleteFailed');
      });
      if (alsoErase) await eraseDevice(store, services.mediaStore);
      // The rest of a download that was half in will never come.
      else await store.write(finishMerge);
      useSession.setState(useSession.getInitialState());
      await cloud.signOut();
      showToast(t(alsoErase ? 'account.deletedAndErased' : 'account.deleted'));
    },
  });
}
