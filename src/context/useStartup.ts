import { IBMPlexMono_600SemiBold } from '@expo-google-fonts/ibm-plex-mono/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClient } from '@tanstack/react-query';
import { getRandomValues } from 'expo-crypto';
import { loadAsync } from 'expo-font';
import { useLayoutEffect, useState } from 'react';
import { v7 as uuid } from 'uuid';
import { hideSplash } from '../platform/shell';
import type { AppServices } from '../services/appServices';
import { Store } from '../services/database/store';
import { speak } from '../services/language';
import { MONO_FONT } from '../styles/theme';
import { keepCurrent } from './keepCurrent';
import { usePreferences } from './preferences';
import type { Workspace } from './workspace';

export type Startup =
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
  await speak(usePreferences.getState().language);
  await fonts;
}

async function openWorkspace(services: AppServices, onWaiting: () => void): Promise<Workspace> {
  const driver = await services.openDatabase(onWaiting);
  const store = await Store.open(driver, { newId, now: () => Date.now() });
  const queries = new QueryClient();
  keepCurrent(queries, store);
  return { store, services, queries };
}

/**
 * Opens the workspace and reads ahead in it while the language and fonts load.
 * Undefined until text can be shown.
 */
export function useStartup(
  services: AppServices,
  readAhead: (workspace: Workspace) => Promise<void>,
): Startup | undefined {
  const [startup, setStartup] = useState<Startup>();
  useLayoutEffect(() => {
    // A tick later, so that SQLite's own thread is already starting while this one is busy.
    const preferences = new Promise((next) => setTimeout(next)).then(() =>
      usePreferences.persist.rehydrate(),
    );
    const text = preferences.then(prepareText);
    const show = (next: Startup): void =>
      void text.then(
        () => setStartup(next),
        (error: unknown) => setStartup({ phase: 'failed', error }),
      );
    show({ phase: 'opening' });
    openWorkspace(services, () => show({ phase: 'elsewhere' }))
      .then(async (workspace) => {
        await preferences;
        await readAhead(workspace);
        show({ phase: 'ready', workspace });
      })
      .catch((error: unknown) => show({ phase: 'failed', error }));
  }, [services, readAhead]);
  const opening = !startup || startup.phase === 'opening';
  useLayoutEffect(() => {
    if (!opening) hideSplash();
  }, [opening]);
  return startup;
}
