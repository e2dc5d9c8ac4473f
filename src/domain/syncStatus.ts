import type { Entitlement } from './entitlement';

export type SyncStatus = 'offline' | 'failed' | 'syncing' | 'downloadOnly' | 'waiting' | 'synced';

/** When Pro ended; null while it lasts, and for an account that never had it. */
export const lapsedAt = (entitlement: Entitlement | null): number | null =>
  entitlement && !entitlement.pro ? entitlement.proUntil : null;

interface Facts {
  online: boolean;
  /** Running, or waiting to try again. */
  busy: boolean;
  /** The last attempt failed, and no new one has got anywhere yet. */
  failed: boolean;
  mayUpload: boolean;
  upToDate: boolean;
}

export function syncStatusOf({ online, busy, failed, mayUpload, upToDate }: Facts): SyncStatus {
  if (!online) return 'offline';
  if (busy) return failed ? 'failed' : 'syncing';
  if (!mayUpload) return 'downloadOnly';
  return upToDate ? 'synced' : 'waiting';
}
