import {spawn} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {closeSync, mkdirSync, openSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {getDatabaseUrl, queryDatabase} from './database';
import {getLoopbackUrl, LOOPBACK_HOST, probePort, waitForUrl} from './network';
import {ROOT_DIRECTORY, SERVER_DIRECTORY} from './serverSettings';

const LOG_PATH = path.join(ROOT_DIRECTORY, 'build/scratch-server.log');

export interface ScratchServer {
  url: string;
  databaseUrl: string;
  /** Stops the server and drops its database. */
  stop(): Promise<void>;
}

/** Starts the development server on a free port, with a new database of its own. */
export async function startScratchServer(): Promise<ScratchServer> {
  const databaseName = `homestand_scratch_${randomBytes(6).toString('hex')}`;
  const databaseUrl = getDatabaseUrl(databaseName);
  const port = await probePort(0);
  const url = getLoopbackUrl(port);

  mkdirSync(path.dirname(LOG_PATH), {recursive: true});
  const logFile = openSync(LOG_PATH, 'w');
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: SERVER_DIRECTORY,
    stdio: ['ignore', logFile, logFile],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      HOST: LOOPBACK_HOST,
      PORT: String(port),
      PUBLIC_URL: url,
    },
  });
  closeSync(logFile);
  const exitController = new AbortController();
  const exited = once(child, 'exit').then(() => exitController.abort());

  async function stop(): Promise<void> {
    // The database is about to be dropped, so a graceful shutdown would save nothing.
    child.kill('SIGKILL');
    await exited;
    await queryDatabase(
      getDatabaseUrl('postgres'),
      `DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`,
    );
  }

  try {
    await waitForUrl(`${url}/health/ready`, exitController.signal);
  } catch {
    await stop();
    throw new Error(
      `The development server exited during startup:\n${readFileSync(LOG_PATH, 'utf8')}`,
    );
  }
  return {url, databaseUrl, stop};
}
