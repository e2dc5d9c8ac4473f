import { IBMPlexMono_600SemiBold } from '@expo-google-fonts/ibm-plex-mono/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { getRandomValues } from 'expo-crypto';
import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { v7 as uuid } from 'uuid';
import type { AppServices } from '../services/appServices';
import { Store } from '../services/database/store';
import { speak } from '../services/language';
import { MONO_FONT } from '../styles/theme';
import { usePreferences } from './preferences';
import type { Workspace } from './workspace';

type Startup =
  | { phase: 'opening' | 'elsewhere' }
  | { phase: 'failed'; error: unknown }
  | { phase: 'ready'; workspace: Workspace };

// Version 7 ids rise with time, so new rows land together in each index.
const newId = (): string => uuid({ random: getRandomValues(new Uint8Array(16)) });

async function prepareText(): Promise<void> {
  // A font that fails to load must not keep the player from their notes.
  const fonts = loadAsync({ ...Ionicons.font, [MONO_FONT]: IBMPlexMono_600SemiBold }).catch(
    () => undefined,
  );
  await usePreferences.persist.rehydrate();
  await speak(usePreferences.getState().language);
  await fonts;
}

/** Opens the database while the language and fonts load. */
export function useStartup(services: AppServices): Startup {
  const [startup, setStartup] = useState<Startup>({ phase: 'opening' });
  useEffect(() => {
    // A tick later, so that SQLite's own thread is already starting while this one is busy.
    const text = new Promise((next) => setTimeout(next)).then(prepareText);
    const show = (next: Startup): void =>
      void text.then(
        () => setStartup(next),
        (error: unknown) => setStartup({ phase: 'failed', error }),
      );
    services
      .openDatabase(() => show({ phase: 'elsewhere' }))
      .then((driver) => Store.open(driver, { newId, now: () => Date.now() }))
      .then(
        (store) => show({ phase: 'ready', workspace: { store, services } }),
        (error: unknown) => show({ phase: 'failed', error }),
      );
  }, [services]);
  return startup;
}
