const listening = new Set<() => void>();

function onKey({ key, isComposing }: KeyboardEvent): void {
  if (key !== 'Escape' || isComposing || document.querySelector('[aria-modal="true"]')) return;
  [...listening].pop()?.();
}

export function listenForDismiss(dismiss: () => void): () => void {
  // Captured, because a text field keeps its keys from bubbling.
  addEventListener('keydown', onKey, { capture: true });
  listening.add(dismiss);
  return () => listening.delete(dismiss);
}
