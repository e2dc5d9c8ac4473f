import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';
import type { SqlDriver, SqlValue } from './sqlDriver';

const STATEMENTS_KEPT = 100;

/** Reuses prepared statements, since preparing and finalizing each cost a trip to SQLite's thread. */
export function preparedQueries(db: Pick<SQLiteDatabase, 'prepareAsync'>): SqlDriver['query'] {
  /** Least recently used first. A running statement is not here, so no two queries share one. */
  const idle: { sql: string; statement: SQLiteStatement }[] = [];

  return async <Row>(sql: string, params: readonly SqlValue[] = []) => {
    const at = idle.findIndex((kept) => kept.sql === sql);
    const [kept] = at < 0 ? [] : idle.splice(at, 1);
    const statement = kept?.statement ?? (await db.prepareAsync(sql));
    let spent: SQLiteStatement | undefined = statement;
    try {
      const rows = await (await statement.executeAsync<Row>([...params])).getAllAsync();
      idle.push({ sql, statement });
      spent = idle.length > STATEMENTS_KEPT ? idle.shift()?.statement : undefined;
      return rows;
    } finally {
      // Finalizing a failed statement fails too, and would hide the real reason.
      await spent?.finalizeAsync().catch(() => undefined);
    }
  };
}
