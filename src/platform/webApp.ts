import { restartApp } from './shell';

/** A phone app is already installed, and its storage is never evicted. */
export async function settleOnDevice(
  _workerUrl: string | undefined,
  _onNewVersion: () => void,
): Promise<void> {}

export async function reloadIntoNewVersion(): Promise<void> {
  restartApp();
}
