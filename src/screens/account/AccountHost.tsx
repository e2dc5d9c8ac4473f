import { useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useAccount } from '../../context/account';
import { followServerClock } from '../../context/session';
import { stopSync, useSyncQuery } from '../../context/sync';
import { showToast } from '../../context/toasts';
import { useStore } from '../../context/workspace';
import { watchPresence } from '../../platform/presence';
import { later } from '../later';

const OtherAccountSheet = later('OtherAccountSheet');

/** Keeps sync running for whoever is signed in, whichever screen is open. */
export function AccountHost({ children }: { children: ReactNode }): ReactElement {
  const store = useStore();
  const client = useQueryClient();
  useEffect(() => watchPresence(), []);
  useEffect(() => followServerClock(store), [store]);

  const { user, online } = useAccount();
  const { data: outcome } = useSyncQuery({ scheduled: true });
  const cutOff = !!user && !online;
  useEffect(() => {
    if (!cutOff) return;
    showToast(t('sync.offlineToast'));
    // Reconnecting then starts a fresh run, without waiting out this one's backoff.
    void stopSync(client);
  }, [cutOff, client]);

  return (
    <>
      {children}
      {user && outcome === 'otherAccount' && <OtherAccountSheet user={user} />}
    </>
  );
}
