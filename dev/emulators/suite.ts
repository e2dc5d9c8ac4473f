import { spawn } from 'node:child_process';
import { mkdtemp, realpath, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, relative, resolve } from 'node:path';
import getPort from 'get-port';
import { PROJECT_ID } from './project';

export const LOOPBACK = '127.0.0.1';
const ROOT = resolve(__dirname, '../..');
const LISTENERS = [
  'auth',
  'firestore',
  'functions',
  'hub',
  'logging',
  'eventarc',
  'tasks',
] as const;

export type Ports = Record<(typeof LISTENERS)[number], number>;

export interface Suite {
  ports: Ports;
  /** Rejects, with what the Firebase CLI said, if the emulators do not come up. */
  ready: Promise<void>;
  stop(): Promise<void>;
}

/** The environment variables that lead Node code to a suite. */
export const addressesOf = (ports: Ports, gatewayPort: number): Record<string, string> => ({
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
  FUNCTIONS_EMULATOR_HOST: `${LOOPBACK}:${ports.functions}`,
  EMULATOR_GATEWAY: `${LOOPBACK}:${gatewayPort}`,
  METADATA_SERVER_DETECTION: 'none',
});

const freePort = (): Promise<number> => getPort({ host: LOOPBACK });

async function writeConfig(folder: string): Promise<Ports> {
  const ports = {} as Ports;
  const emulators: Record<string, object> = { ui: { enabled: false } };
  for (const name of LISTENERS) {
    ports[name] = await freePort();
    emulators[name] = { host: LOOPBACK, port: ports[name] };
  }
  emulators.firestore = { ...emulators.firestore, websocketPort: await freePort() };
  const config = {
    firestore: { rules: join(ROOT, 'firestore.rules') },
    functions: { source: relative(folder, join(ROOT, 'dev/server')) },
    emulators,
  };
  await writeFile(join(folder, 'firebase.json'), JSON.stringify(config));
  return ports;
}

/** Starts Auth, Firestore and Functions on free ports, so several suites can run side by side. */
export async function startSuite(flags: readonly string[] = []): Promise<Suite> {
  const folder = await realpath(await mkdtemp(join(tmpdir(), 'hitstop-emulators-')));
  const ports = await writeConfig(folder);
  const cli = spawn(
    'firebase',
    ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID, ...flags],
    {
      cwd: folder,
      // Ctrl+C must not reach it as well as `stop`: a second signal makes it abandon Java.
      detached: true,
      env: {
        ...process.env,
        TMPDIR: folder,
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        // These four keep the CLI's probes, news and editor messages inside this suite.
        METADATA_SERVER_DETECTION: 'none',
        NO_UPDATE_NOTIFIER: '1',
        FIREBASE_REALTIME_URL: `http://localhost:${ports.hub}`,
        VSCODE_WEBHOOK_PORT: String(ports.hub),
      },
    },
  );

  let output = '';
  const ended = new Promise((done) => cli.on('exit', done).on('error', done));
  const ready = new Promise<void>((up, failed) => {
    const read = (chunk: Buffer): void => {
      output = `${output}${chunk}`.slice(-20_000);
      if (process.env.EMULATOR_LOG) process.stderr.write(chunk);
      if (output.includes('All emulators ready')) up();
    };
    cli.stdout.on('data', read);
    cli.stderr.on('data', read);
    void ended.then(() =>
      failed(new Error(`${output}\nThe emulators stopped. They need Java and the Firebase CLI.`)),
    );
  });

  const stop = async (): Promise<void> => {
    cli.kill('SIGINT');
    await ended;
    await rm(folder, { recursive: true, force: true });
  };
  return { ports, ready, stop };
}
