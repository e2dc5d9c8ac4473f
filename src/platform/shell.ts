import { reloadAppAsync } from 'expo';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { Appearance } from 'react-native';
import type { Theme } from '../styles/theme';

void preventAutoHideAsync();

export const hideSplash = hide;

/** A phone runs one copy of the app, so its database is always free. */
export async function claimDatabase(): Promise<void> {}

export function restartApp(): void {
  void reloadAppAsync();
}

/** Makes the system's own controls, such as the keyboard, match the app. */
export function applyAppearance(theme: Theme, followsSystem: boolean, _language: string): void {
  const chosen = theme.dark ? 'dark' : 'light';
  Appearance.setColorScheme(followsSystem ? 'unspecified' : chosen);
}
