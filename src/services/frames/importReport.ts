import { safeLimitFor } from '../../domain/frames/safeLimit';
import type { SkipReason } from '../../domain/frames/sheets/readMoves';
import type { Source } from '../../domain/frames/sheets/sources';
import { shorten } from '../../domain/text';
import type { Transaction } from '../database/transaction';
import type { Game } from '../games';

const EXCERPT = 80;

export interface SkippedRow {
  file: string;
  line: number;
  reason: SkipReason;
  excerpt: string;
}

/** Where the last import's skipped rows, and the jab that its offer rests on, wait to be answered. */
export const skippedKey = (gameId: string): string => `import:skipped:${gameId}`;
export const jabKey = (gameId: string): string => `import:jab:${gameId}`;

export function skippedRows(sources: readonly Source[]): SkippedRow[] {
  return sources.flatMap(({ name, skipped }) =>
    skipped.map(({ line, reason, cells }) => ({
      file: name,
      line,
      reason,
      excerpt: shorten(cells.filter(Boolean).join(' · '), EXCERPT),
    })),
  );
}

export async function saveReport(
  tx: Transaction,
  game: Game,
  sources: readonly Source[],
  jab: number | null,
): Promise<void> {
  const skipped = skippedRows(sources);
  await tx.setLocal(skippedKey(game.id), skipped.length > 0 ? skipped : null);
  if (jab !== null)
    await tx.setLocal(jabKey(game.id), safeLimitFor(jab) === game.safeLimit ? null : jab);
}

export async function clearReport(tx: Transaction, gameId: string): Promise<void> {
  await tx.setLocal(skippedKey(gameId), null);
  await tx.setLocal(jabKey(gameId), null);
}

export async function answerOffer(
  tx: Transaction,
  gameId: string,
  safeLimit: number,
): Promise<void> {
  await tx.update('games', gameId, { safeLimit });
  await tx.setLocal(jabKey(gameId), null);
}
