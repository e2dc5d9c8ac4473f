import Database from 'better-sqlite3';
import { preparedQueries } from './preparedQueries';

/** Real SQLite behind expo-sqlite's statements, which have one cursor each. */
function connect() {
  const db = new Database(':memory:');
  const open = new Set();
  const prepareAsync = async (sql) => {
    let cursor;
    const statement = {
      executeAsync: async (params) => {
        cursor = db.prepare(sql).pluck().all(params);
        return { getAllAsync: async () => [...cursor] };
      },
      finalizeAsync: async () => open.delete(statement),
    };
    open.add(statement);
    return statement;
  };
  return { open, query: preparedQueries({ prepareAsync }) };
}

it('reuses a statement, but never for two queries at once', async () => {
  const { open, query } = connect();
  await query('SELECT ?', [0]);
  expect(await Promise.all([query('SELECT ?', [1]), query('SELECT ?', [2])])).toEqual([[1], [2]]);
  expect(open.size).toBe(2);
});

it('lets go of a statement that failed, and of the oldest', async () => {
  const { open, query } = connect();
  await expect(query('SELECT json(?)', ['{'])).rejects.toMatchObject({ message: 'malformed JSON' });
  expect(open.size).toBe(0);
  for (let at = 0; at < 150; at += 1) await query(`SELECT ${at}`);
  expect(open.size).toBe(100);
});
