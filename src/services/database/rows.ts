import {
  declarationOf,
  wordsOf,
  type AnyFields,
  type Envelope,
  type RecordType,
  type Saved,
} from '../../domain/records';
import { fold } from '../../domain/text';
import type { SqlDriver, SqlValue } from '../../platform/sqlDriver';

/** A record of any type, live or deleted, as sync and backups see it. */
export interface Entry extends Envelope {
  type: RecordType;
  /** Null once a tombstone's content is erased. */
  fields: AnyFields | null;
  /** Of the words that were erased, so that a device with other words knows to keep them. */
  fingerprint?: string;
}

/** An entry with this device's own marks. */
export interface StoredEntry extends Entry {
  pending: boolean;
  authored: boolean;
}

export interface Row {
  id: string;
  type: RecordType;
  created_at: number;
  updated_at: number;
  deleted: number;
  deleted_with_parent: number;
  pending: number;
  authored: number;
  fingerprint: string | null;
  fields: string | null;
}

export const ROW_COLUMNS =
  'id, type, created_at, updated_at, deleted, deleted_with_parent, pending, authored, fingerprint, fields';
const DERIVED_COLUMNS = 'game_id, parent_id, second_parent_id, sort_key, name_key, search';
const ROWS_PER_STATEMENT = 1000;
const WRITTEN = `${ROW_COLUMNS}, ${DERIVED_COLUMNS}`.split(', ');
/** Rows reach SQLite's thread as one JSON text, which costs less than thousands of parameters. */
const WRITE_ROWS = `INSERT OR REPLACE INTO records (${WRITTEN.join()})
  SELECT ${WRITTEN.map((_, at) => `value ->> ${at}`).join()} FROM json_each(?)`;

export function entryOf(row: Row): StoredEntry {
  return {
    id: row.id,
    type: row.type,
    createdAt: row.created_at,
    updatedAt: row.updated_at,
    deleted: row.deleted === 1,
    deletedWithParent: row.deleted_with_parent === 1,
    pending: row.pending !== 0,
    authored: row.authored === 1,
    fingerprint: row.fingerprint ?? undefined,
    fields: row.fields === null ? null : (JSON.parse(row.fields) as AnyFields),
  };
}

/** The flat form that screens use: fields and envelope side by side. */
export function recordOf<T extends RecordType>(entry: Entry): Saved<T> {
  const { id, createdAt, updatedAt, deleted, deletedWithParent } = entry;
  return { ...entry.fields, id, createdAt, updatedAt, deleted, deletedWithParent } as Saved<T>;
}

const folded = (value: SqlValue): SqlValue => (typeof value === 'string' ? fold(value) : value);

function valuesOf(entry: StoredEntry): SqlValue[] {
  const { parents, sortBy, filedUnder } = declarationOf(entry.type);
  const field = (name?: string): SqlValue => (name && (entry.fields?.[name] as SqlValue)) ?? null;
  return [
    entry.id,
    entry.type,
    entry.createdAt,
    entry.updatedAt,
    Number(entry.deleted),
    Number(entry.deletedWithParent),
    Number(entry.pending),
    Number(entry.authored),
    entry.fields ? null : (entry.fingerprint ?? null),
    entry.fields && JSON.stringify(entry.fields),
    field('gameId'),
    field(parents?.[0]),
    field(parents?.[1]),
    folded(field(sortBy)),
    folded(field(filedUnder)),
    entry.fields && (fold(wordsOf(entry.type, entry.fields).join(' ')) || null),
  ];
}

export type OnProgress = (done: number, total: number) => void;

/** Writes entries as they are, replacing any with the same id. */
export async function writeRows(
  driver: SqlDriver,
  entries: readonly StoredEntry[],
  onProgress?: OnProgress,
): Promise<void> {
  const rowsFrom = (from: number): string =>
    JSON.stringify(entries.slice(from, from + ROWS_PER_STATEMENT).map(valuesOf));
  for (let done = 0, rows = rowsFrom(0); done < entries.length;) {
    const written = driver.query(WRITE_ROWS, [rows]);
    done = Math.min(done + ROWS_PER_STATEMENT, entries.length);
    try {
      // The next rows are made ready while SQLite's thread writes these.
      rows = rowsFrom(done);
    } finally {
      await written;
    }
    onProgress?.(done, entries.length);
  }
}
