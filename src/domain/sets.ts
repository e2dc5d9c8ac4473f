import type { Saved } from './records';

export type RivalSet = Saved<'rivalSets'>;
export type Score = Pick<RivalSet, 'myScore' | 'theirScore'>;
export type Outcome = 'win' | 'loss' | 'tie';

export interface WinLoss {
  wins: number;
  losses: number;
}

export function outcomeOf({ myScore, theirScore }: Score): Outcome {
  if (myScore === theirScore) return 'tie';
  return myScore > theirScore ? 'win' : 'loss';
}

/** A starting record plus results, each of which happened `times` times. A tie is neither side's. */
export function tally(start: WinLoss, results: readonly (Score & { times: number })[]): WinLoss {
  const totals = { win: start.wins, loss: start.losses, tie: 0 };
  for (const result of results) totals[outcomeOf(result)] += result.times;
  return { wins: totals.win, losses: totals.loss };
}

export const scoreText = ({ myScore, theirScore }: Score): string => `${myScore}–${theirScore}`;
