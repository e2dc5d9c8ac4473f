import { restartApp } from './shell';

const CHECK_EVERY_MS = 60 * 60 * 1000;

/** Resolves when a worker that is being installed is ready, or has failed. */
const installed = (worker: ServiceWorker | null | undefined): Promise<unknown> =>
  new Promise((done) => (worker ? worker.addEventListener('statechange', done) : done(null)));

/** Looking for a version fails offline, which only means that there is none for now. */
const lookForVersion = (registration?: ServiceWorkerRegistration): Promise<unknown> | undefined =>
  registration?.update().catch(() => undefined);

/** Asks the browser not to evict the notebook, and installs the app's files for offline starts. */
export async function settleOnDevice(
  workerUrl: string | undefined,
  onNewVersion: () => void,
): Promise<void> {
  void navigator.storage.persist();
  const registration = workerUrl && (await navigator.serviceWorker?.register(workerUrl));
  if (!registration) return;
  const offerOnceInstalled = async (): Promise<void> => {
    const isUpdate = registration.active !== null;
    await installed(registration.installing);
    if (isUpdate && registration.waiting) onNewVersion();
  };
  registration.addEventListener('updatefound', offerOnceInstalled);
  setInterval(lookForVersion, CHECK_EVERY_MS, registration);
  await offerOnceInstalled();
}

/** A new version waits until this is called, or until every window of the app has closed. */
export async function reloadIntoNewVersion(): Promise<void> {
  const registration = await navigator.serviceWorker?.getRegistration();
  if (!registration?.waiting) await lookForVersion(registration);
  await installed(registration?.installing);
  const worker = registration?.waiting;
  if (!worker) return restartApp();
  worker.addEventListener('statechange', () => worker.state === 'activated' && restartApp());
  worker.postMessage({ type: 'SKIP_WAITING' });
}
