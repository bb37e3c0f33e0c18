import {z} from 'zod';
import {defineRoute, type Route} from '../http/route.js';
import {clientIdSchema, idParamsSchema} from '../http/schemas.js';
import {createDeclineError} from '../payments/errors.js';
import {closePaymentIfUnknown} from '../payments/idempotency.js';
import {getInstallmentResult, listPlans} from './queries.js';
import {
  installmentRequestSchema,
  installmentResultSchema,
  planSchema,
  type InstallmentResult,
} from './schemas.js';
import {payInstallment} from './service.js';

const installmentParamsSchema = z.object({id: clientIdSchema});

const paymentResponses = {
  200: {description: 'The card was charged.', schema: installmentResultSchema},
  202: {
    description: 'The outcome is not known yet.',
    schema: installmentResultSchema,
  },
};

const DECLINE_DESCRIPTION =
  '`card_declined`, with `declineMessage`, which is null when the charge never reached the bank.';

function createPaymentResponse(body: InstallmentResult) {
  const {status, declineMessage} = body.installment;
  if (status === 'failed') {
    throw createDeclineError(declineMessage);
  }
  return {status: status === 'pending' ? 202 : 200, body} as const;
}

export const planRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/me/plans',
    operationId: 'listPlans',
    summary: "List the user's payment plans at every school",
    access: 'user',
    hasEntityTag: true,
    responses: {
      200: {
        description: 'The plan that is due first comes first.',
        schema: z.object({plans: z.array(planSchema)}),
      },
    },
    async handler({session}, {pool, clock}) {
      const plans = await listPlans(pool, session.userId, clock.now());
      return {status: 200, body: {plans}};
    },
  }),

  defineRoute({
    method: 'post',
    path: '/plans/:id/installments',
    operationId: 'payInstallment',
    summary: 'Pay an installment by card; a repeated id charges nothing',
    access: 'user',
    params: idParamsSchema,
    body: installmentRequestSchema,
    responses: paymentResponses,
    errors: {
      402: DECLINE_DESCRIPTION,
      404: '`not_found`',
      409: '`idempotency_conflict`, `payment_closed` or `plan_cancelled`',
      422: '`invalid_amount`, with `balanceCents` net of pending installments.',
      429: '`too_many_declines`',
      503: '`card_payments_unavailable`',
    },
    async handler({session, params, body}, dependencies) {
      return createPaymentResponse(
        await payInstallment(dependencies, session.userId, params.id, body),
      );
    },
  }),

  defineRoute({
    method: 'get',
    path: '/installments/:id',
    operationId: 'getInstallment',
    summary: 'Get an installment with its plan',
    access: 'user',
    params: installmentParamsSchema,
    responses: {
      200: {description: 'The installment.', schema: installmentResultSchema},
    },
    errors: {404: '`not_found`'},
    async handler({session, params}, {pool, clock}) {
      const now = clock.now();
      const body = await getInstallmentResult(
        pool,
        session.userId,
        params.id,
        now,
      );
      return {status: 200, body};
    },
  }),

  defineRoute({
    method: 'post',
    path: '/installments/:id/resolve',
    operationId: 'resolveInstallment',
    summary:
      'Get the outcome of a payment whose response was lost, or close its id',
    access: 'user',
    params: installmentParamsSchema,
    responses: paymentResponses,
    errors: {
      402: DECLINE_DESCRIPTION,
      404: '`payment_not_received`: nothing was or will be charged under this id. `not_found`: the installment belongs to another user.',
      429: '`rate_limited`, with `retryAfterSeconds`: too many unknown ids were closed. `id` stays open.',
    },
    async handler({session, params}, dependencies) {
      const {pool, clock} = dependencies;
      await closePaymentIfUnknown(
        dependencies,
        session.userId,
        'installment',
        params.id,
      );
      return createPaymentResponse(
        await getInstallmentResult(
          pool,
          session.userId,
          params.id,
          clock.now(),
        ),
      );
    },
  }),
];
