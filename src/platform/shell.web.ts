import type { Theme } from '../styles/theme';

export function hideSplash(): void {
  document.getElementById('splash')?.remove();
}

/** Only one tab can have the database open. Waits for the lock, and holds it until this tab closes. */
export function claimDatabase(): Promise<void> {
  return new Promise<void>((claimed, failed) => {
    navigator.locks.request('hitstop-database', () => new Promise(() => claimed())).catch(failed);
  });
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
