import { Refusal } from '../../domain/refusal';
import type { Entry } from '../database/rows';
import type { CatchUp } from './download';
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
  catchUp: CatchUp,
  batchesSeen: number,
): Promise<'synced' | 'paused'> {
  const { store, remote } = run;
  const total = await countPending(store, QUEUED);
  let done = 0;
  let size = BATCH_SIZE;
  let races = 0;
  let rechecked = false;

  async function commit(entries: readonly Entry[]): Promise<boolean> {
    const landed = await remote.commit(entries, batchesSeen);
    if (landed) batchesSeen += 1;
    return landed;
  }

  async function lostRace(): Promise<boolean> {
    const before = batchesSeen;
    batchesSeen = await catchUp(before);
    if (batchesSeen === before) return false;
    if (++races > MAX_RACES) throw new Refusal('sync.unreachable');
    return true;
  }

  for (;;) {
    const batch = await firstPending(store, QUEUED, size);
    if (batch.length === 0) {
      // This moves the cursors past the uploads, so the next sync is a single request.
      batchesSeen = await catchUp(batchesSeen);
      if ((await countPending(store, QUEUED)) === 0) return 'synced';
      continue;
    }

    stopIfCancelled(run);
    run.onProgress?.({ phase: 'uploading', done, total: Math.max(total, done + batch.length) });
    if (await commit(batch)) {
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
    } else if (await commit([])) {
      // The head alone is accepted, so the fault lies with this record.
      await save(run, (tx) => flagSent(tx, batch, SET_ASIDE));
      size = BATCH_SIZE;
      races = 0;
    } else if (!(await lostRace())) {
      return 'paused';
    }
  }
}
