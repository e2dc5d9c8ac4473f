import { createEmptyCard, fsrs, Rating, type Card } from 'ts-fsrs';
import type { Fields } from './records';

export type Review = Pick<Fields<'cardReviews'>, 'correct' | 'reviewedAt'>;

// With one short step, a miss stays due until it is answered and a right answer leaves for days.
// With no fuzz, every device reaches the same day.
const scheduler = fsrs({ learning_steps: ['1m'], relearning_steps: ['1m'], enable_fuzz: false });

/** When a card is next due, from its reviews in any order. A card never marked has no schedule. */
export function dueAfter(reviews: readonly Review[]): number | null {
  if (reviews.length === 0) return null;
  return [...reviews]
    .sort((a, b) => a.reviewedAt - b.reviewedAt || Number(b.correct) - Number(a.correct))
    .reduce<Card>(
      (card, { reviewedAt, correct }) =>
        scheduler.next(card, new Date(reviewedAt), correct ? Rating.Good : Rating.Again).card,
      createEmptyCard(new Date(0)),
    )
    .due.getTime();
}
