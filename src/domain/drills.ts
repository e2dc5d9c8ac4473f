import { dateOf, dayOf } from './days';
import type { Fields } from './records';
import { InvalidFields } from './refusal';
import { readWholeNumber } from './text';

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

/** Adds reps to a log, or takes them off. Successes stay within the attempts. */
export function addReps(log: Reps, more: Reps, sign: 1 | -1): Reps {
  const reps = Math.max(0, log.reps + sign * more.reps);
  if (log.successes === null) return { reps, successes: null };
  const successes = log.successes + sign * (more.successes ?? 0);
  return { reps, successes: Math.min(reps, Math.max(0, successes)) };
}

/** Reads typed reps: at least one, and no more successes than that. The store checks the rest. */
export function readReps(typed: Record<keyof Reps, string>): Reps {
  const reps = readWholeNumber(typed.reps) ?? 0;
  const successes = readWholeNumber(typed.successes);
  if (reps < 1)
    throw new InvalidFields({ reps: { key: 'invalid.tooSmall', values: { limit: 1 } } });
  if (successes !== null && successes > reps) {
    throw new InvalidFields({ successes: { key: 'invalid.tooLarge', values: { limit: reps } } });
  }
  return { reps, successes };
}
