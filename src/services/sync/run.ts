import type { AccountUser } from '../account/cloud';
import type { Store } from '../database/store';
import type { Transaction } from '../database/transaction';
import type { Remote } from './remote';

export type SyncProgress =
  { phase: 'downloading'; done: number } | { phase: 'uploading'; done: number; total: number };

export type SyncOutcome = 'synced' | 'downloadOnly' | 'paused' | 'otherAccount';

/** What one sync works with. */
export interface SyncRun {
  store: Store;
  remote: Remote;
  user: AccountUser;
  /** Whether the account has Pro, as last known. Asked only when there is something to upload. */
  hasPro(): Promise<boolean>;
  /** Has the server ask the store again, and refreshes the token. */
  recheckPro(): Promise<boolean>;
  signal?: AbortSignal;
  onProgress?(progress: SyncProgress): void;
}

export function stopIfCancelled({ signal }: SyncRun): void {
  if (signal?.aborted) throw new Error('The sync was cancelled');
}

/** A cancelled run writes nothing more, so it cannot refill a device that was just erased. */
export function save<T>(run: SyncRun, work: (tx: Transaction) => Promise<T>): Promise<T> {
  return run.store.write(async (tx) => {
    stopIfCancelled(run);
    return work(tx);
  });
}
