import type { SqlDriver } from '../../platform/sqlDriver';

/** Runs work in one transaction. The caller makes sure that no other is open. */
export async function atomically<T>(driver: SqlDriver, work: () => Promise<T>): Promise<T> {
  await driver.exec('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await driver.exec('COMMIT');
    return result;
  } catch (error) {
    // After some failures, a full disk among them, SQLite has already rolled back.
    await driver.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
