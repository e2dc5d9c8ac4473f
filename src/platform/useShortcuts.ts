/** Handlers by key, in tinykeys' spelling: `n`, `Space`, `ArrowLeft`, `$mod+k`, `g h`. */
export type Shortcuts = Record<string, () => void>;

/** Phones have no shortcuts. */
export function useShortcuts(_shortcuts: Shortcuts, _enabled = true): void {}
