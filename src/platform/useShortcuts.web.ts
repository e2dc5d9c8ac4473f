import { useEffect, useEffectEvent } from 'react';
import { tinykeys } from 'tinykeys';
import type { Shortcuts } from './useShortcuts';

/** Whether the key already means something where the focus is. */
function isTaken(event: KeyboardEvent): boolean {
  if (event.isComposing || document.querySelector('[aria-modal="true"]')) return true;
  if (event.ctrlKey || event.metaKey || !(event.target instanceof Element)) return false;
  if (event.target.matches('input, textarea, select')) return true;
  return event.key === ' ' && event.target === reachedByKeyboard;
}

// Space presses a control that was tabbed to, but not one that was merely clicked last.
let reachedByKeyboard: Element | null = null;
addEventListener('focusin', () => {
  reachedByKeyboard = document.querySelector(':focus-visible');
});

/** Binds keys while `enabled`. They rest while a dialog is open and, Ctrl aside, while typing. */
export function useShortcuts(shortcuts: Shortcuts, enabled = true): void {
  const keys = Object.keys(shortcuts).join('\n');
  const run = useEffectEvent((key: string, event: KeyboardEvent) => {
    if (isTaken(event)) return;
    event.preventDefault();
    event.stopPropagation();
    shortcuts[key]?.();
  });
  useEffect(() => {
    if (!enabled) return undefined;
    const bindings = keys
      .split('\n')
      .map((key) => [key, (event: KeyboardEvent) => run(key, event)]);
    return tinykeys(window, Object.fromEntries(bindings), { capture: true });
  }, [keys, enabled]);
}
