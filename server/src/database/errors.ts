import pg from 'pg';

const NETWORK_ERROR_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
];

/** SQLSTATE: connection, deadlock, resources, lock timeout, operator intervention. */
const TRANSIENT_STATE_PATTERN = /^(08|40|53|55P03|57)/;

/** pg reports these failures with a message and no code. */
const CONNECTION_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** Whether the same request can succeed once the database recovers. */
export function isTransientDatabaseError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    return TRANSIENT_STATE_PATTERN.test(error.code ?? '');
  }
  return (
    error instanceof Error &&
    (CONNECTION_MESSAGE_PATTERN.test(error.message) ||
      NETWORK_ERROR_CODES.includes((error as NodeJS.ErrnoException).code ?? ''))
  );
}

/** Whether PostgreSQL refused text that it cannot store, such as a NUL character. */
export function isUnstorableTextError(error: unknown): boolean {
  return (
    error instanceof pg.DatabaseError &&
    ['22021', '22P05'].includes(error.code ?? '')
  );
}
