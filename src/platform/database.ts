import { openDatabaseAsync } from 'expo-sqlite';
import { preparedQueries } from './preparedQueries';
import { claimDatabase } from './shell';
import type { SqlDriver } from './sqlDriver';

/** Opens this device's database. `onWaiting` is called while another window holds it. */
export async function openDeviceDatabase(onWaiting: () => void): Promise<SqlDriver> {
  await claimDatabase(onWaiting);
  const db = await openDatabaseAsync('hitstop.db');
  return {
    exec: (script) => db.execAsync(script),
    query: preparedQueries(db),
  };
}
