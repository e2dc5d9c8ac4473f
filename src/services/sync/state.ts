import type { RecordType } from '../../domain/records';
import type { Reader } from '../database/reader';
import type { Topic, Transaction } from '../database/transaction';
import type { Position, ServerTime } from './remote';

interface Cursor {
  /** The last document saved. */
  after?: Position;
  /** The head's time for the collection when it was last read to its end. */
  caughtUpTo?: ServerTime;
  /** The ids of documents that failed validation. */
  skipped?: string[];
}

/** What this device remembers between syncs. */
export interface SyncState {
  /** The account that this workspace belongs with. */
  owner: { uid: string; email: string | null; deleted?: boolean } | null;
  cursors: Partial<Record<RecordType, Cursor>>;
  lastSyncAt: number | null;
}

export const NEVER_SYNCED: SyncState = { owner: null, cursors: {}, lastSyncAt: null };

const KEY = 'sync';
export const SYNC_STATE: Topic = `local:${KEY}`;

export async function readSyncState(db: Reader): Promise<SyncState> {
  return (await db.local<SyncState>(KEY)) ?? NEVER_SYNCED;
}

export async function changeSyncState(tx: Transaction, changes: Partial<SyncState>): Promise<void> {
  await tx.setLocal(KEY, { ...(await readSyncState(tx)), ...changes });
}
