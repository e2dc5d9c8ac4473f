import { useEffect, useEffectEvent } from 'react';
import { listenForDismiss } from './dismissKey';

/** Lets Android's Back, or Escape, close a panel that is not a dialog. The newest goes first. */
export function useDismissKey(dismiss: () => void, enabled = true): void {
  const onDismiss = useEffectEvent(dismiss);
  useEffect(() => (enabled ? listenForDismiss(() => onDismiss()) : undefined), [enabled]);
}
