import { forgetExportsBefore } from '../../platform/files';
import type { Store } from '../database/store';
import type { Transaction } from '../database/transaction';
import type { MediaStore } from '../mediaStore';
import { ReplayFiles } from '../replayFiles';
import { eraseRecords } from './eraseRecords';

async function eraseLocalValues(tx: Transaction): Promise<void> {
  const values = await tx.sql<{ key: string }>('DELETE FROM local_values RETURNING key');
  for (const { key } of values) tx.changed.add(`local:${key}`);
}

/** Removes every record, kept video, cached export, draft and cursor. */
export async function eraseDevice(store: Store, media?: MediaStore): Promise<void> {
  await store.write(eraseRecords);
  // The local values say where the videos are, so they go last.
  await new ReplayFiles(store, media)
    .sweep()
    .finally(() => store.write(eraseLocalValues))
    .finally(() => forgetExportsBefore(Infinity));
}
