import {z} from 'zod';
import {defineRoute, type Route} from '../http/route.js';
import {emailSchema, idSchema} from '../http/schemas.js';
import {userSchema} from '../users/schemas.js';
import {sendSignInCode, signInWithCode} from './service.js';
import {deleteSession} from './sessions.js';

const codeSchema = z
  .string()
  .max(32)
  .transform(code => code.replace(/[\s-]/g, ''))
  .pipe(z.string().regex(/^\d{6}$/, 'Expected 6 digits'))
  .meta({description: '6 digits. Spaces and hyphens are ignored.'});

export const authRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/auth/code',
    operationId: 'requestSignInCode',
    summary: 'Email a 6-digit sign-in code',
    access: 'public',
    body: z.object({email: emailSchema}),
    responses: {204: {description: 'The code was sent.'}},
    errors: {
      429: '`rate_limited`, with `retryAfterSeconds`',
      503: '`mail_unavailable`',
    },
    async handler({body, ipAddress}, dependencies) {
      await sendSignInCode(dependencies, body.email, ipAddress);
      return {status: 204};
    },
  }),

  defineRoute({
    method: 'post',
    path: '/auth/verify',
    operationId: 'verifySignInCode',
    summary: 'Exchange a sign-in code for a session token',
    access: 'public',
    body: z.object({email: emailSchema, code: codeSchema, schoolId: idSchema}),
    responses: {
      200: {
        description: 'The session token and the user.',
        schema: z.object({token: z.string(), user: userSchema}),
      },
    },
    errors: {
      400: '`invalid_code` with `attemptsRemaining`, `code_expired`, `code_locked` or `invalid_request`',
      404: '`not_found`: no school has `schoolId`.',
      422: '`school_inactive`',
      429: '`rate_limited`, with `retryAfterSeconds`',
    },
    async handler({body, ipAddress}, dependencies) {
      return {
        status: 200,
        body: await signInWithCode(dependencies, body, ipAddress),
      };
    },
  }),

  defineRoute({
    method: 'delete',
    path: '/auth/session',
    operationId: 'deleteSession',
    summary: 'Sign out',
    access: 'user',
    responses: {
      204: {description: 'The session and its push token are deleted.'},
    },
    async handler({session}, {pool}) {
      await deleteSession(pool, session);
      return {status: 204};
    },
  }),
];
