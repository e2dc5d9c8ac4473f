import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { dayOf } from '../domain/days';

function watchClock(check: () => void): () => void {
  const timer = setInterval(check, 30_000);
  const foreground = AppState.addEventListener('change', check);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}

/** The local day as `YYYY-MM-DD`. It turns over at midnight on an open screen. */
export const useToday = (): string => useSyncExternalStore(watchClock, () => dayOf(Date.now()));
