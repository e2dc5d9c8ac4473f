import { create } from 'zustand';

interface Desktop {
  /** A newer web build has been downloaded and waits for a reload. */
  newVersion: boolean;
  shortcutsShown: boolean;
}

export const useDesktop = create<Desktop>(() => ({ newVersion: false, shortcutsShown: false }));

export function showShortcuts(shortcutsShown: boolean): void {
  useDesktop.setState({ shortcutsShown });
}
