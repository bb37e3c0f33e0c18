import {ApiError} from '../apiError.js';
import {runInTransaction, type Transaction} from '../database/transaction.js';
import type {Dependencies} from '../dependencies.js';
import {getActiveSchool} from '../schools/queries.js';
import {createKeyedHash} from '../secrets.js';
import type {Settings} from '../settings.js';
import {findOrCreateUser, getUser, updateUser} from '../users/queries.js';
import type {User} from '../users/schemas.js';
import {createCodeEmail} from './codeEmail.js';
import {createCode, deleteCode, hashEmail, redeemCode} from './codes.js';
import {createSession} from './sessions.js';

export interface SignInResult {
  token: string;
  user: User;
}

function hashIpAddress(settings: Settings, ipAddress: string): string {
  return createKeyedHash(settings.SERVER_SECRET, 'ip-address', ipAddress);
}

export async function sendSignInCode(
  dependencies: Dependencies,
  email: string,
  ipAddress: string,
): Promise<void> {
  const {pool, settings, rateLimits, mailer, logger} = dependencies;
  const emailHash = hashEmail(settings, email);
  await rateLimits.codesPerAddress.consume(hashIpAddress(settings, ipAddress));
  await rateLimits.codeResend.consume(emailHash);
  try {
    await rateLimits.codesPerEmail.consume(emailHash);
  } catch (error) {
    // A refusal by codeResend tells the client that a code was just sent.
    await rateLimits.codeResend.reset(emailHash);
    throw error;
  }

  const code = await createCode(dependencies, email);
  try {
    await mailer.send(createCodeEmail(email, code));
  } catch (error) {
    logger.error({err: error}, 'Sign-in code was not sent');
    // The limits are refunded, so the code must go too: otherwise a mail outage
    // would allow unlimited guesses.
    await deleteCode(pool, emailHash);
    await rateLimits.codeResend.reset(emailHash);
    await rateLimits.codesPerEmail.refund(emailHash);
    throw new ApiError(503, 'mail_unavailable', 'The code could not be sent');
  }
}

/** Starts a session for an email whose ownership is already proven. */
export async function signInUser(
  transaction: Transaction,
  {email, schoolId}: {email: string; schoolId: string},
  now: Date,
): Promise<SignInResult> {
  const userId = await findOrCreateUser(transaction, email);
  await updateUser(transaction, userId, {schoolId});
  return {
    token: await createSession(transaction, userId, now),
    user: await getUser(transaction, userId),
  };
}

export async function signInWithCode(
  dependencies: Dependencies,
  request: {email: string; code: string; schoolId: string},
  ipAddress: string,
): Promise<SignInResult> {
  const {pool, settings, rateLimits, clock} = dependencies;
  await rateLimits.verificationsPerAddress.consume(
    hashIpAddress(settings, ipAddress),
  );
  await getActiveSchool(pool, request.schoolId);

  const result = await runInTransaction(pool, async transaction => {
    const {email, code} = request;
    const refusal = await redeemCode(transaction, dependencies, email, code);
    return refusal ?? signInUser(transaction, request, clock.now());
  });
  if (result instanceof ApiError) {
    throw result;
  }
  // The code is used up, so a second phone needs a new one without the wait.
  await rateLimits.codeResend.reset(hashEmail(settings, request.email));
  return result;
}
