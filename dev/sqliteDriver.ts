import Database from 'better-sqlite3';
import type { SqlDriver, SqlValue } from '../src/platform/sqlDriver';

/** Real SQLite behind the app's driver interface, for Node. */
export function sqliteDriver(file = ':memory:'): SqlDriver & { db: Database.Database } {
  const db = new Database(file);
  return {
    db,
    exec: async (script) => void db.exec(script),
    async query<Row>(sql: string, params: readonly SqlValue[] = []) {
      const statement = db.prepare<SqlValue[], Row>(sql);
      if (statement.reader) return statement.all(...params).map((row) => ({ ...row }));
      statement.run(...params);
      return [];
    },
  };
}
