import {z} from 'zod';
import {defineRoute, type Route} from '../http/route.js';
import {idSchema} from '../http/schemas.js';
import {getUser} from '../users/queries.js';
import {userSchema} from '../users/schemas.js';
import {deletePushToken, savePushToken} from './pushTokens.js';
import {deleteAccount, updateProfile} from './service.js';

const pushTokenBodySchema = z.object({
  token: z.string().regex(/^[!-~]{1,1024}$/),
});

export const accountRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/me',
    operationId: 'getMe',
    summary: 'Get the signed-in user',
    access: 'user',
    responses: {200: {description: 'The user.', schema: userSchema}},
    async handler({session}, {pool}) {
      return {status: 200, body: await getUser(pool, session.userId)};
    },
  }),

  defineRoute({
    method: 'patch',
    path: '/me',
    operationId: 'updateMe',
    summary: 'Change the chosen school or the notification setting',
    access: 'user',
    body: z.object({
      schoolId: idSchema.optional(),
      pushEnabled: z.boolean().optional(),
    }),
    responses: {200: {description: 'The updated user.', schema: userSchema}},
    errors: {
      404: '`not_found`: no school has `schoolId`.',
      422: '`school_inactive`',
    },
    async handler({session, body}, {pool}) {
      return {
        status: 200,
        body: await updateProfile(pool, session.userId, body),
      };
    },
  }),

  defineRoute({
    method: 'delete',
    path: '/me',
    operationId: 'deleteMe',
    summary: 'Delete the account; orders, plans and scans stay, anonymised',
    access: 'user',
    responses: {204: {description: 'The account is deleted.'}},
    async handler({session}, dependencies) {
      await deleteAccount(dependencies, session.userId);
      return {status: 204};
    },
  }),

  defineRoute({
    method: 'put',
    path: '/me/push-token',
    operationId: 'savePushToken',
    summary: "Store this device's push token",
    access: 'user',
    body: pushTokenBodySchema,
    responses: {204: {description: 'The token is stored.'}},
    async handler({session, body}, {pool}) {
      await savePushToken(pool, session, body.token);
      return {status: 204};
    },
  }),

  defineRoute({
    method: 'delete',
    path: '/me/push-token',
    operationId: 'deletePushToken',
    summary: 'Remove a push token',
    access: 'user',
    body: pushTokenBodySchema,
    responses: {204: {description: 'The token is not stored any more.'}},
    async handler({session, body}, {pool}) {
      await deletePushToken(pool, session.userId, body.token);
      return {status: 204};
    },
  }),
];
