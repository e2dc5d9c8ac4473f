import type { Saved } from '../domain/records';
import type { ReplayStatus } from '../domain/records/study';
import { fold } from '../domain/text';
import { AMONG } from './database/among';
import type { Clause } from './database/query';
import type { Reader } from './database/reader';
import { recordOf } from './database/rows';

export type Replay = Saved<'replays'>;
export type QueuedReplay = Replay & { noteCount: number };

/** A player or a character to filter by. `values` are the spellings of the one, or the id of the other. */
export interface FilterChoice {
  name: string;
  values: string[];
}

export interface QueueFilter {
  status?: ReplayStatus;
  player?: FilterChoice;
  character?: FilterChoice;
}

const OF_GAME = `game_id = ? AND records.type = 'replays' AND deleted = 0`;

/** A game's replays that meet every condition, oldest first. */
export async function replaysWhere(
  db: Reader,
  gameId: string,
  conditions: readonly Clause[],
  limit = -1,
): Promise<Replay[]> {
  const entries = await db.entries(
    `${[OF_GAME, ...conditions.map(({ sql }) => sql)].join(' AND ')} ORDER BY created_at LIMIT ?`,
    [gameId, ...conditions.flatMap(({ params }) => params), limit],
  );
  return entries.map((entry) => recordOf<'replays'>(entry));
}

/** Replays are indexed by status, so each status is read by itself, as far as the limit needs. */
async function inQueueOrder(
  db: Reader,
  gameId: string,
  statuses: readonly ReplayStatus[],
  conditions: readonly Clause[],
  limit: number,
): Promise<Replay[]> {
  const parts = statuses.map((status) =>
    replaysWhere(db, gameId, [{ sql: 'sort_key = ?', params: [status] }, ...conditions], limit),
  );
  return (await Promise.all(parts)).flat().slice(0, limit);
}

/** What to study next: a replay already begun, or else the one queued longest. */
export async function nextReplay(db: Reader, gameId: string): Promise<Replay | null> {
  return (await inQueueOrder(db, gameId, ['watching', 'queued'], [], 1))[0] ?? null;
}

/** The head of the queue: watching, then queued, then done. */
export async function listQueue(
  db: Reader,
  gameId: string,
  { status, player, character }: QueueFilter,
  limit: number,
): Promise<QueuedReplay[]> {
  const holds = (paths: string, choice?: FilterChoice): Clause[] => {
    const sql = `EXISTS (SELECT 1 FROM json_each(json_extract(fields, ${paths})) WHERE value ${AMONG})`;
    return choice ? [{ sql, params: [JSON.stringify(choice.values)] }] : [];
  };
  const replays = await inQueueOrder(
    db,
    gameId,
    status ? [status] : ['watching', 'queued', 'done'],
    [
      ...holds(`'$.players'`, player),
      ...holds(`'$.myCharacterId', '$.opponentCharacterId'`, character),
    ],
    limit,
  );
  const counts = await db.totalsBy('replayNotes', 'replayId', {
    where: { replayId: replays.map(({ id }) => id) },
  });
  return replays.map((replay) => ({ ...replay, noteCount: counts[replay.id] ?? 0 }));
}

/** Everyone named on a game's replays, the most watched first. */
export async function playersInQueue(db: Reader, gameId: string): Promise<FilterChoice[]> {
  const rows = await db.sql<{ name: string }>(
    `SELECT player.value AS name FROM records, json_each(fields, '$.players') AS player
     WHERE ${OF_GAME} GROUP BY name ORDER BY count(*) DESC, name`,
    [gameId],
  );
  const players = new Map<string, FilterChoice>();
  for (const { name } of rows) {
    const player = players.get(fold(name)) ?? { name, values: [] };
    player.values.push(name);
    players.set(fold(name), player);
  }
  return [...players.values()];
}
