import { millisecondsInDay } from 'date-fns/constants';
import { RECORD_TYPES, type AnyFields, type RecordType } from '../domain/records';
import { eraseLostTextsBefore, LOST_TEXTS } from './database/lostTexts';
import type { Reader } from './database/reader';
import { settleAfter } from './database/settle';
import { isUnsettled } from './database/settle/unsettled';
import type { Transaction } from './database/transaction';

export const DAYS_KEPT = 30;
const KEPT_MS = DAYS_KEPT * millisecondsInDay;

export const erasedAt = (deletedAt: number): number => deletedAt + KEPT_MS;

/** One act of deleting: usually one record, or many moves at once. */
export interface Deletion {
  id: string;
  type: RecordType;
  ids: string[];
  deletedAt: number;
  /** One of the deleted records. */
  fields: AnyFields;
}

const TOMBSTONES = `type IN (${RECORD_TYPES.map((type) => `'${type}'`).join()})
  AND deleted = 1 AND fields IS NOT NULL`;
/** A tombstone with `sameAs` only points a merged namesake at its twin, and stays for good. */
const RESTORABLE = `${TOMBSTONES} AND NOT deleted_with_parent AND fields ->> 'sameAs' IS NULL`;
const AMONG = 'IN (SELECT value FROM json_each(?))';

/** Newest first. What went with a parent is not listed: it comes back with it. */
export async function listDeletions(db: Reader, limit = -1): Promise<Deletion[]> {
  const rows = await db.sql<Omit<Deletion, 'ids' | 'fields'> & { ids: string; fields: string }>(
    `SELECT id, type, json_group_array(id) AS ids, updated_at AS deletedAt, fields FROM records
     WHERE ${RESTORABLE}
     GROUP BY updated_at, type ORDER BY updated_at DESC LIMIT ?`,
    [limit],
  );
  return rows.map((row) => ({
    ...row,
    ids: JSON.parse(row.ids) as string[],
    fields: JSON.parse(row.fields) as AnyFields,
  }));
}

/** Restores whichever of these records' game and parents were deleted, so that they have a home. */
export async function restoreAncestors(tx: Transaction, ids: readonly string[]): Promise<void> {
  const parents = await tx.sql<{ id: string; type: RecordType }>(
    `SELECT DISTINCT parent.id, parent.type FROM records AS child JOIN records AS parent
       ON parent.id IN (child.game_id, child.parent_id, child.second_parent_id)
     WHERE child.id ${AMONG} AND parent.deleted`,
    [JSON.stringify(ids)],
  );
  for (const { id, type } of parents) {
    await restoreAncestors(tx, [id]);
    await tx.restore(type, id);
  }
}

export function restoreDeletion(tx: Transaction, { type, ids }: Deletion): Promise<void> {
  return settleAfter(tx, ids, async () => {
    await restoreAncestors(tx, ids);
    await tx.restoreMany(type, ids);
  });
}

const ERASE = `
  WITH RECURSIVE doomed (id) AS (
    SELECT id FROM records WHERE id ${AMONG} AND deleted
    UNION SELECT child.id FROM doomed JOIN records AS child ON child.game_id = doomed.id
    UNION SELECT child.id FROM doomed JOIN records AS child ON child.parent_id = doomed.id
    UNION SELECT child.id FROM doomed JOIN records AS child ON child.second_parent_id = doomed.id)
  UPDATE records
  SET fields = NULL, search = NULL, sort_key = NULL, game_id = NULL, parent_id = NULL,
      second_parent_id = NULL, authored = 0, updated_at = updated_at + 1, pending = 1
  WHERE id IN doomed AND deleted AND fields IS NOT NULL
  RETURNING id, type`;

/**
 * Erases the content of deleted records and their descendants, with their drafts and earlier
 * texts. The tombstones stay, stamped as housekeeping, so that the erasure reaches other devices.
 */
export async function eraseForever(tx: Transaction, ids: readonly string[]): Promise<void> {
  const erased = await tx.sql<{ id: string; type: RecordType }>(ERASE, [JSON.stringify(ids)]);
  const erasedIds = [JSON.stringify(erased.map(({ id }) => id))];
  await tx.sql(`DELETE FROM lost_texts WHERE record_id ${AMONG}`, erasedIds);
  await tx.sql(
    `DELETE FROM local_values WHERE key LIKE 'draft:%' AND substr(key, -36) ${AMONG}`,
    erasedIds,
  );
  for (const { type } of erased) tx.changed.add(type).add(LOST_TEXTS);
}

/** Deleted with a parent that another device has since erased. */
const LEFT_BEHIND = `${TOMBSTONES} AND deleted_with_parent AND EXISTS (
  SELECT 1 FROM records AS parent
  WHERE parent.id IN (records.game_id, records.parent_id, records.second_parent_id)
    AND parent.fields IS NULL)`;

export async function eraseExpired(tx: Transaction): Promise<void> {
  // A download that is half in may still bring these back.
  if (await isUnsettled(tx)) return;
  const cutoff = tx.stamps.now() - KEPT_MS;
  const expired = await tx.sql<{ id: string }>(
    `SELECT id FROM records WHERE ${RESTORABLE} AND updated_at < ?
     UNION ALL SELECT id FROM records WHERE ${LEFT_BEHIND}`,
    [cutoff],
  );
  if (expired.length > 0)
    await eraseForever(
      tx,
      expired.map(({ id }) => id),
    );
  await eraseLostTextsBefore(tx, cutoff);
}
