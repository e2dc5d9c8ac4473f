import { dateOf } from '../domain/days';
import type { Review } from '../domain/schedule';
import { AMONG } from './database/among';
import type { Reader } from './database/reader';
import type { Store } from './database/store';

/** Small enough that other reads and taps get their turn during a long catch-up. */
const CARDS_PER_WRITE = 100;
const DUE = 'FROM card_schedules WHERE game_id = ? AND due_at < ?';

const endOf = (day: string): number => dateOf(day).setHours(24);

/** Cards whose row in `card_schedules` the database's triggers have blanked. */
async function staleCards(db: Reader): Promise<string[]> {
  const rows = await db.sql<{ id: string }>(
    'SELECT card_id AS id FROM card_schedules WHERE game_id IS NULL LIMIT ?',
    [CARDS_PER_WRITE],
  );
  return rows.map((row) => row.id);
}

async function replayStale(
  db: Reader,
  dueAfter: (reviews: Review[]) => number | null,
): Promise<void> {
  const ids = await staleCards(db);
  const cards = await db.list('quizCards', { where: { id: ids } });
  const reviews = await db.list('cardReviews', { where: { cardId: ids } });
  const rows = cards.map(({ id, gameId }) => [
    id,
    gameId,
    dueAfter(reviews.filter((review) => review.cardId === id)),
  ]);
  await db.sql(`DELETE FROM card_schedules WHERE card_id ${AMONG}`, [JSON.stringify(ids)]);
  await db.sql(
    'INSERT INTO card_schedules SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)',
    [JSON.stringify(rows)],
  );
}

/** Replays the cards that changed since last time. The scheduler loads only if there are any. */
export async function updateSchedules(store: Store): Promise<void> {
  while ((await staleCards(store)).length > 0) {
    const { dueAfter } = await import('../domain/schedule');
    await store.write((tx) => replayStale(tx, dueAfter));
  }
}

/** How many of a game's cards are due by the end of a day, as of `updateSchedules`. */
export async function countDue(db: Reader, gameId: string, day: string): Promise<number> {
  const [row] = await db.sql<{ total: number }>(`SELECT count(*) AS total ${DUE}`, [
    gameId,
    endOf(day),
  ]);
  return row?.total ?? 0;
}

/** The ids of the cards due by the end of a day, longest overdue first. */
export async function listDue(
  db: Reader,
  gameId: string,
  day: string,
  limit: number,
): Promise<string[]> {
  const rows = await db.sql<{ id: string }>(`SELECT card_id AS id ${DUE} ORDER BY due_at LIMIT ?`, [
    gameId,
    endOf(day),
    limit,
  ]);
  return rows.map((row) => row.id);
}
