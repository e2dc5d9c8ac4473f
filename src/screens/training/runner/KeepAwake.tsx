import { useKeepAwake } from 'expo-keep-awake';
import { useSyncExternalStore, type ReactElement } from 'react';
import { AppState } from 'react-native';

function watchAppState(check: () => void): () => void {
  const subscription = AppState.addEventListener('change', check);
  return () => subscription.remove();
}

function WakeLock(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Keeps the screen lit while mounted. A browser drops the lock of a hidden tab, so it is retaken. */
export function KeepAwake(): ReactElement | null {
  const hidden = useSyncExternalStore(watchAppState, () => AppState.currentState === 'background');
  return hidden ? null : <WakeLock />;
}
