import { dateOf, dayOf } from './days';
import type { Fields } from './records';

export const USUAL_TARGET_REPS = 20;

/** Some reps, with how many succeeded if the player counted that. */
export type Reps = Pick<Fields<'drillLogs'>, 'reps' | 'successes'>;

export interface DayTotal {
  date: string;
  reps: number;
  /** The reps whose success was counted. */
  attempts: number;
  successes: number;
}

/** The `count` days that end with `today`, oldest first. */
export function lastDays(today: string, count: number): string[] {
  return Array.from({ length: count }, (_, at) => {
    const date = dateOf(today);
    return dayOf(date.setDate(date.getDate() - (count - 1 - at)));
  });
}

export function totalOn(date: string, logs: readonly (Reps & { date: string })[]): DayTotal {
  const total = { date, reps: 0, attempts: 0, successes: 0 };
  for (const log of logs) {
    if (log.date !== date) continue;
    total.reps += log.reps;
    if (log.successes === null) continue;
    total.attempts += log.reps;
    total.successes += log.successes;
  }
  return total;
}
