import { openGateway } from './gateway';
import { runCommand } from './runCommand';
import { addressesOf, LOOPBACK, startSuite } from './suite';

/** Runs a command beside emulators of its own, with their addresses in its environment. */
async function exec(command: string[]): Promise<number> {
  if (command.length === 0) throw new Error('Usage: tsx dev/emulators/exec.ts <command…>');
  const { ports, ready, stop } = await startSuite();
  const gateway = await openGateway(ports, LOOPBACK);
  try {
    await ready;
    return await runCommand(command, addressesOf(ports, gateway.port));
  } finally {
    gateway.close();
    await stop();
  }
}

exec(process.argv.slice(2)).then(process.exit, (error: Error) => {
  console.error(error.message);
  process.exit(1);
});
