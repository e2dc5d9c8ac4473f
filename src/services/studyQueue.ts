import type { Saved } from '../domain/records';
import type { ReplayStatus } from '../domain/records/study';
import type { Query } from './database/query';
import type { Reader } from './database/reader';

export type Replay = Saved<'replays'>;

/** Replays are sorted by status, so bounds on it are answered from the index. */
const withStatus = (gameId: string, status: ReplayStatus): Query<'replays'> => ({
  where: { gameId },
  from: status,
  to: status,
});

/** What to study next: a replay already begun, or else the one queued longest. */
export async function nextReplay(db: Reader, gameId: string): Promise<Replay | null> {
  const first = (status: ReplayStatus): Promise<Replay[]> =>
    db.list('replays', { ...withStatus(gameId, status), limit: 1 });
  return (await Promise.all([first('watching'), first('queued')])).flat()[0] ?? null;
}
