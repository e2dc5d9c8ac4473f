import { RECORD_TYPES, type RecordType } from '../../domain/records';
import { finishMerge, mergeDownload, readEntry } from '../database/merge';
import type { Entry } from '../database/rows';
import type { Transaction } from '../database/transaction';
import { mergeInto } from './owner';
import type { CloudDocument, Head, ServerTime } from './remote';
import { save, type SyncRun } from './run';
import { changeSyncState, readSyncState } from './state';

export const PAGE_SIZE = 250;

/** Saves a page together with its cursor. A document that fails validation is only noted. */
async function savePage(
  tx: Transaction,
  type: RecordType,
  page: CloudDocument[],
  caughtUpTo: ServerTime | undefined,
): Promise<void> {
  const { cursors } = await readSyncState(tx);
  const skipped = new Set(cursors[type]?.skipped);
  const entries: Entry[] = [];
  for (const document of page) {
    const entry = readEntry(document.entry);
    skipped.delete(document.position.id);
    if (entry) entries.push(entry);
    else skipped.add(document.position.id);
  }
  await mergeDownload(tx, entries);
  const after = page.at(-1)?.position ?? cursors[type]?.after;
  const cursor = { after, caughtUpTo, skipped: [...skipped] };
  await changeSyncState(tx, { cursors: { ...cursors, [type]: cursor } });
}

/** Moves the cursors that were level with one head on to the next, without reading. */
async function skipAhead(tx: Transaction, from: Head, to: Head): Promise<void> {
  const cursors = { ...(await readSyncState(tx)).cursors };
  for (const type of RECORD_TYPES) {
    const { caughtUpTo, skipped } = cursors[type] ?? {};
    const syncedAt = to[type];
    // Only reading shows whether a skipped document has been mended.
    if (!syncedAt || caughtUpTo !== from[type] || skipped?.length) continue;
    cursors[type] = { after: { syncedAt }, caughtUpTo: syncedAt };
  }
  await changeSyncState(tx, { cursors });
}

/**
 * Brings the device level with the cloud, and returns the cloud's count of batches. Given the last
 * count plus this device's uploads since, it does not read those back unless another device wrote.
 */
export type CatchUp = (batchesSeen?: number) => Promise<number>;

export function downloader(run: SyncRun): CatchUp {
  let done = 0;
  let level: Head = { batches: 0 };

  async function downloadCollection(type: RecordType, upTo?: ServerTime): Promise<void> {
    for (let more = true; more;) {
      const { cursors } = await readSyncState(run.store);
      const page = await run.remote.readPage(type, cursors[type]?.after, PAGE_SIZE);
      more = page.length === PAGE_SIZE;
      await save(run, (tx) => savePage(tx, type, page, more ? undefined : upTo));
      run.onProgress?.({ phase: 'downloading', done: (done += page.length) });
    }
  }

  // Only a head that stands still shows that the collections were read in one consistent state.
  return async function catchUp(batchesSeen?: number): Promise<number> {
    const head = await run.remote.readHead();
    if (head.batches === batchesSeen) await save(run, (tx) => skipAhead(tx, level, head));
    const { cursors } = await readSyncState(run.store);
    const changed = RECORD_TYPES.filter((type) => head[type] !== cursors[type]?.caughtUpTo);
    if (changed.some((type) => !head[type])) {
      // Only a deletion of the account that failed midway takes a collection out of the head.
      await save(run, (tx) => mergeInto(tx, run.user));
      return catchUp();
    }
    for (const type of changed) await downloadCollection(type, head[type]);
    if (changed.length > 0) return catchUp();

    await save(run, finishMerge);
    level = head;
    return head.batches;
  };
}
