import { openGateway } from './gateway';
import { PROJECT_ID } from './project';
import { runCommand } from './runCommand';
import { LOOPBACK, startSuite } from './suite';

/** Runs a command beside emulators of its own, with their addresses in its environment. */
async function exec(command: string[]): Promise<number> {
  if (command.length === 0) throw new Error('Usage: tsx dev/emulators/exec.ts <command…>');
  const { ports, ready, stop } = await startSuite();
  const gateway = await openGateway(ports, LOOPBACK);
  try {
    await ready;
    return await runCommand(command, {
      GCLOUD_PROJECT: PROJECT_ID,
      FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
      FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
      FUNCTIONS_EMULATOR_HOST: `${LOOPBACK}:${ports.functions}`,
      EMULATOR_GATEWAY: `${LOOPBACK}:${gateway.port}`,
      METADATA_SERVER_DETECTION: 'none',
    });
  } finally {
    gateway.close();
    await stop();
  }
}

exec(process.argv.slice(2)).then(process.exit, (error: Error) => {
  console.error(error.message);
  process.exit(1);
});
