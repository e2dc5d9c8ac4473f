import { spawn } from 'node:child_process';
import { once } from 'node:events';

const interrupted = new AbortController();
// A signal ends the command rather than this process, which still has emulators to stop.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => interrupted.abort());

/** Runs a command in this terminal, with more variables, and returns its exit code. */
export async function runCommand(
  [command = '', ...args]: readonly string[],
  variables: Record<string, string>,
): Promise<number> {
  const child = spawn(command, args, {
    stdio: 'inherit',
    env: { ...process.env, ...variables },
    signal: interrupted.signal,
  });
  try {
    const [code] = (await once(child, 'exit')) as [number | null];
    return code ?? 1;
  } catch (error) {
    if (interrupted.signal.aborted) return 130;
    throw error;
  }
}
