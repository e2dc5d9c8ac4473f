import { dateOf } from '../domain/days';
import { USUAL_TARGET_REPS } from '../domain/drills';
import { startRun, type PlanRun } from '../domain/planRun';
import type { Saved } from '../domain/records';
import { Refusal } from '../domain/refusal';
import { reportUnder } from '../domain/reportUnder';
import type { Reader } from './database/reader';
import { recordOf } from './database/rows';
import type { Transaction } from './database/transaction';
import { findPicked, type Picked } from './picks';

export type Plan = Saved<'plans'>;
export type Step = Saved<'planSteps'> & { drill: Saved<'drills'> };

/** A plan's steps in order. One whose drill has not arrived from another device yet is left out. */
export async function listSteps(db: Reader, planId: string): Promise<Step[]> {
  const steps = await db.list('planSteps', { where: { planId } });
  const drills = await db.list('drills', { where: { id: steps.map((step) => step.drillId) } });
  return steps.flatMap((step) => {
    const drill = drills.find(({ id }) => id === step.drillId);
    return drill ? [{ ...step, drill }] : [];
  });
}

/** Adds a last step or, given an id, edits that one. A drill that is only named is created. */
export async function saveStep(
  tx: Transaction,
  { id: planId, gameId }: Plan,
  id: string | undefined,
  { drill, minutes }: { drill: Picked; minutes: number },
): Promise<void> {
  const fresh = { gameId, name: drill.name, targetReps: USUAL_TARGET_REPS };
  const drillId =
    (await findPicked(tx, 'drills', gameId, drill)) ??
    (await tx.create('drills', fresh).catch(reportUnder({ name: 'drill' }))).id;
  const order = id ? undefined : await tx.nextPosition('planSteps', { planId });
  await tx.save('planSteps', id, { gameId, planId, drillId, minutes, order });
}

/** The plans with steps that fall on a day: on its weekday, or with no weekdays chosen. */
export async function plansOn(
  db: Reader,
  gameId: string,
  day: string,
  limit: number,
): Promise<Plan[]> {
  const found = await db.entries(
    `game_id = ? AND type = 'plans' AND deleted = 0
     AND (json_array_length(fields, '$.weekdays') = 0
       OR ? IN (SELECT value FROM json_each(fields, '$.weekdays')))
     AND EXISTS (
       SELECT 1 FROM records AS step INDEXED BY records_by_parent
       WHERE step.parent_id = records.id AND step.type = 'planSteps' AND step.deleted = 0)
     ORDER BY sort_key, created_at LIMIT ?`,
    [gameId, dateOf(day).getDay(), limit],
  );
  return found.map((entry) => recordOf<'plans'>(entry));
}

/** Where this device keeps a plan's `PlanRun`. */
export const runKey = (planId: string): string => `planRun:${planId}`;

/** Starts a plan's timer, unless it is under way already. */
export async function startPlan(tx: Transaction, planId: string, now: number): Promise<void> {
  if (await tx.local(runKey(planId))) return;
  const steps = await listSteps(tx, planId);
  if (steps.length === 0) throw new Refusal('plans.noSteps');
  const timed = steps.map(({ drillId, drill, minutes }) => ({
    drillId,
    name: drill.name,
    minutes,
  }));
  await tx.setLocal(runKey(planId), startRun(timed, now));
}

export async function changeRun(
  tx: Transaction,
  planId: string,
  change: (run: PlanRun) => PlanRun,
): Promise<void> {
  const run = await tx.local<PlanRun>(runKey(planId));
  if (run) await tx.setLocal(runKey(planId), change(run));
}
