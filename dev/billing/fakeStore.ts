import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { PUBLISHED_VERSIONS } from '../server/versions';

export const STORE_MODES = [
  'working',
  'refusal',
  'cancelled',
  'pending',
  'slow',
  'offline',
] as const;

interface FakeStore {
  mode: (typeof STORE_MODES)[number];
  /** How long a slow reply takes, unless a setting changes first. */
  slowMs: number;
  /** Devices with the same store account share one subscription. */
  storeAccount: string;
  /** The version that the app claims to be. */
  version: string;
}

/** How the pretend app store on this device behaves. */
export const useFakeStore = create<FakeStore>()(
  persist(
    (): FakeStore => ({
      mode: 'working',
      slowMs: 5000,
      storeAccount: 'A',
      version: PUBLISHED_VERSIONS.latest,
    }),
    { name: 'hitstop.dev.store', storage: createJSONStorage(() => AsyncStorage) },
  ),
);
