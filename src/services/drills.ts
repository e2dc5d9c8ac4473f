import { addReps, readReps, type Reps } from '../domain/drills';
import type { Saved } from '../domain/records';
import { readWholeNumber } from '../domain/text';
import type { Transaction } from './database/transaction';

export type Drill = Saved<'drills'>;
export type DrillLog = Saved<'drillLogs'>;

/** What one tap added, and to which log. */
export interface Tap extends Reps {
  logId: string;
}

/**
 * Adds a tap's reps to the log that this device keeps for the day. Each device has its own, so
 * reps counted on two of them add up. Taps that count successes have a log apart from the rest.
 */
export async function countReps(
  tx: Transaction,
  { id: drillId, gameId }: Drill,
  date: string,
  tapped: Reps,
): Promise<Tap> {
  const scored = tapped.successes !== null;
  const key = `drillLog:${drillId}:${scored ? 'scored' : 'plain'}`;
  const open = await tx.get('drillLogs', (await tx.local<string>(key)) ?? '');
  if (open?.date === date && (open.successes !== null) === scored) {
    await tx.update('drillLogs', open.id, addReps(open, tapped, 1));
    return { ...tapped, logId: open.id };
  }
  const log = await tx.create('drillLogs', { gameId, drillId, date, ...tapped });
  await tx.setLocal(key, log.id);
  return { ...tapped, logId: log.id };
}

export async function takeBack(tx: Transaction, tap: Tap): Promise<void> {
  const log = await tx.get('drillLogs', tap.logId);
  if (!log) return;
  const left = addReps(log, tap, -1);
  await (left.reps > 0 ? tx.update('drillLogs', log.id, left) : tx.remove('drillLogs', log.id));
}

/** Logs typed reps and returns how many. A drill left blank, or at zero, gets no entry. */
export async function logIfAny(
  tx: Transaction,
  { id: drillId, gameId }: Drill,
  date: string,
  typed: Record<keyof Reps, string>,
): Promise<number> {
  if (Object.values(typed).every((text) => (readWholeNumber(text) ?? 0) === 0)) return 0;
  return (await tx.create('drillLogs', { gameId, drillId, date, ...readReps(typed) })).reps;
}
