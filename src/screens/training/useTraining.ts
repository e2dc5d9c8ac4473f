import { useLive, type LiveRead } from '../../context/live';
import { showError } from '../../context/toasts';
import { useToday } from '../../context/useToday';
import { useStore } from '../../context/workspace';
import { listSteps, type Step } from '../../services/plans';
import { countDue, updateSchedules } from '../../services/schedules';

export function useSteps(planId: string): Step[] | undefined {
  return useLive(['steps', planId], ['planSteps', 'drills'], (db) => listSteps(db, planId));
}

/** A day's reps in a game, by drill. */
export const repsRead = (gameId: string, day: string): LiveRead<Record<string, number>> => [
  ['reps', gameId, day],
  ['drillLogs'],
  (db) =>
    db.totalsBy('drillLogs', 'drillId', { where: { gameId }, from: day, to: day, sum: 'reps' }),
];

export const useRepsToday = (gameId: string): Record<string, number> | undefined =>
  useLive(...repsRead(gameId, useToday()));

export function useDueCount(gameId: string): number | undefined {
  const store = useStore();
  const today = useToday();
  return useLive(['due', gameId, today], ['cardReviews', 'quizCards'], async () => {
    // A full disk must not take Home down: the next read tries again.
    await updateSchedules(store).catch(showError);
    return countDue(store, gameId, today);
  });
}
