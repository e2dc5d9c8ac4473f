import type { RecordType, Saved } from '../../domain/records';
import type { SqlDriver, SqlValue } from '../../platform/sqlDriver';
import { AMONG } from './among';
import { columnOf, sourceOf, type FieldName, type Query } from './query';
import { entryOf, recordOf, ROW_COLUMNS, type Row, type StoredEntry } from './rows';

/** Every way to read the workspace. Both the store and an open transaction are readers. */
export class Reader {
  /** `sql` runs a statement of the caller's own, for joins and totals that `Query` cannot say. */
  constructor(readonly sql: SqlDriver['query']) {}

  /** A live record, or null if it is missing or deleted. */
  async get<T extends RecordType>(type: T, id: string): Promise<Saved<T> | null> {
    const [entry] = await this.entries('id = ?', [id]);
    return entry?.type === type && !entry.deleted ? recordOf<T>(entry) : null;
  }

  /** Live records in their declared order. */
  async list<T extends RecordType>(type: T, query: Query<T> = {}): Promise<Saved<T>[]> {
    const source = sourceOf(type, query);
    const way = query.descending ? 'DESC' : 'ASC';
    const rows = await this.sql<Row>(
      `SELECT ${ROW_COLUMNS} ${source.sql}
       ORDER BY sort_key ${way}, created_at ${way}, id ${way} LIMIT ?`,
      [...source.params, query.limit ?? -1],
    );
    return rows.map((row) => recordOf<T>(entryOf(row)));
  }

  async count<T extends RecordType>(type: T, query: Query<T> = {}): Promise<number> {
    const { sql, params } = sourceOf(type, query);
    const [row] = await this.sql<{ total: number }>(`SELECT count(*) AS total ${sql}`, params);
    return row?.total ?? 0;
  }

  /** For each value of a field: how many records have it or, with `sum`, that field's total. */
  async totalsBy<T extends RecordType>(
    type: T,
    field: FieldName<T>,
    query: Query<T> & { sum?: FieldName<T> } = {},
  ): Promise<Record<string, number>> {
    const { sql, params } = sourceOf(type, query);
    const total = query.sum ? `total(${columnOf(type, query.sum)})` : 'count(*)';
    const rows = await this.sql<{ bucket: string; total: number }>(
      `SELECT ${columnOf(type, field)} AS bucket, ${total} AS total ${sql} GROUP BY bucket`,
      params,
    );
    return Object.fromEntries(rows.map((row) => [row.bucket, row.total]));
  }

  /** Entries of any type, tombstones included, that meet an SQL condition. */
  async entries(condition: string, params: readonly SqlValue[] = []): Promise<StoredEntry[]> {
    const rows = await this.sql<Row>(
      `SELECT ${ROW_COLUMNS} FROM records WHERE ${condition}`,
      params,
    );
    return rows.map(entryOf);
  }

  async entriesById(ids: readonly string[]): Promise<Map<string, StoredEntry>> {
    const found = await this.entries(`id ${AMONG}`, [JSON.stringify(ids)]);
    return new Map(found.map((entry) => [entry.id, entry]));
  }

  /** A value that stays on this device. */
  async local<Value>(key: string): Promise<Value | null> {
    const [row] = await this.sql<{ value: string }>(
      'SELECT value FROM local_values WHERE key = ?',
      [key],
    );
    return row ? (JSON.parse(row.value) as Value) : null;
  }
}
