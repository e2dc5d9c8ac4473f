import type { Reader } from '../database/reader';
import type { Entry } from '../database/rows';
import type { Transaction } from '../database/transaction';
import { countPending, firstPending, QUEUED, SET_ASIDE } from './pending';
import { changeSyncState, readSyncState, type SyncState } from './state';

export interface SyncSummary extends Pick<SyncState, 'owner' | 'lastSyncAt'> {
  queued: number;
  setAside: number;
  setAsideExamples: Entry[];
  /** Downloaded records that failed validation. */
  skipped: number;
}

export async function readSyncSummary(db: Reader): Promise<SyncSummary> {
  const { owner, lastSyncAt, cursors } = await readSyncState(db);
  return {
    owner,
    lastSyncAt,
    queued: await countPending(db, QUEUED),
    setAside: await countPending(db, SET_ASIDE),
    setAsideExamples: await firstPending(db, SET_ASIDE, 3),
    skipped: Object.values(cursors).flatMap(({ skipped = [] }) => skipped).length,
  };
}

/** Has the next sync try again with the records that were set aside or skipped. */
export async function requeueLeftovers(tx: Transaction): Promise<void> {
  await tx.sql(`UPDATE records SET pending = ${QUEUED} WHERE pending = ${SET_ASIDE}`);
  const { cursors } = await readSyncState(tx);
  const sound = Object.entries(cursors).filter(([, { skipped }]) => !skipped?.length);
  await changeSyncState(tx, { cursors: Object.fromEntries(sound) });
}
