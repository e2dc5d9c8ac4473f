import {
  declarationOf,
  wordsOf,
  type Fields,
  type NewFields,
  type RecordType,
  type Saved,
} from '../../domain/records';
import { validate } from '../../domain/records/validate';
import { Refusal } from '../../domain/refusal';
import type { SqlDriver } from '../../platform/sqlDriver';
import { AMONG } from './among';
import { cascade } from './cascade';
import { sourceOf, type Query } from './query';
import { Reader } from './reader';
import { recordOf, writeRows, type OnProgress, type StoredEntry } from './rows';
import { settleAfter } from './settle';

/** What a live query can depend on: a record type, or one of this device's own values. */
export type Topic = RecordType | `local:${string}`;

export interface Stamps {
  newId(): string;
  /** The time to stamp an edit with. */
  now(): number;
}

export interface Edit<T extends RecordType> {
  id: string;
  changes: Partial<Fields<T>>;
}

interface EditOptions {
  /** Stamps `previous + 1`, so that the change never beats a real edit made on another device. */
  housekeeping?: boolean;
  onProgress?: OnProgress;
}

/** Every way to change the workspace. It validates, stamps and flags each write. */
export class Transaction extends Reader {
  /** Announced to live queries after the commit. Add to it after writing with `sql`. */
  readonly changed = new Set<Topic>();

  constructor(
    private readonly driver: SqlDriver,
    readonly stamps: Stamps,
  ) {
    super((sql, params) => driver.query(sql, params));
  }

  async create<T extends RecordType>(type: T, fields: NewFields<T>): Promise<Saved<T>> {
    const [record] = await this.createMany(type, [fields]);
    return record as Saved<T>;
  }

  async createMany<T extends RecordType>(
    type: T,
    list: readonly NewFields<T>[],
    onProgress?: OnProgress,
  ): Promise<Saved<T>[]> {
    const now = this.stamps.now();
    const entries = list.map((fields) => ({
      id: this.stamps.newId(),
      type,
      createdAt: now,
      updatedAt: now,
      deleted: false,
      deletedWithParent: false,
      pending: true,
      authored: true,
      fields: validate(type, fields),
    }));
    await this.put(entries, onProgress);
    return entries.map((entry) => recordOf<T>(entry));
  }

  async update<T extends RecordType>(
    type: T,
    id: string,
    changes: Partial<Fields<T>>,
    options?: EditOptions,
  ): Promise<Saved<T>> {
    const [record] = await this.updateMany(type, [{ id, changes }], options);
    return record as Saved<T>;
  }

  /** An edit that changes nothing is not stamped. Editing a deleted record is refused. */
  async updateMany<T extends RecordType>(
    type: T,
    edits: readonly Edit<T>[],
    { housekeeping = false, onProgress }: EditOptions = {},
  ): Promise<Saved<T>[]> {
    const stored = await this.entriesById(edits.map((edit) => edit.id));
    const now = housekeeping ? 0 : this.stamps.now();
    const written: StoredEntry[] = [];
    const records = edits.map(({ id, changes }) => {
      const before = stored.get(id);
      if (before?.type !== type || before.deleted || !before.fields)
        throw new Refusal('errors.gone');
      const given = Object.entries(changes).filter(([, value]) => value !== undefined);
      const fields = validate(type, { ...before.fields, ...Object.fromEntries(given) });
      if (same(fields, before.fields)) return recordOf<T>(before);
      const after = {
        ...before,
        fields,
        updatedAt: Math.max(now, before.updatedAt + 1),
        pending: true,
        authored: before.authored || !same(wordsOf(type, fields), wordsOf(type, before.fields)),
      };
      stored.set(id, after);
      written.push(after);
      return recordOf<T>(after);
    });
    await this.put(written, onProgress);
    return records;
  }

  /** Updates the record with this id or, without one, creates it: what an add-or-edit form does. */
  save<T extends RecordType>(
    type: T,
    id: string | undefined,
    fields: NewFields<T>,
  ): Promise<Saved<T>> {
    return id ? this.update(type, id, fields as Partial<Fields<T>>) : this.create(type, fields);
  }

  /** The position after the last of a hand-ordered list. */
  async nextPosition<T extends RecordType>(type: T, where?: Query<T>['where']): Promise<number> {
    const { sql, params } = sourceOf(type, { where });
    const [row] = await this.sql<{ last: number | null }>(
      `SELECT max(sort_key) AS last ${sql}`,
      params,
    );
    return (row?.last ?? -1) + 1;
  }

  /** Numbers a hand-ordered list in the order given. */
  async reorder(type: RecordType, ids: readonly string[]): Promise<void> {
    const field = String(declarationOf(type).sortBy);
    const edits = ids.map((id, at) => ({ id, changes: { [field]: at } }));
    await this.updateMany(type, edits, { housekeeping: true });
  }

  /** Leaves a tombstone, and deletes the record's descendants with it. */
  remove(type: RecordType, id: string): Promise<void> {
    return this.removeMany(type, [id]);
  }

  removeMany(type: RecordType, ids: readonly string[]): Promise<void> {
    return this.setDeleted(type, ids, 1);
  }

  /** Brings back a record and what was deleted with it, and joins it with a namesake added since. */
  restore(type: RecordType, id: string): Promise<void> {
    return this.restoreMany(type, [id]);
  }

  restoreMany(type: RecordType, ids: readonly string[]): Promise<void> {
    return settleAfter(this, ids, () => this.setDeleted(type, ids, 0));
  }

  /** Stores a value that stays on this device. Null removes it. */
  async setLocal(key: string, value: unknown): Promise<void> {
    await (value === null
      ? this.sql('DELETE FROM local_values WHERE key = ?', [key])
      : this.sql('INSERT OR REPLACE INTO local_values VALUES (?, ?)', [
          key,
          JSON.stringify(value),
        ]));
    this.changed.add(`local:${key}`);
  }

  /** Writes entries that are already validated and stamped. */
  async put(entries: readonly StoredEntry[], onProgress?: OnProgress): Promise<void> {
    await writeRows(this.driver, entries, onProgress);
    for (const entry of entries) this.changed.add(entry.type);
  }

  /** Deletes or restores whatever hangs on these records, to match them. */
  async cascade(ids: readonly string[]): Promise<void> {
    for (const type of await cascade(this.driver, ids)) this.changed.add(type);
  }

  private async setDeleted(
    type: RecordType,
    ids: readonly string[],
    deleted: 0 | 1,
  ): Promise<void> {
    await this.sql(
      `UPDATE records
       SET deleted = ?, deleted_with_parent = 0, updated_at = max(?, updated_at + 1), pending = 1
       WHERE id ${AMONG}
         AND +type = ? AND deleted != ? AND fields IS NOT NULL`,
      [deleted, this.stamps.now(), JSON.stringify(ids), type, deleted],
    );
    this.changed.add(type);
    await this.cascade(ids);
  }
}

const same = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);
