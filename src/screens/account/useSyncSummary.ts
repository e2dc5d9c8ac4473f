import { useLive } from '../../context/live';
import { RECORD_TYPES } from '../../domain/records';
import { SYNC_STATE } from '../../services/sync/state';
import { readSyncSummary, type SyncSummary } from '../../services/sync/summary';

export function useSyncSummary(): SyncSummary | undefined {
  return useLive(['syncSummary'], [...RECORD_TYPES, SYNC_STATE], readSyncSummary);
}
