import { useEffect, useEffectEvent } from 'react';

const AFTER_LAUNCH_MS = 2000;

/**
 * Runs a chore once the first screen is up. Nobody asked for it, so a failure is not reported:
 * the next launch tries again.
 */
export function useAfterLaunch(chore: () => Promise<unknown>): void {
  const run = useEffectEvent(chore);
  useEffect(() => {
    const timer = setTimeout(() => run().catch(() => undefined), AFTER_LAUNCH_MS);
    return () => clearTimeout(timer);
  }, []);
}
