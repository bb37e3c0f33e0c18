import pg from 'pg';
import {ApiError} from '../apiError.js';
import {createUnauthorizedError} from '../auth/sessions.js';
import type {Transaction} from '../database/transaction.js';
import type {Dependencies} from '../dependencies.js';
import {isEventOnSale} from '../events/eventRules.js';
import type {EventRecord} from '../events/queries.js';
import {createIdempotencyConflictError} from '../payments/errors.js';
import {closePaymentIfUnknown} from '../payments/idempotency.js';
import {processPayment} from '../payments/service.js';
import {createOrders, type NewOrder} from '../purchases/orders.js';
import {requireRoleAtSchools} from '../roles/service.js';
import {reserveCapacity} from '../ticketTypes/capacity.js';
import {listEventTicketTypes} from '../ticketTypes/queries.js';
import {findOrCreateUser} from '../users/queries.js';
import {fulfillOrder, orderPayable} from './fulfillment.js';
import {priceOrder} from './pricing.js';
import type {OrderRequest} from './schemas.js';

/** A request whose seller has the boxoffice role at the event's school. */
export interface AuthorizedOrder {
  request: OrderRequest;
  event: EventRecord;
  staffUserId: string;
}

async function insertOrder(
  transaction: Transaction,
  order: NewOrder,
): Promise<void> {
  try {
    await createOrders(transaction, [order]);
  } catch (error) {
    switch (error instanceof pg.DatabaseError && error.constraint) {
      // An order of another channel can have the id that the client chose.
      case 'orders_pkey':
        throw createIdempotencyConflictError(order.id);
      // The seller's account was deleted during the request.
      case 'orders_staff_user_id_fkey':
        throw createUnauthorizedError();
      default:
        throw error;
    }
  }
}

/** Stores the order and takes its capacity. With nothing to charge, completes it. */
async function reserveOrder(
  transaction: Transaction,
  dependencies: Dependencies,
  {request, event, staffUserId}: AuthorizedOrder,
): Promise<{chargeCents: number}> {
  const now = dependencies.clock.now();
  if (!isEventOnSale(event, now)) {
    throw new ApiError(
      422,
      'event_not_on_sale',
      `Event ${event.id} is away, cancelled or finished`,
    );
  }
  const eventTypes = await listEventTicketTypes(transaction, event);
  const typeById = new Map(eventTypes.map(type => [type.id, type]));
  const pricedOrder = priceOrder(request, typeById);
  const chargeCents = request.method === 'card' ? pricedOrder.totalCents : 0;
  const order: NewOrder = {
    ...pricedOrder,
    id: request.id,
    schoolId: event.schoolId,
    eventId: event.id,
    userId: await findOrCreateUser(transaction, request.buyerEmail),
    staffUserId,
    channel: 'boxoffice',
    method: request.method,
    status: chargeCents > 0 ? 'pending' : 'completed',
    createdAt: now,
  };

  await insertOrder(transaction, order);
  if (order.status === 'completed') {
    await fulfillOrder(transaction, dependencies, order, typeById);
  }
  // Last, because other sales of these types wait from here until the commit.
  await reserveCapacity(transaction, order.items);
  return {chargeCents};
}

/** Makes the sale, unless an earlier request with the same id did. */
export async function placeOrder(
  dependencies: Dependencies,
  order: AuthorizedOrder,
): Promise<void> {
  const {id, card, ...details} = order.request;
  await processPayment(
    dependencies,
    orderPayable,
    {id, userId: order.staffUserId, details, card},
    transaction => reserveOrder(transaction, dependencies, order),
  );
}

/**
 * Throws 404 `payment_not_received` if no order has `orderId`, and refuses the
 * id from then on. Such an id has no school, so the role at any school suffices.
 */
export async function closeUnknownOrder(
  dependencies: Dependencies,
  staffUserId: string,
  orderId: string,
): Promise<void> {
  await requireRoleAtSchools(dependencies.pool, staffUserId, [], 'boxoffice');
  await closePaymentIfUnknown(
    dependencies,
    staffUserId,
    orderPayable.kind,
    orderId,
  );
}
