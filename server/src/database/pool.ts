import pg from 'pg';
import type {Logger} from '../logger.js';
import {StartupError} from '../startupError.js';

export type Pool = pg.Pool;

/** A pool, or a client inside a transaction. */
export type Queryable = pg.Pool | pg.PoolClient;

const STATEMENT_TIMEOUT_MS = 10_000;
const CONNECTION_TIMEOUT_MS = 10_000;

// By default a `date` becomes a Date at the process's local midnight, and a
// `bigint`, such as count(*), becomes a string.
pg.types.setTypeParser(pg.types.builtins.DATE, text => text);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function createPool(
  databaseUrl: string,
  logger: Logger,
  overrides: pg.PoolConfig = {},
): Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    application_name: 'homestand',
    statement_timeout: STATEMENT_TIMEOUT_MS,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    ...overrides,
  });
  // An `error` event without a listener ends the process. The pool emits it
  // for idle clients only, so each client needs a listener of its own.
  pool.on('connect', client =>
    client.on('error', error =>
      logger.warn({err: error}, 'Database connection failed'),
    ),
  );
  pool.on('error', () => logger.debug('Removed an idle client from the pool'));
  return pool;
}

/** Describes a failed connection to `databaseUrl`, without its password. */
function createConnectionError(
  databaseUrl: string,
  error: unknown,
): StartupError {
  const {message, code} = error as NodeJS.ErrnoException;
  const address = databaseUrl.replace(/\/\/.*@/, '//').replace(/\?.*/, '');
  return new StartupError(
    `Cannot connect to PostgreSQL at ${address} (${message || code}). Start PostgreSQL, or set DATABASE_URL to a running server.`,
  );
}

/** Connects a client of its own, which the caller must `end()`. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  try {
    const client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    await client.connect();
    return client;
  } catch (error) {
    throw createConnectionError(databaseUrl, error);
  }
}
