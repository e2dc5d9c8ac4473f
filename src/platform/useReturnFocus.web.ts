import { useEffect, useState } from 'react';

/** Focuses an element if focus has fallen off the page, as it does when its holder is removed. */
export function catchFocus(element: unknown): void {
  if (element instanceof HTMLElement && document.activeElement === document.body)
    element.focus({ preventScroll: true });
}

/** Gives focus back to a dialog's opener. The web Modal misses it when a field takes focus first. */
export function useReturnFocus(): void {
  const [opener] = useState(() => document.activeElement);
  useEffect(() => () => queueMicrotask(() => catchFocus(opener)), [opener]);
}
