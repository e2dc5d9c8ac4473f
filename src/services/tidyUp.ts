import { millisecondsInDay } from 'date-fns/constants';
import { forgetExportsBefore } from '../platform/files';
import type { Store } from './database/store';
import { eraseExpired } from './recentlyDeleted';

/** Removes what was only kept for a while. */
export async function tidyUp(store: Store): Promise<void> {
  await store.write(eraseExpired);
  forgetExportsBefore(Date.now() - millisecondsInDay);
}
