import { RECORD_TYPES } from '../../domain/records';
import { eraseLostTextsBefore } from '../database/lostTexts';
import type { Store } from '../database/store';
import type { Transaction } from '../database/transaction';
import type { MediaStore } from '../mediaStore';
import { ReplayFiles } from '../replayFiles';
import { changeSyncState, NEVER_SYNCED } from './state';

/** Leaves no tombstones, so no cloud copy is touched. */
export async function eraseRecords(tx: Transaction): Promise<void> {
  await tx.sql('DELETE FROM records');
  await tx.sql('DELETE FROM unsettled');
  await eraseLostTextsBefore(tx, Number.MAX_SAFE_INTEGER);
  await changeSyncState(tx, NEVER_SYNCED);
  for (const type of RECORD_TYPES) tx.changed.add(type);
}

async function eraseLocalValues(tx: Transaction): Promise<void> {
  const values = await tx.sql<{ key: string }>('DELETE FROM local_values RETURNING key');
  for (const { key } of values) tx.changed.add(`local:${key}`);
}

/** Removes every record, kept video, draft and cursor. */
export async function eraseDevice(store: Store, media?: MediaStore): Promise<void> {
  await store.write(eraseRecords);
  // The local values say where the videos are, so they go last.
  await new ReplayFiles(store, media).sweep().finally(() => store.write(eraseLocalValues));
}
