import type { AnyFields } from '../../../domain/records';
import type { StoredEntry } from '../rows';
import type { Transaction } from '../transaction';

export interface Unsettled {
  id: string;
  /** What this device held before the record arrived erased along with a parent. */
  erasedFields?: AnyFields | null;
}

/** Notes changed records for `settle`. The list is in SQLite, so it outlives a killed download. */
export async function markUnsettled(tx: Transaction, records: readonly Unsettled[]): Promise<void> {
  if (records.length === 0) return;
  await tx.sql(
    `INSERT INTO unsettled SELECT value ->> 0, value ->> 1 FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET erased_fields = coalesce(excluded.erased_fields, erased_fields)`,
    [JSON.stringify(records.map(({ id, erasedFields }) => [id, erasedFields]))],
  );
}

/** Outside a merge's own transaction, this means that a download is half in. */
export const isUnsettled = async (tx: Transaction): Promise<boolean> =>
  (await tx.sql('SELECT 1 FROM unsettled LIMIT 1')).length > 0;

/** Saves changed entries stamped `previous + 1`, which never beats a real edit made elsewhere. */
export async function housekeep(tx: Transaction, entries: readonly StoredEntry[]): Promise<void> {
  await tx.put(
    entries.map((entry) => ({ ...entry, updatedAt: entry.updatedAt + 1, pending: true })),
  );
  await markUnsettled(tx, entries);
}

export const withFields = (entry: StoredEntry, changes: AnyFields): StoredEntry => ({
  ...entry,
  fields: { ...entry.fields, ...changes },
});
