import type { NewFields, Saved } from '../domain/records';
import { reportUnder } from '../domain/reportUnder';
import type { Transaction } from './database/transaction';
import { findPicked, type Picked } from './picks';

export type Quiz = Saved<'quizzes'>;
export type QuizCard = Saved<'quizCards'>;
export type CardReview = Saved<'cardReviews'>;

/** Adds a card or, given one, edits it. A quiz that is only named is created. */
export async function saveCard(
  tx: Transaction,
  card: QuizCard | undefined,
  { quiz, ...fields }: Omit<NewFields<'quizCards'>, 'quizId'> & { quiz: Picked },
): Promise<QuizCard> {
  const { gameId } = fields;
  const quizId =
    (await findPicked(tx, 'quizzes', gameId, quiz)) ??
    (await tx.create('quizzes', { gameId, title: quiz.name }).catch(reportUnder({ title: 'quiz' })))
      .id;
  const order =
    quizId === card?.quizId ? undefined : await tx.nextPosition('quizCards', { quizId });
  return tx.save('quizCards', card?.id, { ...fields, quizId, order });
}

/** Records a right or wrong mark, which is what schedules the card. */
export function markCard(tx: Transaction, card: QuizCard, correct: boolean): Promise<CardReview> {
  const { gameId, id: cardId } = card;
  return tx.create('cardReviews', { gameId, cardId, correct, reviewedAt: tx.stamps.now() });
}
