import {z} from 'zod';
import {defineRoute, type Route} from '../http/route.js';
import {idParamsSchema} from '../http/schemas.js';
import {markWalletAdded} from './queries.js';
import {
  createApplePassUrl,
  downloadApplePass,
  issueGooglePass,
} from './service.js';

const PASS_ERRORS = {
  409: '`ticket_not_valid`: the ticket is used, voided or refunded.',
  429: '`rate_limited`, with `retryAfterSeconds`',
  503: '`wallet_unavailable`: the server has no credentials for the platform.',
};

export const walletRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/tickets/:id/wallet-pass',
    operationId: 'createWalletPass',
    summary: 'Issue an Apple Wallet or Google Wallet pass for a ticket',
    access: 'user',
    params: idParamsSchema,
    body: z.object({platform: z.enum(['apple', 'google'])}),
    responses: {
      200: {
        description:
          'For `apple`, a `url` that serves the pass for 5 minutes. For `google`, a `jwt`.',
        schema: z
          .union([z.object({url: z.string()}), z.object({jwt: z.string()})])
          .meta({id: 'WalletPass'}),
      },
    },
    errors: {...PASS_ERRORS, 404: '`not_found`'},
    async handler({session, params, body}, dependencies) {
      const ownership = {userId: session.userId, ticketId: params.id};
      return {
        status: 200,
        body:
          body.platform === 'apple'
            ? {url: await createApplePassUrl(dependencies, ownership)}
            : {jwt: await issueGooglePass(dependencies, ownership)},
      };
    },
  }),

  defineRoute({
    method: 'get',
    path: '/wallet-passes/:token',
    operationId: 'downloadApplePass',
    summary: 'Download an Apple Wallet pass from its short-lived URL',
    access: 'public',
    params: z.object({token: z.string().max(1000)}),
    responses: {
      200: {
        description: 'The signed pass.',
        contentType: 'application/vnd.apple.pkpass',
      },
    },
    errors: {
      ...PASS_ERRORS,
      404: '`not_found`: the URL is invalid or expired.',
    },
    async handler({params}, dependencies) {
      return {
        status: 200,
        body: await downloadApplePass(dependencies, params.token),
      };
    },
  }),

  defineRoute({
    method: 'put',
    path: '/tickets/:id/wallet-added',
    operationId: 'markWalletAdded',
    summary: "Record that the phone's wallet accepted the ticket's pass",
    access: 'user',
    params: idParamsSchema,
    responses: {204: {description: '`walletAdded` is true.'}},
    errors: {404: '`not_found`'},
    async handler({session, params}, {pool}) {
      await markWalletAdded(pool, {
        userId: session.userId,
        ticketId: params.id,
      });
      return {status: 204};
    },
  }),
];
