import {z} from 'zod';
import type {Dependencies} from '../dependencies.js';
import {defineRoute, type Route} from '../http/route.js';
import {clientIdSchema, idParamsSchema} from '../http/schemas.js';
import {createDeclineError} from '../payments/errors.js';
import {requireEventRole, requireRoleAtSchools} from '../roles/service.js';
import {listEventTicketTypes} from '../ticketTypes/queries.js';
import {getOrder} from './queries.js';
import {getSale} from './sales.js';
import {
  orderRequestSchema,
  saleSchema,
  ticketTypeSchema,
  type Order,
} from './schemas.js';
import {closeUnknownOrder, placeOrder} from './service.js';

const orderParamsSchema = z.object({id: clientIdSchema});

const saleResponses = {
  200: {description: 'The completed sale.', schema: saleSchema},
  202: {
    description: 'The card processor has not answered yet.',
    schema: saleSchema,
  },
};

const saleErrors = {
  402: '`card_declined`, with `declineMessage`. No tickets were issued.',
};

async function getSellerOrder(
  {pool}: Dependencies,
  staffUserId: string,
  orderId: string,
): Promise<Order> {
  const {order, schoolId} = await getOrder(pool, orderId);
  await requireRoleAtSchools(pool, staffUserId, [schoolId], 'boxoffice');
  return order;
}

async function getSaleResponse(dependencies: Dependencies, order: Order) {
  if (order.status === 'declined') {
    throw createDeclineError(order.declineMessage);
  }
  const body = await getSale(dependencies, order);
  return order.status === 'pending'
    ? {status: 202 as const, body}
    : {status: 200 as const, body};
}

export const orderRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/events/:id/ticket-types',
    operationId: 'listTicketTypes',
    summary: "List an event's ticket types, then its season's",
    access: 'boxoffice',
    params: idParamsSchema,
    responses: {
      200: {
        description: 'The types, with their current sold counts.',
        schema: z.object({ticketTypes: z.array(ticketTypeSchema)}),
      },
    },
    errors: {404: '`not_found`: no event has `id`.'},
    async handler({session, params}, {pool}) {
      const event = await requireEventRole(
        pool,
        session.userId,
        params.id,
        'boxoffice',
      );
      const types = await listEventTicketTypes(pool, event);
      const ticketTypes = types.map(type => ticketTypeSchema.parse(type));
      return {status: 200, body: {ticketTypes}};
    },
  }),

  defineRoute({
    method: 'post',
    path: '/orders',
    operationId: 'createOrder',
    summary: 'Sell tickets. Repeating `id` returns the first outcome',
    access: 'boxoffice',
    body: orderRequestSchema,
    responses: saleResponses,
    errors: {
      ...saleErrors,
      404: '`not_found`: no event has `eventId`.',
      409: '`sold_out`, with `shortages`: `{ticketTypeId, name, quantity, remainingCount}` for each type with too few left; `price_changed`; `idempotency_conflict`; `payment_closed`.',
      422: '`event_not_on_sale`, `invalid_ticket_type` or `insufficient_cash`.',
      503: '`card_payments_unavailable`: no card processor is configured.',
    },
    async handler({session: {userId}, body}, dependencies) {
      const event = await requireEventRole(
        dependencies.pool,
        userId,
        body.eventId,
        'boxoffice',
      );
      await placeOrder(dependencies, {
        request: body,
        event,
        staffUserId: userId,
      });
      const {order} = await getOrder(dependencies.pool, body.id);
      return getSaleResponse(dependencies, order);
    },
  }),

  defineRoute({
    method: 'get',
    path: '/orders/:id',
    operationId: 'getOrder',
    summary: 'Get a box-office sale',
    access: 'boxoffice',
    params: orderParamsSchema,
    responses: saleResponses,
    errors: {
      ...saleErrors,
      404: '`not_found`: no box-office order has `id` so far.',
    },
    async handler({session: {userId}, params}, dependencies) {
      const order = await getSellerOrder(dependencies, userId, params.id);
      return getSaleResponse(dependencies, order);
    },
  }),

  defineRoute({
    method: 'post',
    path: '/orders/:id/resolve',
    operationId: 'resolveOrder',
    summary: 'Get the outcome of a sale whose response was lost',
    access: 'boxoffice',
    params: orderParamsSchema,
    responses: saleResponses,
    errors: {
      ...saleErrors,
      404: '`payment_not_received`: the sale was not recorded and never will be, because `id` is now closed.',
      429: '`rate_limited`, with `retryAfterSeconds`: too many unknown ids were closed. `id` stays open.',
    },
    async handler({session: {userId}, params}, dependencies) {
      await closeUnknownOrder(dependencies, userId, params.id);
      const order = await getSellerOrder(dependencies, userId, params.id);
      return getSaleResponse(dependencies, order);
    },
  }),
];
