import {once} from 'node:events';
import {createServer, type Server} from 'node:http';
import type {AddressInfo} from 'node:net';
import {createApp} from './app.js';
import {closeDependencies, type Dependencies} from './dependencies.js';
import type {Route} from './http/route.js';
import {jobDefinitions} from './jobs/definitions.js';
import {startJobWorkers} from './jobs/workers.js';
import {StartupError} from './startupError.js';

/** Longer than a load balancer's usual 60 s, so the balancer closes first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 100;

export interface RunningServer {
  port: number;
  /** Finishes requests and jobs in progress, then closes the dependencies. */
  stop(): Promise<void>;
}

async function listenOnPort(
  server: Server,
  host: string,
  port: number,
): Promise<void> {
  try {
    await once(server.listen({host, port, backlog: 4096}), 'listening');
  } catch (error) {
    const {code, message} = error as NodeJS.ErrnoException;
    throw new StartupError(
      code === 'EADDRINUSE'
        ? `Port ${port} on ${host} is in use. Stop the process that holds it, or set PORT to another port.`
        : `Cannot listen on HOST ${host} and PORT ${port} (${message}).`,
    );
  }
}

async function closeServer(server: Server): Promise<void> {
  // `close` ends only the connections that are idle when it is called.
  const interval = setInterval(
    () => server.closeIdleConnections(),
    IDLE_CONNECTION_CHECK_INTERVAL_MS,
  );
  server.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close'),
  );
  await once(server.close(), 'close');
  clearInterval(interval);
}

/** Serves the API and works the job queues. */
export async function startServer(
  dependencies: Dependencies,
  additionalRoutes: Route[] = [],
): Promise<RunningServer> {
  const {HOST, PORT} = dependencies.settings;
  const server = createServer(
    {keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS},
    createApp(dependencies, additionalRoutes),
  );
  await listenOnPort(server, HOST, PORT);
  const stopJobWorkers = await startJobWorkers(jobDefinitions, dependencies);
  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      await Promise.all([closeServer(server), stopJobWorkers()]);
      await closeDependencies(dependencies);
    },
  };
}

/** Calls `stop` once on SIGINT or SIGTERM, then exits. */
export function stopOnSignal(stop: () => Promise<void>): void {
  let isStopping = false;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      if (isStopping) {
        return;
      }
      isStopping = true;
      setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS);
      void stop().then(() => process.exit(0));
    });
  }
}
