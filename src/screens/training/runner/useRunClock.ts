import { useEffect, useState, useSyncExternalStore } from 'react';
import { placeIn, secondsInto, type PlanRun, type RunPlace } from '../../../domain/planRun';
import { alertFeedback } from '../../../platform/haptics';
import { soundAllowed } from '../../../platform/soundAllowed';

const TICK_MS = 200;

function watchTicks(check: () => void): () => void {
  const timer = setInterval(check, TICK_MS);
  return () => clearInterval(timer);
}

/** A value that is read several times a second, and redraws only when it changes. */
export const useTicking = <Value>(read: () => Value): Value =>
  useSyncExternalStore(watchTicks, read);

/** Where a run is by the clock. */
export function useRunPlace(run: PlanRun): RunPlace {
  return placeIn(
    run,
    useTicking(() => secondsInto(run, Date.now())),
  );
}

/** Chimes and vibrates as each step begins and as the run ends, but not for one found finished. */
export function useStepCue(index: number, over: boolean): void {
  const [foundOver] = useState(over);
  const quiet = foundOver && over;
  useEffect(() => {
    if (quiet || !soundAllowed()) return;
    alertFeedback();
    // The timer goes on without a sound that cannot be played.
    import('../../../platform/chime').then(({ chime }) => chime()).catch(() => undefined);
  }, [index, quiet]);
}
