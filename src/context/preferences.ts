import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Language } from '../config/languages';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;

interface Preferences {
  /** Null follows the device. */
  language: Language | null;
  theme: (typeof THEME_CHOICES)[number];
  activeGameId: string | null;
  onboarded: boolean;
}

/** This device's settings. Change them with `usePreferences.setState`. */
export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({ language: null, theme: 'system', activeGameId: null, onboarded: false }),
    {
      name: 'hitstop.preferences',
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);
