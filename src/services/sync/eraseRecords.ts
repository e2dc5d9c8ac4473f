import { RECORD_TYPES } from '../../domain/records';
import { eraseLostTextsBefore } from '../database/lostTexts';
import type { Transaction } from '../database/transaction';
import { changeSyncState, NEVER_SYNCED } from './state';

/** Leaves no tombstones, so no cloud copy is touched. */
export async function eraseRecords(tx: Transaction): Promise<void> {
  await tx.sql('DELETE FROM records');
  await tx.sql('DELETE FROM unsettled');
  await eraseLostTextsBefore(tx, Number.MAX_SAFE_INTEGER);
  await changeSyncState(tx, NEVER_SYNCED);
  for (const type of RECORD_TYPES) tx.changed.add(type);
}
