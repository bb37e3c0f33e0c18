import {ApiError} from '../apiError.js';
import {MINUTE_MS} from '../clock.js';
import type {Queryable} from '../database/pool.js';
import type {Transaction} from '../database/transaction.js';
import type {Dependencies} from '../dependencies.js';
import {createDigits} from '../ids.js';
import {createKeyedHash} from '../secrets.js';
import type {Settings} from '../settings.js';

export const CODE_LIFETIME_MINUTES = 10;
const MAXIMUM_FAILED_ATTEMPTS = 5;

/** The key under which codes and rate limits are stored, instead of the email. */
export function hashEmail(settings: Settings, email: string): string {
  return createKeyedHash(settings.SERVER_SECRET, 'email', email);
}

function hashCode(settings: Settings, email: string, code: string): string {
  return createKeyedHash(settings.SERVER_SECRET, 'code', `${code} ${email}`);
}

function createLockedError(): ApiError {
  return new ApiError(
    400,
    'code_locked',
    `The code is locked after ${MAXIMUM_FAILED_ATTEMPTS} failed attempts`,
  );
}

/** Stores a new code in place of any earlier one, and returns it. */
export async function createCode(
  {pool, settings, clock}: Dependencies,
  email: string,
): Promise<string> {
  const code = createDigits(6);
  await pool.query(
    `INSERT INTO sign_in_codes (email_hash, code_hash, expires_at)
     VALUES ($1, $2, $3)
     ON CONFLICT (email_hash) DO UPDATE
     SET code_hash = $2, expires_at = $3, failed_attempt_count = 0`,
    [
      hashEmail(settings, email),
      hashCode(settings, email, code),
      new Date(clock.now().getTime() + CODE_LIFETIME_MINUTES * MINUTE_MS),
    ],
  );
  return code;
}

export async function deleteCode(
  database: Queryable,
  emailHash: string,
): Promise<void> {
  await database.query('DELETE FROM sign_in_codes WHERE email_hash = $1', [
    emailHash,
  ]);
}

/**
 * Uses up the code if it matches. A refusal is returned rather than thrown,
 * because the transaction must commit for a failed attempt to count.
 */
export async function redeemCode(
  transaction: Transaction,
  {settings, clock}: Dependencies,
  email: string,
  code: string,
): Promise<ApiError | null> {
  const emailHash = hashEmail(settings, email);
  const {rows} = await transaction.query<{
    isMatch: boolean;
    failedAttemptCount: number;
  }>(
    `SELECT code_hash = $2 AS "isMatch",
            failed_attempt_count AS "failedAttemptCount"
     FROM sign_in_codes
     WHERE email_hash = $1 AND expires_at > $3
     FOR UPDATE`,
    [emailHash, hashCode(settings, email, code), clock.now()],
  );
  const [row] = rows;
  if (!row) {
    return new ApiError(400, 'code_expired', 'email has no unexpired code');
  }
  if (row.failedAttemptCount >= MAXIMUM_FAILED_ATTEMPTS) {
    return createLockedError();
  }
  if (row.isMatch) {
    await deleteCode(transaction, emailHash);
    return null;
  }

  await transaction.query(
    `UPDATE sign_in_codes SET failed_attempt_count = failed_attempt_count + 1
     WHERE email_hash = $1`,
    [emailHash],
  );
  const attemptsRemaining =
    MAXIMUM_FAILED_ATTEMPTS - row.failedAttemptCount - 1;
  return attemptsRemaining === 0
    ? createLockedError()
    : new ApiError(400, 'invalid_code', 'code does not match', {
        attemptsRemaining,
      });
}

export async function deleteExpiredCodes(
  database: Queryable,
  now: Date,
): Promise<void> {
  await database.query('DELETE FROM sign_in_codes WHERE expires_at <= $1', [
    now,
  ]);
}
