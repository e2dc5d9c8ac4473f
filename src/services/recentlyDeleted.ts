import { millisecondsInDay } from 'date-fns/constants';
import { RECORD_TYPES, type AnyFields, type RecordType } from '../domain/records';
import { AMONG } from './database/among';
import { around } from './database/cascade';
import { fingerprintOf } from './database/fingerprint';
import { eraseLostTextsBefore, LOST_TEXTS } from './database/lostTexts';
import type { Reader } from './database/reader';
import { settleAfter } from './database/settle';
import { isUnsettled } from './database/settle/unsettled';
import type { Transaction } from './database/transaction';
import { VIDEO_KEY } from './mediaStore';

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

/** Takes pairs of a deleted record's id and the time after which a descendant's edit spares it. */
const DOOMED = `
  WITH RECURSIVE below (id, until) AS (
    SELECT root.id, value ->> 1 FROM json_each(?) CROSS JOIN records AS root
    WHERE root.id = value ->> 0 AND root.deleted
    UNION SELECT child.id, until FROM below JOIN records AS child ON child.game_id = below.id
    UNION SELECT child.id, until FROM below JOIN records AS child ON child.parent_id = below.id
    UNION SELECT child.id, until FROM below JOIN records AS child ON child.second_parent_id = below.id)
  SELECT id FROM below CROSS JOIN records USING (id)
  WHERE deleted AND fields IS NOT NULL
    AND (until IS NULL OR updated_at <= until OR fields ->> 'sameAs' IS NOT NULL)`;

/** The other copy of a joined move or a merged game, which holds the same words. */
const TWINS = `SELECT id FROM records
  WHERE type IN ('games', 'moveRows') AND deleted = 1 AND fields ->> 'sameAs' ${AMONG}`;

const CHILDREN = `WITH erased AS (SELECT value FROM json_each(?))
  SELECT id FROM records WHERE ${around('erased')} AND fields IS NOT NULL`;

interface Root {
  id: string;
  /** Descendants that were written after this time are spared. */
  until?: number;
}

/**
 * Erases the content of deleted records and their descendants, with the local values whose keys end
 * in their ids, and returns those ids. The tombstones stay, stamped as housekeeping, so that it
 * reaches other devices.
 */
async function erase(tx: Transaction, roots: readonly Root[]): Promise<string[]> {
  if (roots.length === 0) return [];
  const doomed = await tx.entries(`id IN (${DOOMED})`, [
    JSON.stringify(roots.map(({ id, until }) => [id, until])),
  ]);
  await tx.put(
    doomed.map((entry) => ({
      ...entry,
      fields: null,
      fingerprint: fingerprintOf(entry),
      updatedAt: entry.updatedAt + 1,
      pending: true,
      authored: false,
    })),
  );
  const ids = doomed.map(({ id }) => id);
  const among = [JSON.stringify(ids)];
  // A video's value stays until the sweep has freed its file.
  await tx.sql(`DELETE FROM local_values WHERE key NOT GLOB ? AND substr(key, -36) ${AMONG}`, [
    `${VIDEO_KEY}*`,
    ...among,
  ]);
  const twins = await erase(tx, await tx.sql<Root>(TWINS, among));
  // Whatever was spared moves under a stand-in.
  const spared = await tx.sql<{ id: string }>(CHILDREN, among);
  await settleAfter(
    tx,
    spared.map(({ id }) => id),
  );
  return [...ids, ...twins];
}

/** Erases deleted records at the player's word, with all below them and their earlier texts. */
export async function eraseForever(tx: Transaction, ids: readonly string[]): Promise<void> {
  const erased = await erase(
    tx,
    ids.map((id) => ({ id })),
  );
  await tx.sql(`DELETE FROM lost_texts WHERE record_id ${AMONG}`, [JSON.stringify(erased)]);
  tx.changed.add(LOST_TEXTS);
}

/** Deleted with a parent that another device has since erased. */
const LEFT_BEHIND = `
  SELECT child.id, max(max(parent.updated_at), child.updated_at) AS until
  FROM (SELECT * FROM records WHERE ${TOMBSTONES} AND deleted_with_parent) AS child
  CROSS JOIN records AS parent
  WHERE parent.id IN (child.game_id, child.parent_id, child.second_parent_id)
    AND parent.fields IS NULL
  GROUP BY +child.id`;

/**
 * Erases what was deleted 30 days ago. News of a deletion can come much later than that, so it
 * spares what another device wrote since, and replaced texts have 30 days of their own.
 */
export async function eraseExpired(tx: Transaction): Promise<void> {
  const cutoff = tx.stamps.now() - KEPT_MS;
  await eraseLostTextsBefore(tx, cutoff);
  // A download that is half in may still bring these back.
  if (await isUnsettled(tx)) return;
  const expired = await tx.sql<Root>(
    `SELECT id, updated_at AS until FROM records WHERE ${RESTORABLE} AND updated_at < ?
     UNION ALL ${LEFT_BEHIND}`,
    [cutoff],
  );
  await erase(tx, expired);
}
