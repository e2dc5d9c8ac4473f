import { RECORD_TYPES } from '../../domain/records';
import type { Reader } from '../database/reader';
import type { Entry } from '../database/rows';
import type { Transaction } from '../database/transaction';
import { SYNC_STATE } from './state';

/** The values of the `pending` column. Any edit puts a record back in the queue. */
export const UPLOADED = 0;
export const QUEUED = 1;
export const SET_ASIDE = 2;
type Waiting = typeof QUEUED | typeof SET_ASIDE;

const INDEXES = { [QUEUED]: 'records_pending', [SET_ASIDE]: 'records_set_aside' };

export async function countPending(db: Reader, flag: Waiting): Promise<number> {
  const [row] = await db.sql<{ total: number }>(
    `SELECT count(*) AS total FROM records INDEXED BY ${INDEXES[flag]} WHERE pending = ${flag}`,
  );
  return row?.total ?? 0;
}

/** The first records with a flag, taking parents before their children. */
export function firstPending(db: Reader, flag: Waiting, size: number): Promise<Entry[]> {
  return db.entries(
    `rowid IN (
       SELECT waiting.rowid
       FROM json_each(?) AS types CROSS JOIN records AS waiting INDEXED BY ${INDEXES[flag]}
       WHERE waiting.type = types.value AND waiting.pending = ${flag} LIMIT ?)`,
    [JSON.stringify(RECORD_TYPES), size],
  );
}

/** Flags the versions that were sent. A record that has changed since stays in the queue. */
export async function flagSent(
  tx: Transaction,
  sent: readonly Entry[],
  flag: typeof UPLOADED | typeof SET_ASIDE,
): Promise<void> {
  await tx.sql(
    `UPDATE records SET pending = ? FROM json_each(?) AS sent
     WHERE records.id = sent.key AND records.updated_at = sent.value`,
    [flag, JSON.stringify(Object.fromEntries(sent.map(({ id, updatedAt }) => [id, updatedAt])))],
  );
  tx.changed.add(SYNC_STATE);
}
