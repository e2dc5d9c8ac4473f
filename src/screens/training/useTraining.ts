import { useLive } from '../../context/live';
import { showError } from '../../context/toasts';
import { useToday } from '../../context/useToday';
import { useStore } from '../../context/workspace';
import { listSteps, type Step } from '../../services/plans';
import { countDue, updateSchedules } from '../../services/schedules';

export function useSteps(planId: string): Step[] | undefined {
  return useLive(['steps', planId], ['planSteps', 'drills'], (db) => listSteps(db, planId));
}

/** Today's reps in a game, by drill. */
export function useRepsToday(gameId: string): Record<string, number> | undefined {
  const today = useToday();
  return useLive(['reps', gameId, today], ['drillLogs'], (db) =>
    db.totalsBy('drillLogs', 'drillId', { where: { gameId }, from: today, to: today, sum: 'reps' }),
  );
}

export function useDueCount(gameId: string): number | undefined {
  const store = useStore();
  const today = useToday();
  return useLive(['due', gameId, today], ['cardReviews', 'quizCards'], async () => {
    // A full disk must not take Home down: the next read tries again.
    await updateSchedules(store).catch(showError);
    return countDue(store, gameId, today);
  });
}
