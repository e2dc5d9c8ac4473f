import { openDatabaseAsync } from 'expo-sqlite';
import { preparedQueries } from './preparedQueries';
import { claimDatabase } from './shell';
import type { SqlDriver } from './sqlDriver';

/** After a reload the database takes a moment to come back from the old page. */
const PATIENCE_MS = 500;

async function connect(): Promise<SqlDriver> {
  const db = await openDatabaseAsync('hitstop.db');
  return { exec: (script) => db.execAsync(script), query: preparedQueries(db) };
}

/**
 * Starts opening this device's database, so that SQLite's thread works while the app's code loads.
 * The function returned waits for it, and calls `onWaiting` while another window holds it.
 */
export function startDatabase(): (onWaiting: () => void) => Promise<SqlDriver> {
  const claimed = claimDatabase();
  const driver = claimed.then(connect);
  // A failure reaches whoever waits.
  driver.catch(() => undefined);
  return async (onWaiting) => {
    const waiting = setTimeout(onWaiting, PATIENCE_MS);
    await claimed.finally(() => clearTimeout(waiting));
    return driver;
  };
}
