import {z} from 'zod';
import type {User} from '../domain/models';
import {ApiError} from './ApiError';
import type {ApiClient} from './apiClient';
import {userSchema} from './responseSchemas';

const verificationSchema = z.object({token: z.string(), user: userSchema});

export async function requestSignInCode(
  api: ApiClient,
  email: string,
): Promise<void> {
  await api.post('/auth/code', {email});
}

export async function verifySignInCode(
  api: ApiClient,
  body: {email: string; code: string; schoolId: string},
): Promise<{token: string; user: User}> {
  const response = await api.post('/auth/verify', body);
  return verificationSchema.parse(response.data);
}

/** Undefined unless error is a rate limit. */
export function getRetryAfterSeconds(error: unknown): number | undefined {
  const seconds = error instanceof ApiError && error.details.retryAfterSeconds;
  return typeof seconds === 'number' ? seconds : undefined;
}

/** Undefined unless error reports a wrong code. */
export function getAttemptsRemaining(error: unknown): number | undefined {
  const count = error instanceof ApiError && error.details.attemptsRemaining;
  return typeof count === 'number' ? count : undefined;
}
