import { isFastEnough } from '../punishes';
import type { MoveChange } from './mergeTable';
import { FRAME_COLUMNS } from './move';
import { safetyOf, type Safety } from './safety';

/** What a move has become, where a patch carries it across the safe limit. */
export function newSafety({ before, after }: MoveChange, safeLimit: number): Safety | null {
  const safety = safetyOf(after.onBlock, safeLimit);
  return safety === safetyOf(before.onBlock, safeLimit) ? null : safety;
}

/** How much a change matters: a new safety, then new frames, then anything else. */
export function weightOf(change: MoveChange, safeLimit: number): number {
  if (newSafety(change, safeLimit)) return 2;
  return Number(FRAME_COLUMNS.some((column) => change.before[column] !== change.after[column]));
}

/** The two figures that a punish rests on. A tech has no startup. */
export interface PunishFrames {
  onBlock: number | null;
  startup: number | null;
}

/** The first two rule a punish out; the others only put it in doubt. */
export type Harm = 'tooSlow' | 'nowSafe' | 'lessTime' | 'unknownFrames';

export function harmTo(before: PunishFrames, after: PunishFrames, safeLimit: number): Harm | null {
  const worked = isFastEnough(before.startup, before.onBlock);
  const works = isFastEnough(after.startup, after.onBlock);
  if (works || worked === false) return null;
  if (works === false) return 'tooSlow';
  if (before.onBlock === null) return null;
  if (worked || after.onBlock === null) return 'unknownFrames';
  if (after.onBlock <= before.onBlock) return null;
  return safetyOf(after.onBlock, safeLimit) === 'safe' ? 'nowSafe' : 'lessTime';
}
