import {createHash, randomBytes} from 'node:crypto';
import {ApiError} from '../apiError.js';
import {DAY_MS, HOUR_MS} from '../clock.js';
import type {Queryable} from '../database/pool.js';
import type {Dependencies} from '../dependencies.js';

const SESSION_LIFETIME_MS = 180 * DAY_MS;
/** `last_used_at` is written at most this often, so most requests only read. */
const RENEWAL_INTERVAL_MS = HOUR_MS;

export interface Session {
  userId: string;
  tokenHash: string;
}

function hashSessionToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

export function createUnauthorizedError(): ApiError {
  return new ApiError(
    401,
    'unauthorized',
    'The bearer token is missing, unknown or expired',
  );
}

/** Returns the session's token, of which only a hash is stored. */
export async function createSession(
  database: Queryable,
  userId: string,
  now: Date,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await database.query(
    'INSERT INTO sessions (token_hash, user_id, last_used_at) VALUES ($1, $2, $3)',
    [hashSessionToken(token), userId, now],
  );
  return token;
}

export async function authenticateRequest(
  {pool, clock}: Dependencies,
  authorizationHeader: string | undefined,
): Promise<Session> {
  const token = authorizationHeader?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) {
    throw createUnauthorizedError();
  }
  const tokenHash = hashSessionToken(token);
  const {rows} = await pool.query<{userId: string; lastUsedAt: Date}>({
    name: 'find-session',
    text: `SELECT user_id AS "userId", last_used_at AS "lastUsedAt"
           FROM sessions WHERE token_hash = $1`,
    values: [tokenHash],
  });
  const [row] = rows;
  if (!row) {
    throw createUnauthorizedError();
  }

  const now = clock.now();
  const idleMs = now.getTime() - row.lastUsedAt.getTime();
  if (idleMs > SESSION_LIFETIME_MS) {
    throw createUnauthorizedError();
  }
  if (idleMs > RENEWAL_INTERVAL_MS) {
    await pool.query(
      'UPDATE sessions SET last_used_at = $2 WHERE token_hash = $1',
      [tokenHash, now],
    );
  }
  return {userId: row.userId, tokenHash};
}

export async function deleteSession(
  database: Queryable,
  session: Session,
): Promise<void> {
  await database.query('DELETE FROM sessions WHERE token_hash = $1', [
    session.tokenHash,
  ]);
}

export async function deleteExpiredSessions(
  database: Queryable,
  now: Date,
): Promise<void> {
  await database.query('DELETE FROM sessions WHERE last_used_at < $1', [
    new Date(now.getTime() - SESSION_LIFETIME_MS),
  ]);
}
