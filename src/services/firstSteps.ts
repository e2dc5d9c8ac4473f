import type { RecordType } from '../domain/records';
import type { Reader } from './database/reader';

/** Whether a game has a record of this type, counting those kept for all games. */
export async function hasAny(db: Reader, type: RecordType, gameId: string): Promise<boolean> {
  const inGame = 'SELECT 1 FROM records WHERE game_id IS ? AND type = ? AND deleted = 0';
  const found = await db.sql(`${inGame} UNION ALL ${inGame} LIMIT 1`, [gameId, type, null, type]);
  return found.length > 0;
}
