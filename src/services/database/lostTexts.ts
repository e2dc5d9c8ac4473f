import { declarationOf, wordsOf, type AnyFields, type RecordType } from '../../domain/records';
import { Refusal } from '../../domain/refusal';
import { hasUnseenWords } from './fingerprint';
import type { Reader } from './reader';
import type { Entry, StoredEntry } from './rows';
import { settleAfter } from './settle';
import type { Topic, Transaction } from './transaction';

/** The topic that live queries of lost texts depend on. */
export const LOST_TEXTS: Topic = 'local:lostTexts';

/** A version of a record that lost a merge on this device. It never syncs. */
export interface LostText {
  id: string;
  recordId: string;
  type: RecordType;
  /** The whole version. `wordsOf(type, fields)` gives its text. */
  fields: AnyFields;
  lostAt: number;
}

/** Whether replacing a record takes away words that the player may want back. */
export function losesText(ours: StoredEntry, theirs: Entry): boolean {
  if (!ours.authored || !ours.fields) return false;
  // Erased content must be gone everywhere, unless whoever erased it held other words.
  if (!theirs.fields) return hasUnseenWords(ours, theirs);
  const kept = wordsOf(theirs.type, theirs.fields);
  return wordsOf(ours.type, ours.fields).some((words) => !kept.includes(words));
}

export async function keepLostTexts(tx: Transaction, versions: readonly Entry[]): Promise<void> {
  if (versions.length === 0) return;
  const rows = versions.map(({ id, type, fields }) => [tx.stamps.newId(), id, type, fields]);
  await tx.sql(
    `INSERT INTO lost_texts
     SELECT value ->> 0, value ->> 1, value ->> 2, value -> 3, ? FROM json_each(?)`,
    [tx.stamps.now(), JSON.stringify(rows)],
  );
  tx.changed.add(LOST_TEXTS);
}

async function select(db: Reader, rest: string, param: string | number): Promise<LostText[]> {
  const rows = await db.sql<Omit<LostText, 'fields'> & { fields: string }>(
    `SELECT id, record_id AS recordId, type, fields, lost_at AS lostAt FROM lost_texts ${rest}`,
    [param],
  );
  return rows.map((row) => ({ ...row, fields: JSON.parse(row.fields) as AnyFields }));
}

/** Newest first. */
export function listLostTexts(db: Reader, limit = -1): Promise<LostText[]> {
  return select(db, 'ORDER BY lost_at DESC, id LIMIT ?', limit);
}

export async function eraseLostText(tx: Transaction, id: string): Promise<void> {
  await tx.sql('DELETE FROM lost_texts WHERE id = ?', [id]);
  tx.changed.add(LOST_TEXTS);
}

export async function eraseLostTextsBefore(tx: Transaction, moment: number): Promise<void> {
  const erased = await tx.sql('DELETE FROM lost_texts WHERE lost_at < ? RETURNING id', [moment]);
  if (erased.length > 0) tx.changed.add(LOST_TEXTS);
}

/**
 * Puts the words back into their record as a new edit, restoring the record if need be. The words
 * that they replace are kept in their turn. Refused while the record's parent is deleted.
 */
export async function bringBackLostText(tx: Transaction, id: string): Promise<void> {
  const [lost] = await select(tx, 'WHERE id = ?', id);
  if (!lost) return;
  const [current] = await tx.entries('id = ?', [lost.recordId]);
  if (!current) throw new Refusal('errors.missing');

  const words = (declarationOf(lost.type).text ?? []).map((name) => [name, lost.fields[name]]);
  const restored: StoredEntry = {
    ...current,
    fields: { ...(current.fields ?? lost.fields), ...Object.fromEntries(words) },
    updatedAt: Math.max(tx.stamps.now(), current.updatedAt + 1),
    deleted: false,
    deletedWithParent: false,
    pending: true,
    authored: true,
  };
  await eraseLostText(tx, id);
  if (losesText({ ...current, authored: true }, restored)) await keepLostTexts(tx, [current]);
  await settleAfter(tx, [restored.id], async () => {
    await tx.put([restored]);
    await tx.cascade([restored.id]);
  });
  const [settled] = await tx.entries('id = ?', [restored.id]);
  if (settled?.deletedWithParent) throw new Refusal('errors.gone');
}
