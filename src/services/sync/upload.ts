import { Refusal } from '../../domain/refusal';
import { countPending, firstPending, flagSent, QUEUED, SET_ASIDE, UPLOADED } from './pending';
import { save, stopIfCancelled, type SyncRun } from './run';

export const BATCH_SIZE = 50;

/** After losing this many races in a row, a run gives way and backs off. */
const MAX_RACES = 10;

/**
 * Uploads until the queue is empty. Every refusal looks alike, so its causes are ruled out in turn:
 * another device wrote, the token is stale, one record is at fault, or the account may not write.
 */
export async function upload(
  run: SyncRun,
  catchUp: () => Promise<boolean>,
): Promise<'synced' | 'paused'> {
  const { store, remote } = run;
  const total = await countPending(store, QUEUED);
  let done = 0;
  let size = BATCH_SIZE;
  let races = 0;
  let rechecked = false;

  async function lostRace(): Promise<boolean> {
    if (!(await catchUp())) return false;
    if (++races > MAX_RACES) throw new Refusal('sync.unreachable');
    return true;
  }

  for (;;) {
    const batch = await firstPending(store, QUEUED, size);
    if (batch.length === 0) {
      // Reading the uploads back moves the cursors, so the next sync is a single request.
      await catchUp();
      if ((await countPending(store, QUEUED)) === 0) return 'synced';
      continue;
    }

    stopIfCancelled(run);
    run.onProgress?.({ phase: 'uploading', done, total: Math.max(total, done + batch.length) });
    if (await remote.commit(batch)) {
      await save(run, (tx) => flagSent(tx, batch, UPLOADED));
      done += batch.length;
      size = Math.min(BATCH_SIZE, size + 1);
      races = 0;
    } else if (await lostRace()) {
      continue;
    } else if (!rechecked) {
      if (!(await run.recheckPro())) return 'paused';
      rechecked = true;
    } else if (batch.length > 1) {
      size = Math.ceil(batch.length / 2);
    } else if (await remote.commit([])) {
      // The head alone is accepted, so the fault lies with this record.
      await save(run, (tx) => flagSent(tx, batch, SET_ASIDE));
      size = BATCH_SIZE;
      races = 0;
    } else if (!(await lostRace())) {
      return 'paused';
    }
  }
}
