import type { Theme } from '../styles/theme';

/** After a reload the lock takes a moment to come back from the old page. */
const PATIENCE_MS = 500;

export function hideSplash(): void {
  document.getElementById('splash')?.remove();
}

/** Only one tab can have the database open. Waits for the lock, and holds it until this tab closes. */
export function claimDatabase(onWaiting: () => void): Promise<void> {
  const waiting = setTimeout(onWaiting, PATIENCE_MS);
  return new Promise<void>((claimed, failed) => {
    navigator.locks.request('hitstop-database', () => new Promise(() => claimed())).catch(failed);
  }).finally(() => clearTimeout(waiting));
}

export function restartApp(): void {
  location.reload();
}

/** Makes the browser's own parts, such as scroll bars and date pickers, match the app. */
export function applyAppearance(theme: Theme, _followsSystem: boolean, language: string): void {
  const root = document.documentElement;
  root.lang = language;
  root.style.colorScheme = theme.dark ? 'dark' : 'light';
  root.style.background = theme.page;
  root.style.setProperty('--focus', theme.text);
}
