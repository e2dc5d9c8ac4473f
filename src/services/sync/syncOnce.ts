import { downloader } from './download';
import { claimWorkspace } from './owner';
import { countPending, QUEUED } from './pending';
import { save, type SyncOutcome, type SyncRun } from './run';
import { changeSyncState } from './state';
import { upload } from './upload';

/** Downloads what changed and, with Pro, uploads what is pending. It can be cut off at any point. */
export async function syncOnce(run: SyncRun): Promise<SyncOutcome> {
  if (!(await save(run, (tx) => claimWorkspace(tx, run.user)))) return 'otherAccount';
  const catchUp = downloader(run);
  const batches = await catchUp();

  let outcome: SyncOutcome = 'synced';
  if ((await countPending(run.store, QUEUED)) > 0) {
    outcome = (await run.hasPro()) ? await upload(run, catchUp, batches) : 'downloadOnly';
  }
  await save(run, (tx) => changeSyncState(tx, { lastSyncAt: tx.stamps.now() }));
  return outcome;
}
