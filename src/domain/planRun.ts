const MINUTE_MS = 60_000;

export interface RunStep {
  drillId: string;
  name: string;
  minutes: number;
}

/** A plan being run. It holds moments and never counts ticks, so a locked phone cannot put it out. */
export interface PlanRun {
  /** As they were at the start: editing the plan does not move a running timer. */
  steps: RunStep[];
  /** How far into the plan the run was at the moment `at`. */
  elapsedMs: number;
  at: number;
  paused: boolean;
  /** Reps counted along the way, by drill. */
  reps: Record<string, number>;
}

export interface RunPlace {
  /** Past the last step once the run is over. */
  index: number;
  secondsLeft: number;
}

export const totalMinutes = (steps: readonly { minutes: number }[]): number =>
  steps.reduce((sum, step) => sum + step.minutes, 0);

/** A plan may come back to a drill, but its reps are counted together. */
export const oncePerDrill = <Step extends { drillId: string }>(steps: readonly Step[]): Step[] => [
  ...new Map(steps.map((step) => [step.drillId, step])).values(),
];

const startOf = (run: PlanRun, index: number): number =>
  totalMinutes(run.steps.slice(0, Math.max(0, index))) * MINUTE_MS;

const lengthOf = (run: PlanRun): number => startOf(run, run.steps.length);

const elapsed = (run: PlanRun, now: number): number =>
  Math.min(lengthOf(run), run.elapsedMs + (run.paused ? 0 : Math.max(0, now - run.at)));

export function startRun(steps: RunStep[], now: number): PlanRun {
  return { steps, elapsedMs: 0, at: now, paused: false, reps: {} };
}

export const secondsInto = (run: PlanRun, now: number): number =>
  Math.floor(elapsed(run, now) / 1000);

/** The step that a run is on, so many seconds into it. */
export function placeIn(run: PlanRun, seconds: number): RunPlace {
  let secondsLeft = -seconds;
  for (const [index, step] of run.steps.entries()) {
    secondsLeft += step.minutes * 60;
    if (secondsLeft > 0) return { index, secondsLeft };
  }
  return { index: run.steps.length, secondsLeft: 0 };
}

export function withPause(run: PlanRun, paused: boolean, now: number): PlanRun {
  return { ...run, elapsedMs: elapsed(run, now), at: now, paused };
}

/** Moves to the start of a step. One past the last ends the run. */
export function atStep(run: PlanRun, index: number, now: number): PlanRun {
  return { ...run, elapsedMs: startOf(run, index), at: now };
}

export function withReps(run: PlanRun, drillId: string, more: number): PlanRun {
  return { ...run, reps: { ...run.reps, [drillId]: (run.reps[drillId] ?? 0) + more } };
}

/** The moment that a finished run ended, however much later the player comes back to it. */
export function endOf(run: PlanRun): number {
  return run.at + lengthOf(run) - run.elapsedMs;
}
