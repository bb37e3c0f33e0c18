import {spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {createServer, type AddressInfo} from 'node:net';
import {setTimeout} from 'node:timers/promises';
import {fileURLToPath} from 'node:url';
import {DEVELOPMENT_ENVIRONMENT} from '../../dev/settings.js';
import {settingsSchema, type Environment} from '../settings.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const START_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 100;

/** Keeps a real card processor or key in `.env` away from the process. */
const BLANK_SETTINGS = Object.fromEntries(
  Object.keys(settingsSchema.shape).map(name => [name, '']),
);

export interface ServerProcess {
  url: string;
  port: number;
  child: ChildProcess;
  /** Resolves to the exit code, or null if the signal ended the process. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const {port} = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function isHealthy(url: string): Promise<boolean> {
  const response = await fetch(`${url}/health`).catch(() => null);
  return response?.status === 204;
}

/**
 * Starts `entry`, a path relative to `server/`, and waits for `GET /health`.
 * Settings that `environment` omits take their development values, except that
 * SMTP_URL defaults to an unused loopback port. Rejects with the process's
 * error output if it exits first.
 */
export async function startServerProcess(
  entry: string,
  environment: Environment,
): Promise<ServerProcess> {
  const port = Number(environment.PORT ?? (await findFreePort()));
  const url = `http://127.0.0.1:${port}`;
  const loaderArguments = entry.endsWith('.ts') ? ['--import', 'tsx'] : [];
  const child = spawn(process.execPath, [...loaderArguments, entry], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      ...BLANK_SETTINGS,
      ...DEVELOPMENT_ENVIRONMENT,
      SMTP_URL: `smtp://127.0.0.1:${await findFreePort()}`,
      LOG_LEVEL: 'info',
      PORT: String(port),
      PUBLIC_URL: url,
      ...environment,
    },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  let errorOutput = '';
  child.stderr.on('data', chunk => (errorOutput += chunk));
  const closed = once(child, 'close');
  const stop = async (signal: NodeJS.Signals = 'SIGTERM') => {
    child.kill(signal);
    await closed;
    return child.exitCode;
  };

  const deadline = performance.now() + START_TIMEOUT_MS;
  while (!(await isHealthy(url))) {
    if (child.exitCode !== null || performance.now() > deadline) {
      const exitCode = await stop('SIGKILL');
      throw new Error(
        `${entry} did not start (exit code ${exitCode}): ${errorOutput}`,
      );
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  return {url, port, child, stop};
}
