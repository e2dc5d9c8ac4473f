import { mkdir } from 'node:fs/promises';
import { resolve } from 'node:path';
import { openGateway } from './emulators/gateway';
import { seedLapsedPlayer } from './emulators/lapsedPlayer';
import { runCommand } from './emulators/runCommand';
import { addressesOf, LOOPBACK, startSuite } from './emulators/suite';

/** Test accounts and their records outlive a restart, as the app's own database does. */
const DATA = resolve(__dirname, '../.firebase/emulators');

/** Serves the dev entry to browsers and phones, with the emulators beside it. Flags go to Expo. */
async function start(flags: string[]): Promise<number> {
  await mkdir(DATA, { recursive: true });
  const { ports, ready, stop } = await startSuite(['--import', DATA, '--export-on-exit']);
  // Like the bundler, the gateway is open to phones on this network unless told otherwise.
  const gateway = await openGateway(ports, flags.includes('--localhost') ? LOOPBACK : undefined);
  Object.assign(process.env, addressesOf(ports, gateway.port));
  ready.then(seedLapsedPlayer).then(
    () => console.log('The emulators are up: sign-in, sync and Pro now work.'),
    (error: Error) => console.warn(`${error.message}\nEverything but accounts works without them.`),
  );
  try {
    return await runCommand(['expo', 'start', __dirname, ...flags], {
      EXPO_PUBLIC_GATEWAY_PORT: String(gateway.port),
    });
  } finally {
    gateway.close();
    await stop();
  }
}

void start(process.argv.slice(2)).then(process.exit);
