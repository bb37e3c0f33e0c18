import {getRequiredValue} from '../collections.js';
import type {Transaction} from '../database/transaction.js';
import type {Dependencies} from '../dependencies.js';
import type {Payable} from '../payments/settlement.js';
import {issueTickets} from '../tickets/issuing.js';
import {releaseCapacity, type TicketQuantity} from '../ticketTypes/capacity.js';
import {getTicketTypes, type TicketType} from '../ticketTypes/queries.js';
import {getOrder, lockBuyer, setOrderStatus} from './queries.js';
import {ticketEmailJob} from './ticketEmailJob.js';

interface PaidOrder {
  id: string;
  userId: string | null;
  items: TicketQuantity[];
}

/** Issues a paid order's tickets and enqueues its email. It takes no capacity. */
export async function fulfillOrder(
  transaction: Transaction,
  dependencies: Dependencies,
  {id: orderId, userId, items}: PaidOrder,
  typeById: Map<string, TicketType>,
): Promise<void> {
  await issueTickets(
    transaction,
    dependencies,
    items.flatMap(({ticketTypeId, quantity}) =>
      Array.from({length: quantity}, () => ({
        type: getRequiredValue(typeById, ticketTypeId),
        orderId,
        ownerUserId: userId,
      })),
    ),
  );
  await dependencies.jobs.enqueue(ticketEmailJob, {orderId}, {transaction});
}

/** Settles a card order, which holds its capacity while it is pending. */
export const orderPayable: Payable = {
  kind: 'order',

  async complete(transaction, dependencies, orderId) {
    await lockBuyer(transaction, orderId);
    const {order, userId} = await getOrder(transaction, orderId);
    const typeById = await getTicketTypes(
      transaction,
      order.items.map(item => item.ticketTypeId),
    );
    await setOrderStatus(transaction, orderId, 'completed');
    await fulfillOrder(transaction, dependencies, {...order, userId}, typeById);
  },

  async release(transaction, _dependencies, orderId) {
    const {order} = await getOrder(transaction, orderId);
    await setOrderStatus(transaction, orderId, 'declined');
    await releaseCapacity(transaction, order.items);
  },
};
