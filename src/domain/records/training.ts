import * as v from 'valibot';
import { declareRecord } from './declare';
import {
  day,
  flag,
  id,
  listOf,
  moment,
  oneOf,
  origin,
  orNull,
  position,
  requiredText,
  text,
  whole,
} from './fields';

export const FOCUS_KINDS = ['text', 'tech', 'matchup'] as const;

const tally = whole(0, 1_000_000);

export const trainingRecords = {
  focusItems: declareRecord(
    {
      gameId: id,
      refType: oneOf(FOCUS_KINDS),
      /** A tech, or a matchup's opponent character. The item outlives it. */
      refId: orNull(id),
      /** Its name when it was linked, shown once it is gone. */
      refName: text(120),
      text: orNull(requiredText(2000)),
      order: position,
      done: flag,
      origin,
    },
    { text: ['text', 'refName'], sortBy: 'order' },
  ),
  drills: declareRecord(
    {
      gameId: id,
      name: requiredText(120),
      description: text(7000),
      targetReps: whole(1, 999),
      origin,
    },
    { text: ['name', 'description'] },
  ),
  drillLogs: declareRecord(
    { gameId: id, drillId: id, date: day, reps: tally, successes: orNull(tally) },
    { parents: ['drillId'], sortBy: 'date' },
  ),
  plans: declareRecord(
    {
      gameId: id,
      name: requiredText(120),
      /** 0 is Sunday. None chosen means every day. */
      weekdays: listOf(whole(0, 6), 7),
    },
    { text: ['name'] },
  ),
  planSteps: declareRecord(
    { gameId: id, planId: id, drillId: id, minutes: whole(1, 120), order: position },
    { parents: ['planId', 'drillId'], sortBy: 'order' },
  ),
  quizzes: declareRecord(
    {
      gameId: id,
      title: requiredText(120),
      /** The opponent whose frames it was made from. */
      opponentCharacterId: orNull(id),
    },
    { text: ['title'] },
  ),
  quizCards: declareRecord(
    {
      gameId: id,
      quizId: id,
      order: position,
      question: requiredText(2000),
      answer: requiredText(2000),
      origin,
      /** The move that a generated card asks about. */
      moveId: orNull(id),
      /** What was generated, so that a refresh can tell an answer the player rewrote. */
      generated: orNull(v.object({ asks: oneOf(['safety', 'punish']), answer: text(2000) })),
    },
    { parents: ['quizId'], text: ['question', 'answer'], sortBy: 'order' },
  ),
  quizRuns: declareRecord(
    { gameId: id, quizId: id, correct: tally, total: tally, finishedAt: moment },
    { parents: ['quizId'], sortBy: 'finishedAt' },
  ),
  /** One right or wrong mark. A card's schedule is replayed from these, so every device's count. */
  cardReviews: declareRecord(
    { gameId: id, cardId: id, correct: flag, reviewedAt: moment },
    { parents: ['cardId'], sortBy: 'reviewedAt' },
  ),
};
