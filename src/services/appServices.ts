import type { SqlDriver } from '../platform/sqlDriver';
import type { AccountServices } from './account/cloud';
import type { ProServices } from './billing/proServices';
import type { MediaStore } from './mediaStore';

/** What an entry point hands to the app. */
export interface AppServices {
  openDatabase(onWaiting: () => void): Promise<SqlDriver>;
  /** Keeps copies of picked videos. Without one, a replay refers to the file where it lies. */
  mediaStore?: MediaStore;
  /** Where the built service worker is served. Without one the web app needs the network to start. */
  serviceWorkerUrl?: string;
  /** Where the Cloud Functions answer. A build without Firebase settings has none. */
  functionsUrl?: string;
  /** Sign-in and the cloud. Without them the app is local only. */
  account?: AccountServices;
  pro: ProServices;
}
