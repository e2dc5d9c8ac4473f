import { useLive } from '../../context/live';
import type { Saved } from '../../domain/records';
import { findFrameQuiz } from '../../services/frameQuiz';

/** The quiz made from an opponent's frames: undefined while loading, null if there is none. */
export function useFrameQuiz(
  gameId: string,
  opponentId: string,
): Saved<'quizzes'> | null | undefined {
  return useLive(['frameQuiz', opponentId], ['quizzes'], (db) =>
    findFrameQuiz(db, gameId, opponentId),
  );
}
