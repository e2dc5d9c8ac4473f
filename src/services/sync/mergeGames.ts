import { DEFAULT_SAFE_LIMIT } from '../../domain/records/games';
import { gamesNamed } from '../../domain/sameGames';
import { settleAfter } from '../database/settle';
import { followAliases } from '../database/settle/aliases';
import { withFields } from '../database/settle/unsettled';
import type { Transaction } from '../database/transaction';

/** Moves everything in the games with this name into the oldest, which also fills its settings. */
export async function mergeGames(tx: Transaction, name: string): Promise<void> {
  const games = gamesNamed(await tx.list('games'), name);
  const [kept, ...others] = games;
  if (!kept) return;
  await tx.update('games', kept.id, {
    mainCharacter: games.find((game) => game.mainCharacter)?.mainCharacter,
    safeLimit: games.find((game) => game.safeLimit !== DEFAULT_SAFE_LIMIT)?.safeLimit,
    quickTags: games.find((game) => game.quickTags)?.quickTags,
  });

  const stored = await tx.entriesById(others.map(({ id }) => id));
  const merged = [...stored.values()].map((game) => ({
    ...withFields(game, { sameAs: kept.id }),
    deleted: true,
    updatedAt: Math.max(tx.stamps.now(), game.updatedAt + 1),
    pending: true,
  }));
  await settleAfter(tx, [...stored.keys()], async () => {
    await tx.put(merged);
    // The records move at once, even if namesakes must wait for a download to bring their moves.
    await followAliases(tx);
  });
}
