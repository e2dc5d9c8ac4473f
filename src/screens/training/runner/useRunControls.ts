import { useWrite } from '../../../context/actions';
import { atStep, withPause, withReps, type PlanRun } from '../../../domain/planRun';
import { tapFeedback } from '../../../platform/haptics';
import { changeRun } from '../../../services/plans';

export interface RunControls {
  togglePause: () => void;
  skip: () => void;
  back: () => void;
  finish: () => void;
  countReps: (drillId: string, reps: number) => void;
}

/** What the player can do to a run that is on step `index`. */
export function useRunControls(planId: string, index: number): RunControls {
  const write = useWrite();
  const apply = (change: (run: PlanRun, now: number) => PlanRun, once?: string): void => {
    const now = Date.now();
    tapFeedback();
    write((tx) => changeRun(tx, planId, (run) => change(run, now)), { once });
  };
  return {
    togglePause: () => apply((run, now) => withPause(run, !run.paused, now)),
    skip: () => apply((run, now) => atStep(run, index + 1, now), 'skip'),
    back: () => apply((run, now) => atStep(run, index - 1, now), 'back'),
    finish: () => apply((run, now) => atStep(run, run.steps.length, now)),
    countReps: (drillId, reps) => apply((run) => withReps(run, drillId, reps)),
  };
}
