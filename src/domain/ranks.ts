import type { Saved } from './records';
import { fold } from './text';

export type RankEntry = Saved<'rankEntries'>;

/** An entry, compared with the last one of the same character that had points. */
export interface RankStep extends RankEntry {
  change: number | null;
  /** The label changed while the points rose. */
  promoted: boolean;
}

export type ScoredStep = RankStep & { points: number };

export const isScored = (step: RankStep): step is ScoredStep => step.points !== null;

/** Takes entries oldest first. Each character climbs a ladder of its own, under its last spelling. */
export function stepsOf(entries: readonly RankEntry[]): RankStep[] {
  const last = new Map<string | null, { points: number; label: string }>();
  const spellings = new Map(entries.map(({ character }) => [fold(character ?? ''), character]));
  return entries.map((entry) => {
    const { points } = entry;
    const character = spellings.get(fold(entry.character ?? '')) ?? null;
    if (points === null) return { ...entry, character, change: null, promoted: false };
    const before = last.get(character);
    const label = fold(entry.rankLabel);
    last.set(character, { points, label });
    return {
      ...entry,
      character,
      change: before ? points - before.points : null,
      promoted: !!before && label !== before.label && points > before.points,
    };
  });
}

/** The points gained over a run of steps, or null if none of them has anything to compare with. */
export function netChange(steps: readonly RankStep[]): number | null {
  const changes = steps.flatMap(({ change }) => change ?? []);
  return changes.length > 0 ? changes.reduce((sum, change) => sum + change) : null;
}
