import { useEffect, useState } from 'react';

/** Gives focus back to a dialog's opener. The web Modal misses it when a field takes focus first. */
export function useReturnFocus(): void {
  const [opener] = useState(() => document.activeElement);
  useEffect(
    () => () => {
      queueMicrotask(() => {
        if (opener instanceof HTMLElement && document.activeElement === document.body)
          opener.focus();
      });
    },
    [opener],
  );
}
