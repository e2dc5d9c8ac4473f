import type { RecordType } from '../../domain/records';
import type { SqlDriver } from '../../platform/sqlDriver';

/** An SQL condition for the records in a table of ids, and for their children. */
export const around = (ids: string): string => `rowid IN (
  SELECT rowid FROM records WHERE id IN ${ids}
  UNION ALL SELECT rowid FROM records WHERE game_id IN ${ids}
  UNION ALL SELECT rowid FROM records WHERE parent_id IN ${ids}
  UNION ALL SELECT rowid FROM records WHERE second_parent_id IN ${ids})`;

const FLIP_OUT_OF_STEP = `
  WITH changed AS (SELECT value FROM json_each(?))
  UPDATE records
  SET deleted = NOT deleted, deleted_with_parent = NOT deleted,
      updated_at = updated_at + 1, pending = 1
  WHERE ${around('changed')}
    AND (NOT deleted OR (deleted_with_parent AND fields IS NOT NULL))
    AND deleted != EXISTS (
      SELECT 1 FROM records AS parent
      WHERE parent.id IN (records.game_id, records.parent_id, records.second_parent_id)
        AND parent.deleted)
  RETURNING id, type`;

/**
 * Holds the one cascade rule around records that changed: a record is deleted with its parent
 * exactly while one of its parents is deleted. Returns the types it touched.
 *
 * The stamps are housekeeping, so an edit made to a child on another device keeps its words.
 */
export async function cascade(driver: SqlDriver, ids: readonly string[]): Promise<Set<RecordType>> {
  const touched = new Set<RecordType>();
  let changed = ids;
  while (changed.length > 0) {
    const rows = await driver.query<{ id: string; type: RecordType }>(FLIP_OUT_OF_STEP, [
      JSON.stringify(changed),
    ]);
    for (const row of rows) touched.add(row.type);
    changed = rows.map((row) => row.id);
  }
  return touched;
}
