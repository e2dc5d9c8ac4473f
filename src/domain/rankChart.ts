import { scaleLinear, scaleTime } from 'd3-scale';
import { dateOf, dayOf } from './days';
import type { ScoredStep } from './ranks';

/** Positions are fractions of the plot: `x` from its left, `y` from its top. */
export interface Mark {
  step: ScoredStep;
  x: number;
  y: number;
}

export interface ChartLayout {
  marks: Mark[];
  pointTicks: { points: number; y: number }[];
  dayTicks: { day: string; x: number }[];
  /** The span is long enough for ticks to name months rather than days. */
  monthly: boolean;
}

const DAY_MS = 24 * 3_600_000;
/** The day that the clocks go forward. */
const SHORTEST_DAY_MS = 23 * 3_600_000;
const POINT_TICKS = 4;

/** Entries carry a day and no time, so those of one day share it out in the order they were made. */
function momentsOf(steps: readonly ScoredStep[]): number[] {
  const counts = new Map<string, number>();
  for (const { date } of steps) counts.set(date, (counts.get(date) ?? 0) + 1);
  return [...counts].flatMap(([date, count]) =>
    Array.from(
      { length: count },
      (_, at) => dateOf(date).getTime() + Math.floor((at / count) * SHORTEST_DAY_MS),
    ),
  );
}

/** Lays out two or more steps, oldest first, over a width with room for `room` dates. */
export function layOutChart(steps: readonly ScoredStep[], room: number): ChartLayout {
  const moments = momentsOf(steps);
  const [start = 0, end = 0] = [moments[0], moments.at(-1)];
  const across = scaleTime([start, end], [0, 1]);

  const values = steps.map(({ points }) => points).sort((a, b) => a - b);
  const [low = 0, high = 0] = [values[0], values.at(-1)];
  const flat = Number(low === high);
  const down = scaleLinear([low - flat, high + flat], [1, 0]).nice(POINT_TICKS);

  const midnights = across
    .ticks(room)
    .filter((tick) => tick.getTime() === dateOf(dayOf(tick)).getTime())
    .map((tick) => ({ day: dayOf(tick), x: across(tick) }));

  return {
    marks: steps.map((step, at) => ({ step, x: across(moments[at] ?? 0), y: down(step.points) })),
    pointTicks: down
      .ticks(POINT_TICKS)
      .filter(Number.isInteger)
      .map((points) => ({ points, y: down(points) })),
    dayTicks: spacedOut(midnights, 1 / room),
    monthly: end - start > 300 * DAY_MS,
  };
}

/** Calendar ticks are uneven (the 31st, then the 1st), so some would print over each other. */
function spacedOut<Tick extends { x: number }>(ticks: readonly Tick[], gap: number): Tick[] {
  const kept: Tick[] = [];
  for (const tick of ticks) if (tick.x - (kept.at(-1)?.x ?? -Infinity) >= gap) kept.push(tick);
  return kept;
}

/** The mark nearest to a spot. Time counts most, so that sweeping sideways visits every one. */
export function nearestMark(marks: readonly Mark[], x: number, y: number): Mark {
  const distance = (mark: Mark): number => Math.hypot(mark.x - x, (mark.y - y) / 5);
  return marks.reduce((best, mark) => (distance(mark) < distance(best) ? mark : best));
}
